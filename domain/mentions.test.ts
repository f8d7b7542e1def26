import fc from 'fast-check';
import { extractMentionIds, findMentionRanges } from './mentions';

const USERS = [
  { id: 'luis', name: 'Luis Ortega' },
  { id: 'dev', name: 'Dev Patel' },
  { id: 'jose', name: 'José O’Neil' },
  { id: 'dan', name: 'Dan' },
  { id: 'dana', name: 'Dana Smith Jr.' },
  { id: 'sam-lee', name: 'Sam Lee' },
  { id: 'sam-leeds', name: 'Sam Leeds' },
  { id: 'ann', name: 'Ann Cole' },
  { id: 'ann-marie', name: 'Ann-Marie Roy' },
];

test.each([
  '@Luis Ortega please call',
  '@luis please call',
  '@LUIS  ORTEGA',
  '@Luis\u00a0Ortega',
  '@LuisOrtega',
  '@luis.ortega',
  '＠Luis',
  'Ask (@Luis Ortega) first',
  '“@Luis”',
  'This is @Luis’s job',
  'Thanks,@Luis!',
  'Done.@Luis',
  'cc:@Luis',
  '👍@Luis👍',
  'First line\n@Luis\nThird line',
  '@\u2068Luis Ortega\u2069',
  '@Luis and again @Luis Ortega',
])('extractMentionIds finds one tag in %j', (body) => {
  expect(extractMentionIds(body, USERS)).toEqual(['luis']);
});

test.each([
  ['an e-mail address', 'Write to orders@dev.com'],
  ['an e-mail address that ends in punctuation', 'Write to orders_@dev.com'],
  ['a link', 'See https://video.example/@luis'],
  ['a longer word', '@Developers'],
  ['"@" used for "at"', 'Meet @ Luis’s van'],
  ['a first name that two users have', '@Sam can you go?'],
  ['a name without "@"', 'Luis Ortega'],
])('extractMentionIds ignores %s', (_description, body) => {
  expect(extractMentionIds(body, USERS)).toEqual([]);
});

test.each([
  ['@Sam Leeds', 'sam-leeds'],
  ['@Sam Lee said so', 'sam-lee'],
  ['@Ann-Marie', 'ann-marie'],
  ['@Ann, Marie called', 'ann'],
  ['@Dan a customer called', 'dan'],
  ["@jose o'neil", 'jose'],
  ['@Jose\u0301', 'jose'],
])('extractMentionIds resolves %j to %s', (body, expectedId) => {
  expect(extractMentionIds(body, USERS)).toEqual([expectedId]);
});

test.each(['@Dev @Luis', '@Dev/@Luis', '@Dev@Luis'])(
  'extractMentionIds keeps the order of %j',
  (body) => {
    expect(extractMentionIds(body, USERS)).toEqual(['dev', 'luis']);
  },
);

test('extractMentionIds tags every user who has the tagged full name', () => {
  const users = [...USERS, { id: 'other-luis', name: 'Luis Ortega' }];

  expect(extractMentionIds('@Luis Ortega', users)).toEqual(['luis', 'other-luis']);
});

test('findMentionRanges covers the "@" and the name without the punctuation after it', () => {
  const body = 'Café: (@Luis Ortega), @Dev.';

  const tags = findMentionRanges(body, USERS).map(({ start, end }) => body.slice(start, end));

  expect(tags).toEqual(['@Luis Ortega', '@Dev']);
});

test('extractMentionIds finds a tag that the composer inserted into any text', () => {
  const text = fc.string({ unit: 'grapheme' }).filter((value) => !/[@＠]/.test(value));
  fc.assert(
    fc.property(text, fc.constantFrom(...USERS), text, (prefix, user, suffix) => {
      expect(extractMentionIds(`${prefix} @${user.name} ${suffix}`, USERS)).toEqual([user.id]);
    }),
    { seed: 5 },
  );
});
