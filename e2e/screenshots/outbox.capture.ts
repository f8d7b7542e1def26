import { addCustomer } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { MINUTE_MS } from '@/domain/time';
import { fetchSignInCode } from '@/e2e/support/Phone';
import {
  stallFirestore,
  interceptCommands,
  respondWithRefusal,
  respondWithServerError,
} from '@/e2e/support/backendFaults';
import { test } from '@/e2e/support/fixtures';
import { getComposer, openConversation, sendText } from '@/e2e/support/texting';
import {
  addTodayVisit,
  getMiddayTimezone,
  getStops,
  pickStartTime,
  recordStopOutcome,
  showTeammateDay,
} from '@/e2e/support/visits';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { captureQueryStates, captureScreen, disableTabPreloading } from './captureScreen';

const CUSTOMER_NAME = 'Alexandria Featherstonehaugh-Montgomery';

test('Waiting to send', async ({ company, openPhone }) => {
  company.organisation.timezone = getMiddayTimezone();
  addTodayVisit(company, 'dana', 14);
  const customer = addCustomer(company.seed, { name: CUSTOMER_NAME, phone: '+13035550187' });
  addConversation(company.seed, {
    line: company.lines.service,
    customer,
    texts: [{ body: 'Any news on the valve?' }],
  });
  const phone = await openPhone(company.users.luis);
  await disableTabPreloading(phone);

  await phone.setOffline(true);
  const pill = phone.getText('Your work is saved on this phone');
  await pill.waitFor();
  await captureQueryStates(phone, 'outbox', () => pill.click());
  await phone.tap('Try again');
  await phone.getText('Everything is sent').waitFor();
  await captureScreen(phone, 'outbox-empty');
  await phone.tap('Back');
  await phone.setOffline(false);

  const restoreFunction = await interceptCommands(phone, respondWithServerError);
  await openConversation(phone, CUSTOMER_NAME);
  await sendText(
    phone,
    'The valve came in. I can fit it on Thursday morning, if that works for you.',
  );
  await phone.getText('Not sent').waitFor();
  await restoreFunction();
  await phone.setOffline(true);
  await sendText(phone, 'Friday is open too.');
  await phone.tap('Back');
  await phone.openTab('Home');
  await phone.tap('On my way');
  await phone.tap('Send text');
  await phone.getText('Text saved').waitFor();
  await phone.restart('/outbox');
  await phone.getButton('Retry').waitFor();

  await captureScreen(phone, 'outbox-failed-and-pending');

  await phone.page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await phone.restart('/outbox');
  await phone.getButton('Send anyway').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'outbox-needs-confirmation');
});

test('Waiting to send with a visit conflict', async ({ company, openPhone, server }) => {
  company.organisation.timezone = getMiddayTimezone();
  const visit = addTodayVisit(company, 'harold', 9);
  const phone = await openPhone(company.users.luis);
  await phone.openTab('Schedule');
  await getStops(phone).waitFor();
  await phone.setOffline(true);
  await recordStopOutcome(phone, 'Harold', 'Won', 'Replaced the igniter. Paid by check.');
  await runSystemTransaction(server, company.organisation.id, (transaction) =>
    transaction.update('visits', visit.id, { status: 'cancelled' }),
  );
  await stallFirestore(phone);
  await phone.setOffline(false);
  await phone.tap(/1 change wasn’t sent/);
  await phone.getButton('Open visit').waitFor();

  await captureScreen(phone, 'outbox-visit-conflict');

  await phone.tap('Open visit');
  await phone.getButton('Record it anyway').waitFor();
  await phone.getText('Outcome saved: Won').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'visit-conflict-before-sync');
});

test('a refused reschedule and booking', async ({ company, openPhone, server }) => {
  company.organisation.timezone = getMiddayTimezone();
  const { dev, luis } = company.users;
  const visit = addTodayVisit(company, 'marcus', 14);
  const phone = await openPhone(luis);
  await phone.openTab('Schedule');
  await getStops(phone, 'Marcus').click();
  await phone.setOffline(true);
  await phone.tap('Reschedule');
  await pickStartTime(phone, '3:00 PM');
  await phone.tap('Save new time');
  await phone.getText(/^Visit moved/).waitFor();
  await phone.tap('Back');
  await showTeammateDay(phone, dev.name);
  await phone.openTab('Calendar');
  await phone.tap('Book a visit at 5:00 PM');
  await phone.tap(/^Customer/);
  await phone.page.getByRole('dialog').getByText('Marcus Bell').click();
  await phone.tap('Book visit');
  await phone.getText(/^Visit booked:/).waitFor();
  await runSystemTransaction(server, company.organisation.id, async (transaction) => {
    await transaction.update('visits', visit.id, { status: 'cancelled', cancel_reason: 'Weather' });
    await transaction.update('users', dev.id, { is_active: false });
  });
  await phone.setOffline(false);
  await phone.tap(/2 changes weren’t sent/);
  await phone.getButton('Book again').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'outbox-refused-times');

  await phone.tap('Book again');
  await phone.getButton('Book visit').waitFor();
  await captureScreen(phone, 'booking-again');

  await phone.tap('Close');
  await phone.tap('Open visit');
  await phone.getText(/^Your new time/).waitFor();
  await captureScreen(phone, 'visit-refused-time');
});

test('Waiting to send with texts to a new number', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.luis);
  await phone.restart(`/conversations/${company.lines.service.id}/%2B13035550199`);
  const restoreFunction = await interceptCommands(phone, respondWithRefusal);
  await sendText(phone, 'This is Luis from Juniper.');
  await phone.getText('Not sent').waitFor();
  await restoreFunction();
  await phone.restart('/outbox');
  await phone.getButton('Open conversation').waitFor();
  await captureScreen(phone, 'outbox-new-number');

  await phone.tap('Open conversation');
  await getComposer(phone).waitFor();
  await phone.getText('This is Luis from Juniper.').click();
  await phone.tap('Edit and send again');
  await phone.getText('Start the conversation').waitFor();
  await interceptCommands(phone, (route) => route.abort('connectionreset'));
  await phone.tap('Send');
  await phone.getText('Queued').waitFor();
  await phone.setOffline(true);
  await phone.getText('Queued, waiting for signal').waitFor();
  await phone.getText('This is Luis from Juniper.').click();
  await captureScreen(phone, 'outbox-possibly-sent-menu');

  await phone.tap('Discard');
  await phone.getText('may already have been sent').waitFor();
  await captureScreen(phone, 'outbox-possibly-sent-discard');
});

test('first sync', async ({ company, openPhone }) => {
  const { email } = company.users.luis;
  const phone = await openPhone(null);
  const restoreFirestore = await stallFirestore(phone);
  await phone.requestCode(email);
  await phone.page.getByLabel('Six-digit code').waitFor();
  await phone.page.getByLabel('Six-digit code').fill(await fetchSignInCode(email));
  await phone.getText('Loading your company').waitFor();
  await captureScreen(phone, 'first-sync-loading');

  await phone.setOffline(true);
  await phone.getText('You’re offline').waitFor();
  await captureScreen(phone, 'first-sync-offline');

  await phone.setDatabaseFault('disk_full');
  restoreFirestore();
  await phone.setOffline(false);
  await phone.getText('out of storage').waitFor();
  await captureScreen(phone, 'first-sync-storage-full');
});
