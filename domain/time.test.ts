import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import {
  HOUR_MS,
  addDays,
  countDaysBetween,
  formatDay,
  formatInstant,
  formatMinuteOfDay,
  getDay,
  getDayRange,
  getInstant,
  getMinuteOfDay,
} from './time';

const NEW_YORK = 'America/New_York';

test('getInstant uses the offset of the booked day, after the clocks go back', () => {
  expect(getInstant('2027-11-08', 9 * 60, NEW_YORK)).toBe(Date.parse('2027-11-08T14:00Z'));
});

test('getInstant uses the new offset on the day that the clocks go forward', () => {
  expect(getInstant('2027-03-14', 12 * 60 + 30, NEW_YORK)).toBe(Date.parse('2027-03-14T16:30Z'));
});

test('getInstant moves a time that the clocks skip to the next hour', () => {
  expect(getInstant('2027-03-14', 2 * 60 + 30, NEW_YORK)).toBe(Date.parse('2027-03-14T07:30Z'));
});

test.each([
  [0, '12:00 AM'],
  [9 * 60 + 5, '9:05 AM'],
  [12 * 60, '12:00 PM'],
  [23 * 60 + 59, '11:59 PM'],
  [24 * 60, '12:00 AM'],
])('formatMinuteOfDay formats minute %i as %s', (minuteOfDay, expectedText) => {
  expect(formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
});

test('formatInstant shows the wall-clock time of the timezone', () => {
  expect(formatInstant(Date.parse('2027-11-08T14:00Z'), NEW_YORK, 'HH:mm')).toBe('09:00');
});

test('getMinuteOfDay is the wall-clock time on a 23-hour day', () => {
  expect(getMinuteOfDay(Date.parse('2027-03-14T16:30Z'), NEW_YORK)).toBe(12 * 60 + 30);
});

test('getDay is the local day after midnight in UTC', () => {
  expect(getDay(Date.parse('2027-01-13T03:00Z'), NEW_YORK)).toBe('2027-01-12');
});

test.each([
  ['2027-01-12', NEW_YORK, 24],
  ['2027-03-14', NEW_YORK, 23],
  ['2027-11-07', NEW_YORK, 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
])('getDayRange of %s in %s lasts %d hours', (day, timezone, expectedHours) => {
  const { startMs, endMs } = getDayRange(day, timezone);

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is a whole number across a clock change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('formatDay names the day itself', () => {
  expect(formatDay('2027-01-12', 'EEE, MMM d')).toBe('Tue, Jan 12');
});

test('every instant lies in the range of its own day', () => {
  const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
  const timezones = fc.constantFrom(
    NEW_YORK,
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );

  fc.assert(
    fc.property(instants, timezones, (instantMs, timezone) => {
      const { startMs, endMs } = getDayRange(getDay(instantMs, timezone), timezone);
      return startMs <= instantMs && instantMs < endMs;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

// Jest cannot change the timezone of its own process.
test.each(['Asia/Tokyo', 'America/Los_Angeles', 'Europe/London'])(
  'results are the same on a device in %s',
  (deviceTimezone) => {
    const script = `
      const { formatDay, formatInstant, getInstant } = require('./domain/time.ts');
      const instants = [getInstant('2027-11-08', 540, '${NEW_YORK}'), getInstant('2027-03-14', 750, '${NEW_YORK}')];
      const times = instants.map((instantMs) => formatInstant(instantMs, '${NEW_YORK}', 'HH:mm'));
      console.log(JSON.stringify({ instants, times, day: formatDay('2027-03-14', 'MMM d') }));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: deviceTimezone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual({
      instants: [Date.parse('2027-11-08T14:00Z'), Date.parse('2027-03-14T16:30Z')],
      times: ['09:00', '12:30'],
      day: 'Mar 14',
    });
  },
);
