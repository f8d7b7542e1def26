import { TELEPHONE_SAMPLE_RATE, encodeWav } from '@/domain/calls/wav';

export const RINGBACK_SEGMENT_S = 2;

const AMPLITUDE = 0.12;

/** The North American ringback tone, 440 Hz with 480 Hz, as a WAV file. */
export function createRingbackTone(): Buffer {
  const samples = new Float32Array(RINGBACK_SEGMENT_S * TELEPHONE_SAMPLE_RATE).map(
    (_sample, index) => {
      const angle = (2 * Math.PI * index) / TELEPHONE_SAMPLE_RATE;
      return AMPLITUDE * (Math.sin(440 * angle) + Math.sin(480 * angle));
    },
  );
  return Buffer.from(encodeWav({ samples, sampleRate: TELEPHONE_SAMPLE_RATE }));
}
