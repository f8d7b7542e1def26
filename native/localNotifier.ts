import * as Notifications from 'expo-notifications';
import type { LocalNotifier } from '@/services/outbox/unsentTextReminder';

export const localNotifier: LocalNotifier = {
  async schedule({ id, title, body, delaySeconds }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delaySeconds,
      },
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
