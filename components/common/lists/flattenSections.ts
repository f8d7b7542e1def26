import { getRowPosition, type RowPosition } from './rowPosition';
import type { SectionHeaderProps } from './SectionHeader';

export interface ListSection<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'header'; key: string; header: Partial<SectionHeaderProps> }
  | { type: 'row'; key: string; item: Item; position: RowPosition };

/** Returns a header entry followed by row entries for each section that has items. */
export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({ key, items, ...header }): ListEntry<Item>[] => {
    if (items.length === 0) return [];
    const rows = items.map((item, index): ListEntry<Item> => ({
      type: 'row',
      key: `row:${key}:${getItemKey(item)}`,
      item,
      position: getRowPosition(index, items.length),
    }));
    return [{ type: 'header', key: `header:${key}`, header }, ...rows];
  });
}
