import DataLoader from 'dataloader';
import type { DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import type { DocumentReader, EqualityFilters } from '@/domain/DocumentTransaction';
import type { StoredDocument } from '@/domain/collections/defineCollection';
import { getDocumentPath, type CollectionName, type DocumentReference } from '@/domain/documents';

/** Reads within one Firestore transaction. Documents that are read concurrently share one request. */
export class FirestoreReader implements DocumentReader {
  private readonly snapshotLoader: DataLoader<string, DocumentSnapshot>;

  constructor(
    private readonly firestore: Firestore,
    private readonly transaction: Transaction,
    private readonly orgId: string,
  ) {
    this.snapshotLoader = new DataLoader(async (paths) =>
      transaction.getAll(...paths.map((path) => firestore.doc(path))),
    );
  }

  async readPath(path: string): Promise<object | null> {
    return (await this.snapshotLoader.load(path)).data() ?? null;
  }

  async readDocument(reference: DocumentReference): Promise<StoredDocument | null> {
    return (await this.readPath(getDocumentPath(reference))) as StoredDocument | null;
  }

  async readMatching(
    collection: CollectionName,
    filters: EqualityFilters,
  ): Promise<StoredDocument[]> {
    const query = buildQuery(this.firestore, collection, { ...filters, org_id: this.orgId });
    const { docs } = await this.transaction.get(query);
    return docs.map((snapshot) => snapshot.data() as StoredDocument);
  }
}

export function buildQuery(
  firestore: Firestore,
  collection: CollectionName,
  filters: EqualityFilters,
): Query {
  let query: Query = firestore.collection(collection);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  return query;
}
