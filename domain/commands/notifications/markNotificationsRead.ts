import { z } from 'zod';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema, instantSchema } from '@/domain/fields';

/** Marks the actor's notifications as read: one, those about one target, or else all. */
export const markNotificationsRead = defineCommand({
  name: 'markNotificationsRead',
  input: z.object({
    notification_id: idSchema.optional(),
    target_id: idSchema.optional(),
    /** The `at` of the newest notification that the user saw. Later ones stay unread. */
    seen_at: instantSchema,
  }),
  isAutomatic: true,
  async run({ transaction, actor }, { notification_id, target_id, seen_at }) {
    const unreadNotifications = await transaction.find('notifications', {
      user_id: actor.id,
      read: false,
      ...(target_id && { target_id }),
    });
    for (const { id, at } of unreadNotifications) {
      const isSelected = notification_id === undefined || id === notification_id;
      if (isSelected && at <= seen_at)
        await transaction.update('notifications', id, { read: true });
    }
  },
});
