import { createTextingPhone } from '@/tests/support/textingPhone';
import { dismissFailedMessage } from './dismissFailedMessage';
import { retryMessage } from './retryMessage';

const INPUT = { message_id: 'reminder' };

let getThread, listConversations, phone;
beforeEach(async () => {
  const texts = [{ id: 'reminder', body: 'See you tomorrow', sender: 'system', status: 'failed' }];
  ({ getThread, listConversations, phone } = await createTextingPhone({ texts }));
});

test('a dismissed text no longer marks its conversation as failed', async () => {
  await phone.outbox.enqueue(dismissFailedMessage, INPUT);

  expect(await listConversations()).toMatchObject([{ lastStatus: null }]);
});

test('a dismissed text stays in the thread as not sent', async () => {
  await phone.outbox.enqueue(dismissFailedMessage, INPUT);

  expect((await getThread()).items).toMatchObject([{ status: 'failed', is_dismissed: true }]);
});

test('retrying a dismissed text clears the dismissal', async () => {
  await phone.outbox.enqueue(dismissFailedMessage, INPUT);

  await phone.outbox.enqueue(retryMessage, INPUT);

  expect((await getThread()).items).toMatchObject([{ status: 'queued', is_dismissed: false }]);
});
