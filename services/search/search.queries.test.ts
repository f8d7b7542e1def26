import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { addVisit } from '@/dev/seed/sampleVisits';
import { seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { searchQuery } from './search.queries';

let company;
let dana;
beforeEach(() => {
  company = buildTestCompany();
  dana = addCustomer(company.seed, { name: 'Dana Whitfield', phone: '+13035550142' });
});

function addTexts(...texts) {
  addConversation(company.seed, {
    line: company.lines.main,
    customer: dana,
    texts: texts.map((text) => (typeof text === 'string' ? { body: text } : text)),
  });
}

async function runSearch(text, { user = company.users.maya, group = null, limit = 10 } = {}) {
  const phone = await createTestPhone(company, user);
  return (await phone.runQuery(searchQuery, { text, group, limit })).groups;
}

async function searchBodies(text, options = {}) {
  const [texts] = await runSearch(text, { ...options, group: 'texts' });
  return texts.results.map(({ message }) => message.body);
}

test('every group is searched, whatever the letter case and accents', async () => {
  const { seed, users } = company;
  addCustomer(seed, { name: 'Café Luna' });
  addTexts('Meet me at the cafe');
  const card = seedCard(company, { stage_entered_at: 0, title: 'Café grease trap' });
  seed.add('notes', {
    owner_id: users.maya.id,
    author_id: users.maya.id,
    card_id: card.id,
    body: 'The CAFE opens at 7',
  });
  addVisit(seed, dana, users.maya, { title: 'Cafe sink', start: 0 });

  const groups = await runSearch('CAFÉ');

  expect(groups.flatMap(({ results }) => results.map(({ group }) => group))).toEqual([
    'customers',
    'texts',
    'cards',
    'notes',
    'visits',
  ]);
});

test('a member without the line finds none of its texts', async () => {
  addTexts('The gate code is 4471');

  expect(await searchBodies('gate', { user: company.users.luis })).toEqual([]);
});

test('every word must match, in any order', async () => {
  addTexts('The heater is leaking', 'The sink is leaking');

  expect(await searchBodies('leak heater')).toEqual(['The heater is leaking']);
});

test.each(['%', '_', '\\', "'", '"', '*', '?', '[x]'])(
  '%s in a query is text',
  async (character) => {
    addTexts(`a${character}b`, 'axb');

    expect(await searchBodies(`a${character}b`)).toEqual([`a${character}b`]);
  },
);

test.each(['303-555-0142', '(303) 555', '0142'])(
  '%s finds the customer with +13035550142',
  async (text) => {
    const [customers] = await runSearch(text);

    expect(customers.results).toMatchObject([{ id: dana.id }]);
  },
);

test.each(['720.555.0188', '+1 720 555 0188'])(
  '%s finds a text that formats the number differently',
  async (text) => {
    addTexts('Call my wife on (720) 555-0188');

    expect(await searchBodies(text)).toHaveLength(1);
  },
);

test.each([
  '1/15/2027',
  '2027-1-5',
  '303/555-0142',
  '303–555–0142',
  '303—555—0142',
  '1234-5678-9012-3456',
])('%s finds a text that has it as typed', async (text) => {
  addTexts(`It says ${text} here`);

  expect(await searchBodies(text)).toHaveLength(1);
});

test.each(['720/555-0188', '720–555–0188'])('plain digits find a text with %s', async (number) => {
  addTexts(`Call my wife on ${number}`);

  expect(await searchBodies('7205550188')).toHaveLength(1);
});

test('a ZIP+4 code finds the customer at that address', async () => {
  const { id } = addCustomer(company.seed, { name: 'Ana Ruiz', address: '12 Elm St, 78701-1234' });

  const [customers] = await runSearch('78701-1234');

  expect(customers.results).toMatchObject([{ id }]);
});

test.each([5, 600])('the newest of %i matching texts come first', async (count) => {
  addTexts(
    ...Array.from({ length: count }, (_, index) => ({ body: `leak ${index}`, created_at: index })),
  );

  expect(await searchBodies('leak', { limit: 2 })).toEqual([
    `leak ${count - 1}`,
    `leak ${count - 2}`,
  ]);
});

test('a group says that it has more results than the limit', async () => {
  addTexts('leak', 'leak', 'leak');

  expect(await runSearch('leak', { group: 'texts', limit: 2 })).toMatchObject([{ hasMore: true }]);
});

test('blank text finds nothing', async () => {
  expect(await runSearch(' ')).toEqual([]);
});

test('a straight apostrophe finds a curly one', async () => {
  addTexts('Ask for Mr O’Neil');

  expect(await searchBodies("o'neil")).toHaveLength(1);
});
