import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { getSalesStageId, seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { createLead } from './createLead';
import { startOnboarding } from './startOnboarding';
import { updateCard } from './updateCard';

const NUMBER = '+13035550142';

let company;
beforeEach(() => {
  company = buildTestCompany();
});

function enqueueLead(phone, fields = {}) {
  return phone.outbox.enqueue(createLead, {
    board_id: company.sales.board.id,
    name: 'Carla Jennings',
    phone: NUMBER,
    ...fields,
  });
}

test('createLead puts a card for a new customer in the first stage', async () => {
  const phone = await createTestPhone(company);

  const cardId = await enqueueLead(phone);

  const [customer] = await phone.list('customers');
  expect(await phone.list('cards')).toMatchObject([
    {
      id: cardId,
      title: 'Carla Jennings',
      customer_id: customer.id,
      stage_id: getSalesStageId(company, 'New lead'),
    },
  ]);
});

test('createLead links the customer who has the number', async () => {
  const customer = addCustomer(company.seed, { name: 'C. Jennings', phone: NUMBER });
  const phone = await createTestPhone(company);

  await enqueueLead(phone);

  expect(await phone.list('cards')).toMatchObject([{ customer_id: customer.id }]);
  expect(await phone.list('customers')).toHaveLength(1);
});

test('createLead adds the number to a given customer who has none', async () => {
  const customer = addCustomer(company.seed, { name: 'Carla Jennings' });
  const phone = await createTestPhone(company);

  await enqueueLead(phone, { customer_id: customer.id });

  expect(await phone.list('customers')).toMatchObject([{ id: customer.id, phone: NUMBER }]);
});

test('createLead refuses an invalid number', async () => {
  const phone = await createTestPhone(company);

  await expect(enqueueLead(phone, { phone: '12345' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('updateCard logs only the fields that changed', async () => {
  const card = seedCard(company, { value_cents: 100 });
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(updateCard, { card_id: card.id, title: card.title, value_cents: 200 });

  expect(await phone.list('history_events')).toMatchObject([
    { payload: { field: 'value_cents', old_value: 100, new_value: 200 } },
  ]);
});

test('updateCard keeps the fields that its input omits', async () => {
  const customer = addCustomer(company.seed, { name: 'Carla Jennings' });
  const fields = {
    description: 'Leaks',
    value_cents: 100,
    source: 'call',
    customer_id: customer.id,
  };
  const card = seedCard(company, fields);
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(updateCard, { card_id: card.id, title: 'Boiler' });

  expect(await phone.list('cards')).toMatchObject([{ ...fields, title: 'Boiler' }]);
});

test('startOnboarding copies a won card to the first Onboarding stage', async () => {
  const card = seedCard(company, { stage_id: getSalesStageId(company, 'Won') });
  const phone = await createTestPhone(company);

  await phone.outbox.enqueue(startOnboarding, { card_id: card.id });

  expect(await phone.list('cards')).toContainEqual(
    expect.objectContaining({ title: card.title, stage_id: company.onboarding.stages[0].id }),
  );
});

test('startOnboarding refuses a card that is not won', async () => {
  const card = seedCard(company);
  const phone = await createTestPhone(company);

  await expect(phone.outbox.enqueue(startOnboarding, { card_id: card.id })).rejects.toMatchObject({
    code: 'card_not_won',
  });
});
