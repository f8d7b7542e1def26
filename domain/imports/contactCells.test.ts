import fc from 'fast-check';
import { parseEmailCells, parsePhoneCells } from './contactCells';

const separator = fc.constantFrom(';', ', ', ' | ', '\n', ' ::: ');

test('parsePhoneCells finds every number of a list, in order', () => {
  const nationalNumbers = fc.uniqueArray(fc.stringMatching(/^30355501\d\d$/), { minLength: 1 });

  fc.assert(
    fc.property(nationalNumbers, separator, (numbers, separatorText) => {
      const { values } = parsePhoneCells([{ text: numbers.join(separatorText), label: '' }], 'US');

      expect(values).toEqual(numbers.map((number) => `+1${number}`));
    }),
    { seed: 1 },
  );
});

test('parseEmailCells finds every address of a list, in order', () => {
  const addresses = fc.uniqueArray(fc.stringMatching(/^[a-z]{1,8}@example\.com$/), {
    minLength: 1,
  });

  fc.assert(
    fc.property(addresses, separator, (emails, separatorText) => {
      expect(parseEmailCells([emails.join(separatorText).toUpperCase()]).values).toEqual(emails);
    }),
    { seed: 1 },
  );
});
