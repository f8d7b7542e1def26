import type { StoredDocument } from '@/domain/collections/defineCollection';
import {
  COLLECTION_NAMES,
  getDocumentPath,
  type CollectionName,
  type DocumentReference,
} from '@/domain/documents';
import { StoreReader } from './StoreReader';
import { rebuildVisibleRows } from './visibleRows';

/** The tables that queries can depend on. */
export const TABLE_NAMES = [
  ...COLLECTION_NAMES,
  'outbox',
  'local_values',
  'page_boundaries',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** Write access to the local store, for the length of one SQLite transaction. */
export class StoreWriter extends StoreReader {
  readonly changedTables = new Set<TableName>();
  private readonly invalidRowsByPath = new Map<string, DocumentReference>();

  /** Stores documents and tombstones from the server, ignoring versions that are already stored. */
  async storeServerDocuments(
    collection: CollectionName,
    documents: StoredDocument[],
  ): Promise<void> {
    if (documents.length === 0) return;
    const changedRows = await this.query<DocumentReference>(
      `INSERT INTO server_documents (collection, id, version, data)
       SELECT ?, value ->> 'id', value ->> 'version', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET version = excluded.version, data = excluded.data
       WHERE excluded.version > version
       RETURNING collection, id`,
      [collection, JSON.stringify(documents)],
    );
    this.invalidateRows(changedRows);
  }

  /** Removes the server documents of `collection` that match the SQL `condition`. */
  async deleteServerDocuments(
    collection: CollectionName,
    condition: string,
    parameter: string,
  ): Promise<void> {
    const deletedRows = await this.query<DocumentReference>(
      `DELETE FROM server_documents WHERE collection = ? AND ${condition} RETURNING collection, id`,
      [collection, parameter],
    );
    this.invalidateRows(deletedRows);
  }

  /** Stores a value that stays on this phone. Null removes it. */
  async setLocalValue(key: string, value: unknown): Promise<void> {
    if (value === null) await this.query('DELETE FROM local_values WHERE key = ?', [key]);
    else await this.query('REPLACE INTO local_values VALUES (?, ?)', [key, JSON.stringify(value)]);
    this.changedTables.add('local_values');
  }

  /** Marks visible rows to be rebuilt before the transaction commits. */
  invalidateRows(references: DocumentReference[]): void {
    for (const reference of references) {
      this.invalidRowsByPath.set(getDocumentPath(reference), reference);
      this.changedTables.add(reference.collection);
    }
  }

  async rebuildInvalidRows(): Promise<void> {
    if (this.invalidRowsByPath.size === 0) return;
    await rebuildVisibleRows(this, this.cache, [...this.invalidRowsByPath.values()]);
    this.invalidRowsByPath.clear();
  }
}
