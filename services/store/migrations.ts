import { COLLECTION_NAMES, getCollection, type CollectionName } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import { DocumentCache } from './DocumentCache';
import { StoreWriter } from './StoreWriter';
import { runInTransaction, type SqlDatabase } from './sqlDatabase';

/** Entry N upgrades format version N to N + 1. Append new entries; never edit a released one. */
export const MIGRATIONS = [
  `CREATE TABLE server_documents (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     version INTEGER NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   );
   CREATE TABLE outbox (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     client_id TEXT NOT NULL UNIQUE,
     data TEXT NOT NULL
   );
   CREATE TABLE patches (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     client_id TEXT NOT NULL,
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     kind TEXT NOT NULL,
     fields TEXT NOT NULL
   );
   CREATE INDEX patches_by_document ON patches (collection, id);
   CREATE INDEX patches_by_client_id ON patches (client_id);
   CREATE TABLE sync_cursors (
     collection TEXT NOT NULL,
     scope_id TEXT NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (collection, scope_id)
   );
   CREATE TABLE page_boundaries (
     collection TEXT NOT NULL,
     scope_id TEXT NOT NULL,
     filters TEXT NOT NULL,
     data TEXT NOT NULL,
     PRIMARY KEY (collection, scope_id, filters)
   );
   CREATE TABLE local_values (key TEXT PRIMARY KEY, data TEXT NOT NULL);`,
  'DROP INDEX IF EXISTS conversations_by_last_message_at;',
];

/** Upgrades the stored format, then creates any collection table or index that is missing. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DomainError(
      'unsupported',
      `Database format version is ${storedVersion}, expected at most ${migrations.length}`,
    );
  }
  const upgradeStatements = migrations
    .map((script, index) => `${script} PRAGMA user_version = ${index + 1};`)
    .slice(storedVersion);
  const script = [...upgradeStatements, ...COLLECTION_NAMES.flatMap(getTableStatements)].join('\n');
  await runInTransaction(database, async () => {
    await database.execute(script);
    if (upgradeStatements.length > 0) await rebuildAllRows(database);
  });
}

/** Rows hold the defaults and search text of the release that stored them. */
async function rebuildAllRows(database: SqlDatabase): Promise<void> {
  const store = new StoreWriter(database, new DocumentCache());
  store.invalidateRows(
    await store.query(
      'SELECT collection, id FROM server_documents UNION SELECT collection, id FROM patches',
    ),
  );
  await store.rebuildInvalidRows();
}

function getTableStatements(name: CollectionName): string[] {
  const { indexes = [], hasSearchIndex, searchOrderField } = getCollection(name);
  const fieldLists = [...indexes];
  if (hasSearchIndex) fieldLists.push(['search_text']);
  if (searchOrderField) fieldLists.push([searchOrderField, 'search_text']);
  return [
    `CREATE TABLE IF NOT EXISTS ${name} (id TEXT PRIMARY KEY, search_text TEXT NOT NULL, data TEXT NOT NULL);`,
    ...fieldLists.map((fields) => getIndexStatement(name, fields)),
  ];
}

function getIndexStatement(name: CollectionName, fields: string[]): string {
  const expressions = fields.map((field) =>
    field === 'search_text' ? field : `data ->> '${field}'`,
  );
  return `CREATE INDEX IF NOT EXISTS ${name}_by_${fields.join('_')} ON ${name} (${expressions.join(', ')});`;
}
