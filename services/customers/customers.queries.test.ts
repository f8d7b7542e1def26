import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { createTestPhone } from '@/tests/support/createTestPhone';
import {
  customerByNumberQuery,
  customerQuery,
  customerSearchQuery,
  lastContactQuery,
  possibleDuplicateQuery,
} from './customers.queries';

let phone;
beforeEach(async () => {
  const company = buildTestCompany();
  const { seed } = company;
  addCustomer(seed, {
    id: 'dana',
    name: 'Dana Whitfield',
    phone: '+13035550142',
    additional_phones: ['+17205558899'],
    address: '2214 Larkmoor Ln',
    additional_addresses: [{ address: '12-16 Quarry Bend' }],
  });
  addCustomer(seed, { id: 'unnamed', name: '', phone: '+15125550167' });
  addCustomer(seed, { id: 'emile', name: 'Émile O’Neil', phone: '+442079460958' });
  addCustomer(seed, { id: 'adana', name: 'adana Grill' });
  seed.add('customers', { id: 'merged', name: 'Dana Whitfield', merged_into_id: 'dana' });
  phone = await createTestPhone(company);
});

async function searchIds(text: string, limit = 10) {
  return (await phone.runQuery(customerSearchQuery, { text, limit })).map(({ id }) => id);
}

test.each(['303-555-0142', '(303) 555', '0142', '+1 303.555.0142', '\u202a(303) 555-0142\u202c'])(
  'searching %j finds +13035550142',
  async (text) => {
    expect(await searchIds(text)).toEqual(['dana']);
  },
);

test.each([
  ['an additional number', '720-555', 'dana'],
  ['an address', '2214 lark', 'dana'],
  ['an additional address', '12-16 quarry', 'dana'],
  ['names in either order', 'Whitfield, Dana', 'dana'],
  ['a name with part of a number', 'dana 555-0142', 'dana'],
  ['a name without its accent', 'emile', 'emile'],
  ['a name with the other apostrophe', "o'neil", 'emile'],
  ['a number with its trunk prefix', '020 7946', 'emile'],
])('search matches %s', async (_description, text, expectedId) => {
  expect(await searchIds(text)).toEqual([expectedId]);
});

test.each(['%', '*', '?', '[a-z]', '...', "' OR 1 --"])(
  'search treats %j as plain text',
  async (text) => {
    expect(await searchIds(text)).toEqual([]);
  },
);

test('search lists names that start with the text first', async () => {
  expect(await searchIds('dana')).toEqual(['dana', 'adana']);
});

test('blank text lists unmerged customers by name, with unnamed ones last', async () => {
  expect(await searchIds(' ')).toEqual(['adana', 'dana', 'emile', 'unnamed']);
});

test('search returns at most limit customers', async () => {
  expect(await searchIds('', 2)).toEqual(['adana', 'dana']);
});

test('customerQuery follows a merge', async () => {
  expect(await phone.runQuery(customerQuery, 'merged')).toMatchObject({ id: 'dana' });
});

test('customerByNumberQuery matches an additional number', async () => {
  expect(await phone.runQuery(customerByNumberQuery, '+17205558899')).toMatchObject({ id: 'dana' });
});

test('lastContactQuery prefers a text to an earlier call', async () => {
  const { seed, lines } = phone.company;
  const call = { direction: 'in', status: 'answered', started_at: 1, number: '+13035550142' };
  seed.add('calls', { ...call, line_id: lines.main.id, customer_id: 'dana' });
  await phone.storeSeed();
  const expected = { lineId: lines.service.id, number: '+17205558899' };
  await phone.outbox.enqueue(sendMessage, {
    line_id: expected.lineId,
    number: expected.number,
    body: 'Hi',
  });

  expect(await phone.runQuery(lastContactQuery, 'dana')).toEqual(expected);
});

test('possibleDuplicateQuery finds another spelling of the name', async () => {
  addCustomer(phone.company.seed, { id: 'duplicate', name: 'dana whitfield' });
  await phone.storeSeed();

  expect(await phone.runQuery(possibleDuplicateQuery, 'dana')).toMatchObject({ id: 'duplicate' });
});

test('possibleDuplicateQuery ignores a duplicate that is already merged', async () => {
  expect(await phone.runQuery(possibleDuplicateQuery, 'dana')).toBeNull();
});
