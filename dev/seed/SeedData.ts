import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import {
  parseDocument,
  type CollectionDocument,
  type CollectionName,
  type DocumentOf,
  type NewFieldsOf,
} from '@/domain/documents';

const BATCH_SIZE = 500;

/** A document's fields, with the metadata that a fixture may choose. */
export type SeedFields<Name extends CollectionName> = NewFieldsOf<Name> & {
  id?: string;
  created_at?: number;
  updated_at?: number;
};

/** Builds one organisation's documents in memory, without running commands or write hooks. */
export class SeedData {
  private readonly unwrittenDocuments: CollectionDocument[] = [];

  constructor(readonly orgId: string) {}

  add<Name extends CollectionName>(collection: Name, fields: SeedFields<Name>): DocumentOf<Name> {
    const createdAtMs = fields.created_at ?? Date.now();
    const metadata = {
      id: randomUUID(),
      org_id: this.orgId,
      version: 1,
      created_at: createdAtMs,
      updated_at: Date.now(),
      deleted: false,
    };
    const document = parseDocument(collection, { ...metadata, ...fields });
    this.unwrittenDocuments.push({ collection, document });
    return document;
  }

  /** Returns the documents of `name` that have not been written yet. */
  list<Name extends CollectionName>(name: Name): DocumentOf<Name>[] {
    return this.unwrittenDocuments
      .filter(({ collection }) => collection === name)
      .map(({ document }) => parseDocument(name, document));
  }

  /** Removes and returns the documents added since the last call. */
  takeDocuments(): CollectionDocument[] {
    return this.unwrittenDocuments.splice(0);
  }

  async write(firestore: Firestore): Promise<void> {
    const documents = this.takeDocuments();
    for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
      const batch = firestore.batch();
      for (const { collection, document } of documents.slice(offset, offset + BATCH_SIZE)) {
        batch.set(firestore.collection(collection).doc(document.id), document);
      }
      await batch.commit();
    }
  }
}
