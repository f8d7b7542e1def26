import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { createLead } from '@/domain/commands/board/createLead';
import { createCustomer } from '@/domain/commands/customers/createCustomer';
import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { createTodo } from '@/domain/commands/todos/createTodo';
import { bookVisit } from '@/domain/commands/visits/bookVisit';
import { mergeCustomers } from '@/domain/requests/customers';
import { DAY_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { setUpTestServer } from '@/tests/support/testServer';

const NUMBER = '+13035550142';
const DUPLICATE_NUMBER = '+17205558899';
const MERGE_INPUT = { target_id: 'dana', duplicate_id: 'duplicate' };

const backend = setUpTestServer();

let maya, luis;
beforeEach(async () => {
  const { seed, users } = backend.company;
  ({ maya, luis } = users);
  addCustomer(seed, { id: 'dana', name: 'Dana Whitfield', phone: NUMBER });
  addCustomer(seed, { id: 'duplicate', name: 'D. Whitfield', phone: DUPLICATE_NUMBER });
  await backend.writeSeed();
});

async function listUnmergedCustomers() {
  return (await backend.list('customers')).filter((customer) => !customer.merged_into_id);
}

function bookVisitFor(customerId: string) {
  return backend.execute(maya, bookVisit, {
    visit_id: 'visit',
    customer_id: customerId,
    assignee_id: maya.id,
    location: { address: '77 Quarry Bend', lat: null, lng: null },
    start: Date.now() + DAY_MS,
    duration_min: 60,
  });
}

function addLead(phone: string) {
  return backend.execute(
    maya,
    createLead,
    { board_id: backend.company.sales.board.id, name: 'Dana', phone },
    'lead',
  );
}

function addCall(customerId: string) {
  return runSystemTransaction(backend.server, maya.org_id, (transaction) =>
    transaction.create('calls', 'call', {
      line_id: backend.company.lines.main.id,
      customer_id: customerId,
      direction: 'out',
      status: 'answered',
      started_at: Date.now(),
    }),
  );
}

test('a merge repoints every reference, including those on a line that the member lacks', async () => {
  await backend.execute(maya, sendMessage, {
    line_id: backend.company.lines.main.id,
    number: DUPLICATE_NUMBER,
    body: 'Hello',
  });
  await backend.execute(maya, createTodo, {
    text: 'Call back',
    assignee_id: maya.id,
    customer_id: 'duplicate',
  });
  await addLead(DUPLICATE_NUMBER);
  await bookVisitFor('duplicate');
  await addCall('duplicate');
  backend.company.seed.add('reviews', { customer_id: 'duplicate', rating: 5, text: '' });
  await backend.writeSeed();

  await backend.request(luis, mergeCustomers, MERGE_INPUT);

  for (const collection of ['conversations', 'todos', 'cards', 'visits', 'calls', 'reviews']) {
    expect(await backend.list(collection)).toMatchObject([{ customer_id: 'dana' }]);
  }
});

test("a merge moves the duplicate's number, and keeps it blocked", async () => {
  await backend.execute(maya, setNumbersBlocked, { numbers: [DUPLICATE_NUMBER], is_blocked: true });

  await backend.request(luis, mergeCustomers, MERGE_INPUT);

  expect(await backend.list('phone_contacts')).toContainEqual(
    expect.objectContaining({ number: DUPLICATE_NUMBER, customer_id: 'dana', blocked: true }),
  );
});

test('a merge notifies nobody of the visits and cards that it repoints', async () => {
  await addLead(DUPLICATE_NUMBER);
  await bookVisitFor('duplicate');
  const earlierNotifications = await backend.list('notifications');

  await backend.request(luis, mergeCustomers, MERGE_INPUT);

  expect(await backend.list('notifications')).toEqual(earlierNotifications);
});

test('merging in the opposite direction afterwards changes nothing', async () => {
  await backend.request(luis, mergeCustomers, MERGE_INPUT);

  await backend.request(maya, mergeCustomers, { target_id: 'duplicate', duplicate_id: 'dana' });

  expect(await listUnmergedCustomers()).toMatchObject([{ id: 'dana', version: 2 }]);
});

test("another organisation's customer cannot be merged", async () => {
  const otherCompany = buildTestCompany();
  addCustomer(otherCompany.seed, { id: 'foreign', name: 'Other' });
  await backend.writeSeed(otherCompany);

  await expect(
    backend.request(maya, mergeCustomers, { target_id: 'dana', duplicate_id: 'foreign' }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a later write that names the merged duplicate is repointed', async () => {
  await backend.request(luis, mergeCustomers, MERGE_INPUT);

  await addCall('duplicate');

  expect(await backend.get('calls', 'call')).toMatchObject({ customer_id: 'dana' });
});

test("a visit queued for an offline lead's customer is booked for the existing customer", async () => {
  await addLead(NUMBER);

  await bookVisitFor(`lead_customer_${NUMBER}`);

  expect(await backend.get('visits', 'visit')).toMatchObject({
    customer_id: 'dana',
    card_id: 'lead',
  });
});

test('a conversation follows its number to another customer', async () => {
  await backend.execute(maya, sendMessage, {
    line_id: backend.company.lines.main.id,
    number: DUPLICATE_NUMBER,
    body: 'Hello',
  });
  await backend.execute(maya, updateCustomer, { customer_id: 'duplicate', phones: [] });

  await backend.execute(maya, updateCustomer, { customer_id: 'dana', phones: [DUPLICATE_NUMBER] });

  expect(await backend.list('conversations')).toMatchObject([{ customer_id: 'dana' }]);
});

test('two members who add one number at the same time create one customer', async () => {
  const phone = '+15125550167';

  await Promise.all([
    backend.execute(maya, createCustomer, { customer_id: 'first', name: 'Marcus', phone }),
    backend.execute(luis, createCustomer, { customer_id: 'second', name: 'M. Bell', phone }),
  ]);

  const customers = await listUnmergedCustomers();
  expect(customers.filter((customer) => customer.phone === phone)).toHaveLength(1);
});
