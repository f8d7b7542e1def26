import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { createTodo } from '@/domain/commands/todos/createTodo';
import { insertCustomer } from '@/domain/customers/customerWrites';
import { queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { customerByNumberQuery, customerQuery } from '@/services/customers/customers.queries';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { createCustomer } from './createCustomer';
import { updateCustomer } from './updateCustomer';

const NUMBER = '+13035550142';
const OTHER_NUMBER = '+17205558899';

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
  phone.backend.isReachable = false;
  // The office adds this customer after the phone has lost its signal.
  await phone.backend.runTransaction((transaction) =>
    insertCustomer(transaction, 'office', {
      name: 'Dana Whitfield',
      phone: NUMBER,
      email: 'dana@example.com',
      address: '2214 Larkmoor Ln',
      site_notes: 'Gate code 4471',
    }),
  );
});

async function reconnectPhone() {
  await phone.outbox.flush();
  phone.backend.isReachable = true;
  await phone.outbox.flush();
  expect(await phone.listOutboxEntries()).toEqual([]);
}

function listServerCustomers() {
  return phone.backend.list('customers').filter((customer) => !customer.merged_into_id);
}

async function createCustomerByText() {
  await phone.outbox.enqueue(sendMessage, {
    line_id: phone.company.lines.main.id,
    number: NUMBER,
    body: 'Hi',
  });
  return (await phone.runQuery(customerByNumberQuery, NUMBER)).id;
}

function enqueueTodo(customerId: string) {
  return phone.outbox.enqueue(createTodo, {
    text: 'Call back',
    assignee_id: phone.account.userId,
    customer_id: customerId,
  });
}

test('a customer created offline joins the existing one, and both keep what was typed', async () => {
  await phone.outbox.enqueue(createCustomer, {
    customer_id: 'local',
    name: 'Mrs. Whitfield',
    phone: NUMBER,
    additional_phones: [OTHER_NUMBER],
    email: 'dw@example.com',
    address: '2214 larkmoor ln.',
    site_notes: 'Dog in the yard',
    additional_addresses: [{ address: '77 Quarry Bend' }],
  });

  await reconnectPhone();

  expect(listServerCustomers()).toMatchObject([
    {
      id: 'office',
      name: 'Dana Whitfield',
      email: 'dana@example.com',
      aliases: ['Mrs. Whitfield', 'dw@example.com'],
      additional_phones: [OTHER_NUMBER],
      site_notes: 'Gate code 4471\nDog in the yard',
      additional_addresses: [{ address: '77 Quarry Bend' }],
    },
  ]);
});

test('a command queued for an explicitly created customer ends on the existing one', async () => {
  await phone.outbox.enqueue(createCustomer, { customer_id: 'local', name: 'Dana', phone: NUMBER });
  await enqueueTodo('local');

  await reconnectPhone();

  expect(phone.backend.list('todos')).toMatchObject([{ customer_id: 'office' }]);
});

test('a command queued for a customer that a text created ends on the existing one', async () => {
  await enqueueTodo(await createCustomerByText());

  await reconnectPhone();

  expect(phone.backend.list('todos')).toMatchObject([{ customer_id: 'office' }]);
});

test('the local id also resolves when the server already has the conversation', async () => {
  await phone.backend.runTransaction((transaction) =>
    queueOutboundMessage(transaction, {
      id: 'earlier',
      line_id: phone.company.lines.main.id,
      number: NUMBER,
      author: 'system',
      body: 'Hello',
    }),
  );
  await enqueueTodo(await createCustomerByText());

  await reconnectPhone();

  expect(phone.backend.list('todos')).toMatchObject([{ customer_id: 'office' }]);
});

test('the local id still resolves after a queued edit replaces its number', async () => {
  const localId = await createCustomerByText();
  await phone.outbox.enqueue(updateCustomer, {
    customer_id: localId,
    phones: [OTHER_NUMBER],
    expected: { phones: [NUMBER] },
  });
  await enqueueTodo(localId);

  await reconnectPhone();

  expect(phone.backend.list('todos')).toMatchObject([{ customer_id: 'office' }]);
});

test("a queued edit of the local customer overwrites none of the existing one's details", async () => {
  await phone.outbox.enqueue(updateCustomer, {
    customer_id: await createCustomerByText(),
    name: 'Dana',
    sites: [{ address: '77 Quarry Bend' }],
  });

  await reconnectPhone();

  expect(listServerCustomers()).toMatchObject([
    {
      name: 'Dana',
      aliases: ['Dana Whitfield'],
      email: 'dana@example.com',
      address: '77 Quarry Bend',
      additional_addresses: [{ address: '2214 Larkmoor Ln', site_notes: 'Gate code 4471' }],
    },
  ]);
});

test('adding the number to a customer created without one ends on one customer', async () => {
  await phone.outbox.enqueue(createCustomer, { customer_id: 'local', name: 'Dana' });
  await phone.outbox.enqueue(updateCustomer, { customer_id: 'local', phones: [NUMBER] });

  await reconnectPhone();

  expect(listServerCustomers()).toMatchObject([{ phone: NUMBER, aliases: ['Dana Whitfield'] }]);
});

test('a page opened with the local id shows the existing customer after the sync', async () => {
  const localId = await createCustomerByText();
  await reconnectPhone();

  await phone.store.write(async (writer) => {
    await writer.storeServerDocuments('customers', phone.backend.list('customers'));
    await writer.storeServerDocuments('phone_contacts', phone.backend.list('phone_contacts'));
  });

  expect(await phone.runQuery(customerQuery, localId)).toMatchObject({ id: 'office' });
});
