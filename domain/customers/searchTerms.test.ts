import fc from 'fast-check';
import { formatPhoneNumber } from '@/domain/phone';
import { parseCustomerSearchTerms } from './searchTerms';

test('every part of a formatted number matches the stored number', () => {
  const numbers = fc.stringMatching(/^\+1303[2-9]\d{6}$/);
  fc.assert(
    fc.property(numbers, fc.nat(13), fc.nat(14), (number, startIndex, length) => {
      const text = formatPhoneNumber(number, 'US').slice(startIndex, startIndex + length);
      fc.pre(/\d/.test(text));

      const unmatchedTerms = parseCustomerSearchTerms(text).filter(
        (spellings) => !spellings.some((spelling) => number.includes(spelling)),
      );

      expect(unmatchedTerms).toEqual([]);
    }),
    { seed: 142, numRuns: 500 },
  );
});

test.each(['(303) 555-0142', '303.555.0142', '555-0142', '1 303 555 0142', '+44 20 7946 0958'])(
  'the phone number %s has a single spelling',
  (text) => {
    expect(parseCustomerSearchTerms(text).flat()).toHaveLength(1);
  },
);
