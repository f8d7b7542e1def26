import { RTCAudioSession } from 'react-native-webrtc';
import {
  buildListenerRing,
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
import { createCallHarness, flushPromises } from '@/tests/support/calls/createCallHarness';
import { IosCallUi } from './IosCallUi';

// callkeep reads the platform on import, and this file runs under both presets.
jest.mock('react-native-callkeep', () => {
  jest.requireActual('react-native').Platform.OS = 'ios';
  return jest.requireActual('react-native-callkeep');
});
jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));
jest.useFakeTimers();
afterEach(resetCallKeep);

const DISPLAY = 'RNCallKeepDidDisplayIncomingCall';
const ANSWER = 'RNCallKeepPerformAnswerCallAction';
const END = 'RNCallKeepPerformEndCallAction';
const ACTIVATE = 'RNCallKeepDidActivateAudioSession';
const DEACTIVATE = 'RNCallKeepDidDeactivateAudioSession';
const REPLAY = 'RNCallKeepDidLoadWithEvents';

const callsModule = {
  addListener: jest.fn(),
  getVoipToken: jest.fn(),
  clearSpeakerOverride: jest.fn().mockResolvedValue(undefined),
  resetAudioCategory: jest.fn().mockResolvedValue(undefined),
  setProximitySensorEnabled: jest.fn().mockResolvedValue(undefined),
  setRingbackPlaying: jest.fn().mockResolvedValue(undefined),
};

const createIphone = () =>
  createCallHarness({ nativeUi: new IosCallUi(callsModule), signIn: { status: 'loading' } });

function buildDisplayEvent(callUUID = RING_ID, errorCode = '') {
  return {
    callUUID,
    errorCode,
    fromPushKit: '1',
    payload: buildRingPush({ ring_attempt_id: callUUID }),
  };
}

const buildAnswerEvents = () => [
  { name: DISPLAY, data: buildDisplayEvent() },
  { name: ANSWER, data: { callUUID: RING_ID } },
  { name: ACTIVATE },
];

test('the replay listener is registered before any other', () => {
  createIphone();

  expect(callKeepModule.addListener).toHaveBeenNthCalledWith(1, REPLAY);
});

test('an answer from before JavaScript started connects once', async () => {
  const phone = createIphone();

  emitCallKeepEvent(REPLAY, buildAnswerEvents());
  await flushPromises();

  expect(phone.signalling.inviteTokens).toEqual(['pushed-token']);
  expect(callKeepModule.displayIncomingCall).not.toHaveBeenCalled();
});

test('a replayed audio activation is handed to WebRTC', () => {
  createIphone();

  emitCallKeepEvent(REPLAY, buildAnswerEvents());

  expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalledTimes(1);
});

test('a replayed answer followed by an end connects nothing', async () => {
  const phone = createIphone();

  emitCallKeepEvent(REPLAY, [...buildAnswerEvents(), { name: END, data: { callUUID: RING_ID } }]);
  await flushPromises();

  expect(phone.signalling.inviteTokens).toEqual([]);
});

test.each([
  [ANSWER, ACTIVATE],
  [ACTIVATE, ANSWER],
])('%s then %s connects a first and a second call', async (...eventNames) => {
  const phone = createIphone();

  for (const callUUID of [RING_ID, SECOND_RING_ID]) {
    emitCallKeepEvent(DISPLAY, buildDisplayEvent(callUUID));
    for (const name of [...eventNames, END, DEACTIVATE]) {
      emitCallKeepEvent(name, { callUUID });
      await flushPromises();
    }
  }

  expect(phone.signalling.inviteTokens).toHaveLength(2);
});

test("CallKit's refusal of a duplicate push leaves the call ringing", () => {
  const phone = createIphone();
  phone.controller.receiveRing(buildListenerRing());

  emitCallKeepEvent(DISPLAY, buildDisplayEvent(RING_ID, 'CallUUIDAlreadyExists'));

  expect(phone.getCalls()).toMatchObject([{ phase: 'ringing' }]);
  expect(callKeepModule.reportEndCallWithUUID).not.toHaveBeenCalled();
});

test('a call that a Focus mode filtered stops ringing in the app', () => {
  const phone = createIphone();
  phone.controller.receiveRing(buildListenerRing());

  emitCallKeepEvent(DISPLAY, buildDisplayEvent(RING_ID, 'FilteredByDoNotDisturb'));

  expect(phone.getCalls()).toEqual([]);
});

test("a teammate's answer is reported to CallKit as answered elsewhere", () => {
  const phone = createIphone();
  emitCallKeepEvent(DISPLAY, buildDisplayEvent());

  phone.reportRingStatus('answered');

  expect(callKeepModule.reportEndCallWithUUID).toHaveBeenCalledWith(RING_ID, 4);
  expect(callKeepModule.endCall).not.toHaveBeenCalled();
});

test('declining in the app requests an end action from CallKit', () => {
  const phone = createIphone();
  emitCallKeepEvent(DISPLAY, buildDisplayEvent());

  phone.controller.endCall(RING_ID);

  expect(callKeepModule.endCall).toHaveBeenCalledWith(RING_ID);
});

test('the native screen names the customer and the line', () => {
  createIphone().controller.receiveRing(buildListenerRing());

  expect(callKeepModule.displayIncomingCall.mock.lastCall).toContain('Dana Whitfield · Service');
});

test('an outgoing call is reported as connected once, also after it reconnects', async () => {
  const phone = createIphone();
  await phone.controller.placeCall(DESTINATION);
  emitCallKeepEvent(ACTIVATE);
  await flushPromises();

  for (const type of ['connected', 'interrupted', 'recovered'] as const) {
    phone.signalling.lastSession.emit({ type });
  }

  expect(callKeepModule.reportConnectedOutgoingCallWithUUID.mock.calls).toEqual([[OUTGOING_ID]]);
});

test('a route change while ringing does not activate the audio session', async () => {
  createIphone().controller.receiveRing(buildListenerRing());

  emitCallKeepEvent('RNCallKeepDidChangeAudioRoute', { output: 'Speaker', reason: 3 });
  await flushPromises();

  expect(callKeepModule.getAudioRoutes).not.toHaveBeenCalled();
});

test('turning the speaker off clears the override and selects the headset', async () => {
  const phone = createIphone();
  callKeepModule.getAudioRoutes.mockResolvedValue([
    { name: 'Speaker', type: 'Speaker', selected: true },
    { name: 'iPhone Microphone', type: 'Phone' },
    { name: 'AirPods', type: 'Bluetooth' },
  ]);
  emitCallKeepEvent(REPLAY, buildAnswerEvents());
  await flushPromises();

  phone.controller.setSpeakerOn(RING_ID, false);
  await flushPromises();

  expect(callsModule.clearSpeakerOverride).toHaveBeenCalled();
  expect(callKeepModule.setAudioRoute).toHaveBeenCalledWith(RING_ID, 'AirPods');
});

test("a pushed call takes the customer's newer name", async () => {
  const phone = createIphone();
  phone.backend.findCustomerName.mockResolvedValue('Dana Ortiz');

  emitCallKeepEvent(DISPLAY, buildDisplayEvent());
  await flushPromises();

  expect(callKeepModule.updateDisplay.mock.lastCall).toContain('Dana Ortiz · Service');
});

test('the audio category is reset after the last call', () => {
  createIphone();
  emitCallKeepEvent(REPLAY, buildAnswerEvents());

  emitCallKeepEvent(END, { callUUID: RING_ID });
  emitCallKeepEvent(DEACTIVATE);

  expect(callsModule.resetAudioCategory).toHaveBeenCalledTimes(1);
});

test('the audio category is kept while a cellular call has the audio session', () => {
  createIphone();
  emitCallKeepEvent(REPLAY, buildAnswerEvents());

  emitCallKeepEvent(DEACTIVATE);

  expect(callsModule.resetAudioCategory).not.toHaveBeenCalled();
});
