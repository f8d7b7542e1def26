import { addCustomer } from '@/dev/seed/company';
import { ringPushSchema } from '@/domain/calls/ringPush';
import { getLineAssignmentId } from '@/domain/collections/lines';
import { setNumbersBlocked } from '@/domain/commands/customers/setNumbersBlocked';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import { declineCall, getRingToken, requestTestRing, transferCall } from '@/domain/requests/calls';
import { MINUTE_MS } from '@/domain/time';
import { CALLER_NUMBER, VoiceCarrier } from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);
let maya, luis, mayaDevice;

beforeEach(async () => {
  ({ maya, luis } = backend.company.users);
  [mayaDevice] = await carrier.addDevices(maya, luis);
});

function listRungUserIds() {
  return carrier
    .listRingPushes()
    .map((push) => push.user_id)
    .sort();
}

describe('ringing', () => {
  test('an unsigned webhook is refused', async () => {
    const response = await fetch(`${backend.server.settings.publicUrl}/voice/incoming`, {
      method: 'POST',
      body: new URLSearchParams({ CallSid: 'CA1', To: backend.company.lines.service.number }),
    });

    expect(response.status).toBe(403);
  });

  test('every device on the line rings, and no other', async () => {
    await carrier.addDevices(maya);

    await carrier.startCall({ To: backend.company.lines.main.number });

    expect(listRungUserIds()).toEqual([maya.id, maya.id]);
  });

  test('the push names the customer and the line', async () => {
    addCustomer(backend.company.seed, { name: 'Dana Whitfield', phone: CALLER_NUMBER });
    await backend.writeSeed();

    await carrier.startCall();

    expect(ringPushSchema.parse(carrier.getLastPush(maya))).toMatchObject({
      caller_name: 'Dana Whitfield',
      line_label: 'Service',
    });
  });

  test('the call document holds no token', async () => {
    await carrier.startCall();

    expect(JSON.stringify(await carrier.getCall())).not.toContain(
      carrier.getLastPush(maya).call_token,
    );
  });

  test('a repeated webhook gets the same verbs, one entry and no second push', async () => {
    const firstVerb = await carrier.startCall();

    expect(await carrier.startCall()).toEqual(firstVerb);
    expect(await backend.list('calls')).toHaveLength(1);
    expect(listRungUserIds()).toHaveLength(2);
  });

  test('a hang-up that overtakes the call leaves one missed entry and rings nobody', async () => {
    await carrier.hangUp();
    await carrier.startCall();

    expect(await backend.list('calls')).toMatchObject([{ status: 'missed' }]);
    expect(listRungUserIds()).toEqual([]);
  });

  test('a member on do not disturb is not rung', async () => {
    await backend.execute(maya, updatePreferences, { do_not_disturb: true });

    await carrier.startCall();

    expect(listRungUserIds()).toEqual([luis.id]);
  });

  test('outside business hours only the on-call members ring', async () => {
    await carrier.configureLine({ business_hours: [], on_call_user_ids: [luis.id] });

    await carrier.startCall();

    expect(listRungUserIds()).toEqual([luis.id]);
  });

  test('a withheld number rings without creating a customer', async () => {
    await carrier.startCall({ From: '+266696687' });

    expect(carrier.getLastPush(maya)).toMatchObject({
      caller_name: 'No caller ID',
      caller_number: '',
    });
    expect(await backend.list('customers')).toEqual([]);
  });

  test('a blocked number is rejected and leaves no entry', async () => {
    await backend.execute(maya, setNumbersBlocked, { numbers: [CALLER_NUMBER], is_blocked: true });

    const verb = await carrier.startCall();
    await carrier.hangUp();

    expect(verb.name).toBe('Reject');
    expect(await backend.list('calls')).toEqual([]);
  });

  test('fault: a stalled push neither fails the call nor stops the other phones', async () => {
    backend.standIns.push.faultsByToken.set(mayaDevice.token, 'stalled');

    expect((await carrier.startCall()).name).toBe('Enqueue');
    expect(listRungUserIds()).toEqual([luis.id]);
  });

  test('the scheduled job closes a call whose last webhook was lost', async () => {
    await carrier.startCall();

    backend.advanceClock(2 * MINUTE_MS);
    await backend.runScheduledJobs();

    expect(await carrier.getCall()).toMatchObject({ status: 'missed', phase: 'ended' });
  });

  test('"Ring this phone" pushes a test ring to that device only', async () => {
    await backend.request(maya, requestTestRing, { device_id: mayaDevice.id });

    backend.advanceClock(MINUTE_MS);
    await backend.runEffects();

    expect(carrier.listRingPushes()).toMatchObject([{ type: 'test_ring', user_id: maya.id }]);
  });
});

describe('answering', () => {
  let enqueue;

  beforeEach(async () => {
    enqueue = await carrier.startCall();
  });

  test('of two simultaneous answers, exactly one is bridged', async () => {
    const verbs = await Promise.all([carrier.answerAs(maya), carrier.answerAs(luis)]);

    expect(verbs.map((verb) => verb.name).sort()).toEqual(['Dial', 'Reject']);
  });

  test('a member’s second phone loses to their first', async () => {
    const fetchedToken = await backend.request(maya, getRingToken, carrier.getLastPush(maya));

    expect((await carrier.sendInvite(fetchedToken)).name).toBe('Dial');
    expect((await carrier.answerAs(maya)).name).toBe('Reject');
  });

  test('a repeated webhook for the winning leg is still bridged', async () => {
    await carrier.answerAs(maya, 'CA2');

    expect((await carrier.answerAs(maya, 'CA2')).children).toMatchObject([
      { name: 'Queue', text: enqueue.text },
    ]);
  });

  test('a member who was taken off the line while it rang cannot answer', async () => {
    await backend.patch(
      'line_assignments',
      getLineAssignmentId(backend.company.lines.service.id, luis.id),
      { deleted: true },
    );

    expect((await carrier.answerAs(luis)).name).toBe('Reject');
  });

  test('the caller leaves the queue only when everyone has declined', async () => {
    await backend.request(maya, declineCall, carrier.getLastPush(maya));
    expect(await carrier.pollQueue(enqueue)).toBe('Play');

    await backend.request(luis, declineCall, carrier.getLastPush(luis));
    expect(await carrier.pollQueue(enqueue)).toBe('Leave');
  });

  test('a transfer rings only the teammate, and keeps one entry', async () => {
    await carrier.answerAs(maya);

    await backend.request(maya, transferCall, { call_id: enqueue.text, user_id: luis.id });
    await carrier.finishVerb(enqueue, { QueueResult: 'bridged' });
    await carrier.answerAs(luis);

    expect(carrier.listRingPushes().slice(2)).toMatchObject([
      { user_id: luis.id, transferred_by: 'Maya Torres' },
    ]);
    expect(await backend.list('calls')).toMatchObject([{ status: 'answered', user_id: luis.id }]);
  });

  test('only the member on the call can transfer it', async () => {
    await carrier.answerAs(maya);

    await expect(
      backend.request(luis, transferCall, { call_id: enqueue.text, user_id: luis.id }),
    ).rejects.toMatchObject({ code: 'call_ended' });
  });

  test('a transfer to a teammate who is signed in nowhere is refused', async () => {
    await carrier.answerAs(maya);
    const input = { call_id: enqueue.text, user_id: backend.company.users.grace.id };

    await expect(backend.request(maya, transferCall, input)).rejects.toMatchObject({
      code: 'transfer_unavailable',
    });
  });
});
