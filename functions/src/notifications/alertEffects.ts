import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { Device } from '@/domain/documents';
import { idSchema, instantSchema } from '@/domain/fields';
import { createAlertPush } from '@/domain/push/alertPush';
import { SECOND_MS } from '@/domain/time';
import { getDocument } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { listUserDevices } from '@/functions/src/push/listUserDevices';
import type { PushMessage } from '@/functions/src/push/pushMessage';
import { sendPush } from '@/functions/src/push/sendPush';

const RETRY_DELAY_MS = 5 * SECOND_MS;

interface Delivery {
  notificationId: string;
  device: Device;
  message: PushMessage;
}

/** Each failed delivery gets an effect of its own, so a retry alerts no other device twice. */
export const pushNotifications = defineEffect({
  name: 'pushNotifications',
  payload: z.object({ notification_ids: z.array(idSchema), at: instantSchema }),
  async run({ server, orgId }, { notification_ids, at }) {
    const deliveryLists = await Promise.all(
      notification_ids.map((id) => listDeliveries(server, id, at)),
    );
    await Promise.all(
      deliveryLists.flat().map(async ({ notificationId, device, message }) => {
        try {
          await sendPush(server, device, message);
        } catch (error) {
          logger.warn(`The alert push to device ${device.id} failed`, error);
          const retry = { notification_id: notificationId, device_id: device.id, at };
          await runSystemTransaction(server, orgId, async (transaction) =>
            transaction.recordEffect(retryNotificationPush, retry, RETRY_DELAY_MS),
          );
        }
      }),
    );
  },
});

export const retryNotificationPush = defineEffect({
  name: 'retryNotificationPush',
  payload: z.object({ notification_id: idSchema, device_id: idSchema, at: instantSchema }),
  async run({ server }, { notification_id, device_id, at }) {
    const deliveries = await listDeliveries(server, notification_id, at);
    const delivery = deliveries.find(({ device }) => device.id === device_id);
    if (delivery) await sendPush(server, delivery.device, delivery.message);
  },
});

/** Returns none if the notification has been read, removed or replaced since `notifiedAtMs`. */
async function listDeliveries(
  server: Server,
  notificationId: string,
  notifiedAtMs: number,
): Promise<Delivery[]> {
  const notification = await getDocument(server, 'notifications', notificationId);
  if (!notification || notification.read || notification.at !== notifiedAtMs) return [];
  const devices = await listUserDevices(server, [notification.user_id]);
  if (devices.length === 0) return [];
  const badgeCount = await countUnreadNotifications(server, notification.user_id);
  const payload = createAlertPush(notification, badgeCount);
  return devices.map((device) => ({ notificationId, device, message: { type: 'alert', payload } }));
}

async function countUnreadNotifications(server: Server, userId: string): Promise<number> {
  const snapshot = await server.firestore
    .collection('notifications')
    .where('user_id', '==', userId)
    .where('read', '==', false)
    .count()
    .get();
  return snapshot.data().count;
}
