import {
  collection,
  disableNetwork,
  documentId,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {
  SCOPE_FIELDS,
  metadataSchema,
  type StoredDocument,
} from '@/domain/collections/defineCollection';
import { getCollection } from '@/domain/documents';
import { UnreachableError } from '@/services/api/apiClient';
import { logError } from '@/services/common/logError';
import type {
  PageRequest,
  RemoteSource,
  SnapshotObserver,
  SyncScope,
} from '@/services/sync/remoteSource';
import { hasFirebaseCode } from './firebaseErrors';

/**
 * The SDK reports a lost connection only by falling back to its cache. It also does that for a
 * moment when the server resets a query.
 */
const CACHE_FALLBACK_TIMEOUT_MS = 2000;

const storedDocumentSchema = metadataSchema.loose();

export function createFirestoreSource(firestore: Firestore): RemoteSource {
  return {
    async fetchPage(scope, request) {
      try {
        const snapshot = await getDocsFromServer(
          createPageQuery(createScopeQuery(firestore, scope), request),
        );
        return {
          documents: parseSnapshots(snapshot.docs),
          hasMore: snapshot.size === request.limit,
        };
      } catch (cause) {
        if (!hasFirebaseCode(cause, 'unavailable')) throw cause;
        throw new UnreachableError(`No response to a page request for ${scope.collection}`, {
          cause,
        });
      }
    },

    watchChanges(scope, sinceMs, observer) {
      const changesQuery = query(
        createScopeQuery(firestore, scope),
        where('updated_at', '>', sinceMs),
      );
      return watchConfirmedChanges(changesQuery, observer);
    },

    watchAll(scope, { onDocuments, onError }) {
      return onSnapshot(
        createScopeQuery(firestore, scope),
        { includeMetadataChanges: true },
        {
          error: onError,
          next(snapshot) {
            if (!snapshot.metadata.fromCache) onDocuments(parseSnapshots(snapshot.docs));
          },
        },
      );
    },

    // Left alone, the SDK can take over a minute to resume after an outage.
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}

function watchConfirmedChanges(
  changesQuery: Query,
  { onDocuments, onError }: SnapshotObserver,
): () => void {
  let isLive = false;
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;

  function reportOffline(): void {
    onError(new UnreachableError(`No confirmed snapshot for ${CACHE_FALLBACK_TIMEOUT_MS} ms`));
  }

  const unsubscribe = onSnapshot(
    changesQuery,
    { includeMetadataChanges: true },
    {
      error: onError,
      next(snapshot) {
        if (snapshot.metadata.fromCache) {
          if (isLive) offlineTimer = setTimeout(reportOffline, CACHE_FALLBACK_TIMEOUT_MS);
          isLive = false;
          return;
        }
        clearTimeout(offlineTimer);
        // docChanges() omits the changes that came with a skipped cached snapshot.
        const changed = isLive ? snapshot.docChanges().map(({ doc }) => doc) : snapshot.docs;
        isLive = true;
        onDocuments(parseSnapshots(changed));
      },
    },
  );
  return () => {
    clearTimeout(offlineTimer);
    unsubscribe();
  };
}

function createScopeQuery(
  firestore: Firestore,
  { collection: name, orgId, scopeId }: SyncScope,
): Query {
  const { scope } = getCollection(name);
  const organisationQuery = query(collection(firestore, name), where('org_id', '==', orgId));
  if (scope === 'organisation') return organisationQuery;
  return query(
    organisationQuery,
    where(SCOPE_FIELDS[scope], scope === 'members' ? 'array-contains' : '==', scopeId),
  );
}

function createPageQuery(scopeQuery: Query, request: PageRequest): Query {
  const { instantMs, id } = request.after;
  const isAscending = request.order === 'updated_ascending';
  const direction = isAscending ? 'asc' : 'desc';
  return query(
    scopeQuery,
    ...Object.entries(request.filters ?? {}).map(([field, value]) => where(field, '==', value)),
    orderBy(isAscending ? 'updated_at' : 'created_at', direction),
    orderBy(documentId(), direction),
    id === null ? startAfter(instantMs) : startAfter(instantMs, id),
    limit(request.limit),
  );
}

function parseSnapshots(snapshots: QueryDocumentSnapshot[]): StoredDocument[] {
  return snapshots.flatMap((snapshot) => {
    const result = storedDocumentSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
    if (result.success) return [result.data];
    logError(new Error(`${snapshot.ref.path} has invalid metadata`, { cause: result.error }));
    return [];
  });
}
