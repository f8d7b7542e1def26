import { buildTestCompany } from '@/dev/seed/company';
import { InMemoryFirestore } from '@/tests/support/calls/InMemoryFirestore';
import { waitUntil } from '@/tests/support/waitUntil';
import { executeCommandOnce } from './executeCommandOnce';

test('a repeated command requests all of its written documents in one round trip', async () => {
  const actor = buildTestCompany().users.maya;
  const written = ['first', 'second', 'third'].map((id) => ({ collection: 'notes', id }));
  const pendingPaths = [];
  const readDocument = async ({ path }) =>
    path.startsWith('command_receipts/')
      ? { data: () => ({ written }) }
      : new Promise(() => pendingPaths.push(path));
  const firestore = new InMemoryFirestore();
  firestore.runTransaction = (work) => work({ get: readDocument });

  void executeCommandOnce(
    { server: { firestore, getNowMs: Date.now }, actor },
    { client_id: 'repeated', name: 'deleteCard', input: { card_id: 'card' } },
  );
  await waitUntil(() => pendingPaths.length > 0);

  expect(pendingPaths).toEqual(['notes/first', 'notes/second', 'notes/third']);
});
