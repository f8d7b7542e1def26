import { randomUUID } from 'node:crypto';
import { encodeWav } from '@/domain/calls/wav';
import { getPhoneContactId } from '@/domain/collections/customers';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { startOutgoingCall, transferCall } from '@/domain/requests/calls';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { getObject } from '@/functions/src/storage/objectStorage';
import { CALLER_NUMBER, VoiceCarrier } from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const RECORDING_SID = 'RE1';
// One second of silence, then one of sound.
const SAMPLES = new Float32Array(16_000).map((_sample, index) => (index < 8000 ? 0 : 0.5));
const WAV = Buffer.from(encodeWav({ samples: SAMPLES, sampleRate: 8000 }));

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);

const getCarrierRecordings = () => backend.standIns.voice.exchange.recordingsBySid;

async function reportRecording() {
  const [, record] = await carrier.postWebhook('/voice/incoming');
  await carrier.postWebhook(record.attributes.recordingStatusCallback, {
    RecordingSid: RECORDING_SID,
    RecordingUrl: backend.standIns.voice.exchange.getRecordingUrl(RECORDING_SID),
    RecordingDuration: '2',
  });
  await backend.runEffects();
}

function failMessage(messageId: string) {
  return runSystemTransaction(backend.server, backend.company.organisation.id, (transaction) =>
    transaction.update('messages', messageId, { status: 'failed' }),
  );
}

describe('voicemail', () => {
  test('with nobody available, the caller hears the line’s greeting at once, as text', async () => {
    const greeting = 'Bob & Sons </Say><Dial>+19005550100</Dial>';
    await carrier.configureLine({ voicemail_greeting: greeting });

    expect(await carrier.postWebhook('/voice/incoming')).toMatchObject([
      { name: 'Say', text: greeting },
      { name: 'Record' },
      { name: 'Hangup' },
    ]);
  });

  test('the recording is stored, with a waveform of its audio', async () => {
    getCarrierRecordings().set(RECORDING_SID, WAV);

    await reportRecording();

    const call = await carrier.getCall();
    expect(call.voicemail_waveform).toEqual([...Array(16).fill(0), ...Array(16).fill(100)]);
    expect(WAV.equals(await getObject(backend.server.settings.storage, call.voicemail.url))).toBe(
      true,
    );
  });

  test('fault: a recording that the carrier cannot serve yet is copied on a retry', async () => {
    await reportRecording();
    expect((await carrier.getCall()).status).toBe('missed');

    getCarrierRecordings().set(RECORDING_SID, WAV);
    backend.advanceClock(20_000);
    await backend.runEffects();

    expect((await carrier.getCall()).status).toBe('voicemail');
  });
});

describe('the carrier’s copy of a voicemail', () => {
  beforeEach(() => {
    getCarrierRecordings().set(RECORDING_SID, WAV);
  });

  test('is deleted once ours is stored', async () => {
    await reportRecording();

    expect(getCarrierRecordings().has(RECORDING_SID)).toBe(false);
  });

  test('fault: is kept when the storage acknowledges an upload that it did not store', async () => {
    backend.standIns.storage.faults.push({ method: 'PUT', result: 200 });

    await reportRecording();

    expect(getCarrierRecordings().has(RECORDING_SID)).toBe(true);
  });
});

describe('the fallback number', () => {
  beforeEach(() => carrier.configureLine({ fallback_number: '+15125550177' }));

  test('is tried after the members, and before voicemail', async () => {
    await carrier.addDevices(backend.company.users.maya);

    const dial = await carrier.finishVerb(await carrier.startCall(), { QueueResult: 'leave' });

    expect(dial.children[0].text).toBe('+15125550177');
    expect((await carrier.finishVerb(dial, { DialCallStatus: 'no-answer' })).name).toBe('Say');
  });

  test('can answer, and then nobody is told of a missed call', async () => {
    await carrier.finishVerb(await carrier.startCall(), {
      DialCallStatus: 'completed',
      DialCallDuration: '40',
    });

    expect(await carrier.getCall()).toMatchObject({ status: 'answered', duration_s: 40 });
    expect(await backend.list('notifications')).toEqual([]);
  });

  test('is skipped for a call that another line forwarded', async () => {
    expect((await carrier.startCall({ From: backend.company.lines.main.number })).name).toBe('Say');
  });
});

describe('a missed call', () => {
  test('notifies each member of the line once', async () => {
    await carrier.missCall();
    await carrier.hangUp();

    expect(await backend.list('notifications')).toMatchObject(
      Array(4).fill({ kind: 'missed_call', title: '(512) 555-0142' }),
    );
  });

  test('texts nobody by default', async () => {
    await carrier.missCall();
    await carrier.hangUp();

    expect(await backend.list('messages')).toEqual([]);
  });

  test('texts a caller at most once a day', async () => {
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.missCall({ CallSid: 'CA1' });
    await carrier.missCall({ CallSid: 'CA2' });
    expect(await backend.list('messages')).toHaveLength(1);

    backend.advanceClock(DAY_MS);
    await carrier.missCall({ CallSid: 'CA3' });
    expect(await backend.list('messages')).toHaveLength(2);
  });

  test('does not text a caller who opted out', async () => {
    const { seed, organisation } = backend.company;
    seed.add('phone_contacts', {
      id: getPhoneContactId(organisation.id, CALLER_NUMBER),
      number: CALLER_NUMBER,
      opted_out: true,
    });
    await backend.writeSeed();
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.missCall();

    expect(await backend.list('messages')).toEqual([]);
  });

  test('is not returned by the automatic text', async () => {
    await carrier.configureLine({ missed_call_text: 'Sorry we missed you.' });

    await carrier.missCall();

    expect((await carrier.getCall()).returned_at).toBeNull();
  });
});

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
    getCarrierRecordings().set(RECORDING_SID, WAV);

    await reportRecording();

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
