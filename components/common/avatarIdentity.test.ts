import { getInitials } from './avatarIdentity';

test.each([
  ['Dana Whitfield', 'DW'],
  ['  mary jo   van Dyke ', 'MD'],
  ['Élodie', 'É'],
  ['Dana (tenant)', 'DT'],
  ['(303) 555-0142', ''],
])('getInitials(%j) returns %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
