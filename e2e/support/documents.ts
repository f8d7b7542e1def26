import type { Company } from '@/dev/seed/company';
import type { CollectionName } from '@/domain/documents';
import { queryDocuments } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';

/** Returns the company's documents on the server. */
export function listDocuments<Name extends CollectionName>(
  server: Server,
  { organisation }: Company,
  collection: Name,
) {
  return queryDocuments(server, collection, (query) =>
    query.where('org_id', '==', organisation.id),
  );
}
