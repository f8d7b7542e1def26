import fc from 'fast-check';
import { phoneNumberSchema } from './fields';
import { formatPhoneNumber, normalizePhoneNumber } from './phone';

const PROPERTY_OPTIONS = { seed: 3035550142, numRuns: 500 };

const nationalNumberParts = fc.tuple(
  fc.constantFrom('212', '303', '416', '512', '800'),
  fc.stringMatching(/^[2-9]\d{2}$/),
  fc.stringMatching(/^\d{4}$/),
);

test.each([
  '3035550142',
  '303-555-0142',
  '303.555.0142',
  '303 555 0142',
  '303/555-0142',
  '(303) 555-0142',
  '(303)555-0142',
  '(303)-555-0142',
  '303 - 555 - 0142',
  '13035550142',
  '1-303-555-0142',
  '1 (303) 555-0142',
  '+13035550142',
  '+ 1 303 555 0142',
  '(+1) 303 555 0142',
  '  303 555 0142 ',
])('normalizePhoneNumber reads the typed number %j', (text) => {
  expect(normalizePhoneNumber(text, 'US')).toBe('+13035550142');
});

test.each([
  ['direction marks', '\u202a+1 (303) 555-0142\u202c'],
  ['non-breaking spaces and hyphens', '(303)\u00a0555\u20110142'],
  ['en dashes', '303–555–0142'],
  ['a zero-width space', '303\u200b5550142'],
  ['full-width digits', '＋１ ３０３ ５５５ ０１４２'],
  ['a tab and a line break', '\t303-555-0142\r\n'],
  ['a tel: link', 'tel:+1-303-555-0142'],
  ['a tel:// link', 'tel://3035550142'],
  ['a label', 'Cell phone: (303) 555-0142'],
  ['a trailing label', '303-555-0142 (mobile)'],
  ['quotes', '“303-555-0142”'],
  ["a spreadsheet's apostrophe", "'+13035550142"],
  ['the period of a sentence', '303-555-0142.'],
])('normalizePhoneNumber reads a number pasted with %s', (_description, text) => {
  expect(normalizePhoneNumber(text, 'US')).toBe('+13035550142');
});

test.each(['303-555-0142 x12', '303-555-0142 ext. 12', '(303) 555-0142, ext 12'])(
  'normalizePhoneNumber drops the extension of %j',
  (text) => {
    expect(normalizePhoneNumber(text, 'US')).toBe('+13035550142');
  },
);

test.each([
  ['+44 20 7946 0958', 'US'],
  ['011 44 20 7946 0958', 'US'],
  ['+44 (0)20 7946 0958', 'US'],
  ['020 7946 0958', 'GB'],
  ['+442079460958', 'ZZ'],
])('normalizePhoneNumber reads the British number %j in region %s', (text, region) => {
  expect(normalizePhoneNumber(text, region)).toBe('+442079460958');
});

test.each([
  ['blank text', ' '],
  ['too few digits', '12345'],
  ['no area code', '555-0142'],
  ['one digit too many', '303-555-01422'],
  ['an unassigned area code', '+15555550142'],
  ['a letter for a digit', '303-555-O142'],
  ['two numbers', '303-555-0142 / 303-555-0143'],
  ['two numbers after a comma', '3035550142, 3035550143'],
  ['a number that a spreadsheet rounded', '3.03555E+09'],
  ['an e-mail address', '3035550142@example.com'],
  ['a megabyte of punctuation', `${'.'.repeat(1_000_000)}1`],
])('normalizePhoneNumber refuses %s', (_description, text) => {
  expect(normalizePhoneNumber(text, 'US')).toBeNull();
});

test('normalizePhoneNumber gives one result for every punctuation of a number', () => {
  const prefixes = fc.constantFrom('', '1', '1-', '+1', '+1 ', 'tel:', '\u202a');
  const separators = fc.constantFrom('', ' ', '-', '.', ' - ', '\u00a0', '–');
  fc.assert(
    fc.property(nationalNumberParts, prefixes, separators, (parts, prefix, separator) => {
      expect(normalizePhoneNumber(prefix + parts.join(separator), 'US')).toBe(
        `+1${parts.join('')}`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('normalizePhoneNumber returns null or a number that commands accept, for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\+?[\d ()-]{7,16}$/));
  fc.assert(
    fc.property(texts, (text) => {
      const number = normalizePhoneNumber(text, 'US');
      expect(phoneNumberSchema.nullable().safeParse(number).success).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3000 },
  );
});

test('normalizePhoneNumber reverses formatPhoneNumber', () => {
  fc.assert(
    fc.property(nationalNumberParts, fc.constantFrom('US', 'CA', 'GB'), (parts, region) => {
      const number = `+1${parts.join('')}`;
      expect(normalizePhoneNumber(formatPhoneNumber(number, region), region)).toBe(number);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['a national number', '+13035550142', '(303) 555-0142'],
  ['a foreign number', '+442079460958', '+44 20 7946 0958'],
  ['a short code', '22395', '22395'],
  ['a sender name', 'ACME', 'ACME'],
])('formatPhoneNumber formats %s', (_description, number, expectedText) => {
  expect(formatPhoneNumber(number, 'US')).toBe(expectedText);
});
