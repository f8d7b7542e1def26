import { randomUUID } from 'node:crypto';
import type { Company } from '@/dev/seed/company';
import { sendTeamMessage } from '@/domain/commands/chat/messages';
import { queryDocuments } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';
import { executeCommandOnce } from '@/functions/src/sync/executeCommandOnce';
import { addNotification } from '@/tests/support/push/pushFixtures';
import { expect, test } from './support/fixtures';
import { setForeground, tapAlert, waitForDevice } from './support/pushes';

function addCrewChat({ seed, users }: Company) {
  return seed.add('team_chats', {
    name: 'Service crew',
    member_ids: [users.maya.id, users.luis.id],
  });
}

function sendAsLuis(server: Server, { users }: Company, input: object) {
  const request = { client_id: randomUUID(), name: sendTeamMessage.name, input };
  return executeCommandOnce({ server, actor: users.luis }, request);
}

test('a push tapped after time in the background shows the new message, and is then read', async ({
  company,
  server,
  openPhone,
}) => {
  const { maya } = company.users;
  const chat = addCrewChat(company);
  const phone = await openPhone(maya);
  await waitForDevice(server, maya);
  // A suspended app has no connection.
  await setForeground(phone, false);
  await phone.setOffline(true);
  await sendAsLuis(server, company, { chat_id: chat.id, body: 'The part is in' });

  await phone.setOffline(false);
  await setForeground(phone, true);
  await tapAlert(maya, 'The part is in');

  await expect(phone.page.getByTestId('message')).toContainText('The part is in');
  await expect
    .poll(() =>
      queryDocuments(server, 'notifications', (query) => query.where('user_id', '==', maya.id)),
    )
    .toMatchObject([{ read: true }]);
});

test('a push tapped while the app is closed opens a chat that the phone has never synced', async ({
  company,
  server,
  openPhone,
}) => {
  const { maya } = company.users;
  const phone = await openPhone(maya);
  await waitForDevice(server, maya);
  await phone.page.goto('about:blank');
  const chat = addCrewChat(company);
  await company.seed.write(server.firestore);
  await sendAsLuis(server, company, { chat_id: chat.id, body: 'Gate code changed' });

  await tapAlert(maya, 'Gate code changed');
  await phone.restart();

  await expect(phone.page.getByTestId('message')).toContainText('Gate code changed');
});

test('tapping the unsent-text reminder opens Waiting to send', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);

  await phone.page.evaluate(() =>
    globalThis.previewPush.notificationCenter.tapNotification({ id: 'unsent-texts', data: {} }),
  );

  await expect(phone.page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
});

test('a notification whose card has been deleted says so', async ({ company, openPhone }) => {
  addNotification(company.seed, { user_id: company.users.maya.id, target_id: 'deleted-card' });
  const phone = await openPhone(company.users.maya);
  await phone.restart('/notifications');
  // The page checks on every frame, whereas a locator's polling can miss a three-second toast.
  const toastText = phone.page
    .waitForFunction(() => document.querySelector('[data-testid="toast"]')?.textContent)
    .then((handle) => handle.jsonValue());

  await phone.tap(/^Luis tagged you/);

  expect(await toastText).toContain('This card has been deleted.');
});
