import { randomUUID } from 'node:crypto';
import { FakeNotificationCenter } from '@/dev/preview/push/FakeNotificationCenter';
import { FakePushGateway } from '@/dev/preview/push/FakePushGateway';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import { MINUTE_MS } from '@/domain/time';
import { UnreachableError } from '@/services/api/apiClient';
import { ObservableValue } from '@/services/common/ObservableValue';
import { RING_ID, buildRingPush } from '@/tests/support/calls/callFixtures';
import { createCallHarness, flushPromises } from '@/tests/support/calls/createCallHarness';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { addNotification } from '@/tests/support/push/pushFixtures';
import { createPushService } from './push.service';

const LONG_CALL_MS = 45 * MINUTE_MS;

afterEach(() => jest.useRealTimers());

/** The push service of a signed-in phone, over the real store and call controller. */
async function startPushService(permission?: 'denied') {
  const phone = await createTestPhone();
  jest.useFakeTimers();
  const calls = createCallHarness();
  const gateway = new FakePushGateway('first-token');
  const notificationCenter = new FakeNotificationCenter(permission);
  const { networkType, secureStorage } = calls;
  const isForeground = new ObservableValue(true);
  const auth = {
    state: new ObservableValue({ status: 'restoring' }),
    session: new ObservableValue(null),
  };
  const tokensByKey = new Map();
  const api = {
    async send({ name }, { registration_key, token }) {
      if (!networkType.get()) throw new UnreachableError('networkType is null');
      if (name === 'registerDevice') tokensByKey.set(registration_key, token);
      else tokensByKey.delete(registration_key);
      return { device_id: 'device-1' };
    },
  };
  const devices = {
    push: { gateway, notificationCenter },
    networkType,
    secureStorage,
    isForeground,
    createId: randomUUID,
  };
  const push = createPushService({ auth, api, devices }, calls);

  async function setAuthStatus(status: string) {
    const session = { ...phone.account, store: phone.store, runQuery: phone.runQuery.bind(phone) };
    auth.session.set(status === 'signed_in' ? session : null);
    auth.state.set({ status });
    await flushPromises();
  }

  async function receiveAlert(fields = {}) {
    const notification = addNotification(phone.company.seed, {
      user_id: phone.account.userId,
      ...fields,
    });
    notificationCenter.presentAlert(notification);
    await phone.storeSeed();
    await flushPromises();
    return notification;
  }

  await setAuthStatus('signed_in');
  const listRegisteredTokens = () => [...tokensByKey.values()];
  return {
    ...devices,
    ...devices.push,
    push,
    phone,
    calls,
    setAuthStatus,
    receiveAlert,
    listRegisteredTokens,
  };
}

describe("Android's background task", () => {
  test('stays pending through a long call, and settles when it ends', async () => {
    const { gateway, calls } = await startPushService();
    const onSettled = jest.fn();
    void gateway.deliverPush(buildRingPush()).then(onSettled);
    await flushPromises();
    await calls.answerNatively();
    calls.signalling.lastSession.emit({ type: 'connected' });

    await jest.advanceTimersByTimeAsync(LONG_CALL_MS);
    expect(onSettled).not.toHaveBeenCalled();

    calls.ui.emit({ type: 'ended', callId: RING_ID });
    await flushPromises();
    expect(onSettled).toHaveBeenCalled();
  });

  test('settles without ringing for a push that is not a ring', async () => {
    const { gateway, calls } = await startPushService();

    await gateway.deliverPush({ title: 'Luis tagged you' });

    expect(calls.getCalls()).toEqual([]);
  });
});

describe('registration', () => {
  test('happens even when notifications are denied, so that calls still ring', async () => {
    const { listRegisteredTokens } = await startPushService('denied');

    expect(listRegisteredTokens()).toEqual(['first-token']);
  });

  test('replaces a rotated token', async () => {
    const { gateway, listRegisteredTokens } = await startPushService();

    gateway.rotateToken('second-token');
    await flushPromises();

    expect(listRegisteredTokens()).toEqual(['second-token']);
  });

  test('is removed at sign-out', async () => {
    const { setAuthStatus, listRegisteredTokens } = await startPushService();

    await setAuthStatus('signed_out');

    expect(listRegisteredTokens()).toEqual([]);
  });

  test('is removed on reconnecting after a sign-out without a connection', async () => {
    const { networkType, setAuthStatus, listRegisteredTokens } = await startPushService();
    networkType.set(null);
    await setAuthStatus('signed_out');

    networkType.set('wifi');
    await flushPromises();

    expect(listRegisteredTokens()).toEqual([]);
  });

  test('is not reported missing when a later update has no connection', async () => {
    const { push, gateway, networkType } = await startPushService();
    networkType.set(null);

    gateway.rotateToken('second-token');
    await flushPromises();

    expect(push.isRegistrationMissing.get()).toBe(false);
  });

  describe('that fails at sign-in', () => {
    let service;
    beforeEach(async () => {
      service = await startPushService();
      await service.setAuthStatus('signed_out');
      service.networkType.set(null);
      await service.setAuthStatus('signed_in');
    });

    test('is reported missing', () => {
      expect(service.push.isRegistrationMissing.get()).toBe(true);
    });

    test('is no longer reported missing once a retry succeeds', async () => {
      service.networkType.set('wifi');
      await flushPromises();

      expect(service.push.isRegistrationMissing.get()).toBe(false);
    });
  });

  test('stays while the stored sign-in is unreadable', async () => {
    const { setAuthStatus, listRegisteredTokens } = await startPushService();

    await setAuthStatus('unavailable');

    expect(listRegisteredTokens()).toEqual(['first-token']);
  });
});

describe('the notification center', () => {
  test('shows the number of unread notifications on the app icon', async () => {
    const { notificationCenter, receiveAlert } = await startPushService();

    await receiveAlert();
    await receiveAlert({ read: true });

    expect(notificationCenter.badgeCount).toBe(1);
  });

  test('loses an alert when its notification is read', async () => {
    const { phone, notificationCenter, receiveAlert } = await startPushService();
    const { at } = await receiveAlert({ id: 'opened' });
    await receiveAlert({ id: 'unread' });

    await phone.outbox.enqueue(markNotificationsRead, { notification_id: 'opened', seen_at: at });
    await flushPromises();

    expect([...notificationCenter.presentedById.keys()]).toEqual(['unread']);
  });

  test('is cleared at sign-out', async () => {
    const { notificationCenter, receiveAlert, setAuthStatus } = await startPushService();
    await receiveAlert();

    await setAuthStatus('signed_out');

    expect(await notificationCenter.listPresented()).toEqual([]);
    expect(notificationCenter.badgeCount).toBe(0);
  });

  test('presents no alert for the thread that is on screen', async () => {
    const { push, notificationCenter, receiveAlert } = await startPushService();
    push.visibleThreadId.set('crew');

    await receiveAlert({ target_id: 'crew' });

    expect(await notificationCenter.listPresented()).toEqual([]);
  });
});

test('the permission is read again on return from the system settings', async () => {
  const { push, notificationCenter, isForeground } = await startPushService('denied');
  isForeground.set(false);
  notificationCenter.permission = 'granted';

  isForeground.set(true);
  await flushPromises();

  expect(push.permission.get()).toBe('granted');
});
