import { setImmediate } from 'node:timers/promises';
import { ObservableValue } from '@/services/common/ObservableValue';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { enqueueText } from '@/tests/support/outboxActions';
import { createVisitPhone } from '@/tests/support/visitPhone';
import { waitUntil } from '@/tests/support/waitUntil';
import { watchUnsentTexts } from './unsentTextReminder';

/** Returns the titles of the scheduled notifications by id, once there is one. */
async function leaveApp(phone) {
  const isForeground = new ObservableValue(true);
  const titlesById = new Map();
  watchUnsentTexts(phone.store, isForeground, {
    schedule: async ({ id, title }) => void titlesById.set(id, title),
    cancel: async (id) => void titlesById.delete(id),
  });
  // The watcher's first update must see the foreground.
  await setImmediate();
  isForeground.set(false);
  await waitUntil(() => titlesById.size > 0);
  return titlesById;
}

async function leaveAppWithUnsentText() {
  const phone = await createTestPhone();
  phone.backend.isReachable = false;
  await enqueueText(phone, 'Hello');
  return { phone, titlesById: await leaveApp(phone) };
}

test('leaving the app with an unsent text schedules a notification', async () => {
  const { titlesById } = await leaveAppWithUnsentText();

  expect([...titlesById.values()]).toEqual(['A text hasn’t been sent']);
});

test('only the visit changes that carry a text count as unsent texts', async () => {
  const { phone, customerText, enqueueReschedule } = await createVisitPhone();
  await enqueueReschedule(customerText);
  await enqueueReschedule(null);

  const titlesById = await leaveApp(phone);

  expect([...titlesById.values()]).toEqual(['A text hasn’t been sent']);
});

test('sending the text in the background cancels the notification', async () => {
  const { phone, titlesById } = await leaveAppWithUnsentText();

  phone.backend.isReachable = true;
  await phone.outbox.flush();

  await expect(waitUntil(() => titlesById.size === 0)).resolves.toBeUndefined();
});
