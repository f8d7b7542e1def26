import { getDisplayName, getFullName, getShortName } from './memberNames';

const maya = { id: 'maya', name: 'Maya Okafor' };
const team = { user: maya, users: [maya, { id: 'luis', name: 'Luis Herrera' }] };

test.each([
  ['maya', 'Maya Okafor'],
  ['unknown', 'Former teammate'],
])('the full name of user %s is "%s"', (userId, expectedName) => {
  expect(getFullName(userId, team)).toBe(expectedName);
});

test.each([
  ['maya', 'You'],
  ['luis', 'Luis Herrera'],
])('the display name of user %s is "%s"', (userId, expectedName) => {
  expect(getDisplayName(userId, team)).toBe(expectedName);
});

test.each([
  ['maya', 'You'],
  ['luis', 'Luis'],
  ['unknown', 'Former teammate'],
])('the short name of user %s is "%s"', (userId, expectedName) => {
  expect(getShortName(userId, team)).toBe(expectedName);
});
