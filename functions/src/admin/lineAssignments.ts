import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { getLineAssignmentId } from '@/domain/collections/lines';
import { isAssignedToLine, requireActiveUser } from '@/domain/permissions';

export async function assignLine(
  transaction: DocumentTransaction,
  lineId: string,
  userId: string,
): Promise<void> {
  await transaction.require('phone_lines', lineId);
  await requireActiveUser(transaction, userId);
  if (await isAssignedToLine(transaction, lineId, userId)) return;
  await transaction.create('line_assignments', getLineAssignmentId(lineId, userId), {
    line_id: lineId,
    user_id: userId,
  });
}

/** Also removes the user from the line's on-call members. */
export async function unassignLine(
  transaction: DocumentTransaction,
  lineId: string,
  userId: string,
): Promise<void> {
  if (!(await isAssignedToLine(transaction, lineId, userId))) return;
  await transaction.delete('line_assignments', getLineAssignmentId(lineId, userId));
  const { on_call_user_ids } = await transaction.require('phone_lines', lineId);
  if (!on_call_user_ids.includes(userId)) return;
  await transaction.update('phone_lines', lineId, {
    on_call_user_ids: on_call_user_ids.filter((id) => id !== userId),
  });
}
