import {
  AndroidImportance,
  registerTaskAsync,
  setNotificationChannelAsync,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { ALERT_CHANNEL_IDS } from '@/domain/push/alertPush';
import { i18n } from '@/i18n/i18n';
import { logError } from '@/services/common/logError';
import type { PushGateway } from '@/services/push/pushDevices';
import { getDeviceToken, watchDeviceToken } from './deviceToken';

const TASK_NAME = 'receive-push';

export const androidPushGateway: PushGateway = {
  async register() {
    await createAlertChannels();
    return { platform: 'android', token: await getDeviceToken() };
  },

  // The task runs for every FCM message, whether the app is open, in the background or killed.
  onReceive(handler) {
    defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data: payload, error }) => {
      if (error) logError(error);
      else if ('data' in payload) await handler(payload.data);
    });
    registerTaskAsync(TASK_NAME).catch(logError);
  },

  onTokenChange: watchDeviceToken,
};

async function createAlertChannels(): Promise<void> {
  for (const channelId of ALERT_CHANNEL_IDS) {
    await setNotificationChannelAsync(channelId, {
      name: i18n.t(`notifications:channels.${channelId}`),
      importance: channelId === 'jobs' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
      enableVibrate: true,
      showBadge: true,
    });
  }
}
