import type { Todo } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { defineWriteHook, type WriteHookContext } from '@/functions/src/core/writeHooks';
import { notifyUsers } from '@/functions/src/notifications/notifyUsers';

export const notifyAssignee = defineWriteHook('todos', async (context, { before, after }) => {
  if (!after || after.done || after.assignee_id === before?.assignee_id) return;
  const { actor } = context;
  const title = actor ? `${getFirstName(actor.name)} gave you a to-do` : 'You have a new to-do';
  await notifyUser(context, after.assignee_id, after, title);
});

export const notifyOwnerOfCompletion = defineWriteHook(
  'todos',
  async (context, { before, after }) => {
    const { actor } = context;
    if (!actor || !after?.done || before?.done) return;
    await notifyUser(
      context,
      after.owner_id,
      after,
      `${getFirstName(actor.name)} finished your to-do`,
    );
  },
);

/** Removes a notification that an undo or a reassignment has made untrue. */
export const retractNotifications = defineWriteHook(
  'todos',
  async ({ transaction }, { before, after }) => {
    if (!before || !after) return;
    const userIds = new Set<string>();
    if (before.assignee_id !== after.assignee_id) userIds.add(before.assignee_id);
    if (before.done && !after.done) userIds.add(after.owner_id);
    for (const userId of userIds) {
      const filters = { user_id: userId, target_type: 'todo', target_id: after.id } as const;
      for (const { id } of await transaction.find('notifications', filters)) {
        await transaction.delete('notifications', id);
      }
    }
  },
);

function notifyUser(
  { transaction, actor }: WriteHookContext,
  userId: string,
  todo: Todo,
  title: string,
): Promise<void> {
  return notifyUsers(transaction, [userId], {
    key: `todo:${todo.id}`,
    kind: 'todo',
    target_type: 'todo',
    target_id: todo.id,
    actor_id: actor?.id,
    title,
    body: todo.text,
  });
}
