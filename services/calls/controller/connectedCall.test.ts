import { HOUR_MS } from '@/domain/time';
import { RING_ID } from '@/tests/support/calls/callFixtures';
import { createCallHarness, flushPromises } from '@/tests/support/calls/createCallHarness';
import { RECONNECT_TIMEOUT_MS } from './callTransitions';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createPhoneInCall() {
  const phone = createCallHarness();
  return { phone, session: await phone.connectIncomingCall() };
}

test('muting in the app reaches the session and the native screen', async () => {
  const { phone, session } = await createPhoneInCall();

  phone.controller.setMuted(RING_ID, true);

  expect(session.isMuted).toBe(true);
  expect(phone.ui.setMuted).toHaveBeenCalledWith(RING_ID, true);
});

test('muting on the native screen is applied and not echoed back', async () => {
  const { phone, session } = await createPhoneInCall();

  phone.ui.emit({ type: 'muteChanged', callId: RING_ID, isMuted: true });

  expect(session.isMuted).toBe(true);
  expect(phone.ui.setMuted).not.toHaveBeenCalled();
});

test('digits from both keypads go through signalling', async () => {
  const { phone, session } = await createPhoneInCall();

  phone.controller.sendDigits(RING_ID, '1');
  phone.ui.emit({ type: 'digitsPressed', callId: RING_ID, digits: '#' });

  expect(session.sendDigits.mock.calls).toEqual([['1'], ['#']]);
});

test('a cellular call holds the business call', async () => {
  const { phone, session } = await createPhoneInCall();

  phone.ui.emit({ type: 'holdChanged', callId: RING_ID, isHeld: true });
  phone.ui.emit({ type: 'audioSessionChanged', isActive: false });

  expect(session.isHeld).toBe(true);
  expect(phone.getCalls()).toMatchObject([{ phase: 'active', holdReason: 'system' }]);
});

test('the member can resume a call that the system held', async () => {
  const { phone, session } = await createPhoneInCall();
  phone.ui.emit({ type: 'holdChanged', callId: RING_ID, isHeld: true });

  phone.controller.setHeld(RING_ID, false);

  expect(session.isHeld).toBe(false);
  expect(phone.ui.setHeld).toHaveBeenCalledWith(RING_ID, false);
});

test.each(['headset', 'bluetooth', 'earpiece'] as const)(
  'turning the speaker off returns audio to the %s',
  async (route) => {
    const { phone } = await createPhoneInCall();
    phone.ui.emit({
      type: 'audioRoutesChanged',
      routes: { current: 'speaker', available: ['speaker', route] },
    });

    phone.controller.setSpeakerOn(RING_ID, false);

    expect(phone.ui.setAudioRoute).toHaveBeenCalledWith(RING_ID, route);
  },
);

test('a change from Wi-Fi to cellular reconnects the call', async () => {
  const { phone } = await createPhoneInCall();

  phone.networkType.set(null);
  phone.networkType.set('cellular');

  expect(phone.getCalls()).toMatchObject([{ phase: 'reconnecting' }]);
});

test('an outage of our server alone does not interrupt the call', async () => {
  const { phone, session } = await createPhoneInCall();

  phone.networkType.set(null);
  phone.networkType.set('wifi');

  expect(session.reconnect).not.toHaveBeenCalled();
});

test('a recovered call outlasts the reconnect timeout', async () => {
  const { phone, session } = await createPhoneInCall();
  session.emit({ type: 'interrupted' });

  session.emit({ type: 'recovered' });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(phone.getCalls()).toMatchObject([{ phase: 'active' }]);
});

test('a call that does not recover ends as connection_lost', async () => {
  const { phone, session } = await createPhoneInCall();

  session.emit({ type: 'interrupted' });
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(phone.getEndedCalls()).toMatchObject([{ endReason: 'connection_lost' }]);
});

test("an accepted transfer ends this phone's leg", async () => {
  const { phone } = await createPhoneInCall();

  await phone.controller.transferCall(RING_ID, 'luis');

  expect(phone.backend.transferCall).toHaveBeenCalledWith('call-1', 'luis');
  expect(phone.getEndedCalls()).toMatchObject([{ endReason: 'transferred' }]);
});

test('a refused transfer leaves the call connected', async () => {
  const { phone, session } = await createPhoneInCall();
  phone.backend.transferCall.mockRejectedValue(new Error('unavailable'));

  await expect(phone.controller.transferCall(RING_ID, 'luis')).rejects.toThrow('unavailable');

  expect(session.isClosed).toBe(false);
});

test('signing out hangs up and leaves no summary', async () => {
  const { phone, session } = await createPhoneInCall();

  phone.backend.signIn.set({ status: 'signed_out' });

  expect(session.isClosed).toBe(true);
  expect(phone.controller.state.get()).toMatchObject({ calls: [], endedCalls: [] });
});

test('signing out removes the SIP account, also while it is being refreshed', async () => {
  const phone = createCallHarness();

  phone.backend.signIn.set({ status: 'signed_out' });
  await flushPromises();

  expect(phone.secureStorage.items.size).toBe(0);
});

test('the summary has the time for which the call was connected', async () => {
  const { phone, session } = await createPhoneInCall();
  await jest.advanceTimersByTimeAsync(188_000);

  session.emit({ type: 'ended', cause: 'remote_hangup' });

  expect(phone.getEndedCalls()).toMatchObject([
    { endReason: 'remote_hangup', durationSeconds: 188 },
  ]);
});

test('dismissEndedCall removes the summary', async () => {
  const { phone } = await createPhoneInCall();
  phone.controller.endCall(RING_ID);

  phone.controller.dismissEndedCall(RING_ID);

  expect(phone.getEndedCalls()).toEqual([]);
});

test('waitUntilIdle stays pending until a long call ends', async () => {
  const { phone } = await createPhoneInCall();
  const onIdle = jest.fn();
  void phone.controller.waitUntilIdle().then(onIdle);

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(onIdle).not.toHaveBeenCalled();

  phone.controller.endCall(RING_ID);
  await flushPromises();
  expect(onIdle).toHaveBeenCalled();
});

test('waitUntilIdle stays pending while a decline is being sent', async () => {
  const phone = createCallHarness();
  phone.backend.declineRing.mockReturnValue(new Promise(() => {}));
  await phone.receiveCall();
  const onIdle = jest.fn();
  void phone.controller.waitUntilIdle().then(onIdle);

  phone.controller.endCall(RING_ID);
  await flushPromises();

  expect(onIdle).not.toHaveBeenCalled();
});
