import fc from 'fast-check';
import { decodeWav, encodeWav } from './wav';
import { computeWaveform } from './waveform';

test('decoding returns the encoded samples', () => {
  fc.assert(
    fc.property(fc.float32Array({ min: -1, max: 1, noNaN: true }), (samples) => {
      const decoded = decodeWav(encodeWav({ samples, sampleRate: 8000 }));
      expect([...decoded.samples]).toEqual([...samples].map((sample) => expect.closeTo(sample, 4)));
    }),
    { seed: 1 },
  );
});

test('a corrupt or truncated file never yields more samples than it holds', () => {
  fc.assert(
    fc.property(fc.nat(43), fc.nat(255), fc.nat(84), (index, value, length) => {
      const bytes = encodeWav({ samples: new Float32Array(20), sampleRate: 8000 });
      bytes[index] = value;
      expect(decodeWav(bytes.subarray(0, length))?.samples.length ?? 0).toBeLessThanOrEqual(20);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('silence has a flat waveform', () => {
  expect(new Set(computeWaveform(new Float32Array(5)))).toEqual(new Set([0]));
});
