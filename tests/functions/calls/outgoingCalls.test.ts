import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { recordFailedCall } from '@/domain/commands/calls/recordFailedCall';
import { startOutgoingCall, transferCall } from '@/domain/requests/calls';
import { MINUTE_MS } from '@/domain/time';
import { CALLER_NUMBER, VoiceCarrier } from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);
const CALL_ID = randomUUID();

function buildInput(fields = {}) {
  return {
    call_id: CALL_ID,
    line_id: backend.company.lines.service.id,
    number: CALLER_NUMBER,
    ...fields,
  };
}

async function requestToken(fields = {}) {
  const { token } = await backend.request(
    backend.company.users.luis,
    startOutgoingCall,
    buildInput(fields),
  );
  return token;
}

test('the caller ID and the destination come from the token, not from the INVITE', async () => {
  const dial = await carrier.sendInvite(await requestToken());

  expect(dial).toMatchObject({
    attributes: { callerId: backend.company.lines.service.number },
    children: [{ text: CALLER_NUMBER }],
  });
});

test('a member cannot call from a line that is not theirs', async () => {
  await expect(requestToken({ line_id: backend.company.lines.main.id })).rejects.toMatchObject({
    code: 'line_not_assigned',
  });
});

test('a premium-rate destination gets no token', async () => {
  await expect(requestToken({ number: '+19002345678' })).rejects.toMatchObject({
    code: 'destination_premium',
  });
});

test('an INVITE with an unknown token is rejected', async () => {
  expect((await carrier.sendInvite('unknown')).name).toBe('Reject');
});

test('a token works for one leg only', async () => {
  const token = await requestToken();
  await carrier.sendInvite(token);

  expect((await carrier.sendInvite(token)).name).toBe('Reject');
});

test('a token expires after a minute', async () => {
  const token = await requestToken();
  backend.advanceClock(MINUTE_MS);

  expect((await carrier.sendInvite(token)).name).toBe('Reject');
});

test('an INVITE that arrives after the phone logged the failure dials nobody', async () => {
  const token = await requestToken();
  await backend.execute(
    backend.company.users.luis,
    recordFailedCall,
    buildInput({ direction: 'out', started_at: Date.now() }),
  );

  expect((await carrier.sendInvite(token)).name).toBe('Reject');
  expect(await backend.list('calls')).toMatchObject([{ status: 'failed' }]);
});

describe('transfer', () => {
  let dial;

  beforeEach(async () => {
    await carrier.addDevices(backend.company.users.maya);
    dial = await carrier.sendInvite(await requestToken());
    await carrier.postWebhook(dial.children[0].attributes.statusCallback, { CallSid: 'CA9' });
  });

  function transferToMaya() {
    const { luis, maya } = backend.company.users;
    return backend.request(luis, transferCall, { call_id: CALL_ID, user_id: maya.id });
  }

  test('the customer’s leg is redirected to the queue, and outlives the first member’s', async () => {
    const customerLeg = new EventEmitter();
    backend.standIns.voice.exchange.dialedLegsById.set('CA9', customerLeg);

    await transferToMaya();
    await carrier.finishVerb(dial, { DialCallStatus: 'completed' });

    expect(await carrier.postWebhook(customerLeg.redirectUrl)).toMatchObject([{ name: 'Enqueue' }]);
    expect((await carrier.answerAs(backend.company.users.maya)).name).toBe('Dial');
  });

  test('fault: when the carrier refuses the redirect, the member stays on the call', async () => {
    await expect(transferToMaya()).rejects.toMatchObject({ code: 'transfer_failed' });

    expect(await carrier.getCall()).toMatchObject({ phase: 'connected', transfer_to: null });
  });
});
