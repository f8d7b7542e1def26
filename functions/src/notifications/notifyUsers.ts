import { createHash } from 'node:crypto';
import { notifications } from '@/domain/collections/notifications';
import type { NewFieldsOf } from '@/domain/documents';
import { createExcerpt } from '@/domain/notifications/createExcerpt';
import { isAssignedToLine } from '@/domain/permissions';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { pushNotifications } from './alertEffects';

// At four bytes a character, these keep a push under the 4 KB that APNs and FCM accept.
const TITLE_MAX_LENGTH = 120;
const BODY_MAX_LENGTH = 300;

export type NotificationContent = Omit<NewFieldsOf<'notifications'>, 'user_id' | 'read' | 'at'> & {
  /** A user has one row per key. Using a key again replaces the row, and pushes it as unread. */
  key: string;
};

/** Skips `content.actor_id`, deactivated users, and users who are not on `content.line_id`. */
export async function notifyUsers(
  transaction: ServerTransaction,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  const notificationIds: string[] = [];
  await Promise.all(
    [...new Set(userIds)].map(async (userId) => {
      const [canNotify] = await Promise.all([
        canNotifyUser(transaction, userId, content),
        // Prefetched, which saves `saveNotification` a round trip.
        transaction.get('notifications', getNotificationId(userId, content.key)),
      ]);
      if (canNotify) notificationIds.push(await saveNotification(transaction, userId, content));
    }),
  );
  if (notificationIds.length === 0) return;
  transaction.recordEffect(pushNotifications, {
    notification_ids: notificationIds,
    at: transaction.nowMs,
  });
}

export async function notifyLineMembers(
  transaction: ServerTransaction,
  lineId: string,
  content: NotificationContent,
): Promise<void> {
  const userIds = await listLineMemberIds(transaction, lineId);
  await notifyUsers(transaction, userIds, { ...content, line_id: lineId });
}

export async function listLineMemberIds(
  transaction: ServerTransaction,
  lineId: string,
): Promise<string[]> {
  const assignments = await transaction.find('line_assignments', { line_id: lineId });
  return assignments.map((assignment) => assignment.user_id);
}

/** A hash, because the id is also the APNs collapse id, which is limited to 64 bytes. */
export function getNotificationId(userId: string, key: string): string {
  return createHash('sha256').update(`${userId}/${key}`).digest('hex');
}

async function canNotifyUser(
  transaction: ServerTransaction,
  userId: string,
  { actor_id, line_id }: NotificationContent,
): Promise<boolean> {
  if (userId === actor_id) return false;
  if (line_id && !(await isAssignedToLine(transaction, line_id, userId))) return false;
  return (await transaction.get('users', userId))?.is_active ?? false;
}

async function saveNotification(
  transaction: ServerTransaction,
  userId: string,
  { key, ...content }: NotificationContent,
): Promise<string> {
  const id = getNotificationId(userId, key);
  const fields = notifications.fields.parse({
    ...content,
    title: createExcerpt(content.title, TITLE_MAX_LENGTH),
    body: createExcerpt(content.body, BODY_MAX_LENGTH),
    user_id: userId,
    at: transaction.nowMs,
  });
  if (await transaction.get('notifications', id)) {
    await transaction.update('notifications', id, fields);
  } else {
    await transaction.create('notifications', id, fields);
  }
  return id;
}
