import type { z } from 'zod';
import { notifications } from '@/domain/collections/notifications';
import type { UserNotification } from '@/domain/documents';
import { idSchema } from '@/domain/fields';

/** The Android notification channels, each of which a user can silence in the system settings. */
export const ALERT_CHANNEL_IDS = ['texts', 'missed_calls', 'team', 'jobs'] as const;

type AlertChannelId = (typeof ALERT_CHANNEL_IDS)[number];

const CHANNEL_IDS_BY_KIND: Record<UserNotification['kind'], AlertChannelId> = {
  text: 'texts',
  text_failed: 'texts',
  handover: 'texts',
  missed_call: 'missed_calls',
  chat: 'team',
  tag: 'team',
  reply: 'team',
  todo: 'team',
  visit: 'jobs',
  lead: 'jobs',
  review: 'jobs',
};

/** The part of a notification that a tap needs, even before the document has been synced. */
const alertDataSchema = notifications.fields
  .pick({
    user_id: true,
    kind: true,
    target_type: true,
    target_id: true,
    source_id: true,
    at: true,
  })
  .extend({ id: idSchema });

export type AlertData = z.output<typeof alertDataSchema>;

/** A push that the operating system displays. */
export interface AlertPush {
  title: string;
  body: string;
  badgeCount: number;
  channelId: AlertChannelId;
  data: AlertData;
}

export function createAlertPush(notification: UserNotification, badgeCount: number): AlertPush {
  return {
    title: notification.title,
    body: notification.body,
    badgeCount,
    channelId: CHANNEL_IDS_BY_KIND[notification.kind],
    data: alertDataSchema.parse(notification),
  };
}

/** Returns null if `data` does not come from an alert push. */
export function parseAlertData(data: unknown): AlertData | null {
  return alertDataSchema.safeParse(data).data ?? null;
}
