import { groupByDueDate } from './dueGroups';

const TODAY = '2027-01-12';

test('groups run from overdue through each day to undated', () => {
  const items = [null, '2027-02-01', TODAY, '2027-01-11', '2027-01-13'].map((due) => ({ due }));

  const keys = groupByDueDate(items, TODAY).map((group) => group.key);

  expect(keys).toEqual(['overdue', TODAY, '2027-01-13', '2027-02-01', 'undated']);
});

test('all past days share the overdue group, oldest first', () => {
  const items = [{ due: '2027-01-11' }, { due: '2026-12-30' }];

  expect(groupByDueDate(items, TODAY)).toEqual([{ key: 'overdue', items: [items[1], items[0]] }]);
});
