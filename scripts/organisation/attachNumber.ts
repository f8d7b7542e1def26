import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { labelField } from '@/domain/admin/settingFields';
import { normalizePhoneNumber } from '@/domain/phone';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { formatWebhookUrls } from './formatWebhookUrls';
import { defineOperatorCommand, orgOption, requiredOption } from './operatorCommand';

export const attachNumber = defineOperatorCommand({
  name: 'attach-number',
  usage: '--org ORG_ID --number NUMBER [--label Main]',
  options: z.object({ org: orgOption, number: requiredOption, label: labelField.default('Main') }),
  run: (server, { org, number: numberText, label }) =>
    runSystemTransaction(server, org, async (transaction) => {
      const { name, country } = await transaction.require('organisations', org);
      const number = normalizePhoneNumber(numberText, country);
      if (!number)
        throw new Error(`--number must be a valid phone number in ${country}, got "${numberText}"`);
      if (await transaction.existsInAnyOrganisation('phone_lines', { number })) {
        throw new Error(
          `${number} is already attached to an organisation; the list command shows which`,
        );
      }
      await transaction.create('phone_lines', randomUUID(), { number, label });
      return [
        `Attached ${number} to ${name} as "${label}". It rings nobody until an admin adds members.`,
        formatWebhookUrls(server.settings),
      ].join('\n');
    }),
});
