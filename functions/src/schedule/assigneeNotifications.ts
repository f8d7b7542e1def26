import { findCustomer } from '@/domain/customers/customerLookup';
import { getCustomerName, getFirstName } from '@/domain/names';
import { formatInstant } from '@/domain/time';
import { VISIT_TIME_PATTERN } from '@/domain/visits/visitTime';
import { defineWriteHook, type DocumentChange } from '@/functions/src/core/writeHooks';
import { notifyUsers } from '@/functions/src/notifications/notifyUsers';

/** Tells a visit's assignee, and its previous one, what another member has changed. */
export const notifyAssigneeHook = defineWriteHook(
  'visits',
  async ({ transaction, actor }, change) => {
    const visit = change.after ?? change.before;
    if (!actor || !visit) return;
    for (const userId of new Set([
      visit.assignee_id,
      change.before?.assignee_id ?? visit.assignee_id,
    ])) {
      const action = describeChange(change, userId);
      if (!action) continue;
      const { timezone, country } = await transaction.require('organisations', transaction.orgId);
      const customer = await findCustomer(transaction, visit.customer_id);
      const subject = customer ? getCustomerName(customer, country) : visit.address;
      await notifyUsers(transaction, [userId], {
        kind: 'visit',
        target_type: 'visit',
        target_id: visit.id,
        actor_id: actor.id,
        title: `${getFirstName(actor.name)} ${action}`,
        body: `${subject} · ${formatInstant(visit.start, timezone, VISIT_TIME_PATTERN)}`,
        key: `visit_${visit.id}`,
      });
    }
  },
);

/** Returns null for a change that the assignee need not know of, such as new coordinates. */
function describeChange(
  { before, after }: DocumentChange<'visits'>,
  recipientId: string,
): string | null {
  if (!before) return 'booked a visit for you';
  if (!after) return 'deleted your visit';
  if (after.assignee_id !== recipientId) return 'gave your visit to a teammate';
  if (before.assignee_id !== recipientId) return 'assigned a visit to you';
  if (after.status === 'cancelled' && before.status !== 'cancelled') return 'cancelled your visit';
  if (after.outcome !== before.outcome) return 'updated the outcome of your visit';
  if (after.start !== before.start || after.duration_min !== before.duration_min)
    return 'rescheduled your visit';
  if (after.address !== before.address) return 'changed the address of your visit';
  return after.title === before.title ? null : 'changed the job of your visit';
}
