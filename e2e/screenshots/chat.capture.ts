import { addSampleData } from '@/dev/seed/addSampleData';
import type { Phone } from '@/e2e/support/Phone';
import { listDocuments } from '@/e2e/support/documents';
import { expect, test } from '@/e2e/support/fixtures';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_PRESS = { delay: 600 };

async function openChatList(phone: Phone) {
  await phone.openTab('Inbox');
  await phone.openTab('Team chats');
}

test('team chats with sample data', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await openChatList(phone);
  await phone.getButton(/^Service crew, 2 unread/).waitFor();
  await captureScreen(phone, 'chat-list');

  await phone.tap(/^Service crew/);
  await phone.getText('One left.').waitFor();
  await captureScreen(phone, 'chat-thread');

  await phone.setOffline(true);
  await phone.page.getByLabel('Message team').fill('Perfect, thanks both');
  await phone.tap('Send');
  await phone.tap('Attach');
  await phone.tap(/^Share a card/);
  await phone.page.getByRole('searchbox').fill('repipe');
  await phone.tap(/^Whole-house repipe/);
  await phone.getButton('Remove the card').waitFor();
  await phone.page.getByLabel('Message team').fill('This one is next @');
  await captureScreen(phone, 'chat-offline-composer');

  await phone.page.getByLabel('Message team').fill('');
  await phone.getText('Perfect, thanks both').last().click(LONG_PRESS);
  await phone.getButton('Delete message').waitFor();
  await captureScreen(phone, 'chat-message-actions');
});

test('a new group with long names', async ({ company, server, openPhone }) => {
  company.users.grace.name = 'Graciela Montgomery-Featherstonehaugh de la Cruz';
  const phone = await openPhone(company.users.maya);
  await openChatList(phone);
  await phone.getText('No team chats yet').waitFor();
  await captureScreen(phone, 'chat-list-empty');

  await phone.tap('New chat');
  for (const name of ['Graciela', 'Luis']) await phone.page.getByRole('checkbox', { name }).click();
  await phone.page.getByLabel('Group name').fill('Emergency after-hours and weekend on-call crew');
  await captureScreen(phone, 'chat-new');

  await phone.tap('Create group');
  await phone.getText('Say hello').waitFor();
  await captureScreen(phone, 'chat-thread-empty');

  await phone.tap('Group details');
  await phone.getButton('Rename').waitFor();
  await captureScreen(phone, 'chat-details');

  await phone.tap('Add members');
  await phone.page.getByRole('checkbox', { name: 'Dev Patel' }).click();
  await captureScreen(phone, 'chat-add-members');
  await phone.tap('Add to group');

  await phone.tap('Rename');
  await phone.page.getByLabel('Group name').fill('');
  await phone.tap('Save');
  await captureScreen(phone, 'chat-rename');
  await phone.page.getByLabel('Group name').fill('On call');
  await phone.tap('Save');

  await expect
    .poll(() => listDocuments(server, company, 'team_chats'))
    .toMatchObject([{ name: 'On call' }]);
  await phone.tap('Back');
  await phone.page.route('**/api', (route) =>
    route.fulfill({
      status: 500,
      json: {
        error: { status: 'INTERNAL', details: { code: 'server_error', is_permanent: false } },
      },
    }),
  );
  await phone.page.getByLabel('Message team').fill('Who has the van tonight?');
  await phone.tap('Send');
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'chat-events-failed');

  await phone.tap('Group details');
  await phone.tap('Leave');
  await captureScreen(phone, 'chat-leave');
  await phone.tap('Leave group');
  await phone.getText('No team chats yet').waitFor();
});

test('unavailable, loading and error states', async ({ company, openPhone }) => {
  company.seed.add('team_chats', { name: 'Crew', member_ids: [company.users.maya.id] });
  const phone = await openPhone(company.users.maya);
  await phone.restart('/chats/unknown');
  await phone.getText('You’re not in this chat').waitFor();
  await captureScreen(phone, 'chat-unavailable');

  await phone.tap('Back');
  await openChatList(phone);
  await phone.getButton(/^Crew/).waitFor();
  await captureQueryStates(phone, 'chat-thread', () => phone.tap(/^Crew/));
});
