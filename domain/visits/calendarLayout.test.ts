import { formatInstant, getDayRange } from '@/domain/time';
import { TEST_DAY, TIMEZONE, buildVisit, parseTime } from '@/tests/support/visitFixtures';
import {
  layOutVisits,
  listBookingSlots,
  listFreeRanges,
  listHourStarts,
  listWeekDays,
} from './calendarLayout';

const DAY_RANGE = getDayRange(TEST_DAY, TIMEZONE);

function listColumns(visits) {
  return layOutVisits(visits, DAY_RANGE).map(
    (block) => `${block.columnIndex + 1} of ${block.columnCount}`,
  );
}

test('on a 23-hour day, a 12:30 visit is drawn half an hour below the 12 PM line', () => {
  const dayRange = getDayRange('2027-03-14', TIMEZONE);
  const hourLabels = listHourStarts(dayRange).map((startMs) =>
    formatInstant(startMs, TIMEZONE, 'h a'),
  );
  const visit = buildVisit('12:30', { start: Date.parse('2027-03-14T16:30Z') });

  const [block] = layOutVisits([visit], dayRange);

  expect(hourLabels).toHaveLength(23);
  expect(block.startOffsetMin).toBe(hourLabels.indexOf('12 PM') * 60 + 30);
});

test('only visits that overlap are side by side', () => {
  const visits = [buildVisit('09:00'), buildVisit('09:30'), buildVisit('10:30')];

  expect(listColumns(visits)).toEqual(['1 of 2', '2 of 2', '1 of 1']);
});

test('a column is used again once its visit has ended', () => {
  const visits = [
    buildVisit('09:00'),
    buildVisit('09:30', { duration_min: 120 }),
    buildVisit('10:00'),
  ];

  expect(listColumns(visits)).toEqual(['1 of 2', '2 of 2', '1 of 2']);
});

test('short consecutive visits do not cover each other', () => {
  const visits = [
    buildVisit('09:00', { duration_min: 15 }),
    buildVisit('09:15', { duration_min: 15 }),
  ];

  expect(listColumns(visits)).toEqual(['1 of 2', '2 of 2']);
});

test.each([
  [TEST_DAY, 23 * 60, 24 * 60],
  ['2027-01-13', 0, 2 * 60],
])('a visit from 23:00 to 02:00 is clipped to %s', (day, startOffsetMin, endOffsetMin) => {
  const visit = buildVisit('23:00', { duration_min: 180 });

  expect(layOutVisits([visit], getDayRange(day, TIMEZONE))).toMatchObject([
    { startOffsetMin, endOffsetMin },
  ]);
});

test('a free range starts at the next quarter of an hour once its gap has begun', () => {
  const ranges = listFreeRanges([buildVisit('09:00'), buildVisit('13:00')], parseTime('11:05'));

  expect(ranges).toEqual([{ startMs: parseTime('11:15'), endMs: parseTime('13:00') }]);
});

test('the free part of an hour is a booking slot that starts when the visit ends', () => {
  const slots = listBookingSlots([buildVisit('09:00', { duration_min: 90 })], DAY_RANGE);

  expect(slots).toContainEqual({ startMs: parseTime('10:30'), endMs: parseTime('11:00') });
});

test.each([
  ['ends on the hour', buildVisit('09:00')],
  ['ends on the next day', buildVisit('23:30')],
  ['is cancelled', buildVisit('09:30', { status: 'cancelled' })],
])('a visit that %s adds no booking slot', (_description, visit) => {
  expect(listBookingSlots([visit], DAY_RANGE)).toHaveLength(24);
});

test('a week runs from Sunday to Saturday across a new year', () => {
  const days = listWeekDays('2027-01-01');

  expect([days[0], days[6]]).toEqual(['2026-12-27', '2027-01-02']);
});
