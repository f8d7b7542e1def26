import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES } from '@/domain/documents';
import { Outbox } from '@/services/outbox/Outbox';
import { listEntries } from '@/services/outbox/outboxEntries';
import { LocalStore } from '@/services/store/LocalStore';
import {
  FORMAT_VERSIONS,
  openDatabaseFixture,
  readFirestoreFixture,
} from '@/tests/support/storedData/formatFixtures';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

describe.each(FORMAT_VERSIONS)('with format %i data', (formatVersion) => {
  const documentsByPath = readFirestoreFixture(formatVersion);
  let store, outbox;

  beforeEach(async () => {
    const { firestore } = backend.server;
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(documentsByPath))
      batch.set(firestore.doc(path), data);
    await batch.commit();

    store = await LocalStore.open(await openDatabaseFixture(formatVersion));
    backend.setClock(await store.read((reader) => reader.getLocalValue('last_synced_at')));
    const [user] = await store.read((reader) => reader.readMatching('users', { role: 'admin' }));
    outbox = new Outbox({
      account: { userId: user.id, orgId: user.org_id },
      store,
      api: { send: (request, input) => backend.request(user, request, input) },
      clock: backend.server,
      createId: randomUUID,
      hasNetworkLink: () => true,
      // The Firestore fixture records each upload as verified.
      uploadAttachments: async () => {},
    });
  });

  afterEach(() => outbox.stop());

  test('the server reads every synced document whole', async () => {
    for (const [path, data] of Object.entries(documentsByPath)) {
      const [collection, id] = path.split('/');
      if (COLLECTION_NAMES.includes(collection))
        expect(await backend.get(collection, id)).toMatchObject(data);
    }
  });

  test('a text that was queued in Firestore is sent', async () => {
    const { id } = Object.values(documentsByPath).find(({ status }) => status === 'queued');

    await backend.runEffects();

    expect((await backend.get('messages', id)).status).toMatch(/^(sent|delivered)$/);
  });

  test('the server accepts every pending entry of the outbox', async () => {
    await outbox.flush();

    expect(await store.read(listEntries)).toMatchObject([
      { status: 'failed', input: { body: 'Failed text' } },
    ]);
  });

  test('the failed entry of the outbox is sent on retry', async () => {
    const [{ client_id }] = await store.read(listEntries);

    await outbox.retry(client_id);
    await outbox.flush();

    expect(await backend.get('messages', client_id)).toMatchObject({ body: 'Failed text' });
  });
});
