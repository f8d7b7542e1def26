import { filterMentionCandidates, findMentionQuery, insertMention } from './mentionQuery';

test('findMentionQuery finds a mention after a parenthesis', () => {
  expect(findMentionQuery('Ask (@Lu', 8)).toEqual({ prefix: 'Lu', start: 5, end: 8 });
});

test('findMentionQuery ignores an e-mail address', () => {
  expect(findMentionQuery('dana@lu', 7)).toBeNull();
});

test('filterMentionCandidates matches a last name without its case or accents', () => {
  const candidates = [
    { id: '1', name: 'Luis Núñez' },
    { id: '2', name: 'Manu Kim' },
  ];

  expect(filterMentionCandidates(candidates, 'nu')).toEqual([candidates[0]]);
});

test('insertMention keeps the text after the caret', () => {
  expect(insertMention('Ask @Lu today', { start: 4, end: 7 }, 'Luis Ortega')).toBe(
    'Ask @Luis Ortega today',
  );
});
