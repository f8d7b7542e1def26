import { addCustomer } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { getPhoneContactId } from '@/domain/collections/customers';
import { requestReview } from '@/domain/commands/reviews/requestReview';
import { DAY_MS } from '@/domain/time';
import { CLIENT_POST_LIMIT } from '@/functions/src/pages/formLimits';
import { MARKUP_TEXT, fetchPage } from '@/tests/support/publicPages';
import { setUpTestServer } from '@/tests/support/testServer';

const NUMBER = '+13035550142';

const backend = setUpTestServer();
let visit;
beforeEach(async () => {
  const { seed, users } = backend.company;
  const customer = addCustomer(seed, { name: 'Dana Whitfield', phone: NUMBER });
  visit = addVisit(seed, customer, users.luis, { start: 0, status: 'completed', outcome: 'won' });
  await backend.writeSeed();
});

async function requestLink() {
  await backend.execute(backend.company.users.luis, requestReview, { visit_id: visit.id });
  return (await backend.list('messages')).at(-1).body.split(' ').at(-1);
}

describe('requesting a review', () => {
  test('texts the customer a link', async () => {
    const link = await requestLink();
    await backend.runEffects();

    expect(backend.standIns.carrier.messages).toMatchObject([
      { to: NUMBER, body: expect.stringContaining(link) },
    ]);
  });

  test('twice in a day sends one text', async () => {
    await requestLink();
    await requestLink();

    expect(await backend.list('messages')).toHaveLength(1);
  });

  test('is refused for a visit that was not won', async () => {
    await backend.patch('visits', visit.id, { outcome: 'lost' });

    await expect(requestLink()).rejects.toMatchObject({ code: 'visit_not_won' });
  });

  test('is refused while review requests are turned off', async () => {
    await backend.patch('organisations', visit.org_id, { review_requests_enabled: false });

    await expect(requestLink()).rejects.toMatchObject({ code: 'review_requests_disabled' });
  });

  test('is refused for a customer who opted out', async () => {
    await backend.patch('phone_contacts', getPhoneContactId(visit.org_id, NUMBER), {
      opted_out: true,
    });

    await expect(requestLink()).rejects.toMatchObject({ code: 'opted_out' });
  });
});

describe('the review page', () => {
  let link;
  beforeEach(async () => {
    link = await requestLink();
  });

  test('saves a review after the link was opened for a preview', async () => {
    await fetchPage(link);

    await fetchPage(link, { rating: '4', text: 'Quick\r\nand tidy ' });

    expect(await backend.list('reviews')).toMatchObject([
      { rating: 4, text: 'Quick\nand tidy', customer_id: visit.customer_id, handled: false },
    ]);
  });

  test('keeps the first review when the link is used again', async () => {
    await fetchPage(link, { rating: '5' });

    await fetchPage(link, { rating: '1' });

    expect(await backend.list('reviews')).toMatchObject([{ rating: 5 }]);
  });

  test('no longer opens once its link was used', async () => {
    await fetchPage(link, { rating: '5' });

    expect((await fetchPage(link)).status).toBe(410);
  });

  test('expires after 30 days', async () => {
    backend.advanceClock(30 * DAY_MS);

    expect((await fetchPage(link, { rating: '5' })).status).toBe(404);
  });

  test("notifies the admins and the visit's assignee", async () => {
    const { maya, luis } = backend.company.users;

    await fetchPage(link, { rating: '2' });

    const userIds = (await backend.list('notifications')).map(({ user_id }) => user_id);
    expect(userIds.sort()).toEqual([maya.id, luis.id].sort());
  });

  test('refuses a rating of 6 and keeps the comment', async () => {
    expect(await fetchPage(link, { rating: '6', text: 'Very tidy' })).toEqual({
      status: 422,
      markup: expect.stringContaining('Very tidy'),
    });
  });

  test("escapes the company's name and the comment", async () => {
    await backend.patch('organisations', visit.org_id, { name: MARKUP_TEXT });

    const { markup } = await fetchPage(link, { text: MARKUP_TEXT });

    expect(markup).toContain('&lt;script&gt;');
    expect(markup).not.toContain('<script');
  });

  test('refuses an oversized post', async () => {
    expect((await fetchPage(link, { rating: '5', text: 'a'.repeat(70_000) })).status).toBe(413);
  });

  test('refuses a client that has posted too often', async () => {
    for (let count = 0; count < CLIENT_POST_LIMIT.maxCount; count += 1) await fetchPage(link, {});

    expect((await fetchPage(link, { rating: '5' })).status).toBe(429);
  });
});
