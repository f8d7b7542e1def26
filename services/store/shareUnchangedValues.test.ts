import { shareUnchangedValues } from './shareUnchangedValues';

const previous = [
  { id: 'a', text: 'One' },
  { id: 'b', text: 'Two' },
];

test('an equal result keeps its identity', () => {
  expect(
    shareUnchangedValues(
      previous,
      previous.map((row) => ({ ...row })),
    ),
  ).toBe(previous);
});

test('an unchanged row keeps its identity when another row moves above it', () => {
  const next = [
    { id: 'b', text: 'Changed' },
    { id: 'a', text: 'One' },
  ];

  const shared = shareUnchangedValues(previous, next);

  expect(shared).toEqual(next);
  expect(shared[1]).toBe(previous[0]);
});
