import { DomainError } from '@/domain/errors';
import { DESTINATION, OUTGOING_ID, SIP_ACCOUNT } from '@/tests/support/calls/callFixtures';
import { createCallHarness, flushPromises } from '@/tests/support/calls/createCallHarness';

jest.spyOn(console, 'warn').mockImplementation();
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test("placeCall invites the customer's number with the server's token", async () => {
  const phone = createCallHarness();

  await phone.placeCall();

  expect(phone.signalling.lastSession.target.number).toBe(DESTINATION.party.number);
  expect(phone.signalling.inviteTokens).toEqual(['outgoing-token']);
});

test('placeCall starts nothing with the microphone denied', async () => {
  const phone = createCallHarness();
  phone.microphone.permission = 'denied';

  expect(await phone.placeCall()).toBe('microphone_denied');
  expect(phone.backend.startOutgoingCall).not.toHaveBeenCalled();
});

test('placeCall refuses on a device without a calling account', async () => {
  const phone = createCallHarness();
  phone.readiness.isCallingAccountAvailable.mockResolvedValue(false);

  expect(await phone.placeCall()).toBe('calling_unavailable');
});

test('a double tap places one call', async () => {
  const phone = createCallHarness();

  const results = await Promise.all([phone.placeCall(), phone.placeCall()]);

  expect(results).toEqual(['started', 'call_in_progress']);
});

test('a call placed offline ends as failed and is reported', async () => {
  const phone = createCallHarness();
  phone.backend.startOutgoingCall.mockRejectedValue(new Error('unreachable'));

  await phone.placeCall();

  expect(phone.backend.reportFailedCall.mock.calls).toMatchObject([
    [{ documentId: OUTGOING_ID, endReason: 'failed' }],
  ]);
});

test("a refused call carries the server's error code", async () => {
  const phone = createCallHarness();
  phone.backend.startOutgoingCall.mockRejectedValue(
    new DomainError('premium_rate', 'number is premium-rate'),
  );

  await phone.placeCall();

  expect(phone.getEndedCalls()).toMatchObject([
    { endReason: 'refused', errorCode: 'premium_rate' },
  ]);
});

test('hanging up before the server responds sends no INVITE', async () => {
  const phone = createCallHarness();
  let respond: (response: unknown) => void = () => {};
  phone.backend.startOutgoingCall.mockReturnValue(new Promise((resolve) => (respond = resolve)));
  await phone.placeCall();

  phone.controller.endCall(OUTGOING_ID);
  respond({ token: 'outgoing-token', account: SIP_ACCOUNT });
  await flushPromises();

  expect(phone.signalling.sessions).toEqual([]);
});

test.each([
  ['busy', 'busy'],
  ['rejected', 'unanswered'],
  ['failed', 'failed'],
] as const)(
  "a %s response while the customer's phone rings ends as %s",
  async (cause, expectedReason) => {
    const phone = createCallHarness();
    await phone.placeCall();
    phone.signalling.lastSession.emit({ type: 'remoteRinging', hasEarlyMedia: false });

    phone.signalling.lastSession.emit({ type: 'ended', cause });

    expect(phone.getEndedCalls()).toMatchObject([{ endReason: expectedReason }]);
  },
);

test('the phone plays ringback from the ringing response until the customer answers', async () => {
  const phone = createCallHarness();
  await phone.placeCall();

  phone.signalling.lastSession.emit({ type: 'remoteRinging', hasEarlyMedia: false });
  phone.signalling.lastSession.emit({ type: 'connected' });

  expect(phone.ui.setRingbackPlaying.mock.calls).toEqual([[true], [false]]);
});

test("the phone plays no ringback over the carrier's early media", async () => {
  const phone = createCallHarness();
  await phone.placeCall();

  phone.signalling.lastSession.emit({ type: 'remoteRinging', hasEarlyMedia: true });

  expect(phone.ui.setRingbackPlaying).not.toHaveBeenCalledWith(true);
});
