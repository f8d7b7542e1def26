import { buildTestCompany } from '@/dev/seed/company';
import { getLineAssignmentId } from '@/domain/collections/lines';
import { DAY_MS, SECOND_MS } from '@/domain/time';
import { TestPhone } from '@/tests/support/TestPhone';
import { waitUntil } from '@/tests/support/waitUntil';
import { CONNECT_TIMEOUT_MS } from './SyncEngine';

let company;
let phone;
beforeEach(async () => {
  company = buildTestCompany();
  phone = new TestPhone(company, company.users.luis.id);
  await phone.launch();
});
afterEach(async () => {
  await phone.dispose();
  jest.useRealTimers();
});

function addMessage(body: string, { line = company.lines.service, ageInDays = 0 } = {}) {
  const instantMs = Date.now() - ageInDays * DAY_MS;
  return company.seed.add('messages', {
    line_id: line.id,
    conversation_id: 'thread',
    client_id: 'client',
    direction: 'in',
    author: 'customer',
    status: 'delivered',
    body,
    created_at: instantMs,
    updated_at: instantMs,
  });
}

function commitSeed() {
  phone.backend.commit(company.seed.takeDocuments());
}

async function startSync(expectedState = 'live') {
  commitSeed();
  await phone.sync.start();
  await waitUntil(() => phone.sync.status.get().state === expectedState);
}

async function listBodies() {
  return (await phone.list('messages')).map((message) => message.body);
}

test("the first sync loads only the user's lines", async () => {
  addMessage('Service');
  addMessage('Main', { line: company.lines.main });

  await startSync();

  expect(await listBodies()).toEqual(['Service']);
});

test('the first sync loads every page of documents that share one timestamp', async () => {
  for (let index = 0; index < 1200; index += 1)
    company.seed.add('customers', { name: `Customer ${index}`, updated_at: 1000 });

  await startSync();

  expect(await phone.list('customers')).toHaveLength(1200);
});

test('the first sync leaves out messages older than 30 days', async () => {
  addMessage('Old', { ageInDays: 31 });
  addMessage('Recent', { ageInDays: 29 });

  await startSync();

  expect(await listBodies()).toEqual(['Recent']);
});

test('loadOlderPage stores the messages before the window', async () => {
  addMessage('Old', { ageInDays: 31 });
  await startSync();

  await phone.sync.loadOlderPage({
    collection: 'messages',
    scopeId: company.lines.service.id,
    filters: { conversation_id: 'thread' },
  });

  expect(await listBodies()).toEqual(['Old']);
});

test('reopening reads no document that is already stored', async () => {
  phone.backend.commit(
    company.seed
      .takeDocuments()
      .map((item) => ({ ...item, document: { ...item.document, updated_at: 1000 } })),
  );
  await startSync();
  await phone.restart();
  phone.backend.readCount = 0;

  await startSync();

  expect(phone.backend.readCount).toBe(0);
});

test('a document whose timestamp is just behind the cursor is not missed', async () => {
  await startSync();
  await phone.restart();
  addMessage('Committed late').updated_at -= 30 * SECOND_MS;

  await startSync();

  expect(await listBodies()).toEqual(['Committed late']);
});

test('losing a line purges its messages', async () => {
  addMessage('Service');
  await startSync();
  const purged = new Promise((resolve) => phone.sync.purges.subscribe(resolve));

  await phone.backend.runTransaction((transaction) =>
    transaction.delete(
      'line_assignments',
      getLineAssignmentId(company.lines.service.id, company.users.luis.id),
    ),
  );
  await purged;

  expect(await listBodies()).toEqual([]);
});

test('a refresh without a connection keeps the rows and marks them stale', async () => {
  addMessage('Stored');
  await startSync();
  phone.backend.isReachable = false;

  await phone.sync.reconnect();

  expect(phone.sync.status.get().state).toBe('stale');
  expect(await listBodies()).toEqual(['Stored']);
});

test('fault: sync recovers by itself after the server was unreachable', async () => {
  addMessage('Hello');
  phone.backend.isReachable = false;
  await startSync('stale');

  phone.backend.isReachable = true;
  await waitUntil(() => phone.sync.status.get().state === 'live');

  expect(await listBodies()).toEqual(['Hello']);
});

test('a reconnect cancels the retry that is still scheduled', async () => {
  jest.useFakeTimers();
  phone.backend.isReachable = false;
  await startSync('stale');
  phone.backend.isReachable = true;
  phone.backend.interceptRequest = jest.fn(() => new Promise(() => {}));

  void phone.sync.reconnect();
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  expect(phone.backend.interceptRequest).toHaveBeenCalledTimes(1);
});

test('fault: listeners that get no response mark the data stale', async () => {
  const backend = phone.backend.connect(phone.account.userId);
  backend.remote.watchChanges = () => () => {};
  jest.spyOn(phone.backend, 'connect').mockReturnValue(backend);
  await phone.restart();
  jest.useFakeTimers();

  await phone.sync.start();
  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(phone.sync.status.get()).toMatchObject({ state: 'stale', errorCode: 'unreachable' });
});

test('fault: a snapshot that meets a full disk is reported, and stored once there is space', async () => {
  await startSync();
  await phone.store.read((store) => store.query('PRAGMA max_page_count = 1'));
  addMessage('x'.repeat(50_000));
  commitSeed();
  await waitUntil(() => phone.sync.status.get().errorCode === 'storage_full');

  await phone.store.read((store) => store.query('PRAGMA max_page_count = 100000'));
  await waitUntil(() => phone.sync.status.get().state === 'live');

  expect(await listBodies()).toHaveLength(1);
});

test("fault: a phone clock that is a day behind is corrected by the server's", async () => {
  phone.backend.interceptRequest = async () => Date.now() + DAY_MS;

  await startSync();

  expect(Math.round((phone.clock.getNowMs() - Date.now()) / DAY_MS)).toBe(1);
});

test('fault: the correction of a wrong phone clock survives a restart while offline', async () => {
  phone.backend.interceptRequest = async () => Date.now() + DAY_MS;
  await startSync();
  phone.backend.isReachable = false;
  await phone.restart();
  phone.clock.setOffsetMs(0);

  await startSync('stale');

  expect(Math.round((phone.clock.getNowMs() - Date.now()) / DAY_MS)).toBe(1);
});

test('fault: a document with unknown fields syncs whole', async () => {
  addMessage('Hello').field_of_a_later_release = 7;

  await startSync();

  expect(await phone.list('messages')).toMatchObject([
    { body: 'Hello', field_of_a_later_release: 7 },
  ]);
});

test('fault: a document with invalid content is hidden and the others sync', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  addMessage('Invalid').status = 42;
  addMessage('Valid');

  await startSync();

  expect(await listBodies()).toEqual(['Valid']);
});
