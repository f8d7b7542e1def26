import type { Feature } from '@/functions/src/core/server';
import { reconcileStalledSends } from './reconcileSends';
import { updateSendQueue } from './sendQueue';
import { sendText } from './sendText';
import { notifyFailedDelivery } from './textNotifications';
import { updateNeedsReply } from './updateNeedsReply';
import { createTextingRouter } from './webhooks';

export const textingFeature: Feature = {
  writeHooks: [updateSendQueue, updateNeedsReply, notifyFailedDelivery],
  effects: [sendText],
  scheduledJobs: [reconcileStalledSends],
  createRouter: createTextingRouter,
};
