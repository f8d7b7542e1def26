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
