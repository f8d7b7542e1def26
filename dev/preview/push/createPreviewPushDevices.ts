import { randomUUID } from 'expo-crypto';
import { previewAddresses } from '@/dev/preview/previewAddresses';
import type { PreviewEvent } from '@/dev/standIns/push/PreviewConnections';
import type { NotificationPermission, PushDevices } from '@/services/push/pushDevices';
import { FakeNotificationCenter } from './FakeNotificationCenter';
import { FakePushGateway } from './FakePushGateway';

const TOKEN_KEY = 'push_token';
/** Set it to `denied` or `undetermined` and reload, to see those states. */
const PERMISSION_KEY = 'notification_permission';

/** Connects the fakes to the push stand-in, and exposes them to tests as `previewPush`. */
export function createPreviewPushDevices(): PushDevices {
  const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${randomUUID()}`;
  localStorage.setItem(TOKEN_KEY, token);
  const permission = localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null;
  const gateway = new FakePushGateway(token);
  const notificationCenter = new FakeNotificationCenter(permission ?? 'granted');

  const events = new EventSource(`${previewAddresses.standInsUrl}/push/events/${token}`);
  events.addEventListener('message', (message) => {
    const { type, payload }: PreviewEvent = JSON.parse(message.data);
    if (type === 'ring') void gateway.deliverPush(payload);
    else if (type === 'alert') notificationCenter.presentAlert(payload.data);
    else notificationCenter.tapNotification({ id: payload.data.id, data: payload.data });
  });

  const previewPush = { gateway, notificationCenter };
  Object.assign(globalThis, { previewPush });
  return previewPush;
}
