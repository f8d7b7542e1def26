import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { getConversationId } from '@/domain/collections/texting';
import { DAY_MS } from '@/domain/time';
import { seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { waitUntil } from '@/tests/support/waitUntil';
import { timelineQuery } from './timeline.queries';

const NUMBER = '+13035550142';

let company;
beforeEach(() => {
  company = buildTestCompany();
  addCustomer(company.seed, { id: 'dana', name: 'Dana', phone: NUMBER });
});

function addText(line, body: string, createdAtMs: number) {
  const id = getConversationId(line.id, NUMBER);
  const message = company.seed.add('messages', {
    conversation_id: id,
    line_id: line.id,
    client_id: 'client',
    direction: 'in',
    author: 'customer',
    body,
    status: 'delivered',
    created_at: createdAtMs,
    updated_at: createdAtMs,
  });
  company.seed.add('conversations', {
    id,
    line_id: line.id,
    customer_id: 'dana',
    number: NUMBER,
    last_message_at: createdAtMs,
    last_message: message,
  });
}

function addCall(line, startedAtMs: number, customerId = 'dana') {
  company.seed.add('calls', {
    line_id: line.id,
    customer_id: customerId,
    direction: 'in',
    status: 'missed',
    started_at: startedAtMs,
  });
}

async function readTimeline(user = company.users.maya, limit = 20) {
  const phone = await createTestPhone(company, user);
  return phone.runQuery(timelineQuery, { customerId: 'dana', limit });
}

test('the timeline interleaves every kind of entry, newest first', async () => {
  const { seed, lines, users } = company;
  const fields = { owner_id: users.maya.id, customer_id: 'dana' };
  const card = seedCard(company, {
    ...fields,
    title: 'Heater',
    stage_entered_at: 1,
    created_at: 1,
  });
  addCall(lines.main, 2);
  seed.add('visits', {
    ...fields,
    assignee_id: users.maya.id,
    address: '2214 Larkmoor Ln',
    created_at: 3,
    start: 6,
    duration_min: 60,
    status: 'completed',
    outcome: 'won',
  });
  addText(lines.main, 'Hello', 4);
  seed.add('notes', {
    ...fields,
    card_id: card.id,
    author_id: users.maya.id,
    body: 'Old tank',
    created_at: 5,
  });
  seed.add('reviews', { ...fields, rating: 5, text: '', created_at: 7 });

  const { entries } = await readTimeline();

  expect(entries.map(({ kind }) => kind)).toEqual([
    'review',
    'visit_closed',
    'note',
    'message',
    'visit_booked',
    'call',
    'card',
  ]);
});

test("the timeline omits stored texts and calls of a line that is not the user's", async () => {
  const { main, service } = company.lines;
  addText(main, 'On Main', 1);
  addCall(main, 2);
  addText(service, 'On Service', 3);

  const { entries } = await readTimeline(company.users.luis);

  expect(entries).toMatchObject([{ message: { body: 'On Service' } }]);
});

test("the timeline omits another customer's calls", async () => {
  addCall(company.lines.main, 1, 'other');

  expect((await readTimeline()).entries).toEqual([]);
});

test('a full page reports that there are more entries', async () => {
  for (const startedAtMs of [1, 2, 3]) addCall(company.lines.main, startedAtMs);

  expect(await readTimeline(company.users.maya, 2)).toMatchObject({
    entries: [{ at: 3 }, { at: 2 }],
    hasMore: true,
  });
});

test('loading the incomplete lists adds texts from before the sync window', async () => {
  const phone = await createTestPhone(company, company.users.luis);
  addText(company.lines.service, 'Last year', Date.now() - 365 * DAY_MS);
  phone.backend.commit(company.seed.takeDocuments());
  const runQuery = () => phone.runQuery(timelineQuery, { customerId: 'dana', limit: 20 });
  await phone.sync.start();
  await waitUntil(() => phone.sync.status.get().lastSyncedAtMs);

  for (const list of (await runQuery()).incompleteLists) await phone.sync.loadOlderPage(list);

  expect(await runQuery()).toMatchObject({
    entries: [{ message: { body: 'Last year' } }],
    incompleteLists: [],
  });
});
