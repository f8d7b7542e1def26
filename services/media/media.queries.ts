import type { Customer, User } from '@/domain/documents';
import { MEDIA_COLLECTIONS, type MediaParent } from '@/domain/media/mediaParents';
import { defineQuery } from '@/services/store/defineQuery';

interface MediaOrigin {
  createdAtMs: number;
  user: User | null;
  customer: Customer | null;
}

/** Who added the media of `parent`, and when. Null if the document is not on this phone. */
export const mediaOriginQuery = defineQuery({
  name: 'mediaOrigin',
  tables: [...MEDIA_COLLECTIONS, 'users', 'customers'],
  async run({ store }, parent: MediaParent | null): Promise<MediaOrigin | null> {
    const document = parent && (await store.readDocument(parent));
    if (!document) return null;
    const userId = document.owner_id ?? document.user_id;
    const conversation =
      document.author === 'customer'
        ? await store.get('conversations', String(document.conversation_id))
        : null;
    return {
      createdAtMs: document.created_at,
      user: typeof userId === 'string' ? await store.get('users', userId) : null,
      customer: conversation && (await store.get('customers', conversation.customer_id)),
    };
  },
});
