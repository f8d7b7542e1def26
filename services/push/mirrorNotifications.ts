import { parseAlertData } from '@/domain/push/alertPush';
import type { AppServices } from '@/services/appServices';
import { SerialQueue } from '@/services/common/SerialQueue';
import { logError } from '@/services/common/logError';
import {
  isAlertObsoleteQuery,
  unreadNotificationCountQuery,
} from '@/services/notifications/notifications.queries';

/**
 * Keeps the app-icon badge equal to the number of unread notifications, and dismisses each presented
 * alert once it has been read on any phone, removed, or its user has signed out.
 */
export function mirrorNotifications({ auth, devices }: AppServices): void {
  const { notificationCenter } = devices.push;
  const updates = new SerialQueue();

  async function updateNotificationCenter(): Promise<void> {
    const session = auth.session.get();
    if (!session && auth.state.get().status !== 'signed_out') return;
    const unreadCount = await session?.runQuery(unreadNotificationCountQuery, undefined);
    await notificationCenter.setBadgeCount(unreadCount ?? 0);

    for (const { id, data } of await notificationCenter.listPresented()) {
      const alert = parseAlertData(data);
      if (!alert) continue;
      const isObsolete = !session || (await session.runQuery(isAlertObsoleteQuery, alert));
      if (isObsolete) await notificationCenter.dismiss(id);
    }
  }

  function requestUpdate(): void {
    updates.run(updateNotificationCenter).catch(logError);
  }

  auth.state.subscribe(requestUpdate);
  devices.isForeground.subscribe(requestUpdate);
  auth.session.subscribe((session) =>
    session?.store.changes.subscribe((tables) => {
      if (tables.includes('notifications')) requestUpdate();
    }),
  );
}
