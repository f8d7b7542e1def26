import { addCustomer } from '@/dev/seed/company';
import { addConversation, enableAssistant } from '@/dev/seed/conversations';
import { DAY_MS } from '@/domain/time';
import { CustomerPhone } from './support/CustomerPhone';
import { expect, test as baseTest } from './support/fixtures';
import { getBubble, getComposer, openConversation, sendText } from './support/texting';

const REPLY = 'We can come at ten.';

/** Adds Dana and her conversation on the Service line, and returns her phone. */
function addDana(company, texts = [{ body: 'Can you come today?' }]) {
  const dana = new CustomerPhone(company.lines.service);
  const customer = addCustomer(company.seed, { name: 'Dana Whitfield', phone: dana.number });
  addConversation(company.seed, { line: dana.line, customer, texts });
  return dana;
}

const test = baseTest.extend({
  /** Dana's phone, and Luis's phone with her conversation open. */
  conversation: async ({ company, openPhone }, provide) => {
    const dana = addDana(company);
    const phone = await openPhone(company.users.luis);
    await openConversation(phone, 'Dana');
    await provide({ dana, phone });
  },
});

test("acceptance 2: a member's Inbox lists only their own line's conversations", async ({
  company,
  openPhone,
}) => {
  addDana(company);
  const phone = await openPhone(company.users.luis);

  await new CustomerPhone(company.lines.main, '+13035550153').sendText('For the office');
  await new CustomerPhone(company.lines.service, '+13035550164').sendText('For the crew');
  await phone.openTab('Inbox');

  await expect(phone.getText('For the crew')).toBeVisible();
  await expect(phone.page.getByTestId('conversation')).toHaveCount(2);
  await expect(phone.getText('For the office')).toBeHidden();
});

for (const [titleSuffix, isRestarted] of [
  ['', false],
  [', after a restart while offline', true],
]) {
  test(`acceptance 3: a text written offline reaches the customer once${titleSuffix}`, async ({
    conversation: { dana, phone },
  }) => {
    await phone.setOffline(true);

    await sendText(phone, REPLY);
    await expect(getBubble(phone, REPLY)).toContainText('Queued');
    if (isRestarted) {
      await phone.tap('Back');
      await phone.getText('1 text will send when you reconnect').waitFor();
      await phone.restart();
      await openConversation(phone, 'Dana');
      await expect(getBubble(phone, REPLY)).toContainText('Queued');
    }
    await phone.setOffline(false);

    await expect(getBubble(phone, REPLY)).toContainText('Delivered');
    expect(await dana.listReceivedBodies()).toEqual([REPLY]);
  });
}

test('a text that is shown but not yet stored is the draft again after a restart', async ({
  conversation: { phone },
}) => {
  await getComposer(phone).fill(REPLY);
  await phone.tap('Back');
  await openConversation(phone, 'Dana');
  await expect(getComposer(phone)).toHaveValue(REPLY);
  await phone.setDatabaseFault('stalled');
  await phone.tap('Send');
  await getBubble(phone, REPLY).waitFor();

  await phone.restart();
  await openConversation(phone, 'Dana');

  await expect(getComposer(phone)).toHaveValue(REPLY);
});

test("acceptance 4: a member's reply removes the AI handling chip", async ({
  company,
  openPhone,
}) => {
  enableAssistant(company, company.lines.service);
  const dana = addDana(company);
  const phone = await openPhone(company.users.luis);
  await dana.sendText('My sink leaks');
  await phone.openTab('Inbox');
  await expect(phone.getText('AI handling')).toBeVisible();
  await openConversation(phone, 'Dana');
  await expect(getBubble(phone, 'automated assistant')).toContainText('AI assistant');

  await sendText(phone, REPLY);

  await expect(phone.getButton('Take over')).toBeHidden();
  await phone.tap('Back');
  await expect(phone.getText(`You: ${REPLY}`)).toBeVisible();
  await expect(phone.getText('AI handling')).toBeHidden();
});

test('an undelivered text shows its cause, and Retry delivers it', async ({
  conversation: { dana, phone },
}) => {
  await dana.failNextSend('undelivered');
  await sendText(phone, REPLY);
  await expect(getBubble(phone, REPLY)).toContainText('phone is off or has no signal');

  await phone.tap('Retry');

  await expect(getBubble(phone, REPLY)).toContainText('Delivered');
});

test('a text refused after an opt-out can be edited once the customer opts in again', async ({
  conversation: { dana, phone },
}) => {
  await phone.setOffline(true);
  await sendText(phone, REPLY);
  await dana.sendText('STOP');
  await phone.setOffline(false);
  await expect(getBubble(phone, REPLY)).toContainText('opted out');
  await expect(getComposer(phone)).toBeHidden();
  await dana.sendText('START');
  await expect(getComposer(phone)).toBeVisible();

  await phone.getText(REPLY).click();
  await phone.tap('Edit and send again');

  await expect(getComposer(phone)).toHaveValue(REPLY);
  await expect(getBubble(phone, REPLY)).toBeHidden();
});

test('a new text to a typed number creates a customer who can be named', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone(company.users.luis);
  await phone.openTab('Inbox');
  await phone.tap('Text a customer');
  await phone.page.getByRole('searchbox').fill('303 555 0142');
  await phone.tap(/^Text \(303\) 555-0142/);
  await sendText(phone, REPLY);

  await phone.tap(/Add name$/);
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Dana Whitfield');
  await phone.tap('Save');

  await expect(phone.getButton('Call Dana Whitfield')).toBeVisible();
  await expect(getBubble(phone, REPLY)).toContainText('Delivered');
});

test('texts older than the first sync load, and stay with the draft after a restart offline', async ({
  company,
  openPhone,
}) => {
  const sentAtMs = Date.now() - 90 * DAY_MS;
  addDana(company, [{ body: 'Thanks for last time', created_at: sentAtMs, updated_at: sentAtMs }]);
  const phone = await openPhone(company.users.luis);
  await openConversation(phone, 'Dana');
  await getComposer(phone).fill(REPLY);
  await expect(getBubble(phone, 'Thanks for last time')).toBeVisible();
  await phone.tap('Back');
  await phone.setOffline(true);
  await expect(phone.getText(/^Stale/).first()).toBeVisible();

  await phone.restart();
  await openConversation(phone, 'Dana');

  await expect(getBubble(phone, 'Thanks for last time')).toBeVisible();
  await expect(getComposer(phone)).toHaveValue(REPLY);
});
