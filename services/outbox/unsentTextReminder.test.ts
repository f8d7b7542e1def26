import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { ObservableValue } from '@/services/common/ObservableValue';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { waitUntil } from '@/tests/support/waitUntil';
import { watchUnsentTexts } from './unsentTextReminder';

async function leaveAppWithUnsentText() {
  const phone = await createTestPhone();
  const isForeground = new ObservableValue(true);
  const titlesById = new Map();
  watchUnsentTexts(phone.store, isForeground, {
    schedule: async ({ id, title }) => void titlesById.set(id, title),
    cancel: async (id) => void titlesById.delete(id),
  });
  phone.backend.isReachable = false;
  await phone.outbox.enqueue(sendMessage, {
    line_id: phone.company.lines.main.id,
    number: '+13035550142',
    body: 'Hello',
  });
  isForeground.set(false);
  await waitUntil(() => titlesById.size > 0);
  return { phone, titlesById };
}

test('leaving the app with an unsent text schedules a notification', async () => {
  const { titlesById } = await leaveAppWithUnsentText();

  expect([...titlesById.values()]).toEqual(['A text hasn’t been sent']);
});

test('sending the text in the background cancels the notification', async () => {
  const { phone, titlesById } = await leaveAppWithUnsentText();

  phone.backend.isReachable = true;
  await phone.outbox.flush();

  await expect(waitUntil(() => titlesById.size === 0)).resolves.toBeUndefined();
});
