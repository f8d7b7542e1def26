import { getCoordinates } from '@/domain/visits/locations';
import { getDocument, queryDocuments } from '@/functions/src/core/documentReads';
import type { Server } from '@/functions/src/core/server';
import type { ServiceArea } from '@/functions/src/maps/geocoder';

/** Firestore orders the query by id, and visit ids are random, so the first visits are a sample. */
const VISIT_SAMPLE_SIZE = 25;

/** Estimates where the organisation works from its visits. Returns null if it has been deleted. */
export async function findServiceArea(server: Server, orgId: string): Promise<ServiceArea | null> {
  const organisation = await getDocument(server, 'organisations', orgId);
  if (!organisation) return null;
  const visits = await queryDocuments(server, 'visits', (query) =>
    query.where('org_id', '==', orgId).limit(VISIT_SAMPLE_SIZE),
  );
  const points = visits
    .flatMap((visit) => getCoordinates(visit) ?? [])
    .sort((left, right) => left.lat - right.lat);
  // One distant job would move the mean, but not the median.
  return { country: organisation.country, focus: points[Math.floor(points.length / 2)] ?? null };
}
