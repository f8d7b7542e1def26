import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { resolveActiveAssigneeId } from '@/domain/permissions';

/** Any member may complete or reopen a to-do. The first to complete it is recorded. */
export const setTodoDone = defineCommand({
  name: 'setTodoDone',
  input: z.object({ todo_id: idSchema, done: z.boolean() }),
  async run({ transaction, actor }, { todo_id, done }) {
    const todo = await transaction.require('todos', todo_id);
    if (todo.done === done) return;
    await transaction.update('todos', todo_id, {
      done,
      done_at: done ? transaction.nowMs : null,
      done_by_id: done ? actor.id : null,
      assignee_id: done
        ? undefined
        : await resolveActiveAssigneeId(transaction, todo.assignee_id, actor),
    });
  },
});
