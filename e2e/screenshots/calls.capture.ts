import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer } from '@/dev/seed/company';
import { HOUR_MS } from '@/domain/time';
import type { Phone } from '@/e2e/support/Phone';
import { respondWithServerError } from '@/e2e/support/backendFaults';
import { pressButton, test } from '@/e2e/support/calls';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_NAMED_CUSTOMER = {
  name: 'Maximiliana Featherstonehaugh-Vanderbilt Property Management',
  phone: '+15125550199',
};

async function captureSheet(phone: Phone, buttonName: string | RegExp, name: string) {
  await phone.tap(buttonName);
  await captureScreen(phone, name);
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close', exact: true })
    .last()
    .click();
}

test('incoming, active and ended call', async ({
  company,
  server,
  openRingingPhone,
  openCustomerPhone,
}) => {
  const { customers } = await addSampleData(company, server.settings);
  addCustomer(company.seed, LONG_NAMED_CUSTOMER);
  const phone = await openRingingPhone(company.users.maya);
  const dana = await openCustomerPhone(customers.dana.phone);
  const secondCaller = await openCustomerPhone(LONG_NAMED_CUSTOMER.phone);

  await pressButton(dana, 'Call');
  await phone.getButton('Answer').waitFor();
  await phone.getText(/^Last text/).waitFor();
  await captureScreen(phone, 'calls-incoming');
  await captureSheet(phone, 'Text back', 'calls-text-back');
  await phone.tap('Answer');
  await dana.getByText('Connected').waitFor();
  await phone.page.getByRole('switch', { name: 'Speaker' }).click();
  await captureScreen(phone, 'calls-active');
  await captureSheet(phone, 'Transfer', 'calls-transfer');
  await captureSheet(phone, 'Note', 'calls-note');
  await phone.tap('Use the app during this call');
  await captureScreen(phone, 'calls-bar');
  await phone.tap(/^Return to call/);
  await phone.tap('Keypad');
  for (const digit of '4471#') await phone.tap(digit);
  await captureScreen(phone, 'calls-keypad');

  await pressButton(secondCaller, 'Call');
  await phone.getButton('Answer').waitFor();
  await captureScreen(phone, 'calls-second-incoming');
  await phone.tap('Answer');
  await secondCaller.getByText('Connected').waitFor();
  await captureScreen(phone, 'calls-second-active');
  await phone.tap('Hang up');
  await pressButton(dana, 'Hang up');
  await phone.getText(/^Dana Whitfield · Service/).waitFor();
  await phone.page
    .getByLabel('Call note')
    .fill('Water is shut off. Wants the new heater in today if the price holds.');
  await captureScreen(phone, 'calls-ended');
});

test('dial pad', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.restart('/dial');
  await phone.getButton('Paste').waitFor();
  await captureScreen(phone, 'calls-dial-empty');
  for (const digit of '512555014') await phone.tap(digit);
  await phone.getButton(/^Dana Whitfield/).waitFor();
  await captureScreen(phone, 'calls-dial');
  await captureSheet(phone, /^Call from/, 'calls-dial-lines');
  await phone.tap('2');
  await phone.setOffline(true);
  await captureScreen(phone, 'calls-dial-offline');
  await phone.tap('Call');
  await phone.getButton('Call again').waitFor();
  await captureScreen(phone, 'calls-failed');
});

test('call readiness', async ({ company, openRingingPhone }) => {
  const phone = await openRingingPhone(company.users.maya);
  await phone.page.evaluate(() => localStorage.setItem('notification_permission', 'denied'));
  await phone.restart('/call-readiness');
  await phone.getText('One thing to fix').waitFor();
  await captureScreen(phone, 'calls-readiness');
  await phone.tap('Turn on: Notifications');
  await phone.tap('Ring this phone');
  await phone.tap('Answer');
  await captureScreen(phone, 'calls-readiness-tested');
  await phone.tap('Done');
  await captureScreen(phone, 'calls-readiness-ready');

  await phone.page.context().clearPermissions();
  await phone.page.context().grantPermissions(['clipboard-read']);
  await phone.restart('/dial?number=5125550142');
  await phone.tap('Call');
  await captureScreen(phone, 'calls-microphone-denied');
});

test('call readiness without a registration', async ({ company, openPhone }) => {
  const phone = await openPhone(null, { permissions: ['microphone'] });
  await phone.page.route('**/api', (route) =>
    route.request().postDataJSON()?.data.name === 'registerDevice'
      ? respondWithServerError(route)
      : route.fallback(),
  );
  await phone.signIn(company.users.luis.email);
  await phone.getText(/^This phone isn’t set up to ring/).waitFor();
  await captureScreen(phone, 'calls-home-unregistered');
  await phone.tap('Fix');
  await phone.getButton('Turn on: Incoming calls').waitFor();
  await captureScreen(phone, 'calls-readiness-unregistered');
});

test('call history', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  company.seed.add('calls', {
    line_id: company.lines.service.id,
    customer_id: addCustomer(company.seed, LONG_NAMED_CUSTOMER).id,
    number: LONG_NAMED_CUSTOMER.phone,
    direction: 'in',
    status: 'missed',
    started_at: Date.now() - HOUR_MS,
  });
  const phone = await openPhone(company.users.maya);
  await phone.getButton('Call Marcus Bell').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'calls-home');
  await phone.openTab('Inbox');
  await phone.openTab('Calls');
  await phone.tap('Play voicemail');
  await captureScreen(phone, 'calls-history');
  await captureSheet(phone, 'More options', 'calls-history-actions');
  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: /^Missed/ }).click();
  await phone.getText('Called by you').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'calls-history-missed-offline');
  await phone.tap('Text');
  await phone.getText(/^Voicemail · /).waitFor();
  await captureScreen(phone, 'calls-conversation');
});

test('empty call history', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Inbox');
  await phone.getText('No conversations yet').waitFor();
  await captureQueryStates(phone, 'calls-history', () => phone.openTab('Calls'));
  await phone.tap('Try again');
  await captureScreen(phone, 'calls-history-empty');
});
