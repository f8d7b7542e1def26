import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { getSalesStageId, seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import {
  boardContentQuery,
  cardSearchQuery,
  leadsQuery,
  openCardsQuery,
  salesSummaryQuery,
} from './board.queries';

let company;
let customer;
let phone;
beforeEach(async () => {
  company = buildTestCompany();
  customer = addCustomer(company.seed, { name: 'Renée Dubois', phone: '+13035550142' });
  seedCard(company, {
    title: 'Faucet',
    value_cents: 100,
    stage_entered_at: 1,
    customer_id: customer.id,
  });
  seedCard(company, { title: 'Drain', stage_entered_at: 2, owner_id: company.users.luis.id });
  seedCard(company, {
    title: 'Boiler',
    value_cents: 200,
    stage_entered_at: 3,
    stage_id: getSalesStageId(company, 'Quote sent'),
  });
  seedCard(company, {
    title: 'Furnace',
    value_cents: 400,
    stage_entered_at: 4,
    stage_id: getSalesStageId(company, 'Won'),
  });
  seedCard(company, {
    title: 'Repipe',
    value_cents: 800,
    stage_entered_at: 5,
    stage_id: getSalesStageId(company, 'Lost'),
    customer_id: customer.id,
  });
  phone = await createTestPhone(company);
});

function queryBoard(options = {}) {
  return phone.runQuery(boardContentQuery, {
    boardId: null,
    filter: {},
    limitByStageId: {},
    ...options,
  });
}

function getTitles(cards) {
  return cards.map((card) => card.title);
}

async function listFilteredTitles(filter) {
  const { columns } = await queryBoard({ filter });
  return getTitles(columns.flatMap((column) => column.cards));
}

test('the open totals leave out won and lost cards', async () => {
  expect((await queryBoard()).openTotals).toEqual({ cardCount: 3, valueCents: 300 });
});

test('a column’s totals include the cards past its loaded page', async () => {
  const { columns } = await queryBoard({
    limitByStageId: { [getSalesStageId(company, 'New lead')]: 1 },
  });

  expect(columns[0]).toMatchObject({ cards: [{ title: 'Drain' }], cardCount: 2, valueCents: 100 });
});

test('the id of a deleted board selects Sales', async () => {
  expect((await queryBoard({ boardId: 'deleted' })).board.name).toBe('Sales');
});

test('the owner filter keeps only that member’s cards', async () => {
  expect(await listFilteredTitles({ ownerId: company.users.luis.id })).toEqual(['Drain']);
});

test.each([
  [' BOIL ', ['Boiler']],
  ['renee', ['Faucet', 'Repipe']],
  ['(303) 555', ['Faucet', 'Repipe']],
  ['dubois faucet', ['Faucet']],
  ['%', []],
])('searching for %j finds %j', async (text, expectedTitles) => {
  expect(await listFilteredTitles({ text })).toEqual(expectedTitles);
});

test('leadsQuery lists the first Sales stage, newest first', async () => {
  const { cards } = await phone.runQuery(leadsQuery, { filter: {}, limit: 10 });

  expect(getTitles(cards)).toEqual(['Drain', 'Faucet']);
});

test('salesSummaryQuery counts the leads and the open cards', async () => {
  expect(await phone.runQuery(salesSummaryQuery)).toMatchObject({
    leadCount: 2,
    openCount: 3,
    openValueCents: 300,
  });
});

test('openCardsQuery leaves out the customer’s closed cards', async () => {
  expect(getTitles(await phone.runQuery(openCardsQuery, customer.id))).toEqual(['Faucet']);
});

test('cardSearchQuery lists open cards before closed ones', async () => {
  const cards = await phone.runQuery(cardSearchQuery, { text: '', limit: 10 });

  expect(getTitles(cards)).toEqual(['Boiler', 'Drain', 'Faucet', 'Repipe', 'Furnace']);
});
