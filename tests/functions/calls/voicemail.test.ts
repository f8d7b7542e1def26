import { getObject } from '@/functions/src/storage/objectStorage';
import { RECORDING_SID, RECORDING_WAV, VoiceCarrier } from '@/tests/support/calls/VoiceCarrier';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const carrier = new VoiceCarrier(backend);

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
    carrier.getRecordings().set(RECORDING_SID, RECORDING_WAV);

    await carrier.reportRecording();

    const call = await carrier.getCall();
    expect(call.voicemail_waveform).toEqual([...Array(16).fill(0), ...Array(16).fill(100)]);
    expect(
      RECORDING_WAV.equals(await getObject(backend.server.settings.storage, call.voicemail.url)),
    ).toBe(true);
  });

  test('fault: a recording that the carrier cannot serve yet is copied on a retry', async () => {
    await carrier.reportRecording();
    expect((await carrier.getCall()).status).toBe('missed');

    carrier.getRecordings().set(RECORDING_SID, RECORDING_WAV);
    backend.advanceClock(20_000);
    await backend.runEffects();

    expect((await carrier.getCall()).status).toBe('voicemail');
  });
});

describe('the carrier’s copy of a voicemail', () => {
  beforeEach(() => {
    carrier.getRecordings().set(RECORDING_SID, RECORDING_WAV);
  });

  test('is deleted once ours is stored', async () => {
    await carrier.reportRecording();

    expect(carrier.getRecordings().has(RECORDING_SID)).toBe(false);
  });

  test('fault: is kept when the storage acknowledges an upload that it did not store', async () => {
    backend.standIns.storage.faults.push({ method: 'PUT', result: 200 });

    await carrier.reportRecording();

    expect(carrier.getRecordings().has(RECORDING_SID)).toBe(true);
  });
});
