import type { App } from 'firebase-admin/app';
import type { Settings } from '@/functions/src/settings';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushSender } from './pushMessage';

export type { PushSender };

/** Sends each push through the service of its device's platform. */
export function createPushSender(app: App, settings: Settings): PushSender {
  const sendersByPlatform = {
    android: createFcmSender(app),
    ios: settings.apns && createApnsSender(settings.apns),
  };
  return {
    async send(push) {
      const sender = sendersByPlatform[push.device.platform];
      if (!sender)
        throw new Error(`Device ${push.device.id} needs settings.apns, which is not set`);
      return sender.send(push);
    },
  };
}
