import type { CallBackend, CallSignIn, RingStatus } from '@/services/calls/callBackend';
import type { NativeCallUi } from '@/services/calls/callDevices';
import { CallController } from '@/services/calls/controller/CallController';
import { ObservableValue } from '@/services/common/ObservableValue';
import { buildRingPush, DESTINATION, RING_ID, SIP_ACCOUNT, USER_ID } from './callFixtures';
import { createFakeCallDevices } from './fakeCallDevices';

/** Runs every pending promise callback. Requires Jest's fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

function createFakeBackend(signIn: CallSignIn) {
  const ringListeners = new Map<string, (status: RingStatus) => void>();
  const backend = {
    signIn: new ObservableValue(signIn),
    fetchSipAccount: jest.fn().mockResolvedValue(SIP_ACCOUNT),
    startOutgoingCall: jest
      .fn()
      .mockResolvedValue({ token: 'outgoing-token', account: SIP_ACCOUNT }),
    fetchRingToken: jest.fn().mockResolvedValue('fetched-token'),
    watchRing: jest.fn((ring, listener) => {
      ringListeners.set(ring.id, listener);
      return () => void ringListeners.delete(ring.id);
    }),
    declineRing: jest.fn().mockResolvedValue(undefined),
    transferCall: jest.fn().mockResolvedValue(undefined),
    reportFailedCall: jest.fn().mockResolvedValue(undefined),
    findCustomerName: jest.fn().mockResolvedValue(null),
  } satisfies CallBackend;
  return { backend, ringListeners };
}

function createFakeSecureStorage() {
  const items = new Map([['sip_account', JSON.stringify(SIP_ACCOUNT)]]);
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** The real controller over fakes. `nativeUi` replaces the fake call UI with a real adapter. */
export function createCallHarness(options: { signIn?: CallSignIn; nativeUi?: NativeCallUi } = {}) {
  const devices = createFakeCallDevices();
  const { ui, signalling } = devices;
  const { backend, ringListeners } = createFakeBackend(
    options.signIn ?? { status: 'signed_in', userId: USER_ID },
  );
  const secureStorage = createFakeSecureStorage();
  const networkType = new ObservableValue<string | null>('wifi');
  let outgoingCallCount = 0;
  const controller = new CallController({
    devices: { ...devices, ui: options.nativeUi ?? ui },
    backend,
    secureStorage,
    networkType,
    createId: () => `outgoing-${++outgoingCallCount}`,
  });

  async function receiveCall(callId = RING_ID) {
    controller.receiveRingPush(buildRingPush({ ring_attempt_id: callId }));
    await flushPromises();
  }

  async function answerNatively(callId = RING_ID) {
    ui.emit({ type: 'answered', callId });
    ui.emit({ type: 'audioSessionChanged', isActive: true });
    await flushPromises();
  }

  async function connectIncomingCall(callId = RING_ID) {
    await receiveCall(callId);
    await answerNatively(callId);
    signalling.lastSession.emit({ type: 'connected' });
    return signalling.lastSession;
  }

  async function placeCall() {
    const result = await controller.placeCall(DESTINATION);
    ui.emit({ type: 'audioSessionChanged', isActive: true });
    await flushPromises();
    return result;
  }

  return {
    ...devices,
    controller,
    backend,
    ringListeners,
    secureStorage,
    networkType,
    receiveCall,
    answerNatively,
    connectIncomingCall,
    placeCall,
    reportRingStatus: (status: RingStatus, callId = RING_ID) => ringListeners.get(callId)?.(status),
    getCalls: () => controller.state.get().calls,
    getEndedCalls: () => controller.state.get().endedCalls,
  };
}

export type CallHarness = ReturnType<typeof createCallHarness>;
