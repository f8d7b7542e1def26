import type { CollectionName } from '@/domain/documents';
import type { AlertData } from '@/domain/push/alertPush';
import { SECOND_MS } from '@/domain/time';
import type { Session } from '@/services/auth/session';

const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

type TargetStatus = 'found' | 'missing' | 'unreachable';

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
 * A push can arrive before its target has been synced. Resolves with `found` as soon as the target
 * is stored, and with `missing` only once the stored data is current.
 */
export function waitForTarget(
  { store, sync }: Pick<Session, 'store' | 'sync'>,
  { target_type, target_id }: Pick<AlertData, 'target_type' | 'target_id'>,
): Promise<TargetStatus> {
  const cleanups: (() => void)[] = [];
  return new Promise<TargetStatus>((resolve, reject) => {
    function checkTarget(): void {
      const isCurrent = sync.status.get().state === 'live';
      store
        .read((reader) => reader.get(TARGET_COLLECTIONS[target_type], target_id))
        .then((target) => {
          if (target) resolve('found');
          else if (isCurrent) resolve('missing');
        }, reject);
    }
    const timer = setTimeout(() => resolve('unreachable'), SYNC_TIMEOUT_MS);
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
