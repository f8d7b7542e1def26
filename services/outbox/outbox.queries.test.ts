import { DomainError } from '@/domain/errors';
import { CUSTOMER_NUMBER, createTextingPhone } from '@/tests/support/textingPhone';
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
