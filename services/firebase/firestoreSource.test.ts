import { UnreachableError } from '@/services/api/apiClient';

const SCOPE = { collection: 'customers', orgId: 'juniper', scopeId: 'juniper' };
const METADATA = { org_id: 'juniper', version: 1, created_at: 1, updated_at: 1, deleted: false };

const onSnapshot = jest.fn();
jest.doMock('firebase/firestore', () => ({
  onSnapshot,
  collection: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
}));

let observer;
beforeEach(async () => {
  jest.useFakeTimers();
  const { createFirestoreSource } = await import('./firestoreSource');
  observer = { onDocuments: jest.fn(), onError: jest.fn() };
  createFirestoreSource({}).watchChanges(SCOPE, 0, observer);
});

afterEach(() => jest.useRealTimers());

/** Emits a snapshot of one document in which only the metadata has changed. */
function emitSnapshot(metadata: { fromCache: boolean }) {
  const [, , listener] = onSnapshot.mock.lastCall;
  listener.next({ metadata, docs: [{ id: 'dana', data: () => METADATA }], docChanges: () => [] });
}

test('a cached first snapshot is ignored', () => {
  emitSnapshot({ fromCache: true });

  expect(observer.onDocuments).not.toHaveBeenCalled();
  expect(observer.onError).not.toHaveBeenCalled();
});

test('cached documents are reported once the server confirms them', () => {
  emitSnapshot({ fromCache: true });
  emitSnapshot({ fromCache: false });

  expect(observer.onDocuments).toHaveBeenCalledWith([{ ...METADATA, id: 'dana' }]);
});

test('fault: a live listener that falls back to the cache reports a lost connection', () => {
  emitSnapshot({ fromCache: false });
  emitSnapshot({ fromCache: true });
  jest.runAllTimers();

  expect(observer.onError).toHaveBeenCalledWith(expect.any(UnreachableError));
});

test('a brief fallback to the cache is not a lost connection', () => {
  emitSnapshot({ fromCache: false });
  emitSnapshot({ fromCache: true });
  emitSnapshot({ fromCache: false });
  jest.runAllTimers();

  expect(observer.onError).not.toHaveBeenCalled();
});

test('documents that arrive during a fallback are reported after it', () => {
  emitSnapshot({ fromCache: false });
  emitSnapshot({ fromCache: true });
  emitSnapshot({ fromCache: false });

  expect(observer.onDocuments).toHaveBeenNthCalledWith(2, [{ ...METADATA, id: 'dana' }]);
});
