import fc from 'fast-check';
import { parseConsentKeyword } from './consent';

test.each([
  ['Stop', 'opt_out'],
  [' STOP. ', 'opt_out'],
  ['stopall', 'opt_out'],
  ['Opt-out', 'opt_out'],
  ['Cancel', 'opt_out'],
  ['Please stop texting me!', 'opt_out'],
  ['ＳＴＯＰ', 'opt_out'],
  ['START', 'opt_in'],
  ['unstop', 'opt_in'],
  ['Help?', 'help'],
])('parseConsentKeyword reads %j as %s', (body, expectedKeyword) => {
  expect(parseConsentKeyword(body)).toBe(expectedKeyword);
});

test.each(['Stop by at 3', 'Please cancel my visit', 'It won’t stop', 'I need help', 'stop 2', ''])(
  'parseConsentKeyword finds no keyword in %j',
  (body) => {
    expect(parseConsentKeyword(body)).toBeNull();
  },
);

test('an opt-out is recognised in any letter case and surrounding punctuation', () => {
  const keyword = fc.mixedCase(fc.constantFrom('stop', 'unsubscribe', 'quit', 'end', 'opt out'));
  const padding = fc.string({ unit: fc.constantFrom(' ', '\n', '.', '!', '"', '\u200b', '🛑') });

  fc.assert(
    fc.property(padding, keyword, padding, (...parts) => {
      expect(parseConsentKeyword(parts.join(''))).toBe('opt_out');
    }),
    { seed: 1 },
  );
});
