import * as logger from 'firebase-functions/logger';
import { findCustomer } from '@/domain/customers/customerLookup';
import type { Customer, Organisation, Visit } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { findSendRestriction } from '@/domain/texting/sendRestriction';
import { addDays, formatInstant, getDay, getDayRange, getMinuteOfDay } from '@/domain/time';
import { VISIT_TIME_PATTERN } from '@/domain/visits/visitTime';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { findCustomerLine } from '@/functions/src/texting/customerLine';

const WINDOW_START_MINUTE = 8 * 60;
const WINDOW_END_MINUTE = 21 * 60;
/** Per organisation and run. The rest follow in later runs. */
const BATCH_SIZE = 50;

/** Texts tomorrow's customers between 08:00 and 21:00, for organisations that have reminders on. */
export async function sendVisitReminders(server: Server): Promise<void> {
  const organisations = await queryDocuments(server, 'organisations', (query) =>
    query.where('reminder_texts_enabled', '==', true),
  );
  for (const organisation of organisations) {
    for (const visit of await listDueVisits(server, organisation)) {
      await runSystemTransaction(server, organisation.id, (transaction) =>
        queueReminder(transaction, organisation, visit),
      ).catch((error) => logger.error(`Reminder for visit ${visit.id} failed`, error));
    }
  }
}

async function listDueVisits(server: Server, { id, timezone }: Organisation): Promise<Visit[]> {
  const nowMs = server.getNowMs();
  const minuteOfDay = getMinuteOfDay(nowMs, timezone);
  if (minuteOfDay < WINDOW_START_MINUTE || minuteOfDay >= WINDOW_END_MINUTE) return [];
  const tomorrow = getDayRange(addDays(getDay(nowMs, timezone), 1), timezone);
  return queryDocuments(server, 'visits', (query) =>
    query
      .where('org_id', '==', id)
      .where('status', '==', 'scheduled')
      .where('reminder_handled', '==', false)
      .where('start', '>=', tomorrow.startMs)
      .where('start', '<', tomorrow.endMs)
      .limit(BATCH_SIZE),
  );
}

async function queueReminder(
  transaction: ServerTransaction,
  organisation: Organisation,
  dueVisit: Visit,
): Promise<void> {
  const visit = await transaction.get('visits', dueVisit.id);
  if (visit?.status !== 'scheduled' || visit.start !== dueVisit.start) return;
  await transaction.update('visits', visit.id, { reminder_handled: true });

  // The id contains `start`, so a visit that is moved away and back is not announced twice.
  const messageId = `${visit.id}_reminder_${visit.start}`;
  if (await transaction.get('messages', messageId)) return;
  const customer = await findCustomer(transaction, visit.customer_id);
  const recipient = customer && (await findCustomerLine(transaction, customer));
  if (!recipient || (await findSendRestriction(transaction, recipient.number))) return;
  await queueOutboundMessage(transaction, {
    id: messageId,
    line_id: recipient.line.id,
    number: recipient.number,
    author: 'system',
    body: createReminderBody(organisation, customer, visit),
  });
}

function createReminderBody(
  { name, timezone }: Organisation,
  customer: Customer,
  visit: Visit,
): string {
  const greeting = customer.name ? `Hi ${getFirstName(customer.name)},` : 'Hi,';
  const time = formatInstant(visit.start, timezone, VISIT_TIME_PATTERN);
  return `${greeting} a reminder from ${name}: your visit is tomorrow, ${time}. Reply here if you need to change it, or STOP to opt out.`;
}
