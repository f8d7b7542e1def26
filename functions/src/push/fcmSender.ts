import type { App } from 'firebase-admin/app';
import { FirebaseMessagingError, getMessaging, type Message } from 'firebase-admin/messaging';
import { SECOND_MS } from '@/domain/time';
import { ALERT_LIFETIME_MS, type AddressedPush, type PushSender } from './pushMessage';

export function createFcmSender(app: App): PushSender {
  return {
    async send(push) {
      try {
        await getMessaging(app).send(createMessage(push));
        return { status: 'sent' };
      } catch (error) {
        if (isUnregisteredError(error)) return { status: 'unregistered', sinceMs: null };
        // Callers log the error, and the SDK's `cause` holds the request with its access token.
        throw new Error(`The FCM request failed: ${error}`);
      }
    },
  };
}

function isUnregisteredError(error: unknown): boolean {
  return (
    error instanceof FirebaseMessagingError && error.hasCode('registration-token-not-registered')
  );
}

function createMessage({ type, payload, token }: AddressedPush): Message {
  if (type === 'ring') {
    const ttl = Number(payload.ring_timeout_s) * SECOND_MS;
    return { token, data: payload, android: { priority: 'high', ttl } };
  }
  // expo-notifications displays a data message with these keys, without starting JavaScript.
  const data = {
    title: payload.title,
    message: payload.body,
    channelId: payload.channelId,
    tag: payload.data.id,
    body: JSON.stringify(payload.data),
  };
  return { token, data, android: { priority: 'high', ttl: ALERT_LIFETIME_MS } };
}
