import { AppRegistry } from 'react-native';
import { HOUR_MS } from '@/domain/time';
import {
  buildRingPush,
  DESTINATION,
  OUTGOING_ID,
  RING_ID,
  SECOND_RING_ID,
} from '@/tests/support/calls/callFixtures';
import {
  callKeepModule,
  emitCallKeepEvent,
  resetCallKeep,
} from '@/tests/support/calls/callKeepNativeModule';
import {
  createCallHarness,
  flushPromises,
  type CallHarness,
} from '@/tests/support/calls/createCallHarness';
import { AndroidCallUi } from './AndroidCallUi';

// callkeep reads the platform on import, and this file runs under both presets.
jest.mock('react-native-callkeep', () => {
  jest.requireActual('react-native').Platform.OS = 'android';
  return jest.requireActual('react-native-callkeep');
});
jest.useFakeTimers();
afterEach(resetCallKeep);

const SHOW_UI = 'RNCallKeepShowIncomingCallUi';
const ACTIVATE = 'RNCallKeepDidActivateAudioSession';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const callsModule = {
  addListener: jest.fn(),
  canUseFullScreenIntent: jest.fn(),
  openFullScreenIntentSettings: jest.fn(),
  setCalls: jest.fn().mockResolvedValue(undefined),
  setProximitySensorEnabled: jest.fn().mockResolvedValue(undefined),
  setRingbackPlaying: jest.fn().mockResolvedValue(undefined),
  startCallService: jest.fn().mockResolvedValue(undefined),
};

// VoiceConnection._onAnswer posts these two events, in this order.
callKeepModule.answerIncomingCall.mockImplementation(async (callUUID) => {
  await Promise.resolve();
  emitCallKeepEvent('RNCallKeepPerformAnswerCallAction', { callUUID });
  emitCallKeepEvent(ACTIVATE, null);
});

const createAndroidPhone = () => createCallHarness({ nativeUi: new AndroidCallUi(callsModule) });
const getDisplayedCalls = () => callsModule.setCalls.mock.lastCall[0];

async function ringPhone(phone: CallHarness, callUUID = RING_ID) {
  await phone.receiveCall(callUUID);
  emitCallKeepEvent(SHOW_UI, { callUUID });
  return phone;
}

async function pressButton(action: string, callId = RING_ID) {
  callsModule.addListener.mock.lastCall[1]({ callId, action });
  await flushPromises();
}

async function createPhoneInCall() {
  const phone = await ringPhone(createAndroidPhone());
  await pressButton('answer');
  phone.signalling.lastSession.emit({ type: 'connected' });
  return phone;
}

test('callkeep is set up as self-managed after every listener is registered', () => {
  createAndroidPhone();

  const { addListener, setup } = callKeepModule;
  expect(setup.mock.lastCall[0].selfManaged).toBe(true);
  expect(setup.mock.invocationCallOrder[0]).toBeGreaterThan(
    Math.max(...addListener.mock.invocationCallOrder),
  );
});

test("a new runtime ends the previous runtime's native calls", () => {
  createAndroidPhone();

  expect(callKeepModule.endAllCalls).toHaveBeenCalledTimes(1);
  expect(getDisplayedCalls()).toEqual([]);
});

test('the notification is posted only when Telecom asks for it', async () => {
  await createAndroidPhone().receiveCall();
  expect(getDisplayedCalls()).toEqual([]);

  emitCallKeepEvent(SHOW_UI, { callUUID: RING_ID });
  expect(getDisplayedCalls()).toMatchObject([
    { name: 'Dana Whitfield', line: 'Service', status: 'ringing' },
  ]);
});

test('the microphone service does not start while ringing', async () => {
  await ringPhone(createAndroidPhone());

  expect(callsModule.startCallService).not.toHaveBeenCalled();
});

test('Answer on the notification activates the connection, starts the service and connects', async () => {
  const phone = await createPhoneInCall();

  expect(callKeepModule.setCurrentCallActive).toHaveBeenCalledWith(RING_ID);
  expect(callsModule.startCallService).toHaveBeenCalledTimes(1);
  expect(phone.signalling.inviteTokens).toEqual(['pushed-token']);
});

test('the microphone service does not start when the microphone is denied', async () => {
  const phone = await ringPhone(createAndroidPhone());
  phone.microphone.permission = 'denied';

  await pressButton('answer');

  expect(callsModule.startCallService).not.toHaveBeenCalled();
});

test('Decline on the notification removes it and tells the server', async () => {
  const phone = await ringPhone(createAndroidPhone());

  await pressButton('end');

  expect(getDisplayedCalls()).toEqual([]);
  expect(phone.backend.declineRing).toHaveBeenCalledTimes(1);
});

test('a connection that Telecom creates after the call ended is disconnected', () => {
  const phone = createAndroidPhone();
  phone.controller.receiveRingPush(buildRingPush());
  phone.reportRingStatus('ended');
  callKeepModule.reportEndCallWithUUID.mockClear();

  emitCallKeepEvent(SHOW_UI, { callUUID: RING_ID });

  expect(callKeepModule.reportEndCallWithUUID).toHaveBeenCalledWith(RING_ID, 6);
  expect(getDisplayedCalls()).toEqual([]);
});

test('an answer from before Telecom created the connection connects afterwards', async () => {
  const phone = createAndroidPhone();
  await phone.receiveCall();
  callKeepModule.answerIncomingCall.mockReturnValueOnce(undefined);
  phone.controller.answerCall(RING_ID);

  emitCallKeepEvent(SHOW_UI, { callUUID: RING_ID });
  await flushPromises();

  expect(phone.signalling.inviteTokens).toHaveLength(1);
});

test('an answer in the app connects while Telecom shows its own incoming call UI', async () => {
  const phone = createAndroidPhone();
  await phone.receiveCall();

  phone.controller.answerCall(RING_ID);
  await flushPromises();

  expect(phone.signalling.inviteTokens).toHaveLength(1);
});

test('a volume key silences the ringtone', async () => {
  await ringPhone(createAndroidPhone());

  emitCallKeepEvent('RNCallKeepOnSilenceIncomingCall', { callUUID: RING_ID });

  expect(getDisplayedCalls()).toMatchObject([{ status: 'ringing', isSilent: true }]);
});

test('a second call rings without the ringtone', async () => {
  await ringPhone(await createPhoneInCall(), SECOND_RING_ID);

  expect(getDisplayedCalls()[1]).toMatchObject({ status: 'ringing', isSilent: true });
});

test("declining a second call avoids callkeep's endCall, which resets the audio mode", async () => {
  await ringPhone(await createPhoneInCall(), SECOND_RING_ID);

  await pressButton('end', SECOND_RING_ID);

  expect(callKeepModule.endCall).not.toHaveBeenCalled();
  expect(getDisplayedCalls()).toMatchObject([{ id: RING_ID, status: 'active' }]);
});

test('Mute on the lock screen mutes the call', async () => {
  const phone = await createPhoneInCall();

  await pressButton('mute');

  expect(phone.signalling.lastSession.isMuted).toBe(true);
  expect(getDisplayedCalls()).toMatchObject([{ isMuted: true }]);
});

test('turning Speaker off on the lock screen returns audio to the Bluetooth headset', async () => {
  await createPhoneInCall();
  callKeepModule.getAudioRoutes.mockResolvedValue(
    ['Phone', 'Speaker', 'Bluetooth'].map((type) => ({ name: type, type })),
  );
  emitCallKeepEvent('RNCallKeepDidChangeAudioRoute', { callUUID: RING_ID, output: 'SPEAKER' });
  await flushPromises();

  await pressButton('speaker');

  expect(callKeepModule.setAudioRoute).toHaveBeenCalledWith(RING_ID, 'Bluetooth');
});

test('an outgoing connection becomes active when the customer answers', async () => {
  const phone = createAndroidPhone();
  await phone.controller.placeCall(DESTINATION);
  emitCallKeepEvent('RNCallKeepDidReceiveStartCallAction', { callUUID: OUTGOING_ID });
  emitCallKeepEvent(ACTIVATE, null);
  await flushPromises();

  phone.signalling.lastSession.emit({ type: 'connected' });

  expect(callKeepModule.setCurrentCallActive.mock.calls).toEqual([[OUTGOING_ID]]);
});

test("the service's headless task stays pending until the call ends", async () => {
  await createPhoneInCall();
  const onSettled = jest.fn();
  const runTask = registerHeadlessTask.mock.lastCall![1]();
  void runTask({}).then(onSettled);

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(onSettled).not.toHaveBeenCalled();

  await pressButton('end');
  expect(onSettled).toHaveBeenCalled();
});
