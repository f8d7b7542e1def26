import { DomainError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';
import { CUSTOMER_NUMBER, createTextingPhone } from '@/tests/support/textingPhone';

function buildTexts(count) {
  return Array.from({ length: count }, (_value, index) => ({
    id: `text-${index}`,
    body: `Text ${index}`,
    created_at: (index + 1) * 1000,
  }));
}

test('a page holds the newest texts, oldest first', async () => {
  const { getThread } = await createTextingPhone({ texts: buildTexts(5) });

  expect(await getThread({ limit: 2 })).toMatchObject({
    items: [{ id: 'text-3' }, { id: 'text-4' }],
    hasMoreStored: true,
  });
});

test('a new text leaves the oldest text on the page', async () => {
  const { getThread, sendText } = await createTextingPhone({ texts: buildTexts(5) });

  await sendText('Hello');

  const { items } = await getThread({ limit: 2 });
  expect(items).toMatchObject([{ body: 'Text 3' }, { body: 'Text 4' }, { body: 'Hello' }]);
});

test('the page grows to include the text that a search result opens', async () => {
  const { getThread } = await createTextingPhone({ texts: buildTexts(100) });

  const { items } = await getThread({ limit: 2, anchorMessageId: 'text-40' });

  expect(items.map(({ id }) => id)).toContain('text-40');
});

test("only the same line's calls appear between the texts", async () => {
  const { phone, company, getThread } = await createTextingPhone({ texts: buildTexts(2) });
  const call = {
    number: CUSTOMER_NUMBER,
    direction: 'in',
    status: 'missed',
    started_at: 1500,
  } as const;
  company.seed.add('calls', { ...call, id: 'main-call', line_id: company.lines.main.id });
  company.seed.add('calls', { ...call, id: 'service-call', line_id: company.lines.service.id });
  await phone.storeSeed();

  const { items } = await getThread();

  expect(items.map(({ id }) => id)).toEqual(['text-0', 'main-call', 'text-1']);
});

test('a text that the server refused stays in the thread with its cause', async () => {
  const { phone, sendText, getThread } = await createTextingPhone();
  phone.backend.interceptRequest = () => Promise.reject(new DomainError('opted_out', 'Refused'));

  await sendText('Yes, until six');
  await phone.outbox.flush();

  expect((await getThread()).items.at(-1)).toMatchObject({
    body: 'Yes, until six',
    status: 'failed',
    error_code: 'opted_out',
  });
});

test('a time-sensitive text that waited an hour asks for confirmation', async () => {
  const { phone, sendText, getThread } = await createTextingPhone();
  phone.backend.isReachable = false;
  await sendText('On my way', { is_time_sensitive: true });

  jest.spyOn(phone.clock, 'getNowMs').mockReturnValue(Date.now() + HOUR_MS);
  await phone.outbox.flush();

  expect((await getThread()).items.at(-1)).toMatchObject({ outboxStatus: 'needs_confirmation' });
});

test('a queued text stays below a text that reached the server later', async () => {
  const texts = [{ body: 'Acknowledged', created_at: Date.now() + HOUR_MS }];
  const { phone, sendText, getThread } = await createTextingPhone({ texts });
  phone.backend.isReachable = false;

  await sendText('Queued');

  expect((await getThread()).items.map(({ body }) => body)).toEqual(['Acknowledged', 'Queued']);
});
