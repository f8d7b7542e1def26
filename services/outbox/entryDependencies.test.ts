import { createLead } from '@/domain/commands/board/createLead';
import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import { markConversationUnread } from '@/domain/commands/texting/conversationCommands';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { cancelVisit } from '@/domain/commands/visits/cancelVisit';
import { editVisit } from '@/domain/commands/visits/editVisit';
import { recordOutcome } from '@/domain/commands/visits/recordOutcome';
import { DomainError } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';
import { UnreachableError } from '@/services/api/apiClient';
import { createVisitPhone } from '@/tests/support/visitPhone';

const NEW_NUMBER = '+13035550199';

let phone, visit, customerText, enqueueBooking, enqueueReschedule, reconnect;
beforeEach(async () => {
  ({ phone, visit, customerText, enqueueBooking, enqueueReschedule, reconnect } =
    await createVisitPhone());
});

function enqueueTimeSensitiveText(number = customerText.number) {
  const input = { ...customerText, number, body: 'On my way', is_time_sensitive: true };
  return phone.outbox.enqueue(sendMessage, input);
}

async function exceedConfirmationTimeout() {
  phone.clock.calibrate(Date.now() + 16 * MINUTE_MS, Date.now());
  await phone.outbox.flush();
}

async function getLastMessageBody() {
  const [conversation] = await phone.list('conversations');
  return conversation.last_message.body;
}

describe.each([
  ['a new conversation', []],
  ['an existing conversation', ['Hello']],
])('a text that needs confirmation in %s', (_title, earlierBodies) => {
  let clientId;
  beforeEach(async () => {
    for (const body of earlierBodies)
      await phone.outbox.enqueue(sendMessage, { ...customerText, body });
    await reconnect();
    phone.backend.isReachable = false;
    clientId = await enqueueTimeSensitiveText();
  });

  test('does not hold back a visit change with a text, or the outcome after it', async () => {
    await enqueueReschedule(customerText);
    const [expected] = await phone.list('visits');
    await phone.outbox.enqueue(recordOutcome, { visit_id: visit.id, expected, outcome: 'won' });
    await exceedConfirmationTimeout();

    await reconnect();

    expect(await phone.listOutboxEntries()).toMatchObject([{ client_id: clientId }]);
  });

  test('does not hide a later text in the Inbox', async () => {
    await enqueueReschedule(customerText);
    await exceedConfirmationTimeout();

    await reconnect();

    expect(await getLastMessageBody()).toBe(customerText.body);
  });

  test('is the last message once it is confirmed', async () => {
    await exceedConfirmationTimeout();

    await phone.outbox.retry(clientId);

    expect(await getLastMessageBody()).toBe('On my way');
  });

  test('can be confirmed after a later text has been sent', async () => {
    await enqueueReschedule(customerText);
    await exceedConfirmationTimeout();
    await reconnect();

    await phone.outbox.retry(clientId);
    await phone.outbox.flush();

    const bodies = phone.backend.list('messages').map((message) => message.body);
    expect(bodies).toEqual([...earlierBodies, customerText.body, 'On my way']);
  });
});

test('a text that needs confirmation holds back a change to the customer that it creates', async () => {
  await enqueueTimeSensitiveText(NEW_NUMBER);
  const { id } = (await phone.list('customers')).find((customer) => customer.phone === NEW_NUMBER);
  await phone.outbox.enqueue(updateCustomer, { customer_id: id, name: 'June' });
  await exceedConfirmationTimeout();

  await reconnect();

  expect(await phone.listOutboxEntries()).toMatchObject([
    { status: 'needs_confirmation' },
    { status: 'pending', attempt_count: 0 },
  ]);
});

test('a text that needs confirmation holds back a change to the conversation that it creates', async () => {
  await enqueueTimeSensitiveText();
  const [{ id }] = await phone.list('conversations');
  await phone.outbox.enqueue(markConversationUnread, { conversation_id: id });
  await exceedConfirmationTimeout();

  await reconnect();

  expect(await phone.listOutboxEntries()).toMatchObject([
    { status: 'needs_confirmation' },
    { status: 'pending', attempt_count: 0 },
  ]);
});

describe('with a text that creates the conversation', () => {
  const ENQUEUE_FUNCTIONS = {
    booking: () => enqueueBooking({ customer_text: customerText }),
    reschedule: () => enqueueReschedule(customerText),
    cancellation: () =>
      phone.outbox.enqueue(cancelVisit, {
        visit_id: visit.id,
        expected_start: visit.start,
        reason: 'Weather',
        customer_text: customerText,
      }),
  };

  /** Reconnects to a server that refuses the entry `clientId`. */
  function refuseEntry(clientId: string, interceptOtherRequest = (handle) => handle()) {
    phone.backend.interceptRequest = async (_name, request, handle) => {
      if (request.client_id === clientId) throw new DomainError('unsupported', 'refused');
      return interceptOtherRequest(handle);
    };
    return reconnect();
  }

  test.each(['booking', 'reschedule', 'cancellation'])(
    'a refused %s does not hold back a later text',
    async (kind) => {
      const clientId = await ENQUEUE_FUNCTIONS[kind]();
      await phone.outbox.enqueue(sendMessage, { ...customerText, body: 'Later' });

      await refuseEntry(clientId);

      expect(phone.backend.list('messages')).toMatchObject([{ body: 'Later' }]);
    },
  );

  test.each(['booking', 'reschedule', 'cancellation'])(
    'a refused %s does not hide a later text in the Inbox',
    async (kind) => {
      const clientId = await ENQUEUE_FUNCTIONS[kind]();
      await phone.outbox.enqueue(sendMessage, { ...customerText, body: 'Later' });

      await refuseEntry(clientId, () => Promise.reject(new UnreachableError('timeout')));

      expect(await getLastMessageBody()).toBe('Later');
    },
  );

  test('a refused lead holds back a booking that links to it', async () => {
    const clientId = await phone.outbox.enqueue(createLead, {
      board_id: phone.company.sales.board.id,
      name: 'Dana',
      customer_id: visit.customer_id,
    });
    await enqueueBooking();

    await refuseEntry(clientId);

    expect(await phone.listOutboxEntries()).toMatchObject([
      { status: 'failed' },
      { status: 'pending' },
    ]);
  });

  test('a refused booking holds back a change to its visit', async () => {
    const clientId = await ENQUEUE_FUNCTIONS.booking();
    await phone.outbox.enqueue(editVisit, { visit_id: 'new-visit', title: 'Boiler' });

    await refuseEntry(clientId);

    expect(await phone.listOutboxEntries()).toMatchObject([
      { status: 'failed' },
      { status: 'pending', attempt_count: 0 },
    ]);
  });
});
