import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';
import type { ApnsEnvironment } from '@/domain/collections/notifications';
import { SECOND_MS } from '@/domain/time';
import type { Settings } from '@/functions/src/settings';
import { ALERT_LIFETIME_MS, type PushMessage, type PushSender } from './pushMessage';

const UNREGISTERED_STATUS = 410;

type ApnsEndpoints = Record<ApnsEnvironment, ProviderOptions>;

const APPLE_ENDPOINTS: ApnsEndpoints = {
  sandbox: { production: false },
  production: { production: true },
};

/** Creates each environment's connection with its first push, so an invalid key fails only pushes. */
export function createApnsSender(
  { bundleId, key, keyId, teamId }: NonNullable<Settings['apns']>,
  endpoints = APPLE_ENDPOINTS,
): PushSender {
  const providers: Partial<Record<ApnsEnvironment, Provider>> = {};
  // The library takes a string without a PEM header for a file path, which its error then quotes.
  const token = { key: Buffer.from(key), keyId, teamId };
  return {
    async send(push) {
      const environment = push.device.apns_environment ?? 'production';
      const provider = (providers[environment] ??= new Provider({
        ...endpoints[environment],
        token,
      }));
      const { failed } = await provider.send(createNotification(push, bundleId), push.token);
      const [failure] = failed;
      if (!failure) return { status: 'sent' };

      const { status, response, error } = failure;
      if (status === UNREGISTERED_STATUS) {
        return { status: 'unregistered', sinceMs: Number(response?.timestamp) || null };
      }
      throw error ?? new Error(`APNs responded with status ${status}: ${response?.reason}`);
    },
  };
}

function createNotification({ type, payload }: PushMessage, bundleId: string): Notification {
  if (type === 'ring') {
    return new Notification({
      topic: `${bundleId}.voip`,
      pushType: 'voip',
      // APNs attempts delivery once, and does not store the push.
      expiry: 0,
      rawPayload: payload,
    });
  }
  return new Notification({
    topic: bundleId,
    pushType: 'alert',
    expiry: Math.floor((payload.data.at + ALERT_LIFETIME_MS) / SECOND_MS),
    collapseId: payload.data.id,
    threadId: payload.channelId,
    alert: { title: payload.title, body: payload.body },
    badge: payload.badgeCount,
    sound: 'default',
    // expo-notifications exposes only the top-level `body` object as the notification's data.
    payload: { body: payload.data },
  });
}
