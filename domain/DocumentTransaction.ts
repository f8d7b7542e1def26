import type { StoredDocument } from './collections/defineCollection';
import {
  createTombstone,
  getCollection,
  getDocumentPath,
  parseDocument,
  type CollectionDocument,
  type CollectionName,
  type DocumentOf,
  type DocumentReference,
  type FieldsOf,
  type NewFieldsOf,
} from './documents';
import { DomainError, parseInput } from './errors';

export type EqualityFilters = Record<string, unknown>;

/** Where a transaction reads from: SQLite on the phone, Firestore on the server. */
export interface DocumentReader {
  readDocument(reference: DocumentReference): Promise<StoredDocument | null>;
  readMatching(collection: CollectionName, filters: EqualityFilters): Promise<StoredDocument[]>;
}

export interface DocumentWrite extends DocumentReference {
  kind: 'create' | 'update' | 'delete';
  /** The whole document for `create`; otherwise only the changed fields. */
  fields: Record<string, unknown>;
  before: StoredDocument | null;
  after: StoredDocument | null;
}

/**
 * Reads and writes one organisation's documents. Writes are buffered for the caller to commit,
 * and later reads in the same transaction see them.
 */
export class DocumentTransaction {
  /** Every write, in order. */
  readonly writes: DocumentWrite[] = [];
  private readonly documentsByPath = new Map<string, StoredDocument | null>();
  private readonly writtenByPath = new Map<string, CollectionDocument>();

  constructor(
    private readonly reader: DocumentReader,
    readonly orgId: string,
    readonly nowMs: number,
  ) {}

  /** Returns null for a missing or deleted document, and refuses another organisation's id. */
  async get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentOf<Name> | null> {
    const stored = await this.readStored({ collection, id });
    return stored && !stored.deleted ? parseDocument(collection, stored) : null;
  }

  async require<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentOf<Name>> {
    const document = await this.get(collection, id);
    if (!document) throw new DomainError('not_found', `${collection}/${id} does not exist`);
    return document;
  }

  /** Returns the documents whose fields equal `filters`, in no particular order. */
  async find<Name extends CollectionName>(
    collection: Name,
    filters: Partial<FieldsOf<Name>>,
  ): Promise<DocumentOf<Name>[]> {
    const candidatesById = new Map<string, StoredDocument>();
    for (const stored of await this.reader.readMatching(collection, filters)) {
      const path = getDocumentPath({ collection, id: stored.id });
      if (!this.documentsByPath.has(path)) this.documentsByPath.set(path, stored);
      candidatesById.set(stored.id, stored);
    }
    for (const written of this.writtenByPath.values()) {
      if (written.collection === collection)
        candidatesById.set(written.document.id, written.document);
    }
    return [...candidatesById.values()]
      .filter((stored) => !stored.deleted && matchesFilters(stored, filters))
      .map((stored) => parseDocument(collection, stored));
  }

  /** Never overwrites a document; the id of a deleted one can be used again. */
  async create<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: NewFieldsOf<Name>,
  ): Promise<DocumentOf<Name>> {
    const existing = await this.readStored({ collection, id });
    if (existing && !existing.deleted) {
      throw new DomainError('already_exists', `${collection}/${id} already exists`);
    }
    const after = {
      ...parseInput(getCollection(collection).fields, fields),
      id,
      org_id: this.orgId,
      version: existing?.version ?? 0,
      created_at: this.nowMs,
      updated_at: this.nowMs,
      deleted: false,
    };
    this.recordWrite({ collection, id, kind: 'create', fields: after, before: null, after }, after);
    return after as DocumentOf<Name>;
  }

  /** Changes the named fields. A field whose value is `undefined` stays as it is. */
  async update<Name extends CollectionName>(
    collection: Name,
    id: string,
    changes: Partial<FieldsOf<Name>>,
  ): Promise<DocumentOf<Name>> {
    const before = await this.require(collection, id);
    const fields = Object.fromEntries(
      Object.entries(changes).filter(([, value]) => value !== undefined),
    );
    const after = {
      ...before,
      ...parseInput(getCollection(collection).fields, { ...before, ...fields }),
    };
    this.recordWrite({ collection, id, kind: 'update', fields, before, after }, after);
    return after;
  }

  async delete(collection: CollectionName, id: string): Promise<void> {
    const before = await this.require(collection, id);
    this.recordWrite(
      { collection, id, kind: 'delete', fields: {}, before, after: null },
      createTombstone(collection, before),
    );
  }

  /** Returns the path of every document that was read or written. */
  getAccessedPaths(): string[] {
    return [...this.documentsByPath.keys()];
  }

  /** Returns the final state of each written document, as the server stores it at `commitMs`. */
  getDocumentsToCommit(commitMs: number): CollectionDocument[] {
    return [...this.writtenByPath.values()].map(({ collection, document }) => ({
      collection,
      document: { ...document, version: document.version + 1, updated_at: commitMs },
    }));
  }

  /** Returns the document or its tombstone, without validation. */
  async readStored(reference: DocumentReference): Promise<StoredDocument | null> {
    const path = getDocumentPath(reference);
    if (!this.documentsByPath.has(path)) {
      const loaded = await this.reader.readDocument(reference);
      // A concurrent write in this transaction is newer than the loaded document.
      if (!this.documentsByPath.has(path)) this.documentsByPath.set(path, loaded);
    }
    const stored = this.documentsByPath.get(path) ?? null;
    if (stored && stored.org_id !== this.orgId) {
      throw new DomainError('not_found', `${path} is not in organisation ${this.orgId}`);
    }
    return stored;
  }

  private recordWrite(write: DocumentWrite, document: StoredDocument): void {
    const path = getDocumentPath(write);
    this.writes.push(write);
    this.documentsByPath.set(path, document);
    this.writtenByPath.set(path, { collection: write.collection, document });
  }
}

export function matchesFilters(document: StoredDocument, filters: EqualityFilters): boolean {
  return Object.entries(filters).every(([field, value]) => document[field] === value);
}
