import { formatInstant } from '@/domain/time';
import {
  TEST_DAY,
  TIMEZONE,
  buildDrive,
  buildVisit,
  parseTime,
} from '@/tests/support/visitFixtures';
import { findScheduleGaps, suggestTimes } from './suggestedTimes';

const SITE = { lat: 31, lng: -98 };

function listSuggestions(visits, drives = {}, { day = TEST_DAY, time = '07:00' } = {}) {
  const search = {
    firstDay: day,
    nowMs: parseTime(time, day),
    timezone: TIMEZONE,
    durationMin: 60,
  };
  const suggestions = suggestTimes(
    findScheduleGaps(visits, search),
    { site: SITE, durationMin: 60 },
    drives,
  );
  return suggestions.map(({ start }) => formatInstant(start, TIMEZONE, 'EEE HH:mm'));
}

test('an empty calendar gives the next three mornings', () => {
  expect(listSuggestions([])).toEqual(['Tue 08:00', 'Wed 08:00', 'Thu 08:00']);
});

test('a suggestion leaves room for the drive from the previous visit', () => {
  const visit = buildVisit('08:00');

  expect(listSuggestions([visit], buildDrive(visit, SITE, 40))[0]).toBe('Tue 09:45');
});

test.each([
  [15, 'Tue 09:15'],
  [16, 'Tue 12:00'],
])(
  'with a %d-minute drive on to a 10:30 visit, the first suggestion is %s',
  (driveMin, expectedTime) => {
    const [earlier, later] = [buildVisit('08:00'), buildVisit('10:30')];
    const drives = { ...buildDrive(earlier, SITE, 10), ...buildDrive(SITE, later, driveMin) };

    expect(listSuggestions([earlier, later], drives)[0]).toBe(expectedTime);
  },
);

test('an unknown drive is given 20 minutes', () => {
  expect(listSuggestions([buildVisit('08:00')])[0]).toBe('Tue 09:30');
});

test('nothing is suggested during a long visit that contains a short one', () => {
  const visits = [buildVisit('08:00', { duration_min: 360 }), buildVisit('09:00')];

  expect(listSuggestions(visits)[0]).toBe('Tue 14:30');
});

test('a Friday evening search skips a weekend without visits', () => {
  expect(listSuggestions([], {}, { day: '2027-01-15', time: '17:30' })[0]).toBe('Mon 08:00');
});
