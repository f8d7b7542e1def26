import { SeedData } from '@/dev/seed/SeedData';
import { DocumentTransaction } from './DocumentTransaction';

const stored = new SeedData('juniper').add('notes', {
  owner_id: 'maya',
  author_id: 'maya',
  card_id: 'card',
  body: 'Gate code 4471',
});

function createTransaction(orgId = 'juniper') {
  const reader = {
    readDocument: async ({ id }) => (id === stored.id ? stored : null),
    readMatching: async () => [stored],
  };
  return new DocumentTransaction(reader, orgId, 5000);
}

test("another organisation's id is refused", async () => {
  await expect(createTransaction('alder').get('notes', stored.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('create does not overwrite a document', async () => {
  await expect(createTransaction().create('notes', stored.id, stored)).rejects.toMatchObject({
    code: 'already_exists',
  });
});

test('several updates commit as one new version', async () => {
  const transaction = createTransaction();

  await transaction.update('notes', stored.id, { body: 'First' });
  await transaction.update('notes', stored.id, { body: 'Second' });

  expect(transaction.getDocumentsToCommit(6000)).toMatchObject([
    { document: { body: 'Second', version: 2, updated_at: 6000 } },
  ]);
});

test('an update that breaks the schema is refused', async () => {
  await expect(createTransaction().update('notes', stored.id, { body: 7 })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('delete leaves a tombstone without the content', async () => {
  const transaction = createTransaction();

  await transaction.delete('notes', stored.id);

  expect(transaction.getDocumentsToCommit(6000)[0].document).toEqual({
    id: stored.id,
    org_id: 'juniper',
    version: 2,
    created_at: stored.created_at,
    updated_at: 6000,
    deleted: true,
  });
});

test("find reflects the transaction's own writes", async () => {
  const transaction = createTransaction();

  await transaction.update('notes', stored.id, { card_id: 'other-card' });
  await transaction.create('notes', 'new', stored);

  expect(await transaction.find('notes', { card_id: 'card' })).toMatchObject([{ id: 'new' }]);
});
