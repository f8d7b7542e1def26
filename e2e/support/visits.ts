import { addCustomer, type Company } from '@/dev/seed/company';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { addVisit } from '@/dev/seed/sampleVisits';
import { formatDay, getDay, getInstant } from '@/domain/time';
import type { Phone } from './Phone';
import { chooseOption } from './actions';

/** Returns a timezone in which the current hour of the day is `hour`. */
export function getTimezoneAtHour(hour: number) {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset. The result is from -12 to 11.
  const hoursBehindUtc = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Returns a timezone in which it is now between 12:00 and 13:00, so today has a past and a future. */
export function getMiddayTimezone() {
  return getTimezoneAtHour(12);
}

export function getTodayInstant({ organisation: { timezone } }: Company, hour: number) {
  return getInstant(getDay(Date.now(), timezone), hour * 60, timezone);
}

/** Adds a sample customer, and a visit of Luis's with them at `hour` today. */
export function addTodayVisit(
  company: Company,
  customerKey: keyof typeof SAMPLE_CUSTOMERS,
  hour: number,
  fields = {},
) {
  const customer = addCustomer(company.seed, SAMPLE_CUSTOMERS[customerKey]);
  return addVisit(company.seed, customer, company.users.luis, {
    start: getTodayInstant(company, hour),
    ...fields,
  });
}

export function getStops(phone: Phone, customerName = '') {
  return phone.getButton(new RegExp(`^Stop \\d+: ${customerName}`));
}

export async function showTeammateDay(phone: Phone, teammateName: string) {
  await phone.openTab('Schedule');
  await phone.tap(/^Showing:/);
  await chooseOption(phone, teammateName);
}

/** Sets the Starts field to `time`, as in "9:00 AM". */
export async function pickStartTime(phone: Phone, time: string) {
  const [hour, minute, period] = time.split(/[: ]/);
  await phone.tap(/^Starts:/);
  for (const name of [hour, `:${minute}`, period]) await chooseOption(phone, name);
  await phone.tap('Done');
}

/** Picks `day`, which is not before the shown month, in the open date picker. */
export async function pickDay(phone: Phone, day: string) {
  const month = phone.getText(/^[A-Z][a-z]+ \d{4}$/);
  while ((await month.textContent()) !== formatDay(day, 'MMMM yyyy')) await phone.tap('Next month');
  await chooseOption(phone, formatDay(day, 'MMMM d, yyyy'));
  await phone.tap('Done');
}

/** Opens the customer's stop from the route, records the outcome and returns to the route. */
export async function recordStopOutcome(
  phone: Phone,
  customerName: string,
  outcome: string,
  note: string,
) {
  await getStops(phone, customerName).click();
  await phone.tap('Record outcome');
  await chooseOption(phone, outcome);
  await phone.page.getByLabel('Note', { exact: true }).fill(note);
  await phone.tap('Save outcome');
  await phone.getButton('Change outcome').waitFor();
  await phone.tap('Back');
}
