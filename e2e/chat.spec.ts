import type { Phone } from './support/Phone';
import { expect, test } from './support/fixtures';

async function sendMessage(phone: Phone, body: string, expectedStatus: string | RegExp) {
  await phone.page.getByLabel('Message team').fill(body);
  await phone.tap('Send');
  await expect(phone.page.getByTestId('message').filter({ hasText: body })).toContainText(
    expectedStatus,
  );
}

/** Sorts by position on screen, because the list recycles its elements. */
function listMessageTexts({ page }: Phone) {
  return page
    .getByTestId('message')
    .evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

test('a message queued offline while a teammate sends two has the same order for both', async ({
  company,
  openPhone,
}) => {
  const { maya, luis } = company.users;
  const chat = company.seed.add('team_chats', { name: 'Crew', member_ids: [maya.id, luis.id] });
  const offlinePhone = await openPhone(maya);
  const onlinePhone = await openPhone(luis);
  for (const phone of [offlinePhone, onlinePhone]) {
    await phone.restart(`/chats/${chat.id}`);
    await phone.getText('No messages yet').waitFor();
  }
  await offlinePhone.setOffline(true);
  await sendMessage(offlinePhone, 'In the crawl space', 'Queued');
  await sendMessage(onlinePhone, 'Leaving the shop', 'Sent');
  await sendMessage(onlinePhone, 'Ten minutes out', 'Sent');

  await offlinePhone.setOffline(false);

  const expectedTexts = ['Leaving the shop', 'Ten minutes out', 'In the crawl space'].map((body) =>
    expect.stringContaining(body),
  );
  await expect.poll(() => listMessageTexts(onlinePhone)).toEqual(expectedTexts);
  await expect.poll(() => listMessageTexts(offlinePhone)).toEqual(expectedTexts);
});

test('a group created offline reaches its members with its first message unread', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Inbox');
  await phone.openTab('Team chats');
  await phone.tap('New chat');
  await phone.setOffline(true);
  for (const name of ['Grace Kim', 'Luis Ortega'])
    await phone.page.getByRole('checkbox', { name }).click();
  await phone.page.getByLabel('Group name').fill('Night crew');
  await phone.tap('Create group');
  await sendMessage(phone, 'Who is on call?', 'Queued');

  await phone.setOffline(false);

  const teammatePhone = await openPhone(company.users.luis);
  await teammatePhone.openTab('Inbox');
  await teammatePhone.openTab('Team chats');
  await expect(
    teammatePhone.getButton(/^Night crew, 1 unread, Maya: Who is on call/),
  ).toBeVisible();
});
