import type { Scope } from '@/domain/collections/defineCollection';
import { COLLECTION_NAMES, getCollection } from '@/domain/documents';
import type { Account } from '@/services/auth/account';
import type { StoreReader } from '@/services/store/StoreReader';
import type { SyncScope } from './remoteSource';

export function getScopeKey(scope: SyncScope): string {
  return `${scope.collection}/${scope.scopeId}`;
}

/** Lists the scopes that the account may read. Pending patches grant and remove nothing. */
export async function listReadableScopes(
  store: StoreReader,
  { userId, orgId }: Account,
): Promise<SyncScope[]> {
  const lines = await store.query<{ id: string }>(
    `SELECT data ->> 'line_id' AS id FROM server_documents
     WHERE collection = 'line_assignments' AND data ->> 'user_id' = ? AND NOT data ->> 'deleted'`,
    [userId],
  );
  const chats = await store.query<{ id: string }>(
    `SELECT id FROM server_documents WHERE collection = 'team_chats' AND NOT data ->> 'deleted'`,
  );
  const idsByScope: Record<Scope, string[]> = {
    organisation: [orgId],
    user: [userId],
    members: [userId],
    line: lines.map((line) => line.id),
    chat: chats.map((chat) => chat.id),
  };
  return COLLECTION_NAMES.flatMap((collection) =>
    idsByScope[getCollection(collection).scope].map((scopeId) => ({ collection, orgId, scopeId })),
  );
}
