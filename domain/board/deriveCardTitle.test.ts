import { deriveCardTitle } from './deriveCardTitle';

test.each([
  ['Low water pressure. Wants a quote.', 'Low water pressure'],
  ['\nNew boiler\r\nCall after five', 'New boiler'],
  ['Mrs. Lee needs a 2.5 ton unit', 'Mrs. Lee needs a 2.5 ton unit'],
  ['  ', ''],
])('deriveCardTitle turns %j into %j', (description, expectedTitle) => {
  expect(deriveCardTitle(description)).toBe(expectedTitle);
});

test('deriveCardTitle shortens a long sentence', () => {
  expect(deriveCardTitle('word '.repeat(100)).length).toBeLessThanOrEqual(80);
});
