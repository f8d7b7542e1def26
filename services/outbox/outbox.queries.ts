import { getCommand } from '@/domain/commands/registry';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { bookVisit, type Booking } from '@/domain/commands/visits/bookVisit';
import { rescheduleVisit } from '@/domain/commands/visits/rescheduleVisit';
import type { Customer } from '@/domain/documents';
import { VISIT_CONFLICT_CODES } from '@/domain/visits/visitState';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';
import { isEntryBlocked } from './entryDependencies';
import { listEntries, type OutboxEntry } from './outboxEntries';

const CUSTOMER_LINKED_COLLECTIONS = [
  'conversations',
  'phone_contacts',
  'visits',
  'cards',
  'calls',
  'reviews',
] as const;

/** The booking's assignee or customer is gone, so a retry would be refused again. */
const BOOKING_REFUSAL_CODES = ['user_inactive', 'not_found'];

export interface OutboxItem extends OutboxEntry {
  id: string;
  userText: string;
  isBlocked: boolean;
  /** The customer whom the entry concerns, if there is one. */
  customer: Pick<Customer, 'name' | 'phone'> | null;
  /** Where the entry is shown, if it is a text. */
  conversation: { lineId: string; number: string } | null;
  /** The visit that a teammate changed first. A retry would carry the same outdated state. */
  conflictingVisitId: string | null;
  /** The time that a booking or a move gives its visit. */
  visitStart: number | null;
  /** The input of a booking that must be edited before the server accepts it. */
  refusedBooking: Booking | null;
}

/** The user's unsent work, oldest first. */
export const outboxQuery = defineQuery({
  name: 'outbox',
  tables: ['outbox'],
  async run({ store }): Promise<OutboxItem[]> {
    const entries = await listEntries(store);
    const items: OutboxItem[] = [];
    for (const [index, entry] of entries.entries()) {
      const command = getCommand(entry.name);
      if (command.isAutomatic) continue;
      items.push({
        ...entry,
        id: entry.client_id,
        userText: command.getUserText?.(entry.input) ?? '',
        isBlocked: isEntryBlocked(entry, index, entries),
        customer: (await findEntryCustomer(store, entry)) ?? getTextRecipient(entry),
        conversation: getTextConversation(entry),
        conflictingVisitId: getConflictingVisitId(entry),
        visitStart: getVisitStart(entry),
        refusedBooking: getRefusedBooking(entry),
      });
    }
    return items;
  },
});

export const outboxCountsQuery = defineQuery({
  name: 'outboxCounts',
  tables: ['outbox'],
  async run({ store }) {
    const entries = await store.query<Pick<OutboxEntry, 'name' | 'status'>>(
      `SELECT data ->> 'name' AS name, data ->> 'status' AS status FROM outbox`,
    );
    const visibleEntries = entries.filter((entry) => !getCommand(entry.name).isAutomatic);
    return {
      totalCount: visibleEntries.length,
      textCount: entries.filter((entry) => entry.name === sendMessage.name).length,
      attentionCount: entries.filter((entry) => entry.status !== 'pending').length,
    };
  },
});

async function findEntryCustomer(store: StoreReader, entry: OutboxEntry): Promise<Customer | null> {
  for (const path of entry.accessed_paths) {
    const [collectionName, id = ''] = path.split('/');
    if (collectionName === 'customers') return store.get('customers', id);
    const collection = CUSTOMER_LINKED_COLLECTIONS.find((name) => name === collectionName);
    const customerId = collection && (await store.get(collection, id))?.customer_id;
    if (customerId) return store.get('customers', customerId);
  }
  return null;
}

/** A failed text to a new number has no stored customer, because its patches are not applied. */
function getTextRecipient(entry: OutboxEntry): OutboxItem['customer'] {
  const conversation = getTextConversation(entry);
  return conversation && { name: '', phone: conversation.number };
}

function getTextConversation(entry: OutboxEntry): OutboxItem['conversation'] {
  if (entry.name !== sendMessage.name) return null;
  const { line_id, number } = sendMessage.input.parse(entry.input);
  return { lineId: line_id, number };
}

function getConflictingVisitId({ error_code, written_paths }: OutboxEntry): string | null {
  if (!error_code || !VISIT_CONFLICT_CODES.includes(error_code)) return null;
  return written_paths.find((path) => path.startsWith('visits/'))?.split('/')[1] ?? null;
}

function getVisitStart({ name, input }: OutboxEntry): number | null {
  if (name === bookVisit.name) return bookVisit.input.parse(input).start;
  if (name !== rescheduleVisit.name) return null;
  const { start, expected_start } = rescheduleVisit.input.parse(input);
  return start === expected_start ? null : start;
}

function getRefusedBooking({ name, input, error_code }: OutboxEntry): Booking | null {
  if (name !== bookVisit.name || !error_code) return null;
  return BOOKING_REFUSAL_CODES.includes(error_code) ? bookVisit.input.parse(input) : null;
}
