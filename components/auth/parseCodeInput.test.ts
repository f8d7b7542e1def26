import { parseCodeInput } from './parseCodeInput';

test('a typed digit is appended', () => {
  expect(parseCodeInput('123', '12')).toBe('123');
});

test('a seventh digit is ignored', () => {
  expect(parseCodeInput('1234567', '123456')).toBe('123456');
});

test.each(['', '48', '000000'])('a code pasted after %j replaces it', (previousCode) => {
  expect(parseCodeInput(`${previousCode}482 913`, previousCode)).toBe('482913');
});
