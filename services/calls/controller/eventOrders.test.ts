import fc from 'fast-check';
import { isCallInProgress } from '@/services/calls/callState';
import type { SignallingEvent } from '@/services/calls/signalling/signallingClient';
import {
  buildListenerRing,
  buildRingPush,
  DESTINATION,
  OUTGOING_ID,
  RING_ID,
  SECOND_RING_ID,
  THIRD_RING_ID,
  USER_ID,
} from '@/tests/support/calls/callFixtures';
import {
  createCallHarness,
  flushPromises,
  type CallHarness,
} from '@/tests/support/calls/createCallHarness';

jest.useFakeTimers();
jest.setTimeout(240_000);

type Action = (phone: CallHarness, callId: string) => unknown;

const buildPush = (callId: string) => buildRingPush({ ring_attempt_id: callId });

function createSignallingAction(event: SignallingEvent): Action {
  return ({ signalling }, callId) => {
    const sessions = signalling.sessions.filter(
      (session) => !session.isClosed && session.inviteTokens.length > 0,
    );
    sessions.at(callId === RING_ID ? 0 : -1)?.emit(event);
  };
}

/** These move a call forward, and are drawn more often so that many runs reach audio. */
const PROGRESS_ACTIONS: Record<string, Action> = {
  push: (phone, callId) => phone.controller.receiveRingPush(buildPush(callId)),
  voipPush: (phone, callId) =>
    phone.ui.emit({ type: 'pushDisplayed', callId, payload: buildPush(callId) }),
  listenerRing: (phone, callId) => phone.controller.receiveRing(buildListenerRing(callId)),
  nativeAnswer: (phone, callId) => phone.ui.emit({ type: 'answered', callId }),
  appAnswer: (phone, callId) => phone.controller.answerCall(callId),
  activateAudio: (phone) => phone.ui.emit({ type: 'audioSessionChanged', isActive: true }),
  signIn: (phone) => phone.backend.signIn.set({ status: 'signed_in', userId: USER_ID }),
  connect: createSignallingAction({ type: 'connected' }),
};

const OTHER_ACTIONS: Record<string, Action> = {
  expiredPush: (phone, callId) =>
    phone.controller.receiveRingPush({ ...buildPush(callId), expires_at: '1' }),
  placeCall: (phone) => phone.controller.placeCall(DESTINATION),
  endOutgoingCall: (phone) => phone.controller.endCall(OUTGOING_ID),
  nativeEnd: (phone, callId) => phone.ui.emit({ type: 'ended', callId }),
  failDisplay: (phone, callId) => phone.ui.emit({ type: 'displayFailed', callId }),
  nativeHold: (phone, callId) => phone.ui.emit({ type: 'holdChanged', callId, isHeld: true }),
  nativeResume: (phone, callId) => phone.ui.emit({ type: 'holdChanged', callId, isHeld: false }),
  appResume: (phone, callId) => phone.controller.setHeld(callId, false),
  transfer: (phone, callId) => phone.controller.transferCall(callId, 'luis'),
  deactivateAudio: (phone) => phone.ui.emit({ type: 'audioSessionChanged', isActive: false }),
  reportRinging: (phone, callId) => phone.reportRingStatus('ringing', callId),
  reportAnswered: (phone, callId) => phone.reportRingStatus('answered', callId),
  reportEnded: (phone, callId) => phone.reportRingStatus('ended', callId),
  remoteRing: createSignallingAction({ type: 'remoteRinging', hasEarlyMedia: false }),
  recover: createSignallingAction({ type: 'recovered' }),
  reject: createSignallingAction({ type: 'ended', cause: 'rejected' }),
  refusePassword: createSignallingAction({ type: 'ended', cause: 'unauthorized' }),
  failSignalling: createSignallingAction({ type: 'ended', cause: 'failed' }),
  switchNetwork: ({ networkType }) =>
    networkType.set(networkType.get() === 'wifi' ? 'cellular' : 'wifi'),
  denyMicrophone: (phone) => (phone.microphone.permission = 'denied'),
  signOut: (phone) => phone.backend.signIn.set({ status: 'signed_out' }),
  advanceTime: () => jest.advanceTimersByTime(16_000),
};

const ACTIONS = { ...PROGRESS_ACTIONS, ...OTHER_ACTIONS };

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(PROGRESS_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(OTHER_ACTIONS)) },
  ),
  callId: fc.constantFrom(RING_ID, SECOND_RING_ID, THIRD_RING_ID),
  shouldFlush: fc.boolean(),
});

function expectConsistentCalls(phone: CallHarness, endedIds: Set<string>) {
  const calls = phone.getCalls();
  const callsInProgress = calls.filter(isCallInProgress);
  expect(calls.filter((call) => endedIds.has(call.id))).toEqual([]);
  expect(phone.ui.callIds).toEqual(new Set(calls.map((call) => call.id)));
  expect(callsInProgress.filter((call) => call.holdReason === null).length).toBeLessThan(2);
}

function expectEverythingReleased(phone: CallHarness) {
  expect(phone.ui.callIds.size).toBe(0);
  expect(phone.microphone.openCount).toBe(0);
  expect(phone.signalling.sessions.filter((session) => !session.isClosed)).toEqual([]);
  expect(phone.ringListeners.size).toBe(0);
}

function recordCallIds(phone: CallHarness) {
  const endedIds = new Set<string>();
  const connectedIds = new Set<string>();
  let previousIds: string[] = [];
  phone.controller.state.subscribe(({ calls }) => {
    const currentIds = calls.map((call) => call.id);
    for (const id of previousIds) if (!currentIds.includes(id)) endedIds.add(id);
    for (const call of calls) if (call.phase === 'active') connectedIds.add(call.id);
    previousIds = currentIds;
  });
  return { endedIds, connectedIds };
}

test('1,000 event orders leave no ringing after the end, no open microphone and no second failure report', async () => {
  let connectedCallCount = 0;
  let failedCallCount = 0;

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (steps) => {
      const phone = createCallHarness({ signIn: { status: 'loading' } });
      const { endedIds, connectedIds } = recordCallIds(phone);
      for (const { actionName, callId, shouldFlush } of steps) {
        ACTIONS[actionName](phone, callId);
        if (shouldFlush) await flushPromises();
        expectConsistentCalls(phone, endedIds);
      }

      // Every phase except `active` must end by its own timeout.
      await jest.runAllTimersAsync();
      expect(phone.getCalls().filter((call) => call.phase !== 'active')).toEqual([]);
      for (const call of phone.getCalls()) phone.controller.endCall(call.id);
      await phone.controller.waitUntilIdle();

      expectEverythingReleased(phone);
      const reportedIds = phone.backend.reportFailedCall.mock.calls.map(([call]) => call.id);
      expect(reportedIds).toEqual([...new Set(reportedIds)]);
      connectedCallCount += connectedIds.size;
      failedCallCount += reportedIds.length;
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 1000 });

  // Guards against a generator that stops reaching these outcomes.
  expect(connectedCallCount).toBeGreaterThan(200);
  expect(failedCallCount).toBeGreaterThan(200);
});
