import { addCustomer } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { DAY_MS } from '@/domain/time';
import { CustomerPhone } from './support/CustomerPhone';
import { interceptCommands, respondWithServerError } from './support/backendFaults';
import { expect, test } from './support/fixtures';
import { getBubble, getComposer, openConversation, sendText } from './support/texting';

const REPLY = 'We can come at ten.';

let dana, phone;

test.beforeEach(async ({ company, openPhone }) => {
  dana = new CustomerPhone(company.lines.service);
  const customer = addCustomer(company.seed, { name: 'Dana Whitfield', phone: dana.number });
  addConversation(company.seed, { line: dana.line, customer, texts: [{ body: 'Can you come?' }] });
  phone = await openPhone(company.users.luis);
  await openConversation(phone, 'Dana');
});

test('fault: a text is sent once when the Function stops before it responds', async () => {
  const restoreFunction = await interceptCommands(phone, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await sendText(phone, REPLY);
  await expect.poll(() => dana.listReceivedBodies()).toEqual([REPLY]);

  await restoreFunction();
  await sendText(phone, 'See you then.');

  await expect.poll(() => dana.listReceivedBodies()).toEqual([REPLY, 'See you then.']);
});

test('fault: a text that meets a full disk stays in the composer until there is space', async () => {
  await getComposer(phone).fill(REPLY);
  await phone.setDatabaseFault('disk_full');
  await phone.tap('Send');
  await expect(phone.getText('out of storage. Free some space and try again')).toBeVisible();
  await expect(getComposer(phone)).toHaveValue(REPLY);

  await phone.setDatabaseFault(null);
  await phone.tap('Send');

  await expect.poll(() => dana.listReceivedBodies()).toEqual([REPLY]);
});

test.describe(() => {
  test.use({ isPhoneReused: false });

  test('fault: texts flow both ways, dated today, on a phone whose clock is a day ahead', async () => {
    await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
    await phone.restart();
    await openConversation(phone, 'Dana');

    await sendText(phone, REPLY);
    await expect(getBubble(phone, REPLY)).toContainText('Delivered');
    await dana.sendText('Ten works.');

    await expect(getBubble(phone, 'Ten works.')).toBeVisible();
    await expect(phone.getText(/^Today$/)).toBeVisible();
  });
});

test.describe('a failed text in Waiting to send', () => {
  test.beforeEach(async () => {
    const restoreFunction = await interceptCommands(phone, respondWithServerError);
    await sendText(phone, REPLY);
    await phone.tap('Back');
    await phone.getText('1 change wasn’t sent').click();
    await restoreFunction();
  });

  test('is delivered by Retry', async () => {
    await phone.tap('Retry');

    await expect(phone.getText('Everything is sent')).toBeVisible();
    await expect.poll(() => dana.listReceivedBodies()).toEqual([REPLY]);
  });

  test('is removed by Discard, after a confirmation', async () => {
    await phone.tap('Discard');
    await phone.getText('Discard this?').waitFor();
    await phone.getButton('Discard').last().click();

    await expect(phone.getText('Everything is sent')).toBeVisible();
    expect(await dana.listReceivedBodies()).toEqual([]);
  });
});
