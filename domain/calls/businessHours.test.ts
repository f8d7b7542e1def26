import { isLineOpen } from './businessHours';

const MONDAY_NINE_TO_FIVE = {
  business_hours: [{ weekday: 1, open_minute: 540, close_minute: 1020 }],
};

test('a line without business hours is always open', () => {
  expect(isLineOpen({ business_hours: null }, 0, 'UTC')).toBe(true);
});

test.each([
  ['2027-01-11T08:59-08:00', false],
  ['2027-01-11T09:00-08:00', true],
  ['2027-01-11T16:59-08:00', true],
  ['2027-01-11T17:00-08:00', false],
  ['2027-01-12T10:00-08:00', false],
  ['2027-03-15T09:00-07:00', true],
])('Monday hours in Los Angeles at %s: open is %s', (time, expectedIsOpen) => {
  expect(isLineOpen(MONDAY_NINE_TO_FIVE, Date.parse(time), 'America/Los_Angeles')).toBe(
    expectedIsOpen,
  );
});
