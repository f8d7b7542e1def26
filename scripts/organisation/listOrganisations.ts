import { z } from 'zod';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { formatWebhookUrls } from './formatWebhookUrls';
import { defineOperatorCommand } from './operatorCommand';

export const listOrganisations = defineOperatorCommand({
  name: 'list',
  usage: '',
  options: z.object({}),
  async run(server) {
    const organisations = await queryDocuments(server, 'organisations', (query) => query);
    const lines = await queryDocuments(server, 'phone_lines', (query) => query);
    const entries = organisations.map(({ id, name, paid_features }) => {
      const numbers = lines.filter(({ org_id }) => org_id === id).map(({ number }) => number);
      return [
        `${id}  ${name}`,
        `  Numbers: ${numbers.join(', ') || 'none'}`,
        `  Paid features: ${paid_features.join(', ') || 'none'}`,
      ].join('\n');
    });
    return [
      `Organisations: ${entries.length}`,
      ...entries,
      formatWebhookUrls(server.settings),
    ].join('\n');
  },
});
