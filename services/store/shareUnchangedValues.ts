type JsonRecord = Record<string, unknown>;

/**
 * Returns `next` with every part that equals its counterpart in `previous` replaced by that
 * counterpart, so memoized rows skip rendering. Array items are paired by `id`, or else by index,
 * so a row keeps its identity when the list is reordered.
 */
export function shareUnchangedValues(previous: unknown, next: unknown): unknown {
  if (Array.isArray(previous) && Array.isArray(next)) return shareUnchangedItems(previous, next);
  if (isRecord(previous) && isRecord(next)) return shareUnchangedFields(previous, next);
  return next;
}

function shareUnchangedItems(previous: unknown[], next: unknown[]): unknown[] {
  const previousByKey = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const items = next.map((item, index) =>
    shareUnchangedValues(previousByKey.get(getItemKey(item, index)), item),
  );
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

function shareUnchangedFields(previous: JsonRecord, next: JsonRecord): JsonRecord {
  const fields = { ...next };
  const keys = Object.keys(next);
  let isUnchanged = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    if (next[key] !== previous[key]) fields[key] = shareUnchangedValues(previous[key], next[key]);
    isUnchanged &&= key in previous && fields[key] === previous[key];
  }
  return isUnchanged ? previous : fields;
}

function getItemKey(item: unknown, index: number): unknown {
  return isRecord(item) && 'id' in item ? item.id : index;
}

function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value?.constructor === Object;
}
