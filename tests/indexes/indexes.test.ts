import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import { DEV_PROJECT_ID, readDevAddresses } from '@/dev/addresses';
import { COLLECTION_NAMES, getCollection } from '@/domain/documents';
import indexFile from '@/firestore.indexes.json';
import { createFirestoreSource } from '@/services/firebase/firestoreSource';
import { WORKER_PROJECT_IDS } from '@/tests/support/testServer';

const { host, ports } = readDevAddresses();

/** Queries sort and range only over instants. Other reports are equality-only and need no index. */
const SORTED_INDEX_PATTERN = /, (\w+_at|at|start) \w+$/;

/** Describes an index without `__name__`, and whatever the order of its equality fields. */
function describeIndex(collection: string, fields) {
  const names = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collection}: ${[...names.slice(0, -1).sort(), names.at(-1)].join(', ')}`;
}

/** Returns the composite indexes that the queries executed so far would need in production. */
async function fetchRequiredIndexes(projectId: string) {
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields))
    .filter((description) => SORTED_INDEX_PATTERN.test(description));
}

async function executeSyncQueries() {
  const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }));
  connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: 'owner' });
  const request = { order: 'updated_ascending', after: { instantMs: 0, id: null }, limit: 1 };
  for (const collection of COLLECTION_NAMES.filter(
    (name) => getCollection(name).scope !== 'members',
  )) {
    await createFirestoreSource(firestore).fetchPage(
      { collection, orgId: 'none', scopeId: 'none' },
      request,
    );
  }
  await terminate(firestore);
}

// `npm test` runs this last, so it also covers the queries of the Functions and end-to-end tests.
test('firestore.indexes.json has every index that the executed queries need', async () => {
  await executeSyncQueries();

  const requiredIndexes = (
    await Promise.all([DEV_PROJECT_ID, ...WORKER_PROJECT_IDS].map(fetchRequiredIndexes))
  ).flat();

  const declaredIndexes = indexFile.indexes.map((index) =>
    describeIndex(index.collectionGroup, index.fields),
  );
  const missingIndexes = requiredIndexes.filter((index) => !declaredIndexes.includes(index));
  expect(requiredIndexes.length).toBeGreaterThan(0);
  expect(missingIndexes).toEqual([]);
});
