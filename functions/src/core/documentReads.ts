import type { Query } from 'firebase-admin/firestore';
import type { StoredDocument } from '@/domain/collections/defineCollection';
import { parseDocument, type CollectionName, type DocumentOf } from '@/domain/documents';
import type { Server } from './server';

/** Reads outside a transaction, from any organisation. Returns null for a deleted document. */
export async function getDocument<Name extends CollectionName>(
  server: Server,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const snapshot = await server.firestore.collection(collection).doc(id).get();
  const stored = snapshot.data() as StoredDocument | undefined;
  return stored && !stored.deleted ? parseDocument(collection, stored) : null;
}

/** Reads a server-only document outside a transaction. */
export async function getPrivateDocument<Data>(
  server: Server,
  collection: string,
  id: string,
): Promise<Data | null> {
  const snapshot = await server.firestore.collection(collection).doc(id).get();
  return (snapshot.data() ?? null) as Data | null;
}

/** Queries outside a transaction, across organisations unless `buildQuery` filters on `org_id`. */
export async function queryDocuments<Name extends CollectionName>(
  server: Server,
  collection: Name,
  buildQuery: (query: Query) => Query,
): Promise<DocumentOf<Name>[]> {
  const { docs } = await buildQuery(server.firestore.collection(collection)).get();
  return docs
    .map((snapshot) => snapshot.data() as StoredDocument)
    .filter((stored) => !stored.deleted)
    .map((stored) => parseDocument(collection, stored));
}
