import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { DomainError } from '@/domain/errors';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { ServerError, UnreachableError } from '@/services/api/apiClient';
import { conversationListQuery } from '@/services/inbox/inbox.queries';
import { createTestPhone } from '@/tests/support/createTestPhone';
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

function enqueueText(body: string, fields = {}) {
  return phone.outbox.enqueue(sendMessage, {
    line_id: phone.company.lines.main.id,
    number: '+13035550142',
    body,
    ...fields,
  });
}

async function flushOnline(flushCount = 1) {
  await phone.outbox.flush();
  phone.backend.isReachable = true;
  for (let index = 0; index < flushCount; index += 1) await phone.outbox.flush();
}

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
  await enqueueText('Hello');

  expect(await phone.list('messages')).toMatchObject([
    { body: 'Hello', status: 'queued', version: 0 },
  ]);
});

test('a command that the handler refuses is not queued', async () => {
  await expect(enqueueText('Hello', { line_id: 'unassigned' })).rejects.toThrow('not assigned');

  expect(await phone.listOutboxEntries()).toEqual([]);
});

test('three texts queued for an hour are sent in order', async () => {
  for (const body of ['One', 'Two', 'Three']) await enqueueText(body);
  advanceClock(HOUR_MS);

  await flushOnline();

  expect(listServerBodies()).toEqual(['One', 'Two', 'Three']);
});

test('an entry is sent without a tap once the server is reachable', async () => {
  await enqueueText('Hello');
  await phone.outbox.flush();

  phone.backend.isReachable = true;
  await waitUntil(() => listServerBodies().length > 0);

  expect(listServerBodies()).toEqual(['Hello']);
});

test('no attempt is counted while the server is unreachable', async () => {
  await enqueueText('Hello');
  failRequests(new UnreachableError('timeout'), 'Hello');

  await flushOnline(5);

  expect(await phone.listOutboxEntries()).toMatchObject([{ status: 'pending', attempt_count: 0 }]);
});

test('the third server error fails the entry', async () => {
  await enqueueText('Hello');
  failRequests(new ServerError('internal'), 'Hello');

  await flushOnline(5);

  expect(await phone.listOutboxEntries()).toMatchObject([
    { status: 'failed', attempt_count: 3, error_code: 'server_error' },
  ]);
});

test('a text in flight when the app is killed is sent once', async () => {
  await enqueueText('Hello');
  phone.backend.interceptRequest = (_name, _input, handle) =>
    handle().then(() => new Promise(() => {}));
  void flushOnline();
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
    clientId = await enqueueText('Refused');
    await enqueueText('Later');
    failRequests(new DomainError('opted_out', 'refused'), 'Refused');
    await flushOnline();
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
  await phone.outbox.discard(await enqueueText('Hello'));

  expect(await phone.list('conversations')).toEqual([]);
});

describe('with two texts queued to a new number', () => {
  let firstId, secondId;
  beforeEach(async () => {
    firstId = await enqueueText('First');
    secondId = await enqueueText('Second');
  });

  function listInboxRows() {
    return phone.runQuery(conversationListQuery, { lineId: null, filter: 'all', limit: 25 });
  }

  /** The server refuses the texts with `bodies`, and then the connection is lost. */
  function refuseTexts(...bodies: string[]) {
    phone.backend.interceptRequest = async (_name, { input }) => {
      if (bodies.includes(input.body)) throw new DomainError('upload_missing', 'refused');
      throw new UnreachableError('timeout');
    };
    return flushOnline();
  }

  test('discarding the first keeps the Inbox row of the second', async () => {
    await phone.outbox.discard(firstId);

    expect(await listInboxRows()).toMatchObject([
      { last_message: { body: 'Second' }, lastStatus: 'queued' },
    ]);
  });

  test('a refusal of the first keeps the Inbox row of the second', async () => {
    await refuseTexts('First');

    expect(await listInboxRows()).toMatchObject([
      { last_message: { body: 'Second' }, lastStatus: 'failed' },
    ]);
  });

  test('discarding the first shows the customer that the server then creates', async () => {
    await phone.outbox.discard(firstId);
    const [{ id }] = await phone.list('customers');

    await flushOnline();

    expect(phone.backend.list('customers')).toMatchObject([{ id }]);
  });

  test('discarding the first keeps a name that the customer was given', async () => {
    const [{ id }] = await phone.list('customers');
    const input = { customer_id: id, name: 'Dana', expected: { name: '' } };
    await phone.outbox.enqueue(updateCustomer, input);

    await phone.outbox.discard(firstId);

    expect(await listInboxRows()).toMatchObject([{ customerName: 'Dana' }]);
  });

  test('discarding both keeps the Inbox row of a third', async () => {
    await enqueueText('Third');

    await phone.outbox.discard(firstId);
    await phone.outbox.discard(secondId);

    expect(await listInboxRows()).toMatchObject([{ last_message: { body: 'Third' } }]);
  });

  test('retrying the refused first shows one customer', async () => {
    await refuseTexts('First');

    await phone.outbox.retry(firstId);

    expect(await phone.list('customers')).toHaveLength(1);
  });

  test('retrying the second after both were refused shows its Inbox row', async () => {
    await refuseTexts('First', 'Second');

    await phone.outbox.retry(secondId);

    expect(await listInboxRows()).toMatchObject([{ last_message: { body: 'Second' } }]);
  });

  test('discarding the first keeps the second visible after an opt-out has synced', async () => {
    const [{ id, number }] = await phone.list('phone_contacts');
    phone.company.seed.add('phone_contacts', { id, number, opted_out: true });
    await phone.storeSeed();

    await phone.outbox.discard(firstId);

    expect(await phone.list('messages')).toMatchObject([{ body: 'Second' }]);
  });
});

test('an unfinished upload holds back only its own conversation', async () => {
  phone.uploadAttachments = () => Promise.reject(new UnreachableError('storage'));
  await enqueueText('Photo', { attachments: [PHOTO] });
  await enqueueText('Same conversation');
  await enqueueText('Other conversation', { number: '+13035550143' });

  await flushOnline();

  expect(listServerBodies()).toEqual(['Other conversation']);
});

test('an entry waits for the retry of an earlier change to a document that it read', async () => {
  const numbers = ['+13035550142'];
  await enqueueText('Before the block');
  await phone.outbox.enqueue(setNumbersBlocked, { numbers, is_blocked: true });
  await flushOnline();
  phone.backend.isReachable = false;
  await phone.outbox.enqueue(setNumbersBlocked, { numbers, is_blocked: false });
  await enqueueText('After the block');
  jest.spyOn(phone.backend, 'interceptRequest').mockRejectedValueOnce(new ServerError('internal'));

  await flushOnline(2);

  expect(listServerBodies()).toEqual(['Before the block', 'After the block']);
});

test('retry uploads the attachments of a failed entry again', async () => {
  const clientId = await enqueueText('Photo', { attachments: [PHOTO] });
  failRequests(new DomainError('upload_missing', 'expired'), 'Photo');
  await flushOnline();
  phone.uploadAttachments = jest.fn();

  await phone.outbox.retry(clientId);
  await phone.outbox.flush();

  expect(phone.uploadAttachments).toHaveBeenCalledWith([expect.objectContaining(PHOTO)]);
});

test('flush waits for an upload and then sends its entry', async () => {
  await enqueueText('Photo', { attachments: [PHOTO] });

  await flushOnline();

  expect(listServerBodies()).toEqual(['Photo']);
});

test('a time-sensitive text queued for over 15 minutes waits for confirmation', async () => {
  await enqueueText('On my way', { is_time_sensitive: true });
  advanceClock(16 * MINUTE_MS);

  await flushOnline();

  expect(await phone.listOutboxEntries()).toMatchObject([{ status: 'needs_confirmation' }]);
});

test('a time-sensitive text behind another entry asks for confirmation while offline', async () => {
  await enqueueText('Hello');
  await enqueueText('On my way', { is_time_sensitive: true });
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
