import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import { DomainError } from '@/domain/errors';
import { UnreachableError } from '@/services/api/apiClient';
import { conversationListQuery } from '@/services/inbox/inbox.queries';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { enqueueText, flushOnline } from '@/tests/support/outboxActions';

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
  phone.backend.isReachable = false;
});

describe('with two texts queued to a new number', () => {
  let firstId, secondId;
  beforeEach(async () => {
    firstId = await enqueueText(phone, 'First');
    secondId = await enqueueText(phone, 'Second');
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
    return flushOnline(phone);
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

    await flushOnline(phone);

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
    await enqueueText(phone, 'Third');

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
