import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';

/** The current state of a card that is shared in a chat. */
export interface CardSummary {
  id: string;
  title: string;
  stageName: string | null;
  valueCents: number | null;
}

export const cardSummaryQuery = defineQuery({
  name: 'sharedCardSummary',
  tables: ['cards', 'stages'],
  run: ({ store }, cardId: string) => getCardSummary(store, cardId),
});

export async function getCardSummary(
  store: StoreReader,
  cardId: string | null,
): Promise<CardSummary | null> {
  const card = cardId && (await store.get('cards', cardId));
  if (!card) return null;
  const stage = await store.get('stages', card.stage_id);
  return {
    id: card.id,
    title: card.title,
    stageName: stage?.name ?? null,
    valueCents: card.value_cents,
  };
}
