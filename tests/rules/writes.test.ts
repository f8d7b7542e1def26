import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { COLLECTION_NAMES } from '@/domain/documents';
import {
  ORG_ID,
  PRIVATE_COLLECTIONS,
  listAllowedClients,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const clients = setUpRulesEnvironment();

describe.each([...COLLECTION_NAMES, ...PRIVATE_COLLECTIONS])('in %s', (name) => {
  test.each([
    [
      'create',
      (firestore, userId) =>
        setDoc(doc(firestore, name, 'new'), { org_id: ORG_ID, owner_id: userId, user_id: userId }),
    ],
    ['update', (firestore) => updateDoc(doc(firestore, name, 'document'), { version: 2 })],
    ['delete', (firestore) => deleteDoc(doc(firestore, name, 'document'))],
  ])('a direct %s is denied to every client', async (_operationName, operation) => {
    expect(await listAllowedClients(clients, operation)).toEqual([]);
  });
});

test.each([
  [
    'their own role',
    (firestore, userId) => updateDoc(doc(firestore, 'users', userId), { role: 'admin' }),
  ],
  [
    'a paid feature',
    (firestore) =>
      updateDoc(doc(firestore, 'organisations', 'document'), { paid_features: ['ai_assistant'] }),
  ],
  [
    'their own line assignment',
    (firestore, userId) =>
      setDoc(doc(firestore, 'line_assignments', `line_${userId}`), {
        org_id: ORG_ID,
        deleted: false,
      }),
  ],
])('no client writes %s', async (_title, operation) => {
  expect(await listAllowedClients(clients, operation)).toEqual([]);
});

describe('preferences', () => {
  function writePreferences(firestore, userId: string, changes = {}) {
    const metadata = {
      id: userId,
      user_id: userId,
      org_id: ORG_ID,
      version: 1,
      created_at: 1,
      updated_at: Date.now(),
      deleted: false,
    };
    return setDoc(doc(firestore, 'preferences', userId), {
      ...metadata,
      do_not_disturb: true,
      appearance: 'dark',
      ...changes,
    });
  }

  test('only their owner creates them', async () => {
    expect(
      await listAllowedClients(clients, (firestore) =>
        writePreferences(firestore, 'adminWithoutLine'),
      ),
    ).toEqual(['adminWithoutLine']);
  });

  test('only their owner updates them', async () => {
    await writePreferences(clients.teammate, 'teammate');

    expect(
      await listAllowedClients(clients, (firestore) =>
        writePreferences(firestore, 'teammate', { version: 2 }),
      ),
    ).toEqual(['teammate']);
  });

  test.each([
    { role: 'admin' },
    { appearance: 'sepia' },
    { do_not_disturb: 'yes' },
    { version: 7 },
    { org_id: 'alder' },
    { updated_at: 1 },
  ])('the owner cannot write %j', async (changes) => {
    await expect(writePreferences(clients.owner, 'owner', changes)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
