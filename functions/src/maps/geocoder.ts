import { z } from 'zod';
import { positionSchema, type AddressMatch, type Coordinates } from '@/domain/visits/locations';
import type { Settings } from '@/functions/src/settings';
import { fetchMapsJson } from './fetchMapsJson';

const MAX_MATCH_COUNT = 5;
/** The point of a result in any other layer is the centre of a street, a city or a region. */
const PRECISE_LAYERS = ['address', 'venue'];

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: positionSchema }),
      properties: z.object({
        label: z.string(),
        layer: z.string().default('address'),
        match_type: z.string().optional(),
      }),
    }),
  ),
});

type GeocodingSettings = NonNullable<Settings['geocoding']>;

export function autocompleteAddress(
  settings: GeocodingSettings,
  text: string,
  focus: Coordinates | null,
): Promise<AddressMatch[]> {
  return fetchMatches(settings, 'autocomplete', {
    text,
    ...(focus && { 'focus.point.lat': String(focus.lat), 'focus.point.lon': String(focus.lng) }),
  });
}

/** Returns null when `address` has no precise match. */
export async function geocodeAddress(
  settings: GeocodingSettings,
  address: string,
): Promise<Coordinates | null> {
  const [match] = await fetchMatches(settings, 'search', { text: address });
  return match ? { lat: match.lat, lng: match.lng } : null;
}

/** Calls a Pelias `endpoint`, and returns its precise matches without duplicate labels. */
async function fetchMatches(
  { baseUrl, apiKey }: GeocodingSettings,
  endpoint: 'autocomplete' | 'search',
  parameters: Record<string, string>,
): Promise<AddressMatch[]> {
  const url = new URL(`${baseUrl}/v1/${endpoint}?${new URLSearchParams(parameters)}`);
  if (apiKey) url.searchParams.set('api_key', apiKey);
  const { status, body } = await fetchMapsJson(url);
  if (status !== 200) throw new Error(`Geocoder ${endpoint} returned HTTP ${status}, expected 200`);

  return featureCollectionSchema
    .parse(body)
    .features.filter(
      ({ properties }) =>
        properties.match_type !== 'fallback' && PRECISE_LAYERS.includes(properties.layer),
    )
    .map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates;
      return { address: properties.label, lat, lng };
    })
    .filter(
      (match, index, matches) =>
        matches.findIndex(({ address }) => address === match.address) === index,
    )
    .slice(0, MAX_MATCH_COUNT);
}
