import { addSampleData } from '@/dev/seed/addSampleData';
import { addCustomer } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { HOUR_MS } from '@/domain/time';
import { chooseOption } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';
import {
  addTodayVisit,
  getMiddayTimezone,
  getStops,
  getTodayInstant,
  pickStartTime,
  recordStopOutcome,
  showTeammateDay,
} from '@/e2e/support/visits';
import { runUserTransaction } from '@/functions/src/core/runTransaction';
import { captureQueryStates, captureScreen } from './captureScreen';

test('route, calendar and team', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Schedule');
  await phone.getText(/min driving/).waitFor();
  await captureScreen(phone, 'schedule-route');

  await phone.openTab('Calendar');
  await captureScreen(phone, 'schedule-calendar');

  await phone.tap('Move visits');
  await phone.tap(/^Give to/);
  await chooseOption(phone, 'Luis Ortega');
  await phone.getText('Overlaps').first().waitFor();
  await captureScreen(phone, 'schedule-move');
  await phone.tap('Close');

  await showTeammateDay(phone, 'Whole team');
  await captureScreen(phone, 'schedule-team-calendar');
  await phone.openTab('Route');
  await captureScreen(phone, 'schedule-team-route');

  await phone.openTab('Home');
  await captureScreen(phone, 'schedule-home-card');
});

test('visit and its sheets', async ({ company, server, openPhone }) => {
  await addSampleData(company, server.settings);
  const phone = await openPhone(company.users.maya);
  await phone.openTab('Schedule');
  await phone.getText(/min driving/).waitFor();
  await getStops(phone, 'Dana').click();
  await phone.getText('Last visit').waitFor();
  await captureScreen(phone, 'visit');

  for (const [buttonName, fileName] of [
    ['On my way', 'visit-on-my-way'],
    ['More options', 'visit-menu'],
    [/Assigned to you/, 'visit-reassign'],
    ['Reschedule', 'visit-reschedule'],
    ['Cancel visit', 'visit-cancel'],
  ] as const) {
    await phone.tap(buttonName);
    await captureScreen(phone, fileName);
    await phone.tap('Close');
  }

  await phone.tap('Record outcome');
  await chooseOption(phone, 'Follow up');
  await captureScreen(phone, 'visit-outcome-follow-up');
  await chooseOption(phone, 'Won');
  await phone.page
    .getByLabel('Note', { exact: true })
    .fill('Approved the new heater. Wants it installed on Friday morning.');
  await captureScreen(phone, 'visit-outcome');
  await phone.tap('Save outcome');
  await phone.getText('Outcome saved').waitFor();
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'visit-won');
  await phone.tap('Change outcome');
  await chooseOption(phone, 'Lost');
  await captureScreen(phone, 'visit-outcome-correction');
  await phone.tap('Close');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone
    .getText(/^Visit booked$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'visit-history');

  await phone.tap('Back');
  await getStops(phone, 'Owen').click();
  await phone.tap('More options');
  await phone.tap(/Edit job or address/);
  await phone.getButton('Save').waitFor();
  await captureScreen(phone, 'visit-edit');
});

test('booking', async ({ company, openPhone }) => {
  company.organisation.timezone = getMiddayTimezone();
  addTodayVisit(company, 'owen', 14, { duration_min: 90 });
  addTodayVisit(company, 'marcus', 9);
  const phone = await openPhone(company.users.luis, { timezoneId: getMiddayTimezone() });
  await phone.openTab('Schedule');
  await phone.openTab('Calendar');
  await phone.tap('Book a visit at 5:00 PM');
  await phone.tap('Book visit');
  await captureScreen(phone, 'booking-errors');

  await phone.tap(/^Customer/);
  await phone.page.getByRole('dialog').getByText('Marcus Bell').click();
  await phone.tap(/^Date:/);
  await captureScreen(phone, 'booking-date-picker');
  await phone.tap('Done');
  await pickStartTime(phone, '3:00 PM');
  await captureScreen(phone, 'booking-overlap');

  await phone.page.getByLabel('Address', { exact: true }).fill('31 Juniper');
  await phone.getText('310 Juniper Ridge Dr').waitFor();
  await captureScreen(phone, 'booking-address');
});

test('long names, no signal and a conflict', async ({ company, server, openPhone }) => {
  company.organisation.timezone = getMiddayTimezone();
  const { id: cancelledId } = addTodayVisit(company, 'harold', 9, { duration_min: 15 });
  addTodayVisit(company, 'dana', 14);
  addTodayVisit(company, 'wes', 23, { duration_min: 180, title: 'Burst pipe' });
  const customer = addCustomer(company.seed, {
    name: 'Maximiliana Featherstonehaugh-Vanderbilt Property Management',
    address: '12800 North Interstate Frontage Road Building C Suite 2200, Pflugerville, TX',
  });
  addVisit(company.seed, customer, company.users.luis, {
    start: getTodayInstant(company, 14) - HOUR_MS / 2,
    title: 'Replace both rooftop units and rebalance the ductwork on every floor',
  });
  const phone = await openPhone(company.users.luis);
  await phone.openTab('Schedule');
  await getStops(phone, 'Wes').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'schedule-route-offline');
  await phone.openTab('Calendar');
  await captureScreen(phone, 'schedule-calendar-offline');
  await phone.openTab('Route');
  await phone.openTab('Home');
  await captureScreen(phone, 'schedule-home-card-offline');
  await phone.openTab('Schedule');
  await getStops(phone, 'Maximiliana').click();
  await captureScreen(phone, 'visit-long-names');
  await phone.tap('Back');

  await recordStopOutcome(phone, 'Harold', 'Won', 'Replaced the igniter. Paid by check.');
  await runUserTransaction(server, company.users.grace, (transaction) =>
    transaction.update('visits', cancelledId, {
      status: 'cancelled',
      cancel_reason: 'Customer cancelled',
    }),
  );
  await phone.setOffline(false);
  await phone.tap(/Customer cancelled/);
  await captureScreen(phone, 'visit-conflict');
});

test('loading, error, empty and deleted', async ({ company, openPhone }) => {
  const phone = await openPhone(company.users.luis);
  await captureQueryStates(phone, 'schedule', () => phone.openTab('Schedule'));
  await phone.restart('/visits/deleted-visit');
  await phone.getText('This visit was deleted').waitFor();
  await captureScreen(phone, 'visit-deleted');
  await phone.tap('Open the schedule');
  await captureScreen(phone, 'schedule-empty');
});
