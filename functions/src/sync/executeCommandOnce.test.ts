import { buildTestCompany } from '@/dev/seed/company';
import { InMemoryFirestore } from '@/tests/support/calls/InMemoryFirestore';
import { executeCommandOnce } from './executeCommandOnce';

test('a repeated command requests all of its written documents in one round trip', async () => {
  const actor = buildTestCompany().users.maya;
  const written = ['first', 'second', 'third'].map((id) => ({ collection: 'notes', id }));
  const firestore = new InMemoryFirestore();
  firestore.dataByPath.set(`command_receipts/${actor.id}_repeated`, { written });
  const getAll = jest.spyOn(firestore, 'getAll');

  await executeCommandOnce(
    { server: { firestore, getNowMs: Date.now, features: [] }, actor },
    { client_id: 'repeated', name: 'deleteCard', input: { card_id: 'card' } },
  );

  const paths = getAll.mock.lastCall.map(({ path }) => path);
  expect(paths).toEqual(['notes/first', 'notes/second', 'notes/third']);
});
