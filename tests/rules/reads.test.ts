import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import { COLLECTION_NAMES } from '@/domain/documents';
import {
  ORG_ID,
  PRIVATE_COLLECTIONS,
  listAllowedClients,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const clients = setUpRulesEnvironment();

const READ_CASES = [
  {
    collections: [
      'organisations',
      'users',
      'phone_lines',
      'line_assignments',
      'customers',
      'phone_contacts',
      'visits',
      'boards',
      'stages',
      'cards',
      'notes',
      'todos',
      'files',
      'history_events',
      'reviews',
    ],
    filters: [],
    expectedReaders: ['owner', 'teammate', 'adminWithoutLine'],
  },
  {
    collections: ['conversations', 'messages', 'calls'],
    filters: [where('line_id', '==', 'line')],
    expectedReaders: ['owner', 'teammate'],
  },
  {
    collections: ['team_messages'],
    filters: [where('chat_id', '==', 'document')],
    expectedReaders: ['owner', 'teammate'],
  },
  {
    collections: ['preferences', 'devices', 'notifications'],
    filters: [where('user_id', '==', 'owner')],
    expectedReaders: ['owner'],
  },
  { collections: PRIVATE_COLLECTIONS, filters: [], expectedReaders: [] },
].flatMap(({ collections, ...readCase }) => collections.map((name) => ({ name, ...readCase })));

function listDocuments(firestore, name: string, filters) {
  return getDocsFromServer(
    query(collection(firestore, name), where('org_id', '==', ORG_ID), ...filters),
  );
}

test.each([...READ_CASES, { name: 'team_chats', expectedReaders: ['owner', 'teammate'] }])(
  'get in $name is allowed for $expectedReaders only',
  async ({ name, expectedReaders }) => {
    const readers = await listAllowedClients(clients, (firestore) =>
      getDocFromServer(doc(firestore, name, 'document')),
    );

    expect(readers).toEqual(expectedReaders);
  },
);

test.each(READ_CASES)(
  'list in $name is allowed for $expectedReaders only',
  async ({ name, filters, expectedReaders }) => {
    const readers = await listAllowedClients(clients, (firestore) =>
      listDocuments(firestore, name, filters),
    );

    expect(readers).toEqual(expectedReaders);
  },
);

test("only the user lists that user's team chats", async () => {
  const readers = await listAllowedClients(clients, (firestore) =>
    listDocuments(firestore, 'team_chats', [where('member_ids', 'array-contains', 'owner')]),
  );

  expect(readers).toEqual(['owner']);
});

test.each([
  'conversations',
  'messages',
  'calls',
  'team_chats',
  'team_messages',
  'preferences',
  'devices',
  'notifications',
])("nobody lists all of the organisation's %s", async (name) => {
  expect(
    await listAllowedClients(clients, (firestore) => listDocuments(firestore, name, [])),
  ).toEqual([]);
});

test('the read cases cover every synced collection', () => {
  expect([...READ_CASES.map(({ name }) => name), 'team_chats']).toEqual(
    expect.arrayContaining(COLLECTION_NAMES),
  );
});
