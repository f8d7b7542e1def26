import { TIMEZONE, buildVisit, parseTime } from '@/tests/support/visitFixtures';
import { planMoves } from './bulkMove';

const TO_LUIS = { dayOffset: 0, assigneeId: 'luis' };

test('a visit that is moved across a clock change keeps its time of day', () => {
  const visit = buildVisit('09:00', { start: parseTime('09:00', '2027-03-12') });

  const [{ movedVisit }] = planMoves([visit], [], { dayOffset: 3, assigneeId: null }, TIMEZONE);

  expect(movedVisit.start).toBe(parseTime('09:00', '2027-03-15'));
});

test('a reassigned visit overlaps a visit of its new assignee', () => {
  const existingVisit = buildVisit('09:30', { assignee_id: 'luis' });

  const [{ overlaps }] = planMoves([buildVisit('09:00')], [existingVisit], TO_LUIS, TIMEZONE);

  expect(overlaps).toEqual([existingVisit]);
});

test('simultaneous visits that go to one assignee overlap each other', () => {
  const visits = [buildVisit('09:00'), buildVisit('09:00', { assignee_id: 'dev' })];

  const moves = planMoves(visits, visits, TO_LUIS, TIMEZONE);

  expect(moves.map((move) => move.overlaps.length)).toEqual([1, 1]);
});
