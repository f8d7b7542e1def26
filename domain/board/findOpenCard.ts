import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Board, Card } from '@/domain/documents';

/** Returns the customer's newest card that is neither won nor lost, by default on any board. */
export async function findOpenCard(
  transaction: DocumentTransaction,
  customerId: string,
  boardKind?: Board['kind'],
): Promise<Card | null> {
  const cards = await transaction.find('cards', { customer_id: customerId });
  for (const card of cards.sort((first, second) => second.created_at - first.created_at)) {
    const stage = await transaction.get('stages', card.stage_id);
    if (stage?.kind !== 'open') continue;
    if (!boardKind) return card;
    const board = await transaction.get('boards', card.board_id);
    if (board?.kind === boardKind) return card;
  }
  return null;
}
