import { buildTestCompany } from '@/dev/seed/company';
import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';
import {
  addTodayVisit,
  getMiddayTimezone,
  getStops,
  pickStartTime,
  recordStopOutcome,
  showTeammateDay,
} from './support/visits';

const WON_NOTE = 'Replaced the igniter.';
const FOLLOW_UP_NOTE = 'Wants a price for tankless.';
const INITIAL_ROUTE = [/Harold Nguyen/, /Dana Whitfield/, /Priya Raman.*2:30–3:30 PM/];
const FINAL_ROUTE = [
  /Harold Nguyen.*Won/,
  /Dana Whitfield.*Follow up/,
  /Priya Raman.*2:45–3:45 PM/,
  /June Okafor.*5:00–6:00 PM/,
];

test.describe.serial('offline visit synchronization', () => {
  const company = buildTestCompany(getMiddayTimezone());
  let technician: Phone;
  let teammate: Phone;

  test.beforeAll(async ({ browser, server }) => {
    addTodayVisit(company, 'harold', 8);
    addTodayVisit(company, 'dana', 10);
    addTodayVisit(company, 'priya', 14.5);
    await company.seed.write(server.firestore);
    technician = await Phone.create(browser, { timezoneId: 'Asia/Kolkata' });
    teammate = await Phone.create(browser);
  });

  test.afterAll(async () => {
    for (const phone of [technician, teammate]) await phone.page.context().close();
    expect([...technician.uncaughtErrors, ...teammate.uncaughtErrors]).toEqual([]);
  });

  test('the first sync brings the day’s route', async () => {
    await technician.restart();
    await technician.signIn(company.users.luis.email);
    await technician.openTab('Schedule');

    await expect(getStops(technician)).toHaveText(INITIAL_ROUTE);
  });

  test('going offline is announced', async () => {
    await technician.setOffline(true);

    await expect(technician.getText('You’re offline')).toBeVisible();
  });

  test('the route is readable after a restart', async () => {
    await technician.restart();
    await technician.openTab('Schedule');

    await expect(getStops(technician)).toHaveText(INITIAL_ROUTE);
  });

  test('drive times that cannot be fetched show a dash', async () => {
    await expect(technician.getText(/^Drive —$/)).toHaveCount(2);
  });

  test('site notes are readable', async () => {
    await getStops(technician, 'Dana').click();

    await expect(technician.getText('Gate code 4471')).toBeVisible();
    await technician.tap('Back');
  });

  test('a won outcome is recorded', async () => {
    await recordStopOutcome(technician, 'Harold', 'Won', WON_NOTE);

    await expect(getStops(technician, 'Harold')).toContainText('Won');
  });

  test('a follow-up outcome is recorded', async () => {
    await recordStopOutcome(technician, 'Dana', 'Follow up', FOLLOW_UP_NOTE);

    await expect(getStops(technician, 'Dana')).toContainText('Follow up');
  });

  test('a visit is booked for a new customer at a typed address', async () => {
    await technician.openTab('Calendar');
    await technician.tap('Book a visit at 5:00 PM');
    await technician.tap('Customer');
    await technician.tap('New customer');
    await technician.page.getByRole('textbox', { name: 'Name' }).fill('June Okafor');
    await technician.page.getByRole('textbox', { name: 'Phone' }).fill('(303) 555-0142');
    await technician.tap('Add customer');
    await technician.page.getByRole('dialog').first().waitFor({ state: 'hidden' });
    await technician.page.getByRole('textbox', { name: 'Address' }).fill('88 heron cove');
    await technician.tap('Book visit');
    await technician.openTab('Route');

    await expect(getStops(technician, 'June')).toContainText('88 heron cove · Not on the map');
  });

  test('a visit is moved by 15 minutes without an overlap warning', async () => {
    await getStops(technician, 'Priya').click();
    await technician.tap('Reschedule');
    await pickStartTime(technician, '2:45 PM');
    await technician.tap('Save new time');

    await expect(
      technician.page.getByRole('heading', { name: 'Today, 2:45–3:45 PM' }),
    ).toBeVisible();
  });

  test('every change survives another restart', async () => {
    await technician.restart();
    await technician.openTab('Schedule');

    await expect(getStops(technician)).toHaveText(FINAL_ROUTE);
  });

  test('after reconnecting, the typed address is put on the map', async () => {
    await technician.setOffline(false);

    await expect(technician.getButton('June Okafor on the map')).toBeVisible();
  });

  test('a teammate sees each visit once', async () => {
    await teammate.restart();
    await teammate.signIn(company.users.grace.email);
    await showTeammateDay(teammate, 'Luis Ortega');

    await expect(getStops(teammate)).toHaveText(FINAL_ROUTE);
  });

  for (const [customerName, expectedEvent] of [
    ['Harold', `Visit outcome: Won${WON_NOTE}`],
    ['Dana', `Visit outcome: Follow up${FOLLOW_UP_NOTE}`],
    ['Priya', 'From Today, 2:30 PM to Today, 2:45 PM'],
    ['June', 'Visit booked'],
  ]) {
    test(`a teammate sees the change to ${customerName}’s visit once in its history`, async () => {
      await getStops(teammate, customerName).click();

      await expect(teammate.page.getByTestId('visit-event')).toHaveText([
        new RegExp(expectedEvent),
      ]);
      await teammate.tap('Back');
    });
  }
});
