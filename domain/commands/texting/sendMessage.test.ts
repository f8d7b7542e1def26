import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { HOUR_MS } from '@/domain/time';
import { UnreachableError } from '@/services/api/apiClient';
import { CUSTOMER_NUMBER, createTextingPhone } from '@/tests/support/textingPhone';
import { waitUntil } from '@/tests/support/waitUntil';

function listSentBodies(phone) {
  const messages = phone.backend.list('messages');
  return messages.filter(({ direction }) => direction === 'out').map(({ body }) => body);
}

test.each([
  ['a blank body', ' \n ', 'invalid_input'],
  ['1,601 characters', 'a'.repeat(1601), 'too_long'],
])('a text with %s is refused', async (_title, body, expectedCode) => {
  const { sendText } = await createTextingPhone();

  await expect(sendText(body)).rejects.toMatchObject({ code: expectedCode });
});

test('a text to a blocked number is refused', async () => {
  const { phone, sendText } = await createTextingPhone();
  await phone.outbox.enqueue(setNumbersBlocked, { numbers: [CUSTOMER_NUMBER], is_blocked: true });

  await expect(sendText('Hello')).rejects.toMatchObject({ code: 'number_blocked' });
});

test('a reply clears ai_active on the phone before the server has it', async () => {
  const { phone, sendText, listConversations } = await createTextingPhone({ ai_active: true });
  phone.backend.isReachable = false;

  await sendText('I can help');

  expect(await listConversations()).toMatchObject([{ ai_active: false, lastStatus: 'queued' }]);
});

test('a text whose acknowledgement is lost twice shows as one bubble', async () => {
  const { phone, sendText, getThread } = await createTextingPhone();
  let requestCount = 0;
  phone.backend.interceptRequest = async (_name, _input, handleRequest) => {
    const response = await handleRequest();
    requestCount += 1;
    if (requestCount <= 2) throw new UnreachableError('The acknowledgement was dropped');
    return response;
  };

  await sendText('Yes, until six');
  while (requestCount < 3) await phone.outbox.flush();

  expect((await getThread()).items).toMatchObject([
    { body: 'Are you open?' },
    { body: 'Yes, until six', outboxStatus: null },
  ]);
});

test('three texts queued for an hour offline are sent in order without a confirmation', async () => {
  const { phone, sendText } = await createTextingPhone();
  phone.backend.isReachable = false;
  for (const body of ['One', 'Two', 'Three']) await sendText(body);

  jest.spyOn(phone.clock, 'getNowMs').mockReturnValue(Date.now() + HOUR_MS);
  phone.backend.isReachable = true;
  await phone.outbox.flush();

  expect(listSentBodies(phone)).toEqual(['One', 'Two', 'Three']);
});

test('a text is sent once when the app is killed while sending it', async () => {
  const { phone, sendText } = await createTextingPhone();
  const { interceptRequest } = phone.backend;
  phone.backend.interceptRequest = (_name, _input, handleRequest) =>
    handleRequest().then(() => new Promise(() => {}));
  await sendText('Yes, until six');
  await waitUntil(() => listSentBodies(phone).length > 0);

  phone.backend.interceptRequest = interceptRequest;
  await phone.restart();
  await phone.outbox.flush();

  expect(await phone.listOutboxEntries()).toEqual([]);
  expect(listSentBodies(phone)).toEqual(['Yes, until six']);
});
