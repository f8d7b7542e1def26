import { useMemo } from 'react';
import type { ListSection } from '@/components/common/lists/flattenSections';
import { groupBy } from '@/domain/groupBy';
import { getDay } from '@/domain/time';
import { useWorkspace } from './contexts';
import { useFormatters } from './useFormatters';

/** Returns one section for each day. `getInstantMs` must keep its identity between renders. */
export function useDaySections<Item>(
  items: Item[] | undefined,
  getInstantMs: (item: Item) => number,
): ListSection<Item>[] {
  const { timezone } = useWorkspace().organisation;
  const { formatDayLabel } = useFormatters();

  return useMemo(() => {
    const itemsByDay = groupBy(items ?? [], (item) => getDay(getInstantMs(item), timezone));
    return [...itemsByDay].map(([day, dayItems]) => ({
      key: day,
      title: formatDayLabel(day),
      items: dayItems,
    }));
  }, [formatDayLabel, getInstantMs, items, timezone]);
}
