import { z } from 'zod';
import type { CommandContext } from '@/domain/commands/defineCommand';
import type { Visit } from '@/domain/documents';
import { TITLE_MAX_LENGTH, daySchema } from '@/domain/fields';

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
    const assignee = await transaction.get('users', visit.assignee_id);
    await transaction.create('todos', todoId, {
      ...followUp,
      owner_id: actor.id,
      assignee_id: assignee?.is_active ? assignee.id : actor.id,
      customer_id: visit.customer_id,
      card_id: visit.card_id,
      visit_id: visit.id,
    });
  } else if (todo.due !== followUp.due) {
    await transaction.update('todos', todoId, {
      due: followUp.due,
      done: false,
      done_at: null,
      done_by_id: null,
    });
  }
}
