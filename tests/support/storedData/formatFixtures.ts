import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { MIGRATIONS } from '@/services/store/migrations';
import { TestDatabaseFiles } from '@/tests/support/testDatabase';

export const FORMAT_VERSIONS = MIGRATIONS.map((_script, index) => index + 1);

const DATABASE_FILE_NAME = 'phone.sqlite';
const FIRESTORE_FILE_NAME = 'firestore.json';

function getFixturePath(formatVersion: number, fileName = '') {
  return `tests/fixtures/format-${formatVersion}/${fileName}`;
}

/** Opens a copy in memory, so the file never changes. */
export async function openDatabaseFixture(formatVersion: number) {
  const files = new TestDatabaseFiles();
  const content = readFileSync(getFixturePath(formatVersion, DATABASE_FILE_NAME));
  await files.importFile(DATABASE_FILE_NAME, content);
  return files.open(DATABASE_FILE_NAME);
}

/** Returns each document by its path. */
export function readFirestoreFixture(formatVersion: number) {
  const json = readFileSync(getFixturePath(formatVersion, FIRESTORE_FILE_NAME), 'utf8');
  return JSON.parse(json, (_key, value) => {
    if (value?.type === 'Timestamp') return Timestamp.fromMillis(value.data);
    return value?.type === 'Buffer' ? Buffer.from(value.data) : value;
  });
}

export async function writeFixtures(
  formatVersion: number,
  database: Uint8Array,
  firestore: Firestore,
) {
  const documentsByPath = {};
  for (const collection of await firestore.listCollections()) {
    for (const snapshot of (await collection.get()).docs)
      documentsByPath[snapshot.ref.path] = snapshot.data();
  }
  // A Buffer serializes itself in the same `{ type, data }` form.
  const encodeValue = (_key, value) =>
    value instanceof Timestamp ? { type: 'Timestamp', data: value.toMillis() } : value;
  mkdirSync(getFixturePath(formatVersion));
  writeFileSync(getFixturePath(formatVersion, DATABASE_FILE_NAME), database);
  writeFileSync(
    getFixturePath(formatVersion, FIRESTORE_FILE_NAME),
    `${JSON.stringify(documentsByPath, encodeValue, 2)}\n`,
  );
}
