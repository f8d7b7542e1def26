import { SeedData } from '@/dev/seed/SeedData';
import { createTombstone } from '@/domain/documents';
import { TestDatabaseFiles } from '@/tests/support/testDatabase';
import { MAX_CACHED_DOCUMENT_COUNT } from './DocumentCache';
import { LocalStore } from './LocalStore';

const customer = new SeedData('org').add('customers', { name: 'Zoë "Z" O’Neil 🔧' });

async function storeVersions(...documents) {
  const store = await LocalStore.open(await new TestDatabaseFiles().open('test.db'));
  for (const document of documents)
    await store.write((writer) => writer.storeServerDocuments('customers', [document]));
  return store;
}

function listCustomers(store: LocalStore) {
  return store.read((reader) => reader.list('customers'));
}

test('a stored document reads back unchanged', async () => {
  expect(await listCustomers(await storeVersions(customer))).toEqual([customer]);
});

test('an older version does not replace a newer one', async () => {
  const store = await storeVersions({ ...customer, version: 2, name: 'Newer' }, customer);

  expect(await listCustomers(store)).toMatchObject([{ name: 'Newer' }]);
});

test('an older version does not restore a deleted document', async () => {
  const store = await storeVersions(
    customer,
    { ...createTombstone('customers', customer), version: 2 },
    customer,
  );

  expect(await listCustomers(store)).toEqual([]);
});

test('a row whose commit fails is not served from the cache', async () => {
  const database = await new TestDatabaseFiles().open('test.db');
  const store = await LocalStore.open(database);
  const { execute } = database;
  database.execute = (script) =>
    script === 'COMMIT' ? Promise.reject(new Error('disk I/O error')) : execute(script);

  await store
    .write((writer) => writer.storeServerDocuments('customers', [customer]))
    .catch(() => {});

  expect(await store.read((reader) => reader.get('customers', customer.id))).toBeNull();
});

test('a deleted document is not served from the cache', async () => {
  const store = await storeVersions(customer, {
    ...createTombstone('customers', customer),
    version: 2,
  });

  expect(await store.read((reader) => reader.get('customers', customer.id))).toBeNull();
});

test('a list can be longer than the cache', async () => {
  const store = await storeVersions();
  const customers = Array.from({ length: MAX_CACHED_DOCUMENT_COUNT + 1 }, (_, index) => ({
    ...customer,
    id: `customer-${index}`,
  }));
  await store.write((writer) => writer.storeServerDocuments('customers', customers));

  expect(await listCustomers(store)).toHaveLength(customers.length);
});

test('a transaction that throws changes nothing', async () => {
  const store = await storeVersions();

  await store
    .write(async (writer) => {
      await writer.setLocalValue('key', 'value');
      throw new Error('interrupted');
    })
    .catch(() => {});

  expect(await store.read((reader) => reader.getLocalValue('key'))).toBeNull();
});

test('a database from a later release is refused', async () => {
  const database = await new TestDatabaseFiles().open('test.db');
  await database.execute('PRAGMA user_version = 999');

  await expect(LocalStore.open(database)).rejects.toThrow('format version is 999');
});

test('a read does not wait for queued background writes', async () => {
  const store = await storeVersions();
  const operations = [];
  const writeInBackground = () => store.writeInBackground(async () => operations.push('write'));

  await Promise.all([
    writeInBackground(),
    writeInBackground(),
    store.read(async () => operations.push('read')),
  ]);

  expect(operations.at(-1)).toBe('write');
});

test('batched writes that arrive together commit once', async () => {
  const store = await storeVersions();
  const onChange = jest.fn();
  store.changes.subscribe(onChange);

  await Promise.all([
    store.writeInBatch((writer) => writer.setLocalValue('key', 'value')),
    store.writeInBatch((writer) => writer.storeServerDocuments('customers', [customer])),
  ]);

  expect(onChange.mock.calls).toEqual([[['local_values', 'customers']]]);
});

test('every write of a failed batch is rejected', async () => {
  const store = await storeVersions();

  const results = await Promise.allSettled([
    store.writeInBatch((writer) => writer.setLocalValue('key', 'value')),
    store.writeInBatch(() => Promise.reject(new Error('interrupted'))),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('a batched write after a failed batch is stored', async () => {
  const store = await storeVersions();
  await store.writeInBatch(() => Promise.reject(new Error('interrupted'))).catch(() => {});

  await store.writeInBatch((writer) => writer.storeServerDocuments('customers', [customer]));

  expect(await listCustomers(store)).toEqual([customer]);
});
