import fc from 'fast-check';
import { z } from 'zod';
import { parseCallerNumber } from './callerId';

test('parseCallerNumber returns an E.164 number or null for any text', () => {
  const sender = fc.oneof(fc.string(), fc.stringMatching(/^\+?\d{0,20}$/));

  fc.assert(
    fc.property(sender, (from) => {
      expect(z.e164().nullable().safeParse(parseCallerNumber(from)).success).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
