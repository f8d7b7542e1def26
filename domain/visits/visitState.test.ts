import { isVisitUnchanged } from './visitState';

const VISIT = { status: 'completed', outcome: 'won', start: 1, outcome_note: null };
const DETAILS = { note: '', recorder_id: null };

test('a visit without a note matches details with an empty note', () => {
  expect(isVisitUnchanged(VISIT, VISIT, DETAILS)).toBe(true);
});

test.each([{ status: 'cancelled' }, { outcome: 'lost' }, { start: 2 }, { outcome_note: 'Paid' }])(
  'a visit with %j has changed',
  (changes) => {
    expect(isVisitUnchanged({ ...VISIT, ...changes }, VISIT, DETAILS)).toBe(false);
  },
);
