import { unreturnedCallCountQuery } from '@/services/calls/calls.queries';
import { CUSTOMER_NUMBER, createTextingPhone } from '@/tests/support/textingPhone';
import { setNumbersBlocked } from './setNumbersBlocked';

let company, listConversations, phone;
beforeEach(async () => {
  ({ company, listConversations, phone } = await createTextingPhone({ unread_count: 1 }));
});

function setBlocked(isBlocked) {
  return phone.outbox.enqueue(setNumbersBlocked, {
    numbers: [CUSTOMER_NUMBER],
    is_blocked: isBlocked,
  });
}

test.each([
  ['all', 0],
  ['unread', 0],
  ['needsReply', 0],
  ['blocked', 1],
])('after blocking, the %s filter lists %i conversations', async (filter, expectedCount) => {
  await setBlocked(true);

  expect(await listConversations({ filter })).toHaveLength(expectedCount);
});

test('blocking ends a follow-up that the assistant promised', async () => {
  ({ listConversations, phone } = await createTextingPhone({ needs_follow_up: true }));

  await setBlocked(true);

  expect(await listConversations({ filter: 'blocked' })).toMatchObject([
    { needs_follow_up: false },
  ]);
});

test('unblocking returns the conversation to the Inbox', async () => {
  await setBlocked(true);

  await setBlocked(false);

  expect(await listConversations()).toHaveLength(1);
});

test('a blocked number’s missed call no longer waits to be returned', async () => {
  company.seed.add('calls', {
    line_id: company.lines.main.id,
    number: CUSTOMER_NUMBER,
    direction: 'in',
    status: 'missed',
    started_at: Date.now(),
  });
  await phone.storeSeed();

  await setBlocked(true);

  expect(await phone.runQuery(unreturnedCallCountQuery, { lineId: null })).toBe(0);
});
