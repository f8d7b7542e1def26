import { defineQuery } from '@/services/store/defineQuery';
import type { StoreReader } from '@/services/store/StoreReader';
import { getPageBoundary, type PageBoundary, type PagedList } from '@/services/sync/olderPages';
import {
  listCallEntries,
  listCardEntries,
  listConversations,
  listMessageEntries,
  listReviewEntries,
  listVisitEntries,
  type TimelineEntry,
} from './timelineEntries';

interface IncompleteList extends PagedList {
  /** Moves with each page that is loaded. */
  boundary: PageBoundary;
}

export interface Timeline {
  /** Newest first. */
  entries: TimelineEntry[];
  /** A higher `limit` returns more entries. */
  hasMore: boolean;
  /** The lists of texts and calls whose older pages, on the server, may belong among `entries`. */
  incompleteLists: IncompleteList[];
}

/** Everything that happened with a customer. Texts and calls come only from the user's lines. */
export const timelineQuery = defineQuery({
  name: 'customerTimeline',
  tables: [
    'line_assignments',
    'conversations',
    'messages',
    'calls',
    'visits',
    'boards',
    'cards',
    'notes',
    'reviews',
    'page_boundaries',
  ],
  async run(
    { store, userId, orgId },
    { customerId, limit }: { customerId: string; limit: number },
  ): Promise<Timeline> {
    const assignments = await store.list('line_assignments', `WHERE data ->> 'user_id' = ?`, [
      userId,
    ]);
    const lineIds = assignments.map((assignment) => assignment.line_id);
    const conversations = await listConversations(store, customerId, lineIds);

    const candidates = [
      ...(await listCallEntries(store, customerId, lineIds, limit + 1)),
      ...(await listVisitEntries(store, customerId)),
      ...(await listCardEntries(store, customerId, limit + 1)),
      ...(await listReviewEntries(store, customerId)),
    ];
    for (const conversation of conversations) {
      candidates.push(...(await listMessageEntries(store, conversation, limit + 1)));
    }
    candidates.sort((left, right) => right.at - left.at);

    const pagedLists = [
      ...conversations.map(({ id, line_id }): PagedList => ({
        collection: 'messages',
        orgId,
        scopeId: line_id,
        filters: { conversation_id: id },
      })),
      ...lineIds.map((lineId): PagedList => ({
        collection: 'calls',
        orgId,
        scopeId: lineId,
        filters: { customer_id: customerId },
      })),
    ];
    return {
      entries: candidates.slice(0, limit),
      hasMore: candidates.length > limit,
      incompleteLists: await filterIncompleteLists(store, pagedLists, candidates[limit]?.at ?? 0),
    };
  },
});

async function filterIncompleteLists(
  store: StoreReader,
  lists: PagedList[],
  sinceMs: number,
): Promise<IncompleteList[]> {
  const incompleteLists: IncompleteList[] = [];
  for (const list of lists) {
    const boundary = await getPageBoundary(store, list);
    if (boundary?.hasMore && boundary.instantMs > sinceMs)
      incompleteLists.push({ ...list, boundary });
  }
  return incompleteLists;
}
