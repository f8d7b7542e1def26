import { HOUR_MS } from '@/domain/time';
import {
  buildListenerRing,
  buildRingPush,
  RING_ID,
  RING_TIMEOUT_MS,
  SECOND_RING_ID,
} from '@/tests/support/calls/callFixtures';
import { createCallHarness } from '@/tests/support/calls/createCallHarness';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const buildExpiredPush = () => buildRingPush({ expires_at: String(Date.now() - HOUR_MS) });

test('a push rings natively before the sign-in has loaded', () => {
  const phone = createCallHarness({ signIn: { status: 'loading' } });

  phone.controller.receiveRingPush(buildRingPush());

  expect([...phone.ui.callIds]).toEqual([RING_ID]);
});

test('signalling is prepared while ringing, without the microphone or an INVITE', async () => {
  const phone = createCallHarness();

  await phone.receiveCall();

  expect(phone.signalling.lastSession.target.number).toBe('+13035550110');
  expect(phone.signalling.inviteTokens).toEqual([]);
  expect(phone.microphone.openCount).toBe(0);
});

test.each([
  ['push', 'push', 'listener'],
  ['push', 'listener', 'push'],
  ['listener', 'push', 'push'],
])('%s, %s and %s events for one ring show one native call', (...sources) => {
  const phone = createCallHarness();

  for (const source of sources) {
    if (source === 'push') phone.controller.receiveRingPush(buildRingPush());
    else phone.controller.receiveRing(buildListenerRing());
  }

  expect(phone.ui.showIncomingCall).toHaveBeenCalledTimes(1);
});

test.each([
  ['ended', 'missed'],
  ['answered', 'answered_elsewhere'],
  ['declined', 'declined_elsewhere'],
] as const)(
  'ring status %s stops the ringing as %s, with no decline',
  async (status, expectedReason) => {
    const phone = createCallHarness();
    await phone.receiveCall();

    phone.reportRingStatus(status);

    expect(phone.ui.endCall).toHaveBeenCalledWith(RING_ID, expectedReason);
    expect(phone.backend.declineRing).not.toHaveBeenCalled();
  },
);

test('a final status in a synchronous first snapshot stops the ringing and the watch', () => {
  const phone = createCallHarness();
  const stopWatching = jest.fn();
  phone.backend.watchRing.mockImplementation((_ring, listener) => {
    listener('ended');
    return stopWatching;
  });

  phone.controller.receiveRingPush(buildRingPush());

  expect(phone.ui.callIds.size).toBe(0);
  expect(stopWatching).toHaveBeenCalledTimes(1);
});

test('ringing ends at the timeout when the server is unreachable', async () => {
  const phone = createCallHarness();
  await phone.receiveCall();

  await jest.advanceTimersByTimeAsync(RING_TIMEOUT_MS);

  expect(phone.ui.endCall).toHaveBeenCalledWith(RING_ID, 'missed');
});

test('a push that arrives after its call ended does not ring', async () => {
  const phone = createCallHarness();
  phone.controller.receiveRing(buildListenerRing());
  phone.reportRingStatus('ended');

  await phone.receiveCall();

  expect(phone.ui.callIds.size).toBe(0);
});

test('an expired push for an ended call never rings', () => {
  const phone = createCallHarness();

  phone.controller.receiveRingPush(buildExpiredPush());
  phone.reportRingStatus('ended');

  expect(phone.ui.showIncomingCall).not.toHaveBeenCalled();
});

test("a live call rings although the phone's clock is an hour ahead", () => {
  const phone = createCallHarness();

  phone.controller.receiveRingPush(buildExpiredPush());
  phone.reportRingStatus('ringing');

  expect([...phone.ui.callIds]).toEqual([RING_ID]);
});

test('a transfer rings a phone that already saw the call', async () => {
  const phone = createCallHarness();
  await phone.receiveCall();
  phone.reportRingStatus('answered');

  phone.controller.receiveRingPush(
    buildRingPush({ ring_attempt_id: SECOND_RING_ID, transferred_by: 'Luis' }),
  );

  expect(phone.getCalls()).toMatchObject([{ phase: 'ringing', transferredBy: 'Luis' }]);
});

test.each([
  ['malformed', { status: 'loading' }, { ring_attempt_id: RING_ID }],
  ['for a signed-out phone', { status: 'signed_out' }, buildRingPush()],
  ['for another member', { status: 'signed_in', userId: 'luis' }, buildRingPush()],
] as const)('a displayed VoIP push that is %s is ended', (_description, signIn, payload) => {
  const phone = createCallHarness({ signIn });

  phone.ui.emit({ type: 'pushDisplayed', callId: RING_ID, payload });

  expect(phone.ui.callIds.size).toBe(0);
});

test('ringing stops when the loaded sign-in belongs to another member', async () => {
  const phone = createCallHarness({ signIn: { status: 'loading' } });
  await phone.receiveCall();

  phone.backend.signIn.set({ status: 'signed_in', userId: 'luis' });

  expect(phone.ui.callIds.size).toBe(0);
});

test('receiveRingPush returns false for another kind of push', () => {
  expect(createCallHarness().controller.receiveRingPush({ type: 'text' })).toBe(false);
});

test("the native call takes the customer's name from the local store", async () => {
  const phone = createCallHarness();
  phone.backend.findCustomerName.mockResolvedValue('Dana Ortiz');

  await phone.receiveCall();

  expect(phone.ui.updateCall.mock.lastCall[0].party.displayName).toBe('Dana Ortiz');
});

test('declining twice sends one decline', async () => {
  const phone = createCallHarness();
  await phone.receiveCall();

  phone.controller.endCall(RING_ID);
  phone.ui.emit({ type: 'ended', callId: RING_ID });

  expect(phone.backend.declineRing).toHaveBeenCalledTimes(1);
});

test('a test ring ends on answer without signalling', async () => {
  const phone = createCallHarness();
  phone.controller.receiveRingPush(buildRingPush({ type: 'test_ring', call_token: '' }));

  await phone.answerNatively();

  expect(phone.getEndedCalls()).toMatchObject([{ endReason: 'test_answered' }]);
  expect(phone.signalling.sessions).toEqual([]);
});
