import { TELEPHONE_SAMPLE_RATE, encodeWav } from '@/domain/calls/wav';
import { computeWaveform } from '@/domain/calls/waveform';
import type { Customer } from '@/domain/documents';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { SampleCompany } from './sampleCompany';
import { uploadSampleFile } from './sampleMedia';
import type { SeedFields } from './SeedData';

const MELODY_HZ = [392, 494, 587, 494, 523, 440, 0, 392, 440, 494, 392, 294, 0];
const NOTES_PER_SECOND = 2;

export async function addSampleCalls(sample: SampleCompany): Promise<void> {
  const { seed, lines, users, customers, nowMs } = sample;

  function addCall(
    customer: Customer | null,
    ageMs: number,
    fields: Partial<SeedFields<'calls'>>,
  ): void {
    seed.add('calls', {
      line_id: lines.service.id,
      customer_id: customer?.id,
      number: customer?.phone,
      direction: 'in',
      status: 'answered',
      started_at: nowMs - ageMs,
      created_at: nowMs - ageMs,
      ...fields,
    });
  }

  addCall(customers.marcus, 13 * MINUTE_MS, {
    line_id: lines.main.id,
    ...(await uploadVoicemail(sample, 24)),
  });
  addCall(customers.dana, 39 * MINUTE_MS, { status: 'missed' });
  addCall(customers.priya, 106 * MINUTE_MS, {
    direction: 'out',
    user_id: users.maya.id,
    duration_s: 184,
  });
  addCall(customers.owen, DAY_MS, {
    line_id: lines.main.id,
    user_id: users.grace.id,
    duration_s: 371,
    note: 'Wants a quote for the guest bathroom too. Best reached after 3.',
  });
  addCall(customers.elena, DAY_MS + 97 * MINUTE_MS, {
    direction: 'out',
    user_id: users.luis.id,
    duration_s: 128,
  });
  addCall(customers.elena, DAY_MS + 2 * HOUR_MS, {
    status: 'missed',
    returned_at: nowMs - DAY_MS - 97 * MINUTE_MS,
    returned_by: users.luis.id,
  });
  addCall(customers.tom, 2 * DAY_MS + 25 * MINUTE_MS, {
    line_id: lines.main.id,
    direction: 'out',
    status: 'unanswered',
    user_id: users.grace.id,
  });
  addCall(null, 3 * DAY_MS + 50 * MINUTE_MS, { user_id: users.dev.id, duration_s: 42 });
}

/** The audio is a synthesized melody, as the sample company has no recorded voices. */
async function uploadVoicemail(
  sample: SampleCompany,
  durationSeconds: number,
): Promise<Partial<SeedFields<'calls'>>> {
  const samples = new Float32Array(durationSeconds * TELEPHONE_SAMPLE_RATE).map(
    (_sample, index) => {
      const seconds = index / TELEPHONE_SAMPLE_RATE;
      const notePosition = seconds * NOTES_PER_SECOND;
      const frequencyHz = MELODY_HZ[Math.floor(notePosition) % MELODY_HZ.length] ?? 0;
      const envelope =
        Math.abs(Math.sin(Math.PI * notePosition)) * (0.2 + 0.12 * Math.sin(seconds * 1.9));
      return envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
    },
  );
  const voicemail = await uploadSampleFile(sample, {
    type: 'audio',
    name: 'Voicemail.wav',
    mime: 'audio/wav',
    bytes: encodeWav({ samples, sampleRate: TELEPHONE_SAMPLE_RATE }),
    duration_ms: durationSeconds * SECOND_MS,
  });
  return { status: 'voicemail', voicemail, voicemail_waveform: computeWaveform(samples) };
}
