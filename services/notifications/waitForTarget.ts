import type { StoredDocument } from '@/domain/collections/defineCollection';
import type { CollectionName } from '@/domain/documents';
import type { AlertData } from '@/domain/push/alertPush';
import { SECOND_MS } from '@/domain/time';
import { UnreachableError } from '@/services/api/apiClient';
import type { Session } from '@/services/auth/session';
import { getTombstone } from './getTombstone';

const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

const TARGET_COLLECTIONS: Record<AlertData['target_type'], CollectionName> = {
  chat: 'team_chats',
  card: 'cards',
  todo: 'todos',
  conversation: 'conversations',
  call: 'calls',
  visit: 'visits',
  review: 'reviews',
};

/**
 * A push can arrive before its target has been synced. Resolves with the target as soon as it is
 * stored, and with null only once it is known to be gone. Rejects if neither happens in time,
 * and without waiting unless `isOnline`.
 */
export function waitForTarget(
  { store, sync }: Pick<Session, 'store' | 'sync'>,
  { target_type, target_id }: Pick<AlertData, 'target_type' | 'target_id'>,
  { isOnline }: { isOnline: boolean },
): Promise<StoredDocument | null> {
  const collection = TARGET_COLLECTIONS[target_type];
  const cleanups: (() => void)[] = [];

  return new Promise<StoredDocument | null>((resolve, reject) => {
    function checkTarget(): void {
      const isCurrent = sync.status.get().state === 'live';
      store
        .read(async (reader) => {
          const target = await reader.get(collection, target_id);
          if (target || isCurrent || (await getTombstone(reader, collection, target_id))) {
            resolve(target);
          } else if (!isOnline) {
            throw new UnreachableError(
              `${collection}/${target_id} is not stored, and isOnline is false`,
            );
          }
        })
        .catch(reject);
    }
    const timer = setTimeout(() => {
      reject(
        new UnreachableError(`${collection}/${target_id} did not sync in ${SYNC_TIMEOUT_MS} ms`),
      );
    }, SYNC_TIMEOUT_MS);
    cleanups.push(
      () => clearTimeout(timer),
      store.changes.subscribe(checkTarget),
      sync.status.subscribe(checkTarget),
    );
    checkTarget();
  }).finally(() => {
    for (const cleanUp of cleanups) cleanUp();
  });
}
