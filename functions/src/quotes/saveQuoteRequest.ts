import { createHash } from 'node:crypto';
import { createGeneratedLead } from '@/domain/board/createGeneratedLead';
import { findSite, isSameText, listCustomerSites } from '@/domain/customers/customerDetails';
import { findCustomerByNumber, findOrCreateCustomer } from '@/domain/customers/customerLookup';
import { findPhoneContact } from '@/domain/customers/phoneContacts';
import type { Customer } from '@/domain/documents';
import type { QuoteRequest } from '@/domain/quotes/quoteRequest';
import { DAY_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { notifyUsers } from '@/functions/src/notifications/notifyUsers';

/**
 * Creates the lead and notifies the team. A blocked number's request is accepted and dropped.
 * Returns false if the organisation has no Sales stage for the lead.
 */
export async function saveQuoteRequest(
  transaction: ServerTransaction,
  quote: QuoteRequest,
): Promise<boolean> {
  const cardId = getQuoteCardId(transaction, quote);
  if (await transaction.get('cards', cardId)) return true;
  if ((await findPhoneContact(transaction, quote.phone))?.blocked) return true;

  // Anyone can type a known number, so the form never changes an existing customer.
  const { description, ...customerFields } = quote;
  const customer =
    (await findCustomerByNumber(transaction, quote.phone)) ??
    (await findOrCreateCustomer(transaction, cardId, customerFields));
  const card = await createGeneratedLead(transaction, {
    id: cardId,
    customer,
    title: description,
    description: formatCardDescription(quote, customer),
    source: 'website',
  });
  if (!card) return false;

  const userIds = (await transaction.find('users', { is_active: true })).map(({ id }) => id);
  await notifyUsers(transaction, userIds, {
    key: `lead/${cardId}`,
    kind: 'lead',
    target_type: 'card',
    target_id: cardId,
    title: `${quote.name} asked for a quote`,
    body: description,
  });
  return true;
}

/** The same request on the same day gets the same id, so a reload or a double tap adds nothing. */
function getQuoteCardId({ orgId, nowMs }: ServerTransaction, quote: QuoteRequest): string {
  const identity = JSON.stringify([orgId, Math.floor(nowMs / DAY_MS), quote]);
  return `quote-${createHash('sha256').update(identity).digest('hex').slice(0, 32)}`;
}

/** Appends the typed details that `customer` does not have, for a member to check. */
function formatCardDescription(
  { name, email, address, description }: QuoteRequest,
  customer: Customer,
): string {
  const detailLines = [
    !isSameText(name, customer.name) && `Name given: ${name}`,
    email && email !== customer.email && `Email given: ${email}`,
    address && !findSite(listCustomerSites(customer), address) && `Address given: ${address}`,
  ].filter(Boolean);
  return `${description}\n\n${detailLines.join('\n')}`.trim();
}
