import { randomUUID } from 'node:crypto';
import { encodeWav } from '@/domain/calls/wav';
import { getPhoneContactId } from '@/domain/collections/customers';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { startOutgoingCall } from '@/domain/requests/calls';
import { DAY_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { getObject } from '@/functions/src/storage/objectStorage';
import { CALLER_NUMBER, VoiceCarrier } from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);

describe('voicemail', () => {
  // One second of silence, then one of sound.
  const samples = new Float32Array(16_000).map((_sample, index) => (index < 8000 ? 0 : 0.5));
  const wav = Buffer.from(encodeWav({ samples, sampleRate: 8000 }));

  async function reportRecording() {
    const [, record] = await carrier.postWebhook('/voice/incoming');
    await carrier.postWebhook(record.attributes.recordingStatusCallback, {
      RecordingUrl: backend.standIns.voice.exchange.getRecordingUrl('CA1'),
      RecordingDuration: '2',
    });
    await backend.runEffects();
  }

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
    backend.standIns.voice.exchange.recordingsByLegId.set('CA1', wav);

    await reportRecording();

    const call = await carrier.getCall();
    expect(call.voicemail_waveform).toEqual([...Array(16).fill(0), ...Array(16).fill(100)]);
    expect(wav.equals(await getObject(backend.server.settings.storage, call.voicemail.url))).toBe(
      true,
    );
  });

  test('fault: a recording that the carrier cannot serve yet is copied on a retry', async () => {
    await reportRecording();
    expect((await carrier.getCall()).status).toBe('missed');

    backend.standIns.voice.exchange.recordingsByLegId.set('CA1', wav);
    backend.advanceClock(20_000);
    await backend.runEffects();

    expect((await carrier.getCall()).status).toBe('voicemail');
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

    await runSystemTransaction(backend.server, luis.org_id, (transaction) =>
      transaction.update('messages', 'message1', { status: 'failed' }),
    );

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
