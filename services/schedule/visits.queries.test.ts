import { getDayRange } from '@/domain/time';
import { TEST_DAY, TIMEZONE, parseTime } from '@/tests/support/visitFixtures';
import { createVisitPhone } from '@/tests/support/visitPhone';
import { textRecipientQuery } from './textRecipient.queries';
import {
  nextCustomerVisitQuery,
  nextVisitQuery,
  previousCustomerVisitQuery,
  visitsInRangeQuery,
  visitsNeedingOutcomeQuery,
} from './visits.queries';

const TEAM_DAY = { ...getDayRange(TEST_DAY, TIMEZONE), assigneeId: null };

function createTestDayPhone(visitFields = {}) {
  return createVisitPhone({ start: parseTime('11:30'), ...visitFields });
}

test.each([
  [120, 1],
  [60, 0],
])(
  'a %d-minute visit from 23:00 is listed %d times on the next day',
  async (durationMin, expectedCount) => {
    const { phone } = await createTestDayPhone({
      start: parseTime('23:00', '2027-01-11'),
      duration_min: durationMin,
    });

    expect(await phone.runQuery(visitsInRangeQuery, TEAM_DAY)).toHaveLength(expectedCount);
  },
);

test('a teammate’s day leaves out the visits of others', async () => {
  const { phone, company } = await createTestDayPhone();

  expect(
    await phone.runQuery(visitsInRangeQuery, { ...TEAM_DAY, assigneeId: company.users.dev.id }),
  ).toEqual([]);
});

test.each([
  ['12:30', 0],
  ['12:31', 1],
])('at %s, %d visits that end at 12:30 need an outcome', async (time, expectedCount) => {
  const { phone } = await createTestDayPhone();

  expect(await phone.runQuery(visitsNeedingOutcomeQuery, { nowMs: parseTime(time) })).toHaveLength(
    expectedCount,
  );
});

test('a visit in progress is still the next visit', async () => {
  const { phone, visit } = await createTestDayPhone();

  expect(await phone.runQuery(nextVisitQuery, { nowMs: parseTime('12:00') })).toMatchObject({
    id: visit.id,
  });
});

test('a cancelled visit is not the next visit', async () => {
  const { phone } = await createTestDayPhone({ status: 'cancelled' });

  expect(await phone.runQuery(nextVisitQuery, { nowMs: parseTime('08:00') })).toBeNull();
});

test('a member without a line has no way to text a customer', async () => {
  const { phone, customer } = await createTestDayPhone();

  expect(await phone.runQuery(textRecipientQuery, { customer, myLines: [] })).toBeNull();
});

test.each([
  visitsInRangeQuery,
  visitsNeedingOutcomeQuery,
  nextVisitQuery,
  nextCustomerVisitQuery,
  previousCustomerVisitQuery,
])('$name searches an index and needs no sort', async (query) => {
  const { phone } = await createTestDayPhone();
  const querySpy = jest.spyOn(phone.database, 'query');
  await phone.runQuery(query, { ...TEAM_DAY, nowMs: 1, beforeMs: 1, customerId: 'customer' });
  const [sql, parameters] = querySpy.mock.calls.find(([text]) => text.includes('FROM visits'));

  const plan = await phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan).toMatchObject([{ detail: expect.stringMatching(/^SEARCH visits USING INDEX/) }]);
});
