import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { isOverdue } from '@/domain/todos/dueGroups';
import {
  overdueTaskCountQuery,
  reviewTasksQuery,
  todoTasksQuery,
  visitTasksQuery,
} from '@/services/todos/tasks.queries';
import { seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { homeSummaryQuery } from './home.queries';

/** 22:00 on January 12 in New York. */
const NOW_MS = Date.parse('2027-01-13T03:00Z');
const ARGUMENT = { nowMs: NOW_MS, timezone: 'America/New_York' };

let company;
beforeEach(() => {
  company = buildTestCompany();
  addCustomer(company.seed, { id: 'dana', name: 'Dana' });
});

function addVisit(start: number, fields = {}) {
  const userId = company.users.maya.id;
  company.seed.add('visits', {
    owner_id: userId,
    assignee_id: userId,
    customer_id: 'dana',
    address: '1 Oak St',
    start,
    duration_min: 60,
    ...fields,
  });
}

function addLead(enteredAtMs: number) {
  seedCard(company, { title: 'Leak', stage_entered_at: enteredAtMs });
}

async function listTasks(phone) {
  return [
    ...(await phone.runQuery(visitTasksQuery, ARGUMENT)),
    ...(await phone.runQuery(todoTasksQuery)),
    ...(await phone.runQuery(reviewTasksQuery, ARGUMENT.timezone)),
  ];
}

test('a visit starts to need an outcome when its end passes, with no write', async () => {
  addVisit(NOW_MS - HOUR_MS);
  const phone = await createTestPhone(company);

  const atEnd = await phone.runQuery(homeSummaryQuery, ARGUMENT);
  const afterEnd = await phone.runQuery(homeSummaryQuery, {
    ...ARGUMENT,
    nowMs: NOW_MS + MINUTE_MS,
  });

  expect([atEnd.missingOutcomeCount, afterEnd.missingOutcomeCount]).toEqual([0, 1]);
});

test("cancelled visits and teammates' visits are not missing outcomes", async () => {
  addVisit(NOW_MS - DAY_MS, { status: 'cancelled' });
  addVisit(NOW_MS - DAY_MS, { assignee_id: company.users.luis.id });
  const phone = await createTestPhone(company);

  expect(await phone.runQuery(homeSummaryQuery, ARGUMENT)).toMatchObject({
    missingOutcomeCount: 0,
  });
});

test("today's leads are counted in the organisation's timezone", async () => {
  addLead(NOW_MS - 21 * HOUR_MS);
  addLead(NOW_MS - 23 * HOUR_MS);
  const phone = await createTestPhone(company);

  expect(await phone.runQuery(homeSummaryQuery, ARGUMENT)).toMatchObject({
    leadCount: 2,
    todayLeadCount: 1,
  });
});

test('a visit that crosses midnight is due on the day that it ends', async () => {
  addVisit(Date.parse('2027-01-11T23:30-05:00'));
  const phone = await createTestPhone(company);

  expect(await phone.runQuery(visitTasksQuery, ARGUMENT)).toMatchObject([{ due: '2027-01-12' }]);
});

test('the overdue count equals the number of overdue tasks in the list', async () => {
  const today = '2027-01-12';
  const midnightMs = Date.parse('2027-01-12T00:00-05:00');
  const todo = {
    owner_id: company.users.maya.id,
    assignee_id: company.users.maya.id,
    text: 'Call',
  };
  const review = { customer_id: 'dana', rating: 4, text: 'Good' };
  for (const instantMs of [midnightMs - 1, midnightMs]) {
    addVisit(instantMs - HOUR_MS);
    addVisit(instantMs - HOUR_MS, { status: 'cancelled' });
    company.seed.add('reviews', { ...review, created_at: instantMs });
    company.seed.add('reviews', { ...review, created_at: instantMs, handled: true });
  }
  for (const due of ['2027-01-11', today, null]) {
    company.seed.add('todos', { ...todo, due });
    company.seed.add('todos', { ...todo, due, done: true });
  }
  const phone = await createTestPhone(company);

  const tasks = await listTasks(phone);
  const count = await phone.runQuery(overdueTaskCountQuery, { today, timezone: ARGUMENT.timezone });

  expect([count, tasks.filter((task) => isOverdue(task, today)).length]).toEqual([3, 3]);
});

test("the summary and the tasks scan no table that grows with the organisation's history", async () => {
  const phone = await createTestPhone(company);
  const querySpy = jest.spyOn(phone.database, 'query');
  await phone.runQuery(homeSummaryQuery, ARGUMENT);
  await listTasks(phone);

  const planSteps = [];
  for (const [sql, parameters] of [...querySpy.mock.calls]) {
    planSteps.push(...(await phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  }

  const plan = planSteps.map(({ detail }) => detail).join('\n');
  expect(plan).toContain('SEARCH todos USING INDEX');
  expect(plan).not.toMatch(/SCAN (todos|visits|reviews|cards|customers)/);
});
