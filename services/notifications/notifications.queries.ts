import type { TeamChat, UserNotification } from '@/domain/documents';
import type { AlertData } from '@/domain/push/alertPush';
import { defineQuery } from '@/services/store/defineQuery';
import { getPageBoundary } from '@/services/sync/olderPages';
import { getTombstone } from './getTombstone';

export interface NotificationItem extends UserNotification {
  chat: TeamChat | null;
  /** The title of the card that the note or to-do is on. */
  cardTitle: string | null;
}

export interface NotificationPage {
  /** Newest first. */
  items: NotificationItem[];
  hasMoreStored: boolean;
  hasMoreOnServer: boolean;
}

export const unreadNotificationCountQuery = defineQuery({
  name: 'unreadNotificationCount',
  tables: ['notifications'],
  run: ({ store }) => store.count('notifications', `WHERE data ->> 'read' = 0`),
});

/** The newest `limit` notifications, and the newest `limit` unread ones however old they are. */
export const notificationPageQuery = defineQuery({
  name: 'notificationPage',
  tables: ['notifications', 'team_chats', 'cards', 'todos', 'page_boundaries'],
  async run({ store, userId, orgId }, { limit }: { limit: number }): Promise<NotificationPage> {
    const notifications = await store.list(
      'notifications',
      `WHERE id IN (SELECT id FROM notifications ORDER BY data ->> 'at' DESC LIMIT ?1)
          OR id IN (SELECT id FROM notifications WHERE data ->> 'read' = 0
                    ORDER BY data ->> 'at' DESC LIMIT ?1)
       ORDER BY data ->> 'at' DESC`,
      [limit],
    );
    const targetIds = notifications.map((notification) => notification.target_id);
    const chats = await store.getMany('team_chats', targetIds);
    const todos = await store.getMany('todos', targetIds);
    const getCardId = (targetId: string): string => todos.get(targetId)?.card_id ?? targetId;
    const cards = await store.getMany('cards', targetIds.map(getCardId));
    const boundary = await getPageBoundary(store, {
      collection: 'notifications',
      orgId,
      scopeId: userId,
      filters: {},
    });
    return {
      items: notifications.map((notification) => ({
        ...notification,
        chat: chats.get(notification.target_id) ?? null,
        cardTitle: cards.get(getCardId(notification.target_id))?.title ?? null,
      })),
      hasMoreStored: notifications.length >= limit,
      hasMoreOnServer: boundary?.hasMore ?? false,
    };
  },
});

/** The time of the newest unread notification about `targetId`; null if there is none. */
export const latestUnreadAtQuery = defineQuery({
  name: 'latestUnreadNotificationAt',
  tables: ['notifications'],
  async run({ store }, targetId: string): Promise<number | null> {
    const [row] = await store.query<{ at: number | null }>(
      `SELECT max(data ->> 'at') AS at FROM notifications
       WHERE data ->> 'target_id' = ? AND NOT data ->> 'read'`,
      [targetId],
    );
    return row?.at ?? null;
  },
});

/** False for an alert that is newer than the stored notification, as it is before a sync. */
export const isAlertObsoleteQuery = defineQuery({
  name: 'isAlertObsolete',
  tables: ['notifications'],
  async run({ store, userId }, alert: AlertData): Promise<boolean> {
    if (alert.user_id !== userId) return true;
    const notification = await store.get('notifications', alert.id);
    if (notification) return notification.read && notification.at >= alert.at;
    const tombstone = await getTombstone(store, 'notifications', alert.id);
    return tombstone !== null && tombstone.updated_at >= alert.at;
  },
});
