import { addCustomer } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { CUSTOMER_NUMBER, createTextingPhone } from '@/tests/support/textingPhone';
import { recipientsQuery } from './recipients.queries';

/** Dana's conversation is unread, on Main. Owen's is newer, answered, and on Service. */
async function listCustomerNames(argument) {
  const { phone, company, listConversations } = await createTextingPhone({ unread_count: 1 });
  addConversation(company.seed, {
    line: company.lines.service,
    customer: addCustomer(company.seed, { name: 'Owen Castillo', phone: '+13035550153' }),
    texts: [{ body: 'See you then', sender: company.users.grace, created_at: Date.now() + 1 }],
  });
  await phone.storeSeed();
  return (await listConversations(argument)).map(({ customerName }) => customerName);
}

test('conversations are listed newest first', async () => {
  expect(await listCustomerNames({})).toEqual(['Owen Castillo', 'Dana Whitfield']);
});

test.each(['unread', 'needsReply'])(
  'the %s filter hides an answered conversation',
  async (filter) => {
    expect(await listCustomerNames({ filter })).toEqual(['Dana Whitfield']);
  },
);

test("the line filter hides another line's conversations", async () => {
  const { company, listConversations } = await createTextingPhone();

  expect(await listConversations({ lineId: company.lines.service.id })).toEqual([]);
});

test('pull to refresh while offline keeps the list and marks it stale', async () => {
  const { phone, listConversations } = await createTextingPhone();
  phone.backend.isReachable = false;

  await phone.sync.reconnect();

  expect(await listConversations()).toHaveLength(1);
  expect(phone.sync.status.get().state).toBe('stale');
});

test('the Inbox and thread pages are read in index order, without a sort', async () => {
  const { phone, company, listConversations, getThread } = await createTextingPhone();
  const querySpy = jest.spyOn(phone.database, 'query');
  await listConversations();
  await listConversations({ filter: 'needsReply' });
  await listConversations({ lineId: company.lines.main.id });
  await getThread();
  const pageQueries = querySpy.mock.calls.filter(([sql]) => sql.includes('LIMIT'));

  const plans = await Promise.all(
    pageQueries.map(([sql, parameters]) =>
      phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  expect(plans).toHaveLength(4);
  expect(JSON.stringify(plans)).not.toContain('TEMP B-TREE');
});

test.each([
  ['a known number', '(303) 555-0142', [{ number: CUSTOMER_NUMBER, name: 'Dana Whitfield' }]],
  ['a new number', '303.555.0177', [{ number: '+13035550177', customerId: null }]],
  ['part of a name', 'whit', [{ number: CUSTOMER_NUMBER }]],
  ['an invalid number', '12345', []],
])('New text resolves %s', async (_title, text, expectedRecipients) => {
  const { phone } = await createTextingPhone();

  const { recipients } = await phone.runQuery(recipientsQuery, { text, region: 'US', limit: 10 });

  expect(recipients).toMatchObject(expectedRecipients);
});
