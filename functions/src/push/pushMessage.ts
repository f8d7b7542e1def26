import type { RingPush } from '@/domain/calls/ringPush';
import type { Device } from '@/domain/documents';
import type { AlertPush } from '@/domain/push/alertPush';
import { DAY_MS } from '@/domain/time';

/** How long a push service keeps an alert for a phone that has no connection. */
export const ALERT_LIFETIME_MS = DAY_MS;

export type PushMessage =
  { type: 'ring'; payload: RingPush } | { type: 'alert'; payload: AlertPush };

export type AddressedPush = PushMessage & { device: Device; token: string };

export type PushResult =
  | { status: 'sent' }
  /** The token is invalid, unless the phone has registered it again after `sinceMs`. */
  | { status: 'unregistered'; sinceMs: number | null };

export interface PushSender {
  /** Rejects if the push service is unreachable, or refuses for a reason other than the token. */
  send(push: AddressedPush): Promise<PushResult>;
}
