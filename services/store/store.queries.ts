import type { CollectionName, DocumentOf } from '@/domain/documents';
import { defineQuery, type LocalQuery } from './defineQuery';

export function createDocumentQuery<Name extends CollectionName>(
  collection: Name,
): LocalQuery<string | null, DocumentOf<Name> | null> {
  return {
    name: `document:${collection}`,
    tables: [collection],
    run: async ({ store }, id) => (id === null ? null : store.get(collection, id)),
  };
}

export const localValueQuery = defineQuery({
  name: 'localValue',
  tables: ['local_values'],
  run: ({ store }, key: string) => store.getLocalValue<unknown>(key),
});
