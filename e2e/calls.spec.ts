import { expect } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import { addCustomer } from '@/dev/seed/company';
import { formatPhoneNumber } from '@/domain/phone';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { PHONE_TONE_HZ } from '@/tests/interop/tones';
import { seedCard } from '@/tests/support/boardFixtures';
import {
  expectTwoWayAudio,
  measureReceivedTone,
  pressButton,
  replaceMicrophone,
  test as baseTest,
} from './support/calls';
import { listDocuments } from './support/documents';

const DANA = { name: 'Dana Whitfield', phone: '+15125550142' };

const test = baseTest.extend({
  /** Maya's phone and the customer's, with audio in both directions. */
  answeredCall: async ({ company, openRingingPhone, openCustomerPhone }, provide) => {
    const maya = await openRingingPhone(company.users.maya);
    const customer = await openCustomerPhone(DANA.phone);
    await pressButton(customer, 'Call');
    await maya.tap('Answer');
    await expectTwoWayAudio(maya, customer);
    await provide({ maya, customer });
  },
});

// These run one at a time, because two calls' real-time audio would compete for the CPU.
test.describe.configure({ mode: 'default' });

test('acceptance 5: a push rings a locked phone natively, and answering connects audio', async ({
  company,
  openRingingPhone,
  openCustomerPhone,
}) => {
  addCustomer(company.seed, DANA);
  const phone = await openRingingPhone(company.users.maya);
  // Without Firestore, only the push can make the phone ring.
  const firestorePort = String(readDevAddresses().ports.firestore);
  await phone.page.route(
    (url) => url.port === firestorePort,
    (route) => route.abort(),
  );
  await phone.restart('/?locked');
  await replaceMicrophone(phone.page, PHONE_TONE_HZ);
  const customer = await openCustomerPhone(DANA.phone);

  await pressButton(customer, 'Call');
  await expect(phone.page.getByRole('region', { name: 'Native call' })).toContainText(
    /Service.*Dana Whitfield/,
  );
  await phone.tap('Accept');

  await expectTwoWayAudio(phone, customer);
  await expect(phone.page.locator('#root > *')).toHaveCount(0);
});

test('acceptance 6: an unanswered call appears under Calls › Missed', async ({
  company,
  openRingingPhone,
  openCustomerPhone,
}) => {
  addCustomer(company.seed, DANA);
  const phone = await openRingingPhone(company.users.maya);
  const customer = await openCustomerPhone(DANA.phone);

  await pressButton(customer, 'Call');
  await phone.getButton('Answer').waitFor();
  await pressButton(customer, 'Hang up');
  await phone.openTab('Inbox');
  await phone.openTab('Calls');
  await phone.page.getByRole('radio', { name: /^Missed/ }).click();

  await expect(phone.page.getByTestId('call')).toHaveText([/Dana Whitfield.*Missed · Service/]);
});

test('a declined caller leaves a voicemail that plays in the history', async ({
  company,
  openRingingPhone,
  openCustomerPhone,
}) => {
  const phone = await openRingingPhone(company.users.maya);
  const customer = await openCustomerPhone(DANA.phone);

  await pressButton(customer, 'Call');
  await phone.tap('Decline');
  await customer.getByText(/Recorded ([3-9]|\d\d) s/).waitFor();
  await pressButton(customer, 'Hang up');
  await phone.openTab('Inbox');
  await phone.openTab('Calls');
  await phone.tap('Play voicemail');

  await expect(phone.getButton('Pause voicemail')).toBeVisible();
});

test('an outgoing call shows the business number and carries audio and digits', async ({
  company,
  server,
  openRingingPhone,
  openCustomerPhone,
}) => {
  const phone = await openRingingPhone(company.users.luis);
  const customer = await openCustomerPhone(DANA.phone);
  await phone.restart('/dial');
  await replaceMicrophone(phone.page, PHONE_TONE_HZ);

  for (const digit of '5125550142') await phone.tap(digit);
  await phone.tap('Call');
  await customer.getByText(formatPhoneNumber(company.lines.service.number, 'US')).waitFor();
  await pressButton(customer, 'Answer');
  await expectTwoWayAudio(phone, customer);
  await phone.tap('Keypad');
  await phone.tap('#');
  await customer.getByText('#', { exact: true }).waitFor();
  await phone.tap('Hang up');

  await expect
    .poll(() => listDocuments(server, company, 'calls'))
    .toMatchObject([{ direction: 'out', status: 'answered', phase: 'ended' }]);
});

test('a held call is silent', async ({ answeredCall: { maya, customer } }) => {
  await maya.page.getByRole('switch', { name: 'Hold' }).click();

  await expect.poll(() => measureReceivedTone(customer)).toBe(0);
});

test('a transfer connects a held call to the teammate', async ({
  company,
  openRingingPhone,
  answeredCall: { maya, customer },
}) => {
  const luis = await openRingingPhone(company.users.luis);

  await maya.page.getByRole('switch', { name: 'Hold' }).click();
  await expect.poll(() => measureReceivedTone(customer)).toBe(0);
  await maya.tap('Transfer');
  await maya.tap('Transfer to Luis Ortega');
  await luis.getText('Transferred by Maya Torres').waitFor();
  await luis.tap('Answer');

  await expectTwoWayAudio(luis, customer);
});

test('the note after a call is saved to the caller’s open card', async ({
  company,
  server,
  openRingingPhone,
  openCustomerPhone,
}) => {
  const card = seedCard(company, {
    owner_id: company.users.grace.id,
    customer_id: addCustomer(company.seed, DANA).id,
    title: 'Water heater replacement',
  });
  const phone = await openRingingPhone(company.users.maya);
  const customer = await openCustomerPhone(DANA.phone);
  await pressButton(customer, 'Call');
  await phone.getText('Water heater replacement').waitFor();
  await phone.tap('Answer');
  await customer.getByText('Connected').waitFor();
  await pressButton(customer, 'Hang up');

  await phone.page.getByLabel('Call note').fill('Park in the driveway.');
  await phone.tap('Save note');

  const listNotes = () =>
    queryDocuments(server, 'notes', (query) => query.where('card_id', '==', card.id));
  await expect.poll(listNotes).toMatchObject([{ body: 'Park in the driveway.' }]);
  await expect(phone.getTab('Home')).toBeVisible();
});
