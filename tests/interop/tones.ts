export const PHONE_TONE_HZ = 1100;
export const CUSTOMER_TONE_HZ = 700;

const SILENCE_AMPLITUDE = 0.02;

/** Returns the frequency of a pure tone to the nearest 100 Hz, or 0 for silence. */
export function measureFrequency(samples: ArrayLike<number>, sampleRate: number) {
  let cycleCount = 0;
  let isPositive = true;
  for (const sample of Array.from(samples)) {
    if (Math.abs(sample) < SILENCE_AMPLITUDE) continue;
    if (sample > 0 && !isPositive) cycleCount += 1;
    isPositive = sample > 0;
  }
  return Math.round((cycleCount * sampleRate) / samples.length / 100) * 100;
}
