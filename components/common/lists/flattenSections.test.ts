import { flattenSections } from './flattenSections';

test('flattenSections assigns row positions within each section', () => {
  const sections = [
    { key: 'today', items: ['a', 'b', 'c'] },
    { key: 'tomorrow', items: ['d'] },
  ];

  const rows = flattenSections(sections, String).filter(({ type }) => type === 'row');

  expect(rows.map(({ position }) => position)).toEqual(['first', 'middle', 'last', 'only']);
});

test('flattenSections omits the header of an empty section', () => {
  expect(flattenSections([{ key: 'today', title: 'Today', items: [] }], String)).toEqual([]);
});
