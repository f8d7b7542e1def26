import { randomUUID } from 'node:crypto';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { startOutgoingCall, transferCall } from '@/domain/requests/calls';
import { executeCommand } from '@/domain/requests/sync';
import { HOUR_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import {
  CALLER_NUMBER,
  RECORDING_SID,
  RECORDING_WAV,
  VoiceCarrier,
} from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);

function failMessage(messageId: string) {
  return runSystemTransaction(backend.server, backend.company.organisation.id, (transaction) =>
    transaction.update('messages', messageId, { status: 'failed' }),
  );
}

describe('returning a missed call', () => {
  let luis, destination;

  beforeEach(async () => {
    luis = backend.company.users.luis;
    destination = { line_id: backend.company.lines.service.id, number: CALLER_NUMBER };
    await carrier.missCall();
  });

  test('a member’s text returns it', async () => {
    await backend.execute(luis, sendMessage, { ...destination, body: 'How can we help?' });

    expect((await carrier.getCall()).returned_by).toBe(luis.id);
  });

  test.each([
    ['after the call returns it', 2 * HOUR_MS, expect.any(Number)],
    ['before the call leaves it unreturned', 8 * HOUR_MS, null],
  ])('a late text that was queued %s', async (_title, queuedDurationMs, expectedReturnedAt) => {
    backend.advanceClock(3 * HOUR_MS);

    await backend.request(luis, executeCommand, {
      client_id: randomUUID(),
      name: sendMessage.name,
      input: { ...destination, body: 'See you at 3' },
      queued_duration_ms: queuedDurationMs,
    });

    expect((await carrier.getCall()).returned_at).toEqual(expectedReturnedAt);
  });

  test('a text that fails leaves it unreturned again', async () => {
    await backend.execute(
      luis,
      sendMessage,
      { ...destination, body: 'How can we help?' },
      'message1',
    );

    await failMessage('message1');

    expect((await carrier.getCall()).returned_at).toBeNull();
  });

  test('a call back returns it, even if the customer does not pick up', async () => {
    const { token } = await backend.request(luis, startOutgoingCall, {
      ...destination,
      call_id: randomUUID(),
    });

    await carrier.finishVerb(await carrier.sendInvite(token), { DialCallStatus: 'no-answer' });

    expect(await backend.list('calls')).toMatchObject([
      { returned_by: luis.id },
      { status: 'unanswered' },
    ]);
  });

  test('answering the customer’s next call returns it', async () => {
    await carrier.addDevices(luis);
    await carrier.startCall({ CallSid: 'CA2' });
    await carrier.answerAs(luis);

    await carrier.hangUp({ CallSid: 'CA2' });

    expect((await carrier.getCall()).returned_by).toBe(luis.id);
  });
});

test('an answered call that the scheduled job ends does not return a later missed call', async () => {
  const { luis } = backend.company.users;
  await carrier.addDevices(luis);
  await carrier.startCall();
  await carrier.answerAs(luis);
  backend.advanceClock(HOUR_MS);
  await carrier.missCall({ CallSid: 'CA2' });

  backend.advanceClock(4 * HOUR_MS);
  await backend.runScheduledJobs();

  expect(await backend.list('calls')).toMatchObject([
    { status: 'answered', phase: 'ended' },
    { status: 'missed', returned_at: null },
  ]);
});

describe('a member’s text while the call rings', () => {
  let luis, maya, enqueue;

  beforeEach(async () => {
    ({ luis, maya } = backend.company.users);
    await carrier.addDevices(luis, maya);
    enqueue = await carrier.startCall();
    const line_id = backend.company.lines.service.id;
    const input = { line_id, number: CALLER_NUMBER, body: 'I’m driving.' };
    await backend.execute(luis, sendMessage, input, 'message1');
  });

  test('returns the call once it is missed', async () => {
    await carrier.hangUp();

    expect(await carrier.getCall()).toMatchObject({ status: 'missed', returned_by: luis.id });
  });

  test('leaves the call for a teammate to answer', async () => {
    await carrier.answerAs(maya);

    expect(await carrier.getCall()).toMatchObject({ status: 'answered', user_id: maya.id });
  });

  test('prevents the missed-call notification', async () => {
    await carrier.hangUp();

    expect(await backend.list('notifications')).toEqual([]);
  });

  test('prevents the automatic text', async () => {
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.hangUp();

    expect(await backend.list('messages')).toMatchObject([{ author: 'user' }]);
  });

  test('does not prevent the notification of a voicemail', async () => {
    await carrier.finishVerb(enqueue, { QueueResult: 'leave' });
    carrier.getRecordings().set(RECORDING_SID, RECORDING_WAV);

    await carrier.reportRecording();

    expect(await backend.list('notifications')).toMatchObject(
      Array(4).fill({ body: 'Left a voicemail on Service', read: false }),
    );
  });

  test('does not count if it fails before the call ends', async () => {
    await failMessage('message1');

    await carrier.hangUp();

    expect(await carrier.getCall()).toMatchObject({ status: 'missed', returned_at: null });
  });

  test('does not return a later transfer that is missed', async () => {
    await carrier.answerAs(maya);
    const { id } = await carrier.getCall();
    await backend.request(maya, transferCall, { call_id: id, user_id: luis.id });
    await carrier.finishVerb(enqueue, { QueueResult: 'bridged' });

    await carrier.hangUp();

    expect(await carrier.getCall()).toMatchObject({ status: 'missed', returned_at: null });
  });
});
