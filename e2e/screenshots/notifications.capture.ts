import { addSampleData } from '@/dev/seed/addSampleData';
import { test } from '@/e2e/support/fixtures';
import { denyNotifications } from '@/e2e/support/pushes';
import { addNotification } from '@/tests/support/push/pushFixtures';
import { captureQueryStates, captureScreen } from './captureScreen';

test('notifications with sample data', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.restart('/notifications');
  await phone.getButton(/^Service crew/).waitFor();
  await captureScreen(phone, 'notifications');
});

test('denied and offline, with long names', async ({ company, openPhone }) => {
  const customerName = 'Bartholomew Featherstonehaugh-Montgomery';
  for (const [kind, title, body] of [
    [
      'text',
      customerName,
      'The ceiling below the upstairs bathroom is dripping again, and faster.',
    ],
    ['missed_call', 'Marcus Bell', 'Left a voicemail on Main'],
    ['lead', 'New quote request', 'Tankless upgrade'],
    ['review', 'New 2-star review', 'Arrived late.'],
  ] as const) {
    addNotification(company.seed, { user_id: company.users.maya.id, kind, title, body });
  }
  const phone = await openPhone(company.users.maya);
  await denyNotifications(phone);
  await phone.restart('/notifications');
  await phone.getText(customerName).waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'notifications-denied-offline');
});

test('loading, error and empty states', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await captureQueryStates(phone, 'notifications', () => phone.tap('Notifications'));

  await phone.restart('/notifications');
  await phone.getText('Chats, tags, replies').waitFor();
  await captureScreen(phone, 'notifications-empty');
});
