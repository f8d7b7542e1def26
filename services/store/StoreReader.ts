import type { DocumentReader, EqualityFilters } from '@/domain/DocumentTransaction';
import type { CollectionName, DocumentOf, DocumentReference } from '@/domain/documents';
import type { StoredDocument } from '@/domain/collections/defineCollection';
import type { DocumentCache } from './DocumentCache';
import type { SqlDatabase, SqlValue } from './sqlDatabase';

/**
 * Read access to the local store. Each collection has a table `(id, search_text, data)` that holds
 * only visible documents: valid, not deleted, and with the outbox's patches applied. Readers share
 * the returned documents, and must not change them.
 */
export class StoreReader implements DocumentReader {
  constructor(
    private readonly database: SqlDatabase,
    protected readonly cache: DocumentCache,
  ) {}

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.database.query<Row>(sql, parameters);
  }

  /** Runs `sql`, which selects a JSON column named `data`, and returns the parsed values. */
  async queryData<Data>(sql: string, parameters: SqlValue[] = []): Promise<Data[]> {
    const rows = await this.query<{ data: string }>(sql, parameters);
    return rows.map((row) => JSON.parse(row.data) as Data);
  }

  /** `clauses` follows `FROM <collection>`, as in `WHERE data ->> 'card_id' = ? LIMIT 20`. */
  async list<Name extends CollectionName>(
    collection: Name,
    clauses = '',
    parameters: SqlValue[] = [],
  ): Promise<DocumentOf<Name>[]> {
    const rows = await this.query<{ id: string }>(
      `SELECT ${collection}.id FROM ${collection} ${clauses}`,
      parameters,
    );
    const ids = rows.map(({ id }) => id);
    const documentsById = await this.getMany(collection, ids);
    return ids.map((id) => documentsById.get(id)).filter((document) => document !== undefined);
  }

  async count(
    collection: CollectionName,
    clauses = '',
    parameters: SqlValue[] = [],
  ): Promise<number> {
    const [row] = await this.query<{ count: number }>(
      `SELECT count(*) AS count FROM ${collection} ${clauses}`,
      parameters,
    );
    return row?.count ?? 0;
  }

  async get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentOf<Name> | null> {
    return (await this.getMany(collection, [id])).get(id) ?? null;
  }

  /** Returns the documents with `ids`, by id. Null and unknown ids are left out. */
  async getMany<Name extends CollectionName>(
    collection: Name,
    ids: (string | null)[],
  ): Promise<Map<string, DocumentOf<Name>>> {
    const documentsById = new Map<string, DocumentOf<Name>>();
    const uncachedIds: string[] = [];
    for (const id of ids) {
      if (id === null) continue;
      const document = this.cache.get(collection, id);
      if (document) documentsById.set(id, document);
      else uncachedIds.push(id);
    }
    if (uncachedIds.length === 0) return documentsById;

    const documents = await this.queryData<DocumentOf<Name>>(
      `SELECT data FROM ${collection} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(uncachedIds)],
    );
    for (const document of documents) {
      this.cache.set(collection, document);
      documentsById.set(document.id, document);
    }
    return documentsById;
  }

  /** Returns a value that stays on this phone, such as a draft. */
  async getLocalValue<Value>(key: string): Promise<Value | null> {
    const [value] = await this.queryData<Value>('SELECT data FROM local_values WHERE key = ?', [
      key,
    ]);
    return value ?? null;
  }

  readDocument({ collection, id }: DocumentReference): Promise<StoredDocument | null> {
    return this.get(collection, id);
  }

  readMatching(collection: CollectionName, filters: EqualityFilters): Promise<StoredDocument[]> {
    const conditions = Object.keys(filters).map((field) => `AND data ->> '${field}' IS ? ->> '$'`);
    const values = Object.values(filters).map((value) => JSON.stringify(value));
    return this.list(collection, `WHERE true ${conditions.join(' ')}`, values);
  }
}
