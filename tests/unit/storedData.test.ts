import { getCommand } from '@/domain/commands/registry';
import { COLLECTION_NAMES, parseDocument } from '@/domain/documents';
import { listEntries } from '@/services/outbox/outboxEntries';
import { LocalStore } from '@/services/store/LocalStore';
import { MIGRATIONS, migrateDatabase } from '@/services/store/migrations';
import { FORMAT_VERSIONS, openDatabaseFixture } from '@/tests/support/storedData/formatFixtures';

const ENTRY_COUNT = 52;

let database, store;

async function openFixture(formatVersion) {
  database = await openDatabaseFixture(formatVersion);
  store = await LocalStore.open(database);
}

function listVisibleRows() {
  const selects = COLLECTION_NAMES.map(
    (name) => `SELECT '${name}' AS collection, id, data FROM ${name}`,
  );
  return database.query(`${selects.join(' UNION ALL ')} ORDER BY collection, id`);
}

describe.each(FORMAT_VERSIONS)('a format %i database', (formatVersion) => {
  beforeEach(() => openFixture(formatVersion));

  test('has rows in all of its 23 collections', async () => {
    const rows = await listVisibleRows();

    expect(new Set(rows.map(({ collection }) => collection)).size).toBe(23);
  });

  // Fails when a collection gains a field without a migration. See docs/stored-data.md.
  test('has every field of the current schemas in its rows', async () => {
    for (const { collection, data } of await listVisibleRows()) {
      expect(JSON.parse(data)).toEqual(parseDocument(collection, JSON.parse(data)));
    }
  });

  test('keeps its draft', async () => {
    const draft = await store.read((reader) => reader.getLocalValue('draft:text:+13035550142'));

    expect(draft).toBe('Draft text');
  });

  test('has outbox entries that the current commands accept unchanged', async () => {
    const entries = await store.read(listEntries);

    expect(entries).toHaveLength(ENTRY_COUNT);
    for (const { name, input } of entries)
      expect(getCommand(name).input.parse(input)).toMatchObject(input);
  });
});

describe('an upgrade to the next format', () => {
  beforeEach(() => openFixture(MIGRATIONS.length));

  test('restores the fields that the stored rows lack', async () => {
    const expectedRows = await listVisibleRows();
    await database.execute(`UPDATE customers SET data = json_remove(data, '$.aliases')`);

    await migrateDatabase(database, [...MIGRATIONS, '']);

    expect(await listVisibleRows()).toEqual(expectedRows);
  });

  test('changes nothing if it fails', async () => {
    const failingMigration = 'DELETE FROM outbox; DROP TABLE missing;';

    await expect(migrateDatabase(database, [...MIGRATIONS, failingMigration])).rejects.toThrow(
      'no such table',
    );

    expect(await store.read(listEntries)).toHaveLength(ENTRY_COUNT);
  });
});
