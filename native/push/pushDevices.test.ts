import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { buildRingPush } from '@/tests/support/calls/callFixtures';
import { androidPushGateway } from './androidPushGateway';
import { iosPushGateway } from './iosPushGateway';
import { notificationCenter } from './notificationCenter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('@/native/calls/voipPush', () => ({
  getVoipToken: async () => 'voip-token',
  getApnsEnvironment: async () => 'sandbox',
}));

beforeEach(() => jest.clearAllMocks());

test("Android's task is defined and registered synchronously", () => {
  androidPushGateway.onReceive(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
});

test("Android's task passes the FCM message's data to the handler", async () => {
  const handler = jest.fn();
  const ring = buildRingPush();
  androidPushGateway.onReceive(handler);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  await runTask({ data: { notification: null, data: ring } });

  expect(handler).toHaveBeenCalledWith(ring);
});

test("Android's task settles only after its handler", async () => {
  const events: string[] = [];
  androidPushGateway.onReceive(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    events.push('handler settled');
  });
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  await runTask({ data: { notification: null, data: {} } });
  events.push('task settled');

  expect(events).toEqual(['handler settled', 'task settled']);
});

test('registering on Android creates the alert channels', async () => {
  await androidPushGateway.register();

  const channelIds = jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(['texts', 'missed_calls', 'team', 'jobs']);
});

test('registering on iOS returns both tokens and their environment', async () => {
  expect(await iosPushGateway.register()).toEqual({
    platform: 'ios',
    token: 'device-token',
    voip_token: 'voip-token',
    apns_environment: 'sandbox',
  });
});

test('a token that is emitted again unchanged is not reported as a change', () => {
  const listener = jest.fn();
  androidPushGateway.onTokenChange(listener);
  const [emitToken] = jest.mocked(Notifications.addPushTokenListener).mock.calls[0];

  for (const data of ['first', 'first', 'second']) emitToken({ type: 'android', data });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('the tap that launched the app is reported', () => {
  const request = { identifier: 'unsent-texts', content: { data: {} } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();

  notificationCenter.onTap(listener);

  expect(listener).toHaveBeenCalledWith({ id: 'unsent-texts', data: {} });
});

test("the badge is set on iOS only, because Android would cancel a call's notification", async () => {
  await notificationCenter.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
