import fc from 'fast-check';
import { deriveCardTitle } from './deriveCardTitle';

test.each([
  ['Low water pressure. Wants a quote.', 'Low water pressure'],
  ['\nNew boiler\r\nCall after five', 'New boiler'],
  ['Mrs. Lee needs a 2.5 ton unit', 'Mrs. Lee needs a 2.5 ton unit'],
  ['  ', ''],
])('deriveCardTitle turns %j into %j', (description, expectedTitle) => {
  expect(deriveCardTitle(description)).toBe(expectedTitle);
});

test('deriveCardTitle shortens a long sentence', () => {
  expect(deriveCardTitle('word '.repeat(100)).length).toBeLessThanOrEqual(80);
});

test('any description gives one line of at most 80 characters', () => {
  const description = fc
    .array(fc.string({ unit: 'grapheme', size: 'medium' }))
    .map((lines) => lines.join('\n'));

  fc.assert(
    fc.property(description, (text) => {
      expect(deriveCardTitle(text)).toMatch(/^.{0,80}$/u);
    }),
    { seed: 1 },
  );
});
