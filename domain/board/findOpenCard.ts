import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Card } from '@/domain/documents';

/** Returns the customer's newest card that is neither won nor lost. */
export async function findOpenCard(
  transaction: DocumentTransaction,
  customerId: string,
): Promise<Card | null> {
  const cards = await transaction.find('cards', { customer_id: customerId });
  for (const card of cards.sort((first, second) => second.created_at - first.created_at)) {
    const stage = await transaction.get('stages', card.stage_id);
    if (stage?.kind === 'open') return card;
  }
  return null;
}
