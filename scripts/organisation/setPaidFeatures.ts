import { z } from 'zod';
import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { defineOperatorCommand, orgOption, requiredOption } from './operatorCommand';

const PAID_FEATURES = [ASSISTANT_FEATURE];

export const setPaidFeatures = defineOperatorCommand({
  name: 'set-features',
  usage: `--org ORG_ID --features ${PAID_FEATURES.join(',')}|none`,
  options: z.object({
    org: orgOption,
    features: requiredOption
      .transform((text) => (text === 'none' ? [] : text.split(/\s*,\s*/)))
      .pipe(z.array(z.enum(PAID_FEATURES))),
  }),
  run: (server, { org, features }) =>
    runSystemTransaction(server, org, async (transaction) => {
      const { name } = await transaction.update('organisations', org, { paid_features: features });
      // Granting the feature again must not resume the assistant without an admin's consent.
      if (!features.includes(ASSISTANT_FEATURE)) {
        for (const { id } of await transaction.find('phone_lines', { ai_enabled: true })) {
          await transaction.update('phone_lines', id, { ai_enabled: false });
        }
      }
      return `Paid features of ${name}: ${features.join(', ') || 'none'}`;
    }),
});
