import {
  buildListenerRing,
  buildRingPush,
  RING_ID,
  SIP_ACCOUNT,
} from '@/tests/support/calls/callFixtures';
import { createCallHarness, flushPromises } from '@/tests/support/calls/createCallHarness';
import { CONNECT_TIMEOUT_MS, REJECTION_TIMEOUT_MS } from './callTransitions';

jest.spyOn(console, 'warn').mockImplementation();
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createPhoneWithPendingInvite() {
  const phone = createCallHarness();
  await phone.receiveCall();
  await phone.answerNatively();
  return phone;
}

test('an answer before the sign-in has loaded connects with no request to the server', async () => {
  const phone = createCallHarness({ signIn: { status: 'loading' } });
  phone.ui.emit({ type: 'pushDisplayed', callId: RING_ID, payload: buildRingPush() });

  await phone.answerNatively();

  expect(phone.signalling.inviteTokens).toEqual(['pushed-token']);
  expect(phone.backend.fetchSipAccount).not.toHaveBeenCalled();
});

test('an answer followed at once by an end connects nothing', async () => {
  const phone = createCallHarness();
  await phone.receiveCall();

  const answer = phone.answerNatively();
  phone.ui.emit({ type: 'ended', callId: RING_ID });
  await answer;

  expect(phone.signalling.inviteTokens).toEqual([]);
  expect(phone.microphone.openCount).toBe(0);
});

test("an answer on the app's screen and its native echo send one INVITE", async () => {
  const phone = createCallHarness();
  await phone.receiveCall();

  phone.controller.answerCall(RING_ID);
  await phone.answerNatively();

  expect(phone.ui.answerCall).toHaveBeenCalledTimes(1);
  expect(phone.signalling.inviteTokens).toHaveLength(1);
});

test('the microphone stays closed until the audio session is active', async () => {
  const phone = createCallHarness();
  await phone.receiveCall();

  phone.ui.emit({ type: 'answered', callId: RING_ID });
  await flushPromises();

  expect(phone.microphone.openCount).toBe(0);
});

test('a ring from the listener connects with a token fetched after a failed attempt', async () => {
  const phone = createCallHarness();
  phone.backend.fetchRingToken.mockRejectedValueOnce(new Error('unreachable'));
  phone.controller.receiveRing(buildListenerRing());

  await phone.answerNatively();
  await jest.advanceTimersToNextTimerAsync();

  expect(phone.signalling.inviteTokens).toEqual(['fetched-token']);
});

test("a failed keychain read falls back to the server's SIP account", async () => {
  const phone = createCallHarness({ signIn: { status: 'loading' } });
  phone.secureStorage.getItem.mockRejectedValue(new Error('User interaction is not allowed'));
  await phone.receiveCall();

  await phone.answerNatively();

  expect(phone.signalling.inviteTokens).toEqual(['pushed-token']);
});

test('a refused password is replaced from the server and the INVITE is repeated', async () => {
  const phone = await createPhoneWithPendingInvite();
  phone.backend.fetchSipAccount.mockResolvedValue({ ...SIP_ACCOUNT, password: 'rotated' });

  phone.signalling.lastSession.emit({ type: 'ended', cause: 'unauthorized' });
  await flushPromises();

  expect(phone.signalling.lastSession.target.account.password).toBe('rotated');
  expect(phone.signalling.lastSession.inviteTokens).toEqual(['pushed-token']);
});

test('answering with unreachable signalling ends as failed and reports it', async () => {
  const phone = createCallHarness();
  phone.signalling.isReachable = false;
  await phone.receiveCall();
  await phone.answerNatively();

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(phone.getEndedCalls()).toMatchObject([{ documentId: 'call-1', endReason: 'failed' }]);
  expect(phone.backend.reportFailedCall.mock.calls).toEqual([phone.getEndedCalls()]);
});

test("the call document's answered status does not end this phone's pending INVITE", async () => {
  const phone = await createPhoneWithPendingInvite();

  phone.reportRingStatus('answered');
  phone.signalling.lastSession.emit({ type: 'connected' });

  expect(phone.getCalls()).toMatchObject([{ phase: 'active' }]);
});

test.each(['before', 'after'])(
  'losing to a teammate is no failure when the document changes %s the rejection',
  async (order) => {
    const phone = await createPhoneWithPendingInvite();

    if (order === 'before') phone.reportRingStatus('answered');
    phone.signalling.lastSession.emit({ type: 'ended', cause: 'rejected' });
    if (order === 'after') phone.reportRingStatus('answered');

    expect(phone.getEndedCalls()).toMatchObject([{ endReason: 'answered_elsewhere' }]);
  },
);

test('a rejected answer to a call that nobody else took ends as failed', async () => {
  const phone = await createPhoneWithPendingInvite();

  phone.signalling.lastSession.emit({ type: 'ended', cause: 'rejected' });
  await jest.advanceTimersByTimeAsync(REJECTION_TIMEOUT_MS);

  expect(phone.getEndedCalls()).toMatchObject([{ endReason: 'failed' }]);
});

test('answering with the microphone denied declines and names the cause', async () => {
  const phone = createCallHarness();
  phone.microphone.permission = 'denied';
  await phone.receiveCall();

  await phone.answerNatively();

  expect(phone.getEndedCalls()).toMatchObject([{ endReason: 'microphone_denied' }]);
  expect(phone.backend.declineRing).toHaveBeenCalledTimes(1);
});

test('a network change while ringing replaces the prepared session', async () => {
  const phone = createCallHarness();
  await phone.receiveCall();

  phone.networkType.set('cellular');

  expect(phone.signalling.sessions.map((session) => session.isClosed)).toEqual([true, false]);
});
