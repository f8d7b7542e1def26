import { DomainError } from '@/domain/errors';
import { UnreachableError } from '@/services/api/apiClient';
import { flushOnline } from '@/tests/support/outboxActions';
import { createTextingPhone } from '@/tests/support/textingPhone';
import { canEditText, mergeOutboxTexts } from './threadTexts';

test.each([
  ["the user's own text with a photo", { user_id: 'maya', media: [{ id: 'photo' }] }, true],
  ["a teammate's text without attachments", { user_id: 'luis', media: [] }, true],
  ["a teammate's text with a photo", { user_id: 'luis', media: [{ id: 'photo' }] }, false],
])('canEditText for %s', (_title, text, expectedResult) => {
  expect(canEditText(text, 'maya')).toBe(expectedResult);
});

test('a keyword precedes the automatic answer that has the same time', () => {
  const messages = [
    { id: 'answer', direction: 'out', created_at: 1000 },
    { id: 'keyword', direction: 'in', created_at: 1000 },
  ];

  expect(mergeOutboxTexts(messages, [], {})).toMatchObject([{ id: 'keyword' }, { id: 'answer' }]);
});

describe('an unacknowledged text', () => {
  let phone, sendText, getThread;
  beforeEach(async () => {
    ({ phone, sendText, getThread } = await createTextingPhone());
    phone.backend.interceptRequest = (_name, _input, handle) =>
      handle().then(() => Promise.reject(new UnreachableError('The response was lost')));
  });

  async function canEditLastText() {
    return canEditText((await getThread()).items.at(-1), phone.account.userId);
  }

  test('can be edited if there has been no network since it was queued', async () => {
    phone.backend.isReachable = false;
    await sendText('Hello');

    await phone.outbox.flush();

    expect(await canEditLastText()).toBe(true);
  });

  test('cannot be edited if it was queued just before the network was lost', async () => {
    await sendText('Hello');
    await phone.outbox.flush();

    phone.backend.isReachable = false;
    await phone.restart();

    expect(await canEditLastText()).toBe(false);
  });

  test('cannot be edited if the network returned briefly', async () => {
    phone.backend.isReachable = false;
    await sendText('Hello');

    await flushOnline(phone);
    phone.backend.isReachable = false;

    expect(await canEditLastText()).toBe(false);
  });

  test('cannot be edited after three server errors', async () => {
    phone.backend.interceptRequest = () => Promise.reject(new Error('Internal error'));
    await sendText('Hello');

    for (let attempt = 0; attempt < 3; attempt += 1) await phone.outbox.flush();

    expect((await getThread()).items.at(-1)).toMatchObject({
      status: 'failed',
      isPossiblySent: true,
    });
  });

  test('can be edited once the server has refused it', async () => {
    phone.backend.interceptRequest = () => Promise.reject(new DomainError('opted_out', 'refused'));
    await sendText('Hello');

    await phone.outbox.flush();

    expect(await canEditLastText()).toBe(true);
  });
});
