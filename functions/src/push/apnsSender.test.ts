import { generateKeyPairSync, verify } from 'node:crypto';
import { createServer } from 'node:http2';
import { buildAddressedPush } from '@/tests/support/push/pushFixtures';
import {
  LOOPBACK_HOST,
  startPushServer,
  type PushServer,
} from '@/tests/support/push/startPushServer';
import { createApnsSender } from './apnsSender';
import type { PushSender } from './pushMessage';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SETTINGS = {
  key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  keyId: 'KEY123',
  teamId: 'TEAM456',
  bundleId: 'app.porchline.mobile',
};
const ring = buildAddressedPush('ring', { platform: 'ios', apns_environment: 'production' });
const alert = buildAddressedPush('alert', { platform: 'ios', apns_environment: 'production' });

let sandbox: PushServer;
let production: PushServer;
let sender: PushSender;

beforeEach(async () => {
  sandbox = await startPushServer(createServer());
  production = await startPushServer(createServer());
  const getEndpoint = ({ createConnection }: PushServer) => ({
    address: LOOPBACK_HOST,
    createConnection,
  });
  sender = createApnsSender(SETTINGS, {
    sandbox: getEndpoint(sandbox),
    production: getEndpoint(production),
  });
});

afterEach(() => {
  sandbox.close();
  production.close();
});

test('sandbox and production tokens each go to their own environment', async () => {
  const sandboxRing = buildAddressedPush('ring', { platform: 'ios', apns_environment: 'sandbox' });

  await sender.send({ ...sandboxRing, token: 'sandbox-token' });
  await sender.send({ ...ring, token: 'production-token' });

  expect(sandbox.requests).toMatchObject([{ path: '/3/device/sandbox-token' }]);
  expect(production.requests).toMatchObject([{ path: '/3/device/production-token' }]);
});

test('a ring is a VoIP push that APNs does not store', async () => {
  await sender.send(ring);

  const [{ headers, body }] = production.requests;
  expect(headers).toMatchObject({
    'apns-topic': 'app.porchline.mobile.voip',
    'apns-push-type': 'voip',
    'apns-priority': '10',
    'apns-expiration': '0',
  });
  expect(body).toEqual(ring.payload);
});

test('an alert has its text, badge and collapse id, and its data under body', async () => {
  await sender.send(alert);

  expect(production.requests).toMatchObject([
    {
      headers: {
        'apns-topic': 'app.porchline.mobile',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'notification-1',
      },
      body: {
        aps: { alert: { title: 'Luis tagged you', body: 'Copper or PEX?' }, badge: 3 },
        body: { id: 'notification-1', target_type: 'card', target_id: 'repipe' },
      },
    },
  ]);
});

test('the provider token is signed with the configured key', async () => {
  await sender.send(ring);

  const [header, claims, signature] = production.requests[0].headers.authorization
    .replace('bearer ', '')
    .split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  expect(isValid).toBe(true);
});

test('status 410 reports the token as unregistered since the timestamp', async () => {
  production.reply = {
    status: 410,
    body: { reason: 'Unregistered', timestamp: 1_800_000_000_000 },
  };

  expect(await sender.send(ring)).toEqual({ status: 'unregistered', sinceMs: 1_800_000_000_000 });
});

test('BadDeviceToken rejects, because a wrong environment causes it too', async () => {
  production.reply = { status: 400, body: { reason: 'BadDeviceToken' } };

  await expect(sender.send(ring)).rejects.toThrow('status 400: BadDeviceToken');
});

test('fault: after APNs drops the connection mid-request, the next push is sent', async () => {
  production.reply = 'disconnect';
  await expect(sender.send(ring)).rejects.toBeDefined();

  production.reply = { status: 200, body: {} };

  expect(await sender.send(ring)).toEqual({ status: 'sent' });
});

test('a key without its PEM header fails the push with an error that does not quote it', async () => {
  const [, keyLine] = SETTINGS.key.split('\n');
  const endpoint = { address: LOOPBACK_HOST, createConnection: production.createConnection };
  const brokenSender = createApnsSender({ ...SETTINGS, key: keyLine }, { production: endpoint });

  await expect(brokenSender.send(ring)).rejects.toMatchObject({
    message: expect.not.stringContaining(keyLine),
  });
});
