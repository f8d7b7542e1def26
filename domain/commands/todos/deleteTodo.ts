import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/fields';
import { assertOwner } from '@/domain/permissions';

export const deleteTodo = defineCommand({
  name: 'deleteTodo',
  input: z.object({ todo_id: idSchema }),
  async run({ transaction, actor }, { todo_id }) {
    // The to-do is already gone if its card was deleted while this command was queued.
    const todo = await transaction.get('todos', todo_id);
    if (!todo) return;
    assertOwner(todo, actor);
    await transaction.delete('todos', todo_id);
  },
});
