import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import { DomainError } from '@/domain/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { ServerError, UnreachableError } from '@/services/api/apiClient';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { enqueueText, flushOnline } from '@/tests/support/outboxActions';
import { waitUntil } from '@/tests/support/waitUntil';

const PHOTO = {
  id: 'photo',
  type: 'image',
  name: 'leak.jpg',
  mime: 'image/jpeg',
  size_bytes: 1000,
};

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
  phone.backend.isReachable = false;
});

function failRequests(error: Error, body: string) {
  phone.backend.interceptRequest = (_name, { input }, handle) =>
    input.body === body ? Promise.reject(error) : handle();
}

function advanceClock(durationMs: number) {
  phone.clock.calibrate(Date.now() + durationMs, Date.now());
}

function listServerBodies() {
  return phone.backend.list('messages').map((message) => message.body);
}

test('a command is visible locally before it is sent', async () => {
  await enqueueText(phone, 'Hello');

  expect(await phone.list('messages')).toMatchObject([
    { body: 'Hello', status: 'queued', version: 0 },
  ]);
});

test('a command that the handler refuses is not queued', async () => {
  await expect(enqueueText(phone, 'Hello', { line_id: 'unassigned' })).rejects.toThrow(
    'not assigned',
  );

  expect(await phone.listOutboxEntries()).toEqual([]);
});

test('three texts queued for an hour are sent in order', async () => {
  for (const body of ['One', 'Two', 'Three']) await enqueueText(phone, body);
  advanceClock(HOUR_MS);

  await flushOnline(phone);

  expect(listServerBodies()).toEqual(['One', 'Two', 'Three']);
});

test.each([
  ['a correct clock', 0, 8 * HOUR_MS, 8],
  ['a clock that is a day ahead', DAY_MS, DAY_MS + 8 * HOUR_MS, 8],
  ['a clock that was set back by a day', DAY_MS, 0, 0],
])(
  'a request says how long its entry was queued, with %s',
  async (_title, queueOffsetMs, sendOffsetMs, expectedHourCount) => {
    const interceptRequest = jest.spyOn(phone.backend, 'interceptRequest');
    phone.clock.setOffsetMs(queueOffsetMs);
    await enqueueText(phone, 'Hello');
    phone.clock.setOffsetMs(sendOffsetMs);

    await flushOnline(phone);

    const [, request] = interceptRequest.mock.lastCall;
    expect(request.queued_duration_ms / HOUR_MS).toBeCloseTo(expectedHourCount, 1);
  },
);

test('an entry is sent without a tap once the server is reachable', async () => {
  await enqueueText(phone, 'Hello');
  await phone.outbox.flush();

  phone.backend.isReachable = true;
  await waitUntil(() => listServerBodies().length > 0);

  expect(listServerBodies()).toEqual(['Hello']);
});

test('an entry that is queued with a network is written once before its request', async () => {
  phone.backend.isReachable = true;
  failRequests(new UnreachableError('timeout'), 'Hello');
  const onChange = jest.fn();
  phone.store.changes.subscribe(onChange);

  await enqueueText(phone, 'Hello');
  await phone.outbox.flush();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('no attempt is counted while the server is unreachable', async () => {
  await enqueueText(phone, 'Hello');
  failRequests(new UnreachableError('timeout'), 'Hello');

  await flushOnline(phone, 5);

  expect(await phone.listOutboxEntries()).toMatchObject([{ status: 'pending', attempt_count: 0 }]);
});

test('the third server error fails the entry', async () => {
  await enqueueText(phone, 'Hello');
  failRequests(new ServerError('internal'), 'Hello');

  await flushOnline(phone, 5);

  expect(await phone.listOutboxEntries()).toMatchObject([
    { status: 'failed', attempt_count: 3, error_code: 'server_error' },
  ]);
});

test('a text in flight when the app is killed is sent once', async () => {
  await enqueueText(phone, 'Hello');
  phone.backend.interceptRequest = (_name, _input, handle) =>
    handle().then(() => new Promise(() => {}));
  void flushOnline(phone);
  await waitUntil(() => listServerBodies().length > 0);
  phone.backend.interceptRequest = (_name, _input, handle) => handle();

  await phone.restart();
  await phone.outbox.flush();

  expect(listServerBodies()).toEqual(['Hello']);
  expect(await phone.listOutboxEntries()).toEqual([]);
});

describe('after a permanent refusal', () => {
  let clientId;
  beforeEach(async () => {
    clientId = await enqueueText(phone, 'Refused');
    await enqueueText(phone, 'Later');
    failRequests(new DomainError('opted_out', 'refused'), 'Refused');
    await flushOnline(phone);
  });

  test('the input is kept with the cause', async () => {
    expect(await phone.listOutboxEntries()).toMatchObject([
      { status: 'failed', error_code: 'opted_out', input: { body: 'Refused' } },
    ]);
  });

  test('the patches are removed', async () => {
    expect(await phone.list('messages')).toMatchObject([{ body: 'Later' }]);
  });

  test('a later text in the conversation is sent', () => {
    expect(listServerBodies()).toEqual(['Later']);
  });

  test('retry sends the entry', async () => {
    phone.backend.interceptRequest = (_name, _input, handle) => handle();

    await phone.outbox.retry(clientId);
    await phone.outbox.flush();

    expect(listServerBodies()).toEqual(['Later', 'Refused']);
  });
});

test('discarding an entry undoes its local changes', async () => {
  await phone.outbox.discard(await enqueueText(phone, 'Hello'));

  expect(await phone.list('conversations')).toEqual([]);
});

test('an unfinished upload holds back only its own conversation', async () => {
  phone.uploadAttachments = () => Promise.reject(new UnreachableError('storage'));
  await enqueueText(phone, 'Photo', { attachments: [PHOTO] });
  await enqueueText(phone, 'Same conversation');
  await enqueueText(phone, 'Other conversation', { number: '+13035550143' });

  await flushOnline(phone);

  expect(listServerBodies()).toEqual(['Other conversation']);
});

test('an entry waits for the retry of an earlier change to a document that it read', async () => {
  const numbers = ['+13035550142'];
  await enqueueText(phone, 'Before the block');
  await phone.outbox.enqueue(setNumbersBlocked, { numbers, is_blocked: true });
  await flushOnline(phone);
  phone.backend.isReachable = false;
  await phone.outbox.enqueue(setNumbersBlocked, { numbers, is_blocked: false });
  await enqueueText(phone, 'After the block');
  jest.spyOn(phone.backend, 'interceptRequest').mockRejectedValueOnce(new ServerError('internal'));

  await flushOnline(phone, 2);

  expect(listServerBodies()).toEqual(['Before the block', 'After the block']);
});

test('retry uploads the attachments of a failed entry again', async () => {
  const clientId = await enqueueText(phone, 'Photo', { attachments: [PHOTO] });
  failRequests(new DomainError('upload_missing', 'expired'), 'Photo');
  await flushOnline(phone);
  phone.uploadAttachments = jest.fn();

  await phone.outbox.retry(clientId);
  await phone.outbox.flush();

  expect(phone.uploadAttachments).toHaveBeenCalledWith([expect.objectContaining(PHOTO)]);
});

test('flush waits for an upload and then sends its entry', async () => {
  await enqueueText(phone, 'Photo', { attachments: [PHOTO] });

  await flushOnline(phone);

  expect(listServerBodies()).toEqual(['Photo']);
});

test('a time-sensitive text queued for over 15 minutes waits for confirmation', async () => {
  await enqueueText(phone, 'On my way', { is_time_sensitive: true });
  advanceClock(16 * MINUTE_MS);

  await flushOnline(phone);

  expect(await phone.listOutboxEntries()).toMatchObject([{ status: 'needs_confirmation' }]);
});

test('a time-sensitive text behind another entry asks for confirmation while offline', async () => {
  await enqueueText(phone, 'Hello');
  await enqueueText(phone, 'On my way', { is_time_sensitive: true });
  advanceClock(16 * MINUTE_MS);

  await phone.outbox.flush();

  expect(await phone.listOutboxEntries()).toMatchObject([
    { status: 'pending' },
    { status: 'needs_confirmation' },
  ]);
});

test('a pending change stays visible over newer server data for other fields', async () => {
  const { id } = phone.company.users.maya;
  await phone.outbox.enqueue(updatePreferences, { appearance: 'dark' });

  phone.company.seed.add('preferences', { id, user_id: id, do_not_disturb: true });
  await phone.storeSeed();

  expect(await phone.list('preferences')).toMatchObject([
    { appearance: 'dark', do_not_disturb: true },
  ]);
});
