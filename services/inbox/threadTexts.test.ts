import { canEditText } from './threadTexts';

test.each([
  ["the user's own text with a photo", { user_id: 'maya', media: [{ id: 'photo' }] }, true],
  ["a teammate's text without attachments", { user_id: 'luis', media: [] }, true],
  ["a teammate's text with a photo", { user_id: 'luis', media: [{ id: 'photo' }] }, false],
])('canEditText for %s', (_title, text, expectedResult) => {
  expect(canEditText(text, 'maya')).toBe(expectedResult);
});
