import { groupBy } from '@/domain/groupBy';

export interface DueGroup<Item> {
  /** `overdue`, `undated`, or a `YYYY-MM-DD` day that is not in the past. */
  key: string;
  items: Item[];
}

interface DatedItem {
  due: string | null;
}

export function isOverdue({ due }: DatedItem, today: string): boolean {
  return due !== null && due < today;
}

/** Returns the overdue items, then one group per day, then the undated items. Ties keep their order. */
export function groupByDueDate<Item extends DatedItem>(
  items: Item[],
  today: string,
): DueGroup<Item>[] {
  const itemsByKey = groupBy([...items].sort(compareDueDates), (item) =>
    isOverdue(item, today) ? 'overdue' : (item.due ?? 'undated'),
  );
  return [...itemsByKey].map(([key, groupItems]) => ({ key, items: groupItems }));
}

function compareDueDates(left: DatedItem, right: DatedItem): number {
  if (left.due === null) return right.due === null ? 0 : 1;
  if (right.due === null) return -1;
  return Date.parse(left.due) - Date.parse(right.due);
}
