import { z } from 'zod';
import { runDueEffects } from '@/functions/src/core/effectRunner';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

test('an effect that several runners find at once runs once', async () => {
  const effect = defineEffect({ name: 'countRuns', payload: z.null(), run: jest.fn() });
  const server = { ...backend.server, features: [{ effects: [effect] }] };
  await runSystemTransaction(server, backend.company.organisation.id, async (transaction) =>
    transaction.recordEffect(effect, null),
  );

  await Promise.all([runDueEffects(server), runDueEffects(server), runDueEffects(server)]);

  expect(effect.run).toHaveBeenCalledTimes(1);
});
