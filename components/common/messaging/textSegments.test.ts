import { splitTextSegments } from './textSegments';

test('splitTextSegments leaves closing punctuation out of a link', () => {
  expect(splitTextSegments('See example.com.', [])).toEqual([
    { type: 'plain', start: 0, end: 4 },
    { type: 'link', start: 4, end: 15, url: 'https://example.com' },
    { type: 'plain', start: 15, end: 16 },
  ]);
});

test('splitTextSegments does not link a file URL', () => {
  expect(splitTextSegments('file:///quote.pdf', [])).toEqual([
    { type: 'plain', start: 0, end: 17 },
  ]);
});

test('splitTextSegments does not link text inside a mention', () => {
  expect(splitTextSegments('@Jo acme.com', [{ start: 0, end: 12 }])).toEqual([
    { type: 'mention', start: 0, end: 12 },
  ]);
});
