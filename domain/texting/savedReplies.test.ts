import { fillSavedReply } from './savedReplies';

test('fillSavedReply inserts both first names', () => {
  expect(fillSavedReply('Hi {Customer}, it’s {me}.', 'Dana Whitfield', 'Maya Torres')).toBe(
    'Hi Dana, it’s Maya.',
  );
});

test.each([
  ['Hi {customer}, thanks.', 'Hi, thanks.'],
  ['Thanks, {customer}!', 'Thanks!'],
  ['{customer}, we are outside.', 'we are outside.'],
])('fillSavedReply leaves no gap in %j for an unnamed customer', (body, expectedText) => {
  expect(fillSavedReply(body, '', 'Maya')).toBe(expectedText);
});

test('fillSavedReply inserts a name literally', () => {
  expect(fillSavedReply('Hi {customer}', '$&{me}', 'Maya')).toBe('Hi $&{me}');
});
