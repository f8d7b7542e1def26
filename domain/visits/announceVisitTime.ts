import type { CommandContext } from '@/domain/commands/defineCommand';
import type { Visit } from '@/domain/documents';
import { addDays, getDay } from '@/domain/time';
import { queueCustomerText, type CustomerText } from './customerText';
import { isUpcoming } from './visitTime';

/**
 * Queues the `text` of a booking or move, unless the command arrives after `visit` has ended. On
 * the day before the visit, that text replaces the reminder.
 */
export async function announceVisitTime(
  context: CommandContext,
  visit: Visit,
  text: CustomerText,
): Promise<void> {
  const { transaction, clientId } = context;
  if (!text || !isUpcoming(visit, transaction.nowMs)) return;
  await queueCustomerText(context, text);

  const message = await transaction.get('messages', clientId);
  if (message?.status !== 'queued') return;
  const { timezone } = await transaction.require('organisations', transaction.orgId);
  const tomorrow = addDays(getDay(transaction.nowMs, timezone), 1);
  if (getDay(visit.start, timezone) === tomorrow) {
    await transaction.update('visits', visit.id, { reminder_handled: true });
  }
}
