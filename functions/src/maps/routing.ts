import { z } from 'zod';
import { getLegKey, positionSchema, type Drive, type Leg } from '@/domain/visits/locations';
import type { Settings } from '@/functions/src/settings';
import { fetchMapsJson } from './fetchMapsJson';

const NO_ROUTE_CODES = ['NoRoute', 'NoSegment'];

const routeResponseSchema = z.object({
  code: z.string().optional(),
  routes: z
    .array(
      z.object({
        duration: z.number().min(0),
        geometry: z.object({ coordinates: z.array(positionSchema) }),
      }),
    )
    .default([]),
});

/** Requests one leg in the OSRM route format. Returns null when no road connects its ends. */
export async function fetchDrive(
  settings: NonNullable<Settings['routing']>,
  leg: Leg,
): Promise<Drive | null> {
  // The configured query string is kept, as it can carry an access token.
  const url = new URL(settings.url);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/${getLegKey(leg)}`;
  url.searchParams.set('geometries', 'geojson');

  const { status, body } = await fetchMapsJson(url);
  const { code = '', routes } = routeResponseSchema.parse(body);
  if (NO_ROUTE_CODES.includes(code)) return null;
  const [route] = routes;
  if (code !== 'Ok' || !route) {
    throw new Error(`Routing server returned HTTP ${status} with code "${code}", expected "Ok"`);
  }
  return { duration_min: Math.ceil(route.duration / 60), path: route.geometry.coordinates };
}
