import { findCustomer } from '@/domain/customers/customerLookup';
import { getCustomerName } from '@/domain/names';
import { formatInstant, getDay } from '@/domain/time';
import { listRouteVisits } from '@/domain/visits/route';
import { VISIT_TIME_PATTERN, isUpcoming } from '@/domain/visits/visitTime';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';

/** "Cancel" is an opt-out keyword, but a customer who sends it before a visit may mean the visit. */
export const optOutTodoHook = defineWriteHook(
  'phone_contacts',
  async ({ transaction }, { before, after }) => {
    if (!after?.opted_out || before?.opted_out || !after.customer_id) return;
    const customer = await findCustomer(transaction, after.customer_id);
    if (!customer) return;
    const visits = await transaction.find('visits', {
      customer_id: customer.id,
      status: 'scheduled',
    });
    const visit = listRouteVisits(visits).find((candidate) =>
      isUpcoming(candidate, transaction.nowMs),
    );
    if (!visit) return;

    const { timezone, country } = await transaction.require('organisations', transaction.orgId);
    const assigneeId = await findResponsibleUserId(transaction, visit.assignee_id);
    const time = formatInstant(visit.start, timezone, VISIT_TIME_PATTERN);
    const todoId = `${visit.id}_opt_out`;
    if (await transaction.get('todos', todoId)) await transaction.delete('todos', todoId);
    await transaction.create('todos', todoId, {
      owner_id: assigneeId,
      assignee_id: assigneeId,
      customer_id: customer.id,
      visit_id: visit.id,
      text: `Call ${getCustomerName(customer, country)}: they opted out of texts before their visit on ${time}`,
      due: getDay(transaction.nowMs, timezone),
    });
  },
);

/** Returns `assigneeId`, or the id of an admin if that user has been deactivated. */
async function findResponsibleUserId(
  transaction: ServerTransaction,
  assigneeId: string,
): Promise<string> {
  if ((await transaction.get('users', assigneeId))?.is_active) return assigneeId;
  const [admin] = await transaction.find('users', { role: 'admin', is_active: true });
  return admin?.id ?? assigneeId;
}
