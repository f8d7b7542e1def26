import { canEditText, mergeOutboxTexts } from './threadTexts';

test.each([
  ["the user's own text with a photo", { user_id: 'maya', media: [{ id: 'photo' }] }, true],
  ["a teammate's text without attachments", { user_id: 'luis', media: [] }, true],
  ["a teammate's text with a photo", { user_id: 'luis', media: [{ id: 'photo' }] }, false],
])('canEditText for %s', (_title, text, expectedResult) => {
  expect(canEditText(text, 'maya')).toBe(expectedResult);
});

test('a keyword precedes the automatic answer that has the same time', () => {
  const messages = [
    { id: 'answer', direction: 'out', created_at: 1000 },
    { id: 'keyword', direction: 'in', created_at: 1000 },
  ];

  expect(mergeOutboxTexts(messages, [], {})).toMatchObject([{ id: 'keyword' }, { id: 'answer' }]);
});
