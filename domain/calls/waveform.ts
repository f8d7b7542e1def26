const LEVEL_COUNT = 32;

/** Returns the loudness of equal slices of `samples`, from 0 to 100 for the loudest slice. */
export function computeWaveform(samples: Float32Array): number[] {
  const sliceLength = samples.length / LEVEL_COUNT;
  const levels = Array.from({ length: LEVEL_COUNT }, (_level, index) =>
    getRootMeanSquare(
      samples.subarray(Math.floor(index * sliceLength), Math.floor((index + 1) * sliceLength)),
    ),
  );
  const maxLevel = Math.max(...levels);
  return levels.map((level) => (maxLevel === 0 ? 0 : Math.round((100 * level) / maxLevel)));
}

function getRootMeanSquare(samples: Float32Array): number {
  if (samples.length === 0) return 0;
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}
