import { randomUUID } from 'node:crypto';
import { buildTestCompany } from '@/dev/seed/company';
import type { User } from '@/domain/documents';
import { registerDevice, unregisterDevice } from '@/domain/requests/push';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { listUserDevices } from '@/functions/src/push/listUserDevices';
import { sendRingPushes } from '@/functions/src/push/sendRingPushes';
import { buildRingPush } from '@/tests/support/calls/callFixtures';
import { setUpTestServer } from '@/tests/support/testServer';
import { waitUntil } from '@/tests/support/waitUntil';

const backend = setUpTestServer();
const REVOCATIONS = [
  ['a deactivated user', { is_active: false }],
  ['a revoked sign-in', { sessions_valid_after: Date.UTC(2999, 0) }],
] as const;
let luis: User;

beforeEach(() => {
  luis = backend.company.users.luis;
});

function registerPhone(user: User, token: string, fields = {}) {
  const input = { registration_key: randomUUID(), platform: 'android', token, ...fields };
  return backend.request(user, registerDevice, input);
}

async function listTokens(user: User) {
  return (await listUserDevices(backend.server, [user.id])).map(({ token }) => token).sort();
}

async function ringAllDevices() {
  const rings = (await backend.list('devices')).map((device) => ({
    device,
    payload: buildRingPush(),
  }));
  return sendRingPushes(backend.server, rings);
}

test('a user can have several devices', async () => {
  await registerPhone(luis, 'phone');
  await registerPhone(luis, 'tablet');

  expect(await listTokens(luis)).toEqual(['phone', 'tablet']);
});

test("push_token holds the token of the user's latest device", async () => {
  await registerPhone(luis, 'phone');
  await registerPhone(luis, 'tablet');

  expect(await backend.get('users', luis.id)).toMatchObject({ push_token: 'tablet' });
});

test('a rotated token replaces the old one', async () => {
  const registration = { registration_key: randomUUID() };
  await registerPhone(luis, 'old', registration);

  await registerPhone(luis, 'new', registration);

  expect(await listTokens(luis)).toEqual(['new']);
});

test('registering a token removes it from its former user, even in another organisation', async () => {
  const otherCompany = buildTestCompany();
  await backend.writeSeed(otherCompany);
  await registerPhone(luis, 'phone');

  await registerPhone(otherCompany.users.maya, 'phone');

  expect(await listTokens(luis)).toEqual([]);
  expect(await backend.get('users', luis.id)).toMatchObject({ push_token: null });
  expect(await listTokens(otherCompany.users.maya)).toEqual(['phone']);
});

test('a signed-out phone removes only its own device', async () => {
  const registration = { registration_key: randomUUID() };
  await registerPhone(luis, 'phone', registration);
  await registerPhone(luis, 'tablet');

  await backend.request(null, unregisterDevice, registration);

  expect(await listTokens(luis)).toEqual(['tablet']);
});

test('a token with URL syntax is refused', async () => {
  await expect(registerPhone(luis, 'a/b')).rejects.toMatchObject({ code: 'invalid_input' });
});

test.each(REVOCATIONS)('the devices of %s are deleted', async (_title, changes) => {
  await registerPhone(luis, 'phone');

  await runSystemTransaction(backend.server, luis.org_id, (transaction) =>
    transaction.update('users', luis.id, changes),
  );

  expect(await backend.list('devices')).toEqual([]);
});

test.each(REVOCATIONS)('a remaining device of %s is not listed', async (_title, changes) => {
  await registerPhone(luis, 'phone');

  await backend.patch('users', luis.id, changes);

  expect(await listTokens(luis)).toEqual([]);
});

test('a 410 removes only that token, and the other device rings', async () => {
  await registerPhone(luis, 'alert-1', {
    platform: 'ios',
    voip_token: 'voip-1',
    apns_environment: 'sandbox',
  });
  await registerPhone(luis, 'alert-2', {
    platform: 'ios',
    voip_token: 'voip-2',
    apns_environment: 'production',
  });
  backend.standIns.push.faultsByToken.set('voip-1', 'unregistered');

  await ringAllDevices();
  await waitUntil(async () => (await backend.list('devices'))[0].voip_token === null);

  expect(backend.standIns.push.pushes).toMatchObject([{ token: 'voip-2' }]);
  expect(await backend.list('devices')).toMatchObject([
    { token: 'alert-1', voip_token: null },
    { token: 'alert-2', voip_token: 'voip-2' },
  ]);
});

test('a 410 from before the latest registration removes nothing', async () => {
  await registerPhone(luis, 'phone');
  backend.server.pushSender = { send: async () => ({ status: 'unregistered', sinceMs: 1 }) };

  await ringAllDevices();

  expect(await listTokens(luis)).toEqual(['phone']);
});

test('fault: a stalled ring push times out without holding back the others', async () => {
  await registerPhone(luis, 'stalled');
  await registerPhone(luis, 'working');
  const { faultsByToken, pushes } = backend.standIns.push;
  faultsByToken.set('stalled', 'stalled');

  const [stalledStatus] = await ringAllDevices();
  await waitUntil(() => pushes.length > 0);

  expect(stalledStatus).toBe('timed_out');
  expect(pushes).toMatchObject([{ token: 'working' }]);
});
