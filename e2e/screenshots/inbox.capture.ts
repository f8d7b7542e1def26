import { readDevAddresses } from '@/dev/addresses';
import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { MINUTE_MS } from '@/domain/time';
import { CustomerPhone } from '@/e2e/support/CustomerPhone';
import { test } from '@/e2e/support/fixtures';
import { getBubble, getComposer, openConversation, sendText } from '@/e2e/support/texting';
import { captureQueryStates, captureScreen, disableTabPreloading } from './captureScreen';

const LONG_PRESS = { delay: 900 };
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';

test('Inbox and Conversation with sample data', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Inbox');
  await phone.page.getByTestId('conversation').first().waitFor();
  await captureScreen(phone, 'inbox-texts');
  await phone.page.getByTestId('conversation').first().click(LONG_PRESS);
  await captureScreen(phone, 'inbox-row-menu');
  await phone.tap('Mark as read');

  await openConversation(phone, 'Dana');
  await getBubble(phone, 'leaking faster').locator('img').nth(2).waitFor();
  await captureScreen(phone, 'inbox-conversation');
  await phone.tap('More options');
  await captureScreen(phone, 'inbox-conversation-menu');
  await phone.tap('No reply needed');
  await phone.tap('From Service');
  await captureScreen(phone, 'inbox-line-picker');
  await phone.page.getByRole('radio', { name: /^Service/ }).click();
  await phone.tap('Saved replies');
  await captureScreen(phone, 'inbox-saved-reply-picker');
  await phone.tap(/^Running late/);
  await phone.setOffline(true);
  await phone.tap('Send');
  await getBubble(phone, 'waiting for signal').waitFor();
  await captureScreen(phone, 'inbox-conversation-offline');
  await phone.tap('Back');
  await captureScreen(phone, 'inbox-offline');
});

test('long names, handovers and restricted numbers', async ({ company, openPhone }) => {
  const line = company.lines.service;
  const customerPhone = new CustomerPhone(line);
  const addSender = (name, phone, body, fields = {}) =>
    addConversation(company.seed, {
      line,
      customer: addCustomer(company.seed, { name, phone }),
      texts: [{ body }],
      ...fields,
    });
  addSender('', '72345', 'Your parts order shipped: https://example.com/track/88213');
  addSender('', '+13035550177', 'I smell gas by the meter', {
    handover_reason: 'emergency',
    unread_count: 1,
  });
  addSender(LONG_NAME, customerPhone.number, 'Can I talk to a person?', {
    handover_reason: 'person_requested',
  });
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Inbox');
  await phone.getText('Urgent').waitFor();
  await captureScreen(phone, 'inbox-long-names');

  await openConversation(phone, '0177');
  await getComposer(phone).fill('Please leave the house now. '.repeat(56));
  await captureScreen(phone, 'inbox-conversation-unnamed');
  await phone.tap(/Add name$/);
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Ana Ruiz');
  await captureScreen(phone, 'inbox-name-customer');
  await phone.tap('Save');
  await phone.tap('Back');

  await openConversation(phone, LONG_NAME);
  await phone.setOffline(true);
  await sendText(phone, 'Of course. This is Maya.');
  await customerPhone.sendText('STOP');
  await phone.setOffline(false);
  await getComposer(phone).waitFor({ state: 'hidden' });
  await getBubble(phone, 'opted out').waitFor();
  await captureScreen(phone, 'inbox-conversation-opted-out');
  await phone.getText('Of course. This is Maya.').click();
  await captureScreen(phone, 'inbox-text-menu');
});

test('empty states, New text and saved replies', async ({ company, openPhone }) => {
  addCustomer(company.seed, { name: 'Dana Whitfield', phone: '+15125550142' });
  addCustomer(company.seed, { name: LONG_NAME, phone: '+15125550143' });
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Inbox');
  await phone.getText('No conversations yet').waitFor();
  await captureScreen(phone, 'inbox-empty');
  await phone.tap('Text a customer');
  await captureScreen(phone, 'inbox-new-text');
  await phone.page.getByRole('searchbox').fill('12345');
  await captureScreen(phone, 'inbox-new-text-no-match');
  await phone.page.getByRole('searchbox').fill('dana');
  await phone.tap(/^Dana Whitfield/);
  await captureScreen(phone, 'inbox-conversation-empty');

  await phone.tap('Saved replies');
  await phone.tap('Manage saved replies');
  await phone.getButton('New saved reply').first().waitFor();
  await captureScreen(phone, 'inbox-saved-replies-empty');
  await phone.getButton('New saved reply').first().click();
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Thanks');
  await phone.page
    .getByRole('textbox', { name: 'Text', exact: true })
    .fill('Thanks for choosing us,');
  await phone.tap('Customer’s name');
  await captureScreen(phone, 'inbox-saved-reply-form');
  await phone.tap('Save');
  await phone.getButton(/^Thanks/).waitFor();
  await captureScreen(phone, 'inbox-saved-replies');
});

test('a time-sensitive text that waited too long', async ({ company, openPhone }) => {
  const { seed, users, lines } = company;
  const customer = addCustomer(seed, SAMPLE_CUSTOMERS.dana);
  addConversation(seed, { line: lines.service, customer, texts: [{ body: 'Are you close?' }] });
  seed.add('visits', {
    owner_id: users.luis.id,
    assignee_id: users.luis.id,
    customer_id: customer.id,
    address: customer.address,
    start: Date.now() + 10 * MINUTE_MS,
    duration_min: 60,
  });
  const phone = await openPhone(users.luis);
  await openConversation(phone, 'Dana');
  await phone.tap('Back');
  await phone.openTab('Home');
  await phone.tap('On my way');
  await phone.setOffline(true);
  await phone.tap('Send text');
  await openConversation(phone, 'Dana');
  await getBubble(phone, 'waiting for signal').waitFor();
  await captureScreen(phone, 'inbox-conversation-queued');
  await phone.page.clock.setFixedTime(Date.now() + 20 * MINUTE_MS);
  await phone.getButton('Send anyway').waitFor();
  await captureScreen(phone, 'inbox-conversation-confirmation');
  await phone.setOffline(false);
  await phone.tap('Send anyway');
  await getBubble(phone, 'Delivered').waitFor();
});

test('loading and error states', async ({ company, openPhone, server }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await disableTabPreloading(phone);
  await captureQueryStates(phone, 'inbox', () => phone.openTab('Inbox'));
  await phone.restart();
  await phone.openTab('Inbox');
  const row = phone.page.getByTestId('conversation').first();
  await row.waitFor();
  await captureQueryStates(phone, 'inbox-conversation', () => row.click());
});

test('a member without a line', async ({ company, openPhone }) => {
  const email = `sam@${company.organisation.id}.example`;
  const phone = await openPhone(
    company.seed.add('users', { name: 'Sam Reed', email, role: 'member' }),
  );
  await phone.openTab('Inbox');
  await phone.getText('not on a phone line yet').last().waitFor();
  await captureScreen(phone, 'inbox-no-lines');
  await phone.restart(`/conversations/${company.lines.main.id}/%2B15125550142`);
  await phone.getText('on another line').waitFor();
  await captureScreen(phone, 'inbox-conversation-no-access');
});

test("the customer's phone page", async ({ page }) => {
  await page.goto(`${readDevAddresses().standInsUrl}/carrier/page/`);
  await page.getByLabel('Photos and files').setInputFiles('assets/images/icon.png');
  await page.getByLabel('Text', { exact: true }).fill('Is this your logo?');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('img').first().waitFor();
  await page.screenshot({ path: 'screenshots/inbox-customer-phone.png' });
});
