import fc from 'fast-check';
import { MAX_MONEY_CENTS, formatMoney, formatMoneyInput, parseMoneyCents } from './money';

const PROPERTY_OPTIONS = { seed: 5 };
const validCents = fc.integer({ min: 0, max: MAX_MONEY_CENTS });

test.each([
  '2850',
  '2,850',
  '$2,850',
  ' $ 2,850.00 ',
  '2850.',
  '2 850',
  '2\u00a0850',
  '2\u202f850,00 €',
  '2.850,00',
  '2’850',
  '2850$',
  'USD 2850',
  'US$2,850',
  '$2,850 USD',
  '2850 dollars',
  '2.85k',
  '$2.85 K',
  '＄２，８５０',
  '\u202a$2,850\u202c\n',
])('parseMoneyCents reads %j as 2,850', (text) => {
  expect(parseMoneyCents(text)).toBe(285_000);
});

test.each([
  ['0', 0],
  ['.5', 50],
  ['$.99', 99],
  ['19.99', 1999],
  ['1.1', 110],
  ['12,50', 1250],
  ['1,234,567.89', 123_456_789],
])('parseMoneyCents reads %j as %i cents', (text, expectedCents) => {
  expect(parseMoneyCents(text)).toBe(expectedCents);
});

test.each([
  ['blank text', ' '],
  ['only a symbol', '$'],
  ['words', 'call me'],
  ['a negative amount', '-50'],
  ['an accounting negative', '($50)'],
  ['a range', '200-300'],
  ['two amounts', '20 30'],
  ['three decimals', '2.850'],
  ['misplaced separators', '1,2,3'],
  ['an exponent', '1e3'],
  ['a billion', '1000000000'],
  ['very long text', '1'.repeat(100_000)],
])('parseMoneyCents rejects %s', (_description, text) => {
  expect(parseMoneyCents(text)).toBeNull();
});

test('parseMoneyCents reverses formatMoney', () => {
  fc.assert(
    fc.property(
      validCents,
      fc.constantFrom('USD', 'CAD', 'AUD', 'EUR', 'GBP'),
      (cents, currency) => {
        expect(parseMoneyCents(formatMoney(cents, currency))).toBe(cents);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('parseMoneyCents reverses formatMoneyInput', () => {
  fc.assert(
    fc.property(validCents, (cents) => {
      expect(parseMoneyCents(formatMoneyInput(cents))).toBe(cents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('formatMoney shows decimals only when they are not zero', () => {
  expect([formatMoney(285_000, 'USD'), formatMoney(285_050, 'USD')]).toEqual([
    '$2,850',
    '$2,850.50',
  ]);
});
