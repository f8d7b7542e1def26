import { DomainError } from '@/domain/errors';
import { CUSTOMER_NUMBER, createTextingPhone } from '@/tests/support/textingPhone';
import { createVisitPhone } from '@/tests/support/visitPhone';
import { outboxQuery } from './outbox.queries';

async function listItemsAfterRefusedText(number) {
  const { phone, sendText } = await createTextingPhone();
  phone.backend.interceptRequest = async () => {
    throw new DomainError('opted_out', 'The recipient has opted out');
  };
  await sendText('Hello', { number });
  await phone.outbox.flush();
  return phone.runQuery(outboxQuery);
}

test('a failed text names its customer', async () => {
  expect(await listItemsAfterRefusedText(CUSTOMER_NUMBER)).toMatchObject([
    { status: 'failed', customer: { name: 'Dana Whitfield' } },
  ]);
});

test('a failed text to a new number names that number', async () => {
  expect(await listItemsAfterRefusedText('+13035550199')).toMatchObject([
    { status: 'failed', customer: { phone: '+13035550199' } },
  ]);
});

test('a failed text to a new number identifies its conversation', async () => {
  const [{ input, conversation }] = await listItemsAfterRefusedText('+13035550199');

  expect(conversation).toEqual({ lineId: input.line_id, number: '+13035550199' });
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['completed', { status: 'completed', outcome: 'won' }],
  ['moved', { start: Date.UTC(2027, 5, 1) }],
])(
  'a change to a visit that a teammate has %s names the conflicting visit',
  async (_title, changes) => {
    const { phone, visit, enqueueReschedule, updateOnServer, reconnect } = await createVisitPhone();
    await enqueueReschedule(null);
    await updateOnServer(changes);

    await reconnect();

    expect(await phone.runQuery(outboxQuery)).toMatchObject([{ conflictingVisitId: visit.id }]);
  },
);

test('a visit change that fails for another reason names no conflicting visit', async () => {
  const { phone, enqueueReschedule, reconnect } = await createVisitPhone();
  await enqueueReschedule(null);
  phone.backend.interceptRequest = () => Promise.reject(new DomainError('unsupported', 'refused'));

  await reconnect();

  expect(await phone.runQuery(outboxQuery)).toMatchObject([
    { status: 'failed', conflictingVisitId: null },
  ]);
});
