import fc from 'fast-check';
import { createMatchExcerpt, parseSearchTerms, splitByMatches } from './searchMatches';

function markMatches(text: string, query: string) {
  return createMatchExcerpt(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['🚰 Café Luna', 'CAFE', '🚰 [Café] Luna'],
  ['Cafe\u0301 Luna', 'cafe', '[Cafe\u0301] Luna'],
  ['Ask Søren', 'soren', 'Ask [Søren]'],
  ['Große Straße 12', 'strasse', 'Große [Straße] 12'],
  ['Kjær', 'er', 'Kj[ær]'],
  ['ΟΔΟΣ 12', 'οδος', '[ΟΔΟΣ] 12'],
  ['Call (303) 555-0142', '555.0142', 'Call (303) [555-0142]'],
  ['abc a.*', 'a.*', 'abc [a.*]'],
])('in %j the query %j marks %j', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

test('an excerpt starts at a word shortly before a late match', () => {
  expect(markMatches('We came home on Sunday and found that the heater is leaking', 'leak')).toBe(
    '…that the heater is [leak]ing',
  );
});

test('the segments always join to the original text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (text, query) => {
      const segments = splitByMatches(text + query, parseSearchTerms(query));
      return segments.map((segment) => segment.text).join('') === text + query;
    }),
    { seed: 7 },
  );
});
