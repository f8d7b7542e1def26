import {
  getNotificationId,
  type NotificationContent,
} from '@/functions/src/notifications/notifyUsers';
import type { SeedData } from './SeedData';

/** Uses the server's id, so that a later notification with the same key replaces the sample. */
export function addSampleNotification(
  seed: SeedData,
  userId: string,
  { key, ...fields }: NotificationContent & { at: number; read?: boolean },
): void {
  seed.add('notifications', { ...fields, id: getNotificationId(userId, key), user_id: userId });
}
