import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { Card, Customer } from '@/domain/documents';
import type { LeadSource } from './cardInput';
import { deriveCardTitle } from './deriveCardTitle';
import { insertCard } from './insertCard';
import { findDefaultStage } from './stages';

interface GeneratedLead {
  id: string;
  customer: Customer;
  /** Shortened to its first sentence. */
  title: string;
  description: string;
  source: LeadSource;
}

/**
 * Creates a card in the first Sales stage, owned by the oldest active admin, unless `id` exists.
 * Returns null if the organisation has no such stage or admin.
 */
export async function createGeneratedLead(
  transaction: DocumentTransaction,
  { id, customer, title, description, source }: GeneratedLead,
): Promise<Card | null> {
  const existingCard = await transaction.get('cards', id);
  if (existingCard) return existingCard;

  const stage = await findDefaultStage(transaction, 'sales');
  const admins = await transaction.find('users', { role: 'admin', is_active: true });
  const [owner] = admins.sort((first, second) => first.created_at - second.created_at);
  if (!stage || !owner) return null;
  return insertCard(transaction, {
    id,
    stage,
    actorId: null,
    owner_id: owner.id,
    customer_id: customer.id,
    title: deriveCardTitle(title) || customer.name,
    description,
    source,
  });
}
