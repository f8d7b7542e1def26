import { addNotificationReceivedListener } from 'expo-notifications';
import { getApnsEnvironment, getVoipToken, watchVoipToken } from '@/native/calls/voipPush';
import { logError } from '@/services/common/logError';
import type { PushGateway } from '@/services/push/pushDevices';
import { getDeviceToken, watchDeviceToken } from './deviceToken';

export const iosPushGateway: PushGateway = {
  async register() {
    return {
      platform: 'ios',
      token: await getDeviceToken(),
      voip_token: await getVoipToken(),
      apns_environment: await getApnsEnvironment(),
    };
  },

  onReceive(handler) {
    addNotificationReceivedListener(({ request }) => {
      handler(request.content.data).catch(logError);
    });
  },

  onTokenChange(listener) {
    watchDeviceToken(listener);
    watchVoipToken(listener);
  },
};
