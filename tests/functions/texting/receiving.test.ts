import { postWebhook } from '@/dev/standIns/carrier/postWebhook';
import { createCustomer } from '@/domain/commands/customers/createCustomer';
import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { normalizePhoneNumber } from '@/domain/phone';
import { INBOUND_TEXT_PATH } from '@/functions/src/texting/webhookPaths';
import { CUSTOMER_NUMBER, setUpTextingServer } from './textingServer';

const LOAD_TEST_TIMEOUT_MS = 300_000;

const { backend, sendCustomerText, getContact, listReceivedBodies, ...texting } =
  setUpTextingServer();

function buildFields(sid, from = CUSTOMER_NUMBER) {
  return { MessageSid: sid, From: from, To: backend.company.lines.main.number, Body: sid };
}

test('a customer saved as (303) 555-0142 who texts has one customer and one conversation', async () => {
  const phone = normalizePhoneNumber('(303) 555-0142', 'US');
  await backend.execute(backend.company.users.maya, createCustomer, {
    customer_id: 'dana',
    name: 'Dana',
    phone,
  });

  await sendCustomerText('Hello');
  await sendCustomerText('Anyone there?');

  const customers = await backend.list('customers');
  expect(customers).toHaveLength(1);
  expect(await backend.list('conversations')).toMatchObject([
    { customer_id: customers[0].id, unread_count: 2 },
  ]);
});

test("an incoming text notifies only the line's members", async () => {
  await sendCustomerText('Hello');

  expect(await texting.listNotifiedLogins('text')).toEqual(['maya', 'grace']);
});

test('a webhook signed with another key is refused', async () => {
  const { settings } = backend.server;
  const otherSettings = { ...settings, carrier: { ...settings.carrier, signingKey: 'other' } };

  const response = await postWebhook(otherSettings, INBOUND_TEXT_PATH, buildFields('SM1'));

  expect(response.status).toBe(403);
  expect(await backend.list('messages')).toEqual([]);
});

test.each(['72345', 'Acme/Bank Ltd'])(
  'a text from sender %j is stored and needs no reply',
  async (sender) => {
    await sendCustomerText('Your code is 1234', sender);

    expect(await backend.list('conversations')).toMatchObject([
      { number: sender, needs_reply: false },
    ]);
  },
);

describe('a text from a blocked number', () => {
  beforeEach(async () => {
    const input = { numbers: [CUSTOMER_NUMBER], is_blocked: true };
    await backend.execute(backend.company.users.maya, setNumbersBlocked, input);
    await sendCustomerText('Cheap loans');
  });

  test('is stored', async () => {
    expect(await backend.list('messages')).toMatchObject([{ body: 'Cheap loans' }]);
  });

  test('alerts nobody', async () => {
    expect(await texting.getConversation()).toMatchObject({ unread_count: 0, needs_reply: false });
    expect(await backend.list('notifications')).toEqual([]);
  });
});

test('"Stop" opts out, and stays visible and unread', async () => {
  await sendCustomerText('Stop');

  await expect(texting.queueText('Hello')).rejects.toMatchObject({ code: 'opted_out' });
  expect(await texting.getConversation()).toMatchObject({
    unread_count: 1,
    last_message: { body: 'Stop' },
  });
});

test('"START" after "Stop" opts in again', async () => {
  await sendCustomerText('Stop');

  await sendCustomerText('START');

  expect(await getContact()).toMatchObject({ opted_out: false });
});

test('"Stop by at 3" does not opt out', async () => {
  await sendCustomerText('Stop by at 3');

  expect(await getContact()).toMatchObject({ opted_out: false });
});

test('an opt-out stops a text that is already queued', async () => {
  const id = await texting.queueText('Hello');

  await sendCustomerText('STOP');
  await backend.runEffects();

  expect(listReceivedBodies()).toEqual([]);
  expect(await backend.get('messages', id)).toMatchObject({ error_code: 'opted_out' });
});

test('"HELP" is answered once a day', async () => {
  backend.setClock(Date.UTC(2027, 0, 12, 17));
  await sendCustomerText('HELP');
  await sendCustomerText('help');

  await backend.runEffects();

  expect(listReceivedBodies()).toEqual([expect.stringMatching(/^Juniper.*Reply STOP/)]);
});

test(
  'fault: 500 signed webhooks from 20 concurrent senders, with duplicates, store each text once',
  async () => {
    const senders = Array.from({ length: 20 }, (_value, index) => `+1303555${1000 + index}`);
    // Each sender posts 20 texts, and then the first five again.
    const textIndexes = Array.from({ length: 25 }, (_value, index) => index % 20);
    const statuses = [];

    await Promise.all(
      senders.map(async (sender) => {
        for (const textIndex of textIndexes) {
          const fields = buildFields(`SM${sender}-${textIndex}`, sender);
          statuses.push(
            (await postWebhook(backend.server.settings, INBOUND_TEXT_PATH, fields)).status,
          );
        }
      }),
    );

    expect(statuses).toEqual(Array(500).fill(200));
    expect(await backend.list('messages')).toHaveLength(400);
    expect(await backend.list('conversations')).toMatchObject(Array(20).fill({ unread_count: 20 }));
  },
  LOAD_TEST_TIMEOUT_MS,
);

test('fault: one webhook delivered twice at the same time stores one text', async () => {
  const postText = () =>
    postWebhook(backend.server.settings, INBOUND_TEXT_PATH, buildFields('SM1'));

  await Promise.all([postText(), postText()]);

  expect(await backend.list('conversations')).toMatchObject([{ unread_count: 1 }]);
});
