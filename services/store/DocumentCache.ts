import type { StoredDocument } from '@/domain/collections/defineCollection';
import type { CollectionName, DocumentOf } from '@/domain/documents';

export const MAX_CACHED_DOCUMENT_COUNT = 10_000;

/** Parsed copies of visible rows, so that a query that runs again transfers only ids and parses nothing. */
export class DocumentCache {
  private readonly documentsByCollection = new Map<CollectionName, Map<string, StoredDocument>>();
  private documentCount = 0;

  get<Name extends CollectionName>(collection: Name, id: string): DocumentOf<Name> | undefined {
    return this.documentsByCollection.get(collection)?.get(id) as DocumentOf<Name> | undefined;
  }

  /** A full cache starts again empty. */
  set(collection: CollectionName, document: StoredDocument): void {
    if (this.documentCount >= MAX_CACHED_DOCUMENT_COUNT) this.clear();
    const documentsById = this.documentsByCollection.get(collection) ?? new Map();
    if (!documentsById.has(document.id)) this.documentCount += 1;
    this.documentsByCollection.set(collection, documentsById.set(document.id, document));
  }

  delete(collection: CollectionName, id: string): void {
    if (this.documentsByCollection.get(collection)?.delete(id)) this.documentCount -= 1;
  }

  clear(): void {
    this.documentsByCollection.clear();
    this.documentCount = 0;
  }
}
