import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { FieldsOf } from '@/domain/documents';
import { defineWriteHook } from '@/functions/src/core/writeHooks';

export const removeLostLineNotifications = defineWriteHook(
  'line_assignments',
  async ({ transaction }, { before, after }) => {
    if (!before || after) return;
    await deleteNotifications(transaction, { user_id: before.user_id, line_id: before.line_id });
  },
);

export const removeLostChatNotifications = defineWriteHook(
  'team_chats',
  async ({ transaction }, { before, after }) => {
    if (!before) return;
    const formerMemberIds = before.member_ids.filter((id) => !after?.member_ids.includes(id));
    for (const userId of formerMemberIds) {
      await deleteNotifications(transaction, { user_id: userId, target_id: before.id });
    }
  },
);

/** The text of a deleted note or team message must not survive in a notification. */
export const removeDeletedSourceNotifications = (['notes', 'team_messages'] as const).map(
  (collection) =>
    defineWriteHook(collection, async ({ transaction }, { before, after }) => {
      if (before && !after) await deleteNotifications(transaction, { source_id: before.id });
    }),
);

export async function deleteNotifications(
  transaction: DocumentTransaction,
  filters: Partial<FieldsOf<'notifications'>>,
): Promise<void> {
  for (const notification of await transaction.find('notifications', filters)) {
    await transaction.delete('notifications', notification.id);
  }
}
