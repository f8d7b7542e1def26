import { z } from 'zod';
import type { CommandContext } from '@/domain/commands/defineCommand';
import type { Visit } from '@/domain/documents';
import { TITLE_MAX_LENGTH, daySchema } from '@/domain/fields';
import { resolveActiveAssigneeId } from '@/domain/permissions';

export const followUpSchema = z.object({
  text: z.string().trim().min(1).max(TITLE_MAX_LENGTH),
  due: daySchema,
});

export function getFollowUpTodoId(visitId: string): string {
  return `${visitId}_follow_up`;
}

/** Creates or re-dates the visit's one follow-up to-do. Null removes it, unless it is done. */
export async function saveFollowUpTodo(
  { transaction, actor }: CommandContext,
  visit: Visit,
  followUp: z.output<typeof followUpSchema> | null,
): Promise<void> {
  const todoId = getFollowUpTodoId(visit.id);
  const todo = await transaction.get('todos', todoId);
  if (!followUp) {
    if (todo && !todo.done) await transaction.delete('todos', todoId);
  } else if (!todo) {
    await transaction.create('todos', todoId, {
      ...followUp,
      owner_id: actor.id,
      assignee_id: await resolveActiveAssigneeId(transaction, visit.assignee_id, actor),
      customer_id: visit.customer_id,
      card_id: visit.card_id,
      visit_id: visit.id,
    });
  } else if (todo.due !== followUp.due) {
    await transaction.update('todos', todoId, {
      assignee_id: await resolveActiveAssigneeId(transaction, todo.assignee_id, actor),
      due: followUp.due,
      done: false,
      done_at: null,
      done_by_id: null,
    });
  }
}
