import { z } from 'zod';
import { parseInput } from './errors';

const schema = z
  .object({
    site: z.object({ notes: z.string().max(3) }).nullable(),
    phones: z.array(z.string()).max(1),
    duration_min: z.int().max(480),
  })
  .partial();

test.each([
  ['nested text past its limit', 'too_long', { site: { notes: 'Gate' } }],
  ['a list past its limit', 'too_many', { phones: ['1', '2'] }],
  ['a number past its limit', 'invalid_input', { duration_min: 481 }],
  ['a value of another type', 'invalid_input', { site: 7 }],
])('parseInput refuses %s with %s', (_title, code, input) => {
  expect(() => parseInput(schema, input)).toThrow(expect.objectContaining({ code }));
});
