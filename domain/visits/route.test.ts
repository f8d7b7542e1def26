import { buildDrive, buildVisit, parseTime } from '@/tests/support/visitFixtures';
import { buildRoute, buildTeamRoutes, getDriveTotal, listRouteLegs } from './route';

const MORNING_MS = parseTime('07:00');
const first = buildVisit('09:00');
const second = buildVisit('10:10');
const third = buildVisit('13:00');

test('stops are in order of start time', () => {
  const stops = buildRoute([third, first, second], {}, MORNING_MS);

  expect(stops.map((stop) => stop.visit)).toEqual([first, second, third]);
});

test('a cancelled visit is not a stop', () => {
  expect(buildRoute([{ ...first, status: 'cancelled' }], {}, MORNING_MS)).toEqual([]);
});

test('the first visit that has not ended is the next stop', () => {
  const stops = buildRoute([first, second, third], {}, parseTime('10:05'));

  expect(stops.map((stop) => stop.state)).toEqual(['past', 'next', 'upcoming']);
});

test('the leave-by time is the start less the drive', () => {
  const [, stop] = buildRoute([first, third], buildDrive(first, third, 12), MORNING_MS);

  expect(stop.approach.leaveByMs).toBe(parseTime('12:48'));
});

test.each([
  [10, false],
  [11, true],
])('with a 10-minute gap, a %d-minute drive sets isTight to %s', (driveMin, expectedResult) => {
  const [, stop] = buildRoute([first, second], buildDrive(first, second, driveMin), MORNING_MS);

  expect(stop.approach.isTight).toBe(expectedResult);
});

test('a stop without coordinates stays in the route', () => {
  const stops = buildRoute([first, { ...second, lat: null, lng: null }], {}, MORNING_MS);

  expect(stops[1]).toMatchObject({ number: 2, approach: { drive: null } });
});

test('no leg skips over a stop without coordinates', () => {
  expect(listRouteLegs([first, { ...second, lat: null, lng: null }, third])).toEqual([]);
});

test('a total that lacks a drive is marked incomplete', () => {
  const stops = buildRoute([first, second, third], buildDrive(first, second, 9), MORNING_MS);

  expect(getDriveTotal(stops)).toEqual({ durationMin: 9, isComplete: false });
});

test('each assignee has stop numbers of their own', () => {
  const stops = buildTeamRoutes([first, { ...second, assignee_id: 'luis' }, third], {}, MORNING_MS);

  expect(stops.map((stop) => `${stop.visit.assignee_id} ${stop.number}`)).toEqual([
    'maya 1',
    'maya 2',
    'luis 1',
  ]);
});
