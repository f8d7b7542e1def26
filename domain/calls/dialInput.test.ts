import fc from 'fast-check';
import { DIAL_INPUT_MAX_LENGTH, formatDialInput, parsePastedNumber } from './dialInput';

test.each([
  ['\u202a+1 (512) 555-0142\u202c', '5125550142'],
  ['tel:512.555.0142', '5125550142'],
  ['+44 20 7946 0958', '+442079460958'],
  ['555-0142', '5550142'],
  ['2214 Larkmoor Ln', null],
  ['', null],
])('pasting %j dials %j', (text, expectedKeys) => {
  expect(parsePastedNumber(text, 'US')).toBe(expectedKeys);
});

test('any pasted text gives dial keys or nothing', () => {
  const keysPattern = new RegExp(`^\\+?\\d{0,${DIAL_INPUT_MAX_LENGTH}}$`);
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d ()+.-]{0,30}$/));
  fc.assert(
    fc.property(texts, (text) => keysPattern.test(parsePastedNumber(text, 'US') ?? '')),
    { seed: 1 },
  );
});

test('formatting never hides or adds a key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+?\d{0,15}[*#]?$/), (keys) => {
      expect(formatDialInput(keys, 'US').replace(/[ ()-]/g, '')).toBe(keys);
    }),
    { seed: 1, numRuns: 500 },
  );
});
