import { z } from 'zod';
import { idSchema, instantSchema } from '@/domain/fields';

export const metadataSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  /** Incremented by every server write; 0 while the document exists only on this phone. */
  version: z.int().min(0),
  created_at: instantSchema,
  updated_at: instantSchema,
  deleted: z.boolean(),
});

export type DocumentMetadata = z.output<typeof metadataSchema>;

/** A document or tombstone whose content has not been validated. */
export type StoredDocument = DocumentMetadata & Record<string, unknown>;

/** Who may read a collection's documents. firestore.rules enforces the same scopes. */
export type Scope = 'organisation' | 'line' | 'chat' | 'user' | 'members';

/** The field that assigns a document to its scope. */
export const SCOPE_FIELDS = {
  organisation: 'org_id',
  line: 'line_id',
  chat: 'chat_id',
  user: 'user_id',
  members: 'member_ids',
} as const satisfies Record<Scope, string>;

export interface CollectionDefinition<Fields extends z.ZodObject = z.ZodObject> {
  fields: Fields;
  scope: Scope;
  /** The first sync loads only recent documents; older ones load page by page. */
  isWindowed?: boolean;
  /** SQLite indexes, each a list of fields. Queries address a field as `data ->> 'field'`. */
  indexes?: string[][];
  /** Indexes `search_text`, for a list that is searched and ordered by it. */
  hasSearchIndex?: boolean;
  /** Indexes this field with `search_text`, so a search scans in its order and reads no other row. */
  searchOrderField?: string;
  /** Returns the values that fill the table's normalized `search_text` column. */
  getSearchValues?(document: z.output<Fields>): (string | null)[];
}

export function defineCollection<Fields extends z.ZodObject>(
  definition: CollectionDefinition<Fields>,
): CollectionDefinition<Fields> {
  return definition;
}
