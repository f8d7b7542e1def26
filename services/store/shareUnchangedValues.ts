/**
 * Returns `next` with every part that equals its counterpart in `previous` replaced by that
 * counterpart, so memoized rows skip rendering. Array items are paired by `id`, or else by index,
 * so a row keeps its identity when the list is reordered.
 */
export function shareUnchangedValues(previous: unknown, next: unknown): unknown {
  if (Array.isArray(previous) && Array.isArray(next)) {
    const previousByKey = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
    const items = next.map((item, index) =>
      shareUnchangedValues(previousByKey.get(getItemKey(item, index)), item),
    );
    const isUnchanged =
      items.length === previous.length && items.every((item, index) => item === previous[index]);
    return isUnchanged ? previous : items;
  }
  if (isPlainObject(previous) && isPlainObject(next)) {
    const entries = Object.entries(next).map(
      ([key, value]) => [key, shareUnchangedValues(previous[key], value)] as const,
    );
    const isUnchanged =
      entries.length === Object.keys(previous).length &&
      entries.every(([key, value]) => key in previous && value === previous[key]);
    return isUnchanged ? previous : Object.fromEntries(entries);
  }
  return next;
}

function getItemKey(item: unknown, index: number): unknown {
  return isPlainObject(item) && 'id' in item ? item.id : index;
}

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return Object.prototype.toString.call(value) === '[object Object]';
}
