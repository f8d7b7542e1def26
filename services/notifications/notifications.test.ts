import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import type { TestPhone } from '@/tests/support/TestPhone';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { addNotification } from '@/tests/support/push/pushFixtures';
import { isAlertObsoleteQuery, notificationPageQuery } from './notifications.queries';
import { waitForTarget } from './waitForTarget';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function storeNotification(fields: object) {
  const notification = addNotification(phone.company.seed, {
    user_id: phone.account.userId,
    ...fields,
  });
  await phone.storeSeed();
  return notification;
}

async function listUnreadIds() {
  return (await phone.list('notifications')).filter(({ read }) => !read).map(({ id }) => id);
}

describe('markNotificationsRead', () => {
  test('leaves a notification that the user has not seen yet unread', async () => {
    await storeNotification({ id: 'seen', at: 1000 });
    await storeNotification({ id: 'later', at: 2000 });

    await phone.outbox.enqueue(markNotificationsRead, { seen_at: 1000 });

    expect(await listUnreadIds()).toEqual(['later']);
  });

  test.each([{ notification_id: 'first' }, { target_id: 'repipe' }])(
    '%j selects only that',
    async (filter) => {
      await storeNotification({ id: 'first', target_id: 'repipe', at: 1000 });
      await storeNotification({ id: 'second', target_id: 'furnace', at: 1000 });

      await phone.outbox.enqueue(markNotificationsRead, { ...filter, seen_at: 1000 });

      expect(await listUnreadIds()).toEqual(['second']);
    },
  );

  test("does not change another user's notification", async () => {
    await storeNotification({ id: 'foreign', user_id: phone.company.users.luis.id, at: 1000 });

    await phone.outbox.enqueue(markNotificationsRead, {
      notification_id: 'foreign',
      seen_at: 1000,
    });

    expect(await listUnreadIds()).toEqual(['foreign']);
  });
});

test('the first page includes an unread notification behind newer read ones', async () => {
  await storeNotification({ id: 'unread', at: 1000 });
  await storeNotification({ id: 'middle', at: 2000, read: true });
  await storeNotification({ id: 'newest', at: 3000, read: true });

  const { items } = await phone.runQuery(notificationPageQuery, { limit: 1 });

  expect(items.map(({ id }) => id)).toEqual(['newest', 'unread']);
});

test('an alert that is newer than its read notification is not obsolete', async () => {
  const notification = await storeNotification({ at: 1000, read: true });

  expect(await phone.runQuery(isAlertObsoleteQuery, { ...notification, at: 2000 })).toBe(false);
});

describe('waitForTarget', () => {
  const chatAlert = { target_type: 'chat', target_id: 'crew' } as const;

  test('waits for a target that has not been synced yet', async () => {
    await phone.backend.runTransaction((transaction) =>
      transaction.create('team_chats', 'crew', { member_ids: [phone.account.userId] }),
    );

    const target = waitForTarget(phone, chatAlert, { isOnline: true });
    await phone.sync.start();

    expect(await target).toMatchObject({ id: 'crew' });
  });

  test('rejects without waiting while the phone is offline', async () => {
    await expect(waitForTarget(phone, chatAlert, { isOnline: false })).rejects.toThrow(
      'isOnline is false',
    );
  });

  test('resolves with null once a sync has not found the target', async () => {
    const target = waitForTarget(phone, chatAlert, { isOnline: true });
    await phone.sync.start();

    expect(await target).toBeNull();
  });
});
