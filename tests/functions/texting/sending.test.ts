import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { markNoReplyNeeded } from '@/domain/commands/texting/conversationCommands';
import { retryMessage } from '@/domain/commands/texting/retryMessage';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { claimMessage } from '@/functions/src/texting/sendAttempts';
import { CUSTOMER_NUMBER, setUpTextingServer } from './textingServer';

const { backend, queueText, runDelayedWork, listCarrierTexts, listReceivedBodies, ...texting } =
  setUpTextingServer();

function failNextSend(fault) {
  backend.standIns.carrier.failNextSend(backend.company.lines.main.number, fault);
}

async function sendText(body) {
  const id = await queueText(body);
  await backend.runEffects();
  return id;
}

async function postStatuses(...statuses) {
  const [record] = listCarrierTexts();
  for (const status of statuses) await backend.standIns.carrier.postStatus(record, status);
}

async function retryText(id) {
  await backend.execute(backend.company.users.maya, retryMessage, { message_id: id });
}

test('a send that is repeated twice makes one carrier request', async () => {
  const id = await sendText('Hello');

  await queueText('Hello', id);
  await queueText('Hello', id);
  await runDelayedWork();

  expect(backend.standIns.carrier.sendRequestCount).toBe(1);
  expect(await backend.list('messages')).toMatchObject([{ status: 'sent' }]);
});

test('callbacks sent and then undelivered leave the text failed with its cause', async () => {
  const id = await sendText('Hello');

  await postStatuses('sent', 'undelivered');

  expect(await backend.get('messages', id)).toMatchObject({
    status: 'failed',
    error_code: 'text_unreachable',
  });
});

test('a late sent callback does not undo delivered', async () => {
  const id = await sendText('Hello');

  await postStatuses('delivered', 'sent');

  expect(await backend.get('messages', id)).toMatchObject({ status: 'delivered' });
});

test('a failed delivery notifies only its sender', async () => {
  await sendText('Hello');

  await postStatuses('undelivered');

  expect(await texting.listNotifiedLogins('text_failed')).toEqual(['maya']);
});

describe('a customer’s text', () => {
  beforeEach(() => texting.sendCustomerText('Are you open?'));

  async function failSentTexts() {
    for (const record of listCarrierTexts()) {
      await backend.standIns.carrier.postStatus(record, 'undelivered');
    }
  }

  test('needs a reply again once every reply has failed', async () => {
    await sendText('Yes');
    await sendText('Until six');

    await failSentTexts();

    expect(await texting.getConversation()).toMatchObject({ needs_reply: true });
  });

  test('stays answered if only one of two replies fails', async () => {
    await sendText('Yes');
    failNextSend('landline');

    await sendText('Until six');

    expect(await texting.getConversation()).toMatchObject({ needs_reply: false });
  });

  test('is not answered by the reply to an earlier text', async () => {
    await sendText('Yes');
    await texting.sendCustomerText('Until when?');
    failNextSend('landline');

    await sendText('Until six');

    expect(await texting.getConversation()).toMatchObject({ needs_reply: true });
  });

  test('is answered again when its failed reply is retried', async () => {
    const id = await sendText('Yes');
    await failSentTexts();

    await retryText(id);

    expect(await texting.getConversation()).toMatchObject({ needs_reply: false });
  });

  test('that needed no reply needs none after a failed text', async () => {
    const input = { conversation_id: (await texting.getConversation()).id };
    await backend.execute(backend.company.users.maya, markNoReplyNeeded, input);
    await sendText('Hello');

    await failSentTexts();

    expect(await texting.getConversation()).toMatchObject({ needs_reply: false });
  });

  test('needs no reply if blocking the number fails the queued one', async () => {
    await queueText('Yes');
    const input = { numbers: [CUSTOMER_NUMBER], is_blocked: true };
    await backend.execute(backend.company.users.maya, setNumbersBlocked, input);

    await backend.runEffects();

    expect(await texting.getConversation()).toMatchObject({ needs_reply: false });
  });
});

test('two retries of one failed text send it once', async () => {
  failNextSend('landline');
  const id = await sendText('Hello');

  await retryText(id);
  await retryText(id);
  await backend.runEffects();

  expect(listReceivedBodies()).toEqual(['Hello']);
});

test("an earlier attempt's callback does not fail the retry", async () => {
  const id = await sendText('Hello');
  await postStatuses('undelivered');
  await retryText(id);
  await backend.runEffects();

  await postStatuses('undelivered');

  expect(await backend.get('messages', id)).toMatchObject({ status: 'sent' });
});

test('a refused text does not hold back the next one', async () => {
  failNextSend('landline');
  await queueText('One');

  await sendText('Two');

  expect(await backend.list('messages')).toMatchObject([
    { status: 'failed', error_code: 'text_landline' },
    { status: 'sent' },
  ]);
});

test("the carrier's own opt-out is recorded for the number", async () => {
  failNextSend('opted_out');

  await sendText('Hello');

  expect(await texting.getContact()).toMatchObject({ opted_out: true });
});

test('fault: three texts keep their order when the carrier answers the first with 429', async () => {
  failNextSend('rate_limited');
  for (const body of ['One', 'Two', 'Three']) await sendText(body);

  await runDelayedWork();

  expect(listReceivedBodies()).toEqual(['One', 'Two', 'Three']);
});

test('fault: a text whose carrier response is lost is reconciled and not repeated', async () => {
  failNextSend('response_lost');

  const id = await sendText('Hello');
  await runDelayedWork();

  expect(await backend.get('messages', id)).toMatchObject({ status: 'sent' });
  expect(backend.standIns.carrier.sendRequestCount).toBe(1);
});

test('fault: after HTTP 500 an identical earlier text is not mistaken for the new one', async () => {
  await sendText('Hello');
  failNextSend('server_error');

  const id = await sendText('Hello');
  await runDelayedWork();

  expect(await backend.get('messages', id)).toMatchObject({
    status: 'failed',
    error_code: 'text_unconfirmed',
  });
  expect(backend.standIns.carrier.sendRequestCount).toBe(2);
});

test("fault: a text sent just before a crash is found on a later page of the carrier's list", async () => {
  const { carrier } = backend.standIns;
  const id = await queueText('Hello');
  const attempt = await runSystemTransaction(
    backend.server,
    backend.company.organisation.id,
    (transaction) => claimMessage(transaction, id, 'Hello'),
  );
  for (const body of ['Hello', 'A later text']) {
    carrier.acceptText({ ...attempt, body, media_urls: [], status_callback: null }, 'delivered');
  }
  carrier.maxPageSize = 1;

  await runDelayedWork();

  expect(await backend.get('messages', id)).toMatchObject({ status: 'sent' });
  expect(carrier.sendRequestCount).toBe(0);
});
