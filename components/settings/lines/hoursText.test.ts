import { describeBusinessHours } from './hoursText';

const buildPeriod = (weekday: number, close_minute = 1020) => ({
  weekday,
  open_minute: 480,
  close_minute,
});

test.each([
  ['no hours', null, 'Always open'],
  ['no open day', [], 'Closed every day'],
  ['equal days in any order', [buildPeriod(0), buildPeriod(6)], 'Sat–Sun, 8:00 AM–5:00 PM'],
  [
    'a closed day between equal days',
    [buildPeriod(1), buildPeriod(3)],
    'Mon, 8:00 AM–5:00 PM\nWed, 8:00 AM–5:00 PM',
  ],
  ['a day that ends at midnight', [buildPeriod(5, 1440)], 'Fri, 8:00 AM–12:00 AM'],
])('describeBusinessHours describes %s', (_title, periods, expectedText) => {
  expect(describeBusinessHours(periods)).toBe(expectedText);
});
