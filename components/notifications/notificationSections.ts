import type { ListSection } from '@/components/common/lists/flattenSections';
import type { UserNotification } from '@/domain/documents';
import { i18n } from '@/i18n/i18n';

const SECTION_KEYS = ['chats', 'tags', 'replies', 'todos', 'customers', 'jobs'] as const;

export const NOTIFICATION_APPEARANCES = {
  chat: { section: 'chats', icon: 'people', tone: 'info' },
  tag: { section: 'tags', icon: 'at', tone: 'accent' },
  reply: { section: 'replies', icon: 'arrow-undo', tone: 'info' },
  todo: { section: 'todos', icon: 'checkbox', tone: 'success' },
  text: { section: 'customers', icon: 'chatbubble', tone: 'accent' },
  text_failed: { section: 'customers', icon: 'alert-circle', tone: 'danger' },
  handover: { section: 'customers', icon: 'sparkles', tone: 'assistant' },
  missed_call: { section: 'customers', icon: 'call', tone: 'danger' },
  visit: { section: 'jobs', icon: 'calendar', tone: 'info' },
  lead: { section: 'jobs', icon: 'person-add', tone: 'accent' },
  review: { section: 'jobs', icon: 'star', tone: 'warning' },
} as const;

/** Each section lists its unread notifications first, and otherwise keeps the given order. */
export function groupNotifications<Item extends Pick<UserNotification, 'kind' | 'read'>>(
  notifications: Item[],
): ListSection<Item>[] {
  return SECTION_KEYS.map((key) => {
    const items = notifications.filter(
      ({ kind }) => NOTIFICATION_APPEARANCES[kind].section === key,
    );
    const unreadItems = items.filter(({ read }) => !read);
    const count = unreadItems.length;
    return {
      key,
      title: i18n.t(`notifications:sections.${key}`),
      detail: count > 0 ? i18n.t('notifications:newCount', { count }) : undefined,
      items: [...unreadItems, ...items.filter(({ read }) => read)],
    };
  });
}
