import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { format } from 'node:util';
import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { buildAddressedPush } from '@/tests/support/push/pushFixtures';
import { startPushServer, type PushServer } from '@/tests/support/push/startPushServer';
import { createFcmSender } from './fcmSender';

/** The SDK retries a reset connection with backoff before it rejects. */
const SDK_RETRY_TIMEOUT_MS = 60_000;

const ring = buildAddressedPush('ring', { platform: 'android' });

let fcm: PushServer;
let app: App;

function replyWithError(status: number, errorCode: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  fcm.reply = { status, body: { error: { code: status, message: errorCode, details } } };
}

beforeEach(async () => {
  fcm = await startPushServer(createServer());
  app = initializeApp({
    projectId: 'demo-push',
    credential: { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) },
    // The SDK has no setting for its host, so this agent connects every request to `fcm`.
    httpAgent: Object.assign(new Agent(), { createConnection: fcm.createConnection }),
  });
});

afterEach(async () => {
  await deleteApp(app);
  fcm.close();
});

test('a ring is a high-priority data message that expires with the ring timeout', async () => {
  await createFcmSender(app).send(ring);

  const [{ path, body }] = fcm.requests;
  expect(path).toBe('/v1/projects/demo-push/messages:send');
  expect(body.message).toEqual({
    token: 'device-token',
    data: ring.payload,
    android: { priority: 'high', ttl: '30s' },
  });
});

test('an alert has the data keys that expo-notifications displays', async () => {
  await createFcmSender(app).send(buildAddressedPush('alert', { platform: 'android' }));

  expect(fcm.requests[0].body.message.data).toEqual({
    title: 'Luis tagged you',
    message: 'Copper or PEX?',
    channelId: 'team',
    tag: 'notification-1',
    body: expect.stringContaining('"target_id":"repipe"'),
  });
});

test('UNREGISTERED reports the token as unregistered', async () => {
  replyWithError(404, 'UNREGISTERED');

  expect(await createFcmSender(app).send(ring)).toEqual({ status: 'unregistered', sinceMs: null });
});

test('fault: a quota error from FCM rejects instead of reporting the token', async () => {
  replyWithError(429, 'QUOTA_EXCEEDED');

  await expect(createFcmSender(app).send(ring)).rejects.toThrow('QUOTA_EXCEEDED');
});

test(
  'fault: the error for a broken connection can be logged without the access token',
  async () => {
    fcm.reply = 'disconnect';

    const error = await createFcmSender(app)
      .send(ring)
      .catch((reason) => reason);

    expect(format(error)).toContain('Error while making request');
    expect(format(error)).not.toContain('Bearer');
  },
  SDK_RETRY_TIMEOUT_MS,
);
