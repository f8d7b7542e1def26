import { randomUUID } from 'node:crypto';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { DEFAULT_BOARDS } from '@/domain/admin/defaultBoards';
import { emailSchema, nameSchema } from '@/domain/fields';
import { insertBoard } from '@/functions/src/admin/boardWrites';
import { inviteUser } from '@/functions/src/admin/invitations';
import { parseTimezone } from '@/functions/src/admin/timezones';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { formatWebhookUrls } from './formatWebhookUrls';
import { defineOperatorCommand, requiredOption } from './operatorCommand';

export const createOrganisation = defineOperatorCommand({
  name: 'create',
  usage:
    '--name NAME --admin-name NAME --admin-email EMAIL --timezone America/Chicago --country US --currency USD',
  options: z.object({
    name: requiredOption.pipe(nameSchema),
    'admin-name': requiredOption.pipe(nameSchema),
    'admin-email': requiredOption.pipe(emailSchema),
    timezone: requiredOption,
    country: requiredOption
      .toUpperCase()
      .refine(isSupportedCountry, 'Expected an ISO 3166 code such as US or GB'),
    currency: requiredOption
      .toUpperCase()
      .refine(
        (code) => Intl.supportedValuesOf('currency').includes(code),
        'Expected an ISO 4217 code such as USD',
      ),
  }),
  async run(server, options) {
    const { name, country, currency, 'admin-name': adminName, 'admin-email': email } = options;
    const timezone = parseTimezone(options.timezone);
    const orgId = randomUUID();
    await runSystemTransaction(server, orgId, async (transaction) => {
      await transaction.create('organisations', orgId, {
        name,
        timezone,
        country,
        currency,
        is_setup_pending: true,
      });
      await inviteUser(transaction, { name: adminName, email, role: 'admin' });
      for (const board of Object.values(DEFAULT_BOARDS))
        await insertBoard(transaction, randomUUID(), board);
    });
    return [
      `Created ${name}. ${email} can sign in as its admin.`,
      `Organisation id: ${orgId}`,
      formatWebhookUrls(server.settings),
    ].join('\n');
  },
});
