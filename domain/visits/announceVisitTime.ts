import type { CommandContext } from '@/domain/commands/defineCommand';
import type { Visit } from '@/domain/documents';
import { queueCustomerText, type CustomerText } from './customerText';
import { isUpcoming } from './visitTime';

/** Queues the `text` of a booking or move, unless the command arrives after `visit` has ended. */
export async function announceVisitTime(
  context: CommandContext,
  visit: Visit,
  text: CustomerText,
): Promise<void> {
  if (isUpcoming(visit, context.transaction.nowMs)) await queueCustomerText(context, text);
}
