import { getForegroundCall } from '@/services/calls/callState';
import { RING_ID, SECOND_RING_ID, THIRD_RING_ID } from '@/tests/support/calls/callFixtures';
import { createCallHarness } from '@/tests/support/calls/createCallHarness';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createPhoneWithTwoCalls() {
  const phone = createCallHarness();
  const firstSession = await phone.connectIncomingCall(RING_ID);
  const secondSession = await phone.connectIncomingCall(SECOND_RING_ID);
  return { phone, firstSession, secondSession };
}

test('the first call keeps its audio when a second call arrives and ends', async () => {
  const phone = createCallHarness();
  const firstSession = await phone.connectIncomingCall();

  await phone.receiveCall(SECOND_RING_ID);
  phone.reportRingStatus('ended', SECOND_RING_ID);

  expect(firstSession).toMatchObject({ isClosed: false, isHeld: false });
  expect(phone.microphone.openCount).toBe(1);
});

test('answering a second call holds the first', async () => {
  const { phone, firstSession } = await createPhoneWithTwoCalls();

  expect(firstSession.isHeld).toBe(true);
  expect(getForegroundCall(phone.getCalls())?.id).toBe(SECOND_RING_ID);
});

test('resuming the first call holds the second', async () => {
  const { phone, firstSession, secondSession } = await createPhoneWithTwoCalls();

  phone.controller.setHeld(RING_ID, false);

  expect([firstSession.isHeld, secondSession.isHeld]).toEqual([false, true]);
});

test('the first call resumes when the second ends', async () => {
  const { phone, firstSession } = await createPhoneWithTwoCalls();

  phone.controller.endCall(SECOND_RING_ID);

  expect(firstSession.isHeld).toBe(false);
});

test('a call that the member held stays held when the second ends', async () => {
  const phone = createCallHarness();
  const firstSession = await phone.connectIncomingCall();
  phone.controller.setHeld(RING_ID, true);
  await phone.connectIncomingCall(SECOND_RING_ID);

  phone.controller.endCall(SECOND_RING_ID);

  expect(firstSession.isHeld).toBe(true);
});

test('answering a call cancels an outgoing call that has not connected', async () => {
  const phone = createCallHarness();
  await phone.placeCall();

  await phone.connectIncomingCall();

  expect(phone.getCalls()).toMatchObject([{ id: RING_ID }]);
});

test('a third call does not ring', async () => {
  const { phone } = await createPhoneWithTwoCalls();

  await phone.receiveCall(THIRD_RING_ID);

  expect([...phone.ui.callIds]).toEqual([RING_ID, SECOND_RING_ID]);
});
