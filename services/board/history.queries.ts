import type { HistoryEvent } from '@/domain/documents';
import { defineQuery } from '@/services/store/defineQuery';
import { getPageBoundary, type PagedList } from '@/services/sync/olderPages';

interface HistoryPage {
  /** Newest first. */
  events: HistoryEvent[];
  hasMoreStored: boolean;
  hasMoreOnServer: boolean;
}

export function getCardHistoryList(orgId: string, cardId: string): PagedList {
  return { collection: 'history_events', orgId, scopeId: orgId, filters: { card_id: cardId } };
}

export const cardHistoryQuery = defineQuery({
  name: 'cardHistory',
  tables: ['history_events', 'page_boundaries'],
  async run(
    { store, orgId },
    { cardId, limit }: { cardId: string; limit: number },
  ): Promise<HistoryPage> {
    const events = await store.list(
      'history_events',
      `WHERE data ->> 'card_id' = ? ORDER BY data ->> 'at' DESC LIMIT ?`,
      [cardId, limit],
    );
    const card = await store.get('cards', cardId);
    const boundary = await getPageBoundary(store, getCardHistoryList(orgId, cardId));
    return {
      events,
      hasMoreStored: events.length === limit,
      hasMoreOnServer: !!card && !!boundary?.hasMore && card.created_at <= boundary.instantMs,
    };
  },
});
