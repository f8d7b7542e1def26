import { addCustomer } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { HOUR_MS, addDays, getDay } from '@/domain/time';
import { CustomerPhone } from './support/CustomerPhone';
import { chooseOption, startCountingTaps } from './support/actions';
import { listDocuments } from './support/documents';
import { expect, test } from './support/fixtures';
import { openConversation } from './support/texting';
import {
  addTodayVisit,
  getMiddayTimezone,
  getStops,
  getTodayInstant,
  pickDay,
  pickStartTime,
  recordStopOutcome,
  showTeammateDay,
} from './support/visits';

const { dana, harold, priya } = SAMPLE_CUSTOMERS;

test.beforeEach(({ company }) => {
  company.organisation.timezone = getMiddayTimezone();
});

async function chooseCustomer(phone, name: string) {
  await phone.tap('Customer');
  await phone.page.getByRole('dialog').getByText(name).click();
}

test('acceptance 7: visits booked at 09:00 and 11:00 are two stops with a drive time between them', async ({
  company,
  openPhone,
}) => {
  const bookings = [
    { ...harold, time: '9:00 AM' },
    { ...dana, time: '11:00 AM' },
  ];
  for (const { name } of bookings) addCustomer(company.seed, { name });
  const phone = await openPhone(company.users.luis);
  await phone.openTab('Schedule');
  await phone.openTab('Calendar');

  for (const { name, address, time } of bookings) {
    await phone.tap(`Book a visit at ${time}`);
    await chooseCustomer(phone, name);
    await phone.page.getByLabel('Address', { exact: true }).fill(address.slice(0, 8));
    await phone.tap(address);
    await phone.tap('Book visit');
  }
  await phone.openTab('Route');

  await expect(getStops(phone)).toHaveText([
    /Harold Nguyen.*9:00–10:00 AM/,
    /Dana Whitfield.*11:00 AM/,
  ]);
  await expect(phone.getText(/^11 min drive$/)).toBeVisible();
});

test('acceptance 11: cancelling a visit without a reason is blocked with a message', async ({
  company,
  openPhone,
  server,
}) => {
  addTodayVisit(company, 'dana', 15);
  const phone = await openPhone(company.users.luis);
  await phone.openTab('Schedule');
  await getStops(phone, 'Dana').click();

  await phone.tap('Cancel visit');
  await phone.tap('Cancel this visit');

  await expect(phone.getText('Give a reason to cancel this visit.')).toBeVisible();
  expect(await listDocuments(server, company, 'visits')).toMatchObject([{ status: 'scheduled' }]);
});

test('"On my way" from Home takes two taps and names the arrival time', async ({
  company,
  openPhone,
}) => {
  addTodayVisit(company, 'harold', 9);
  addTodayVisit(company, 'dana', 14);
  const phone = await openPhone(company.users.luis);
  await phone.getText('Leave by').waitFor();
  const getTapCount = await startCountingTaps(phone);

  await phone.tap('On my way');
  await phone.tap('Send text');

  await expect
    .poll(() => new CustomerPhone(company.lines.service, dana.phone).listReceivedBodies())
    .toEqual([expect.stringMatching(/^Hi Dana, it's Luis .* around \d+:\d\d PM\.$/)]);
  expect(await getTapCount()).toBe(2);
});

test('booking from a conversation, with a confirmation text, takes four taps', async ({
  company,
  openPhone,
}) => {
  const line = company.lines.service;
  const customer = addCustomer(company.seed, dana);
  addConversation(company.seed, { line, customer, texts: [{ body: 'Can you come this week?' }] });
  const phone = await openPhone(company.users.luis);
  await openConversation(phone, dana.name);
  const getTapCount = await startCountingTaps(phone);

  await phone.tap('Book a visit');
  await phone.page
    .getByRole('radiogroup', { name: 'Suggested times' })
    .getByRole('radio')
    .last()
    .click();
  await phone.page.getByRole('switch', { name: 'Text Dana a confirmation' }).click();
  await phone.tap('Book visit');

  await expect(getStops(phone)).toHaveText([/Dana Whitfield.*2214 Larkmoor Ln/]);
  await expect
    .poll(() => new CustomerPhone(line, dana.phone).listReceivedBodies())
    .toEqual([expect.stringContaining('is booked for')]);
  expect(await getTapCount()).toBe(4);
});

test('a phone in Tokyo books and shows 09:00 in New York, past a clock change', async ({
  company,
  openPhone,
  server,
}) => {
  company.organisation.timezone = 'America/New_York';
  const [year, month] = getDay(Date.now(), 'America/New_York').split('-').map(Number);
  const [day, utcTime] =
    month >= 4 && month <= 10
      ? [`${year}-11-08`, '14:00']
      : [`${month > 10 ? year + 1 : year}-04-01`, '13:00'];
  addCustomer(company.seed, dana);
  const phone = await openPhone(company.users.luis, { timezoneId: 'Asia/Tokyo' });

  await phone.tap('Book a visit');
  await chooseCustomer(phone, dana.name);
  await phone.tap(/^Date:/);
  await pickDay(phone, day);
  await pickStartTime(phone, '9:00 AM');
  await phone.tap('Book visit');

  await expect(getStops(phone)).toHaveText([/9:00–10:00 AM/]);
  await expect(phone.getText(/^Times in E[SD]T$/).first()).toBeVisible();
  await expect
    .poll(() => listDocuments(server, company, 'visits'))
    .toMatchObject([{ start: Date.parse(`${day}T${utcTime}Z`) }]);
});

test('a day of visits moves to a teammate’s tomorrow after an overlap is confirmed', async ({
  company,
  openPhone,
  server,
}) => {
  const { dev, luis } = company.users;
  const getTomorrowInstant = (hour: number) => getTodayInstant(company, hour) + 24 * HOUR_MS;
  addTodayVisit(company, 'dana', 14);
  addTodayVisit(company, 'priya', 16);
  addTodayVisit(company, 'owen', 14, { assignee_id: dev.id, start: getTomorrowInstant(14) });
  const phone = await openPhone(luis);
  await phone.openTab('Schedule');

  await phone.tap('Move visits');
  await phone.tap(/^Move to:/);
  await pickDay(phone, addDays(getDay(Date.now(), company.organisation.timezone), 1));
  await phone.tap(/^Give to:/);
  await chooseOption(phone, dev.name);
  await phone.page.getByRole('switch', { name: 'Text customers the new day' }).click();
  await phone.tap('Move 2 visits');
  await phone.tap('Move anyway');

  await expect
    .poll(async () =>
      (await listDocuments(server, company, 'visits')).sort(
        (left, right) => left.start - right.start,
      ),
    )
    .toMatchObject(
      [14, 14, 16].map((hour) => ({ assignee_id: dev.id, start: getTomorrowInstant(hour) })),
    );
  await expect
    .poll(() => new CustomerPhone(company.lines.service, priya.phone).listReceivedBodies())
    .toEqual([expect.stringMatching(/has moved to .* at 4:00 PM/)]);
});

test('an outcome that is queued while the office cancels the visit is shown with its note', async ({
  company,
  openPhone,
  server,
}) => {
  const note = 'Replaced the igniter. Paid by check.';
  addTodayVisit(company, 'harold', 9);
  const technician = await openPhone(company.users.luis);
  const office = await openPhone(company.users.grace);
  await technician.openTab('Schedule');
  await getStops(technician).waitFor();
  await technician.setOffline(true);
  await recordStopOutcome(technician, 'Harold', 'Won', note);

  await showTeammateDay(office, 'Luis Ortega');
  await getStops(office).click();
  await office.tap('Cancel visit');
  await chooseOption(office, 'Customer cancelled');
  await office.tap('Cancel this visit');
  await expect
    .poll(() => listDocuments(server, company, 'visits'))
    .toMatchObject([{ status: 'cancelled' }]);
  await technician.setOffline(false);

  await test.step('Waiting to send shows the cause and the note', async () => {
    await technician.tap(/1 change wasn’t sent/);
    await expect(technician.getText('A teammate cancelled this visit')).toBeVisible();
    await expect(technician.getText(note)).toBeVisible();
  });
  await test.step('the visit offers to record the outcome anyway', async () => {
    await technician.tap('Open visit');
    await technician.tap('Record it anyway');
    await expect
      .poll(() => listDocuments(server, company, 'visits'))
      .toMatchObject([{ outcome: 'won', outcome_note: note }]);
  });
});
