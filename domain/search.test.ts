import fc from 'fast-check';
import { normalizeSearchText } from './search';

test('normalizeSearchText gives composed and decomposed text the same result', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeSearchText(text.normalize('NFC'))).toBe(
        normalizeSearchText(text.normalize('NFD')),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['Đặng', 'dang'],
  ['Łukasz', 'lukasz'],
  ['Søren', 'soren'],
  ['Yıldız', 'yildiz'],
  ['Straße', 'strasse'],
  ['Kjær', 'kjaer'],
])('normalizeSearchText folds %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
