import { i18n } from '@/i18n/i18n';
import type { Unsubscribe } from '@/services/common/Emitter';
import type { Observable } from '@/services/common/ObservableValue';
import { SerialQueue } from '@/services/common/SerialQueue';
import { logError } from '@/services/common/logError';
import type { LocalStore } from '@/services/store/LocalStore';
import { listCreatedPaths, listEntries } from './outboxEntries';

export const UNSENT_TEXT_NOTIFICATION_ID = 'unsent-texts';
const REMINDER_DELAY_S = 60;

export interface LocalNotifier {
  /** Replaces any scheduled notification with the same `id`. */
  schedule(notification: {
    id: string;
    title: string;
    body: string;
    delaySeconds: number;
  }): Promise<void>;
  /** Removes the notification, whether it is scheduled or already shown. */
  cancel(id: string): Promise<void>;
}

/**
 * Keeps a notification scheduled while the app is in the background with unsent texts. The
 * operating system shows it even if the app is suspended or killed in the meantime.
 */
export function watchUnsentTexts(
  store: LocalStore,
  isForeground: Observable<boolean>,
  notifier: LocalNotifier,
): Unsubscribe {
  const updates = new SerialQueue();
  let scheduledCount: number | null = null;

  async function updateReminder(): Promise<void> {
    const entries = isForeground.get() ? [] : await store.read(listEntries);
    const count = entries.filter((entry) => listCreatedPaths(entry, 'messages').length > 0).length;
    // After a background launch, the previous process has already scheduled the reminder.
    const isAlreadyScheduled = count === scheduledCount || (scheduledCount === null && count > 0);
    scheduledCount = count;
    if (isAlreadyScheduled) return;
    if (count === 0) return notifier.cancel(UNSENT_TEXT_NOTIFICATION_ID);
    await notifier.schedule({
      id: UNSENT_TEXT_NOTIFICATION_ID,
      title: i18n.t('outbox:reminder.title', { count }),
      body: i18n.t('outbox:reminder.body', { count }),
      delaySeconds: REMINDER_DELAY_S,
    });
  }

  function requestUpdate(): void {
    updates.run(updateReminder).catch(logError);
  }

  requestUpdate();
  const unsubscribeFromAppState = isForeground.subscribe(requestUpdate);
  const unsubscribeFromStore = store.changes.subscribe((tables) => {
    if (tables.includes('outbox')) requestUpdate();
  });
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromStore();
  };
}
