import { groupNotifications } from './notificationSections';

const listItems = (notifications) =>
  groupNotifications(notifications).flatMap(({ items }) => items);

test('chats come first, then tags, replies, to-dos and the rest', () => {
  const notifications = ['lead', 'text', 'todo', 'reply', 'tag', 'chat'].map((kind) => ({
    kind,
    read: false,
  }));

  expect(listItems(notifications).map(({ kind }) => kind)).toEqual([
    'chat',
    'tag',
    'reply',
    'todo',
    'text',
    'lead',
  ]);
});

test('a section lists its unread notifications first', () => {
  const notifications = [true, false].map((read) => ({ kind: 'tag', read }));

  expect(listItems(notifications).map(({ read }) => read)).toEqual([false, true]);
});
