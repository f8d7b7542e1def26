import { addCustomer } from '@/dev/seed/company';
import { getPhoneContactId } from '@/domain/collections/customers';
import { getQuoteFormUrl } from '@/domain/quotes/quoteFormUrl';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { CLIENT_POST_LIMIT } from '@/functions/src/pages/formLimits';
import { ORGANISATION_QUOTE_LIMIT } from '@/functions/src/quotes/quoteRouter';
import { MARKUP_TEXT, fetchPage } from '@/tests/support/publicPages';
import { setUpTestServer } from '@/tests/support/testServer';

const NUMBER = '+13035550142';
const FIELDS = {
  name: 'Carla Jennings',
  phone: '(303) 555-0142',
  description: 'Low water pressure',
};

const backend = setUpTestServer();

function postForm(fields = {}, orgId = backend.company.organisation.id) {
  return fetchPage(getQuoteFormUrl(backend.server.settings.publicUrl, orgId), {
    ...FIELDS,
    ...fields,
  });
}

async function addKnownCustomer() {
  const customer = addCustomer(backend.company.seed, { name: 'Dana Whitfield', phone: NUMBER });
  await backend.writeSeed();
  return customer;
}

test('a request creates a lead in the first Sales stage', async () => {
  await postForm();

  expect(await backend.list('cards')).toMatchObject([
    {
      title: 'Low water pressure',
      source: 'website',
      stage_id: backend.company.sales.stages[0].id,
    },
  ]);
});

test('a request from a new number creates the customer', async () => {
  await postForm({ email: ' Carla@Example.com', address: '18 Aspen Ct' });

  expect(await backend.list('customers')).toMatchObject([
    { name: 'Carla Jennings', phone: NUMBER, email: 'carla@example.com', address: '18 Aspen Ct' },
  ]);
});

test('a request notifies every member', async () => {
  await postForm();

  const titles = (await backend.list('notifications')).map(({ title }) => title);
  expect(titles).toEqual(Array(4).fill('Carla Jennings asked for a quote'));
});

test('the same request sent twice on one day creates one lead', async () => {
  backend.setClock(Date.parse('2027-03-10T12:00Z'));
  await postForm();
  await postForm();

  expect(await backend.list('cards')).toHaveLength(1);
});

test('a request with a known number does not change that customer', async () => {
  const customer = await addKnownCustomer();

  await postForm({ address: '18 Aspen Ct' });

  expect(await backend.list('customers')).toEqual([customer]);
});

test('details that a known customer lacks are kept on the lead', async () => {
  await addKnownCustomer();

  await postForm({ address: '18 Aspen Ct' });

  expect(await backend.list('cards')).toMatchObject([
    { description: 'Low water pressure\n\nName given: Carla Jennings\nAddress given: 18 Aspen Ct' },
  ]);
});

test('a blocked number creates no lead', async () => {
  const { org_id } = await addKnownCustomer();
  await backend.patch('phone_contacts', getPhoneContactId(org_id, NUMBER), { blocked: true });

  await postForm();

  expect(await backend.list('cards')).toEqual([]);
});

test.each([
  [{ phone: '12345' }, 'Enter a full phone number'],
  [{ phone: '' }, 'Fill this in'],
  [{ description: 'a'.repeat(3001) }, 'too long'],
])('invalid field %# is refused with its cause', async (fields, expectedText) => {
  expect(await postForm(fields)).toEqual({
    status: 422,
    markup: expect.stringContaining(expectedText),
  });
});

test('typed text is shown again as text', async () => {
  const { markup } = await postForm({
    name: MARKUP_TEXT,
    phone: MARKUP_TEXT,
    description: MARKUP_TEXT,
  });

  expect(markup).toContain('&lt;script&gt;');
  expect(markup).not.toContain('<script');
});

test.each(['unknown', 'a/b'])('the organisation id %s has no form', async (orgId) => {
  expect((await postForm({}, orgId)).status).toBe(404);
});

test('an oversized post is refused', async () => {
  expect((await postForm({ description: 'a'.repeat(70_000) })).status).toBe(413);
});

test('a client that has posted too often is refused and keeps its text', async () => {
  for (let count = 0; count < CLIENT_POST_LIMIT.maxCount; count += 1) await postForm({ name: '' });

  expect(await postForm()).toEqual({
    status: 429,
    markup: expect.stringContaining(FIELDS.description),
  });
});

test('an organisation at its hourly limit gets no more requests', async () => {
  for (let count = 0; count < ORGANISATION_QUOTE_LIMIT.maxCount; count += 1) {
    await consumeRateLimit(
      backend.server,
      ORGANISATION_QUOTE_LIMIT,
      backend.company.organisation.id,
    );
  }

  expect((await postForm()).status).toBe(429);
});
