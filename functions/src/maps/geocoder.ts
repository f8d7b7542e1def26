import { z } from 'zod';
import { positionSchema, type AddressMatch, type Coordinates } from '@/domain/visits/locations';
import type { Settings } from '@/functions/src/settings';
import { fetchMapsJson } from './fetchMapsJson';

const MAX_MATCH_COUNT = 5;
const SERVICE_AREA_RADIUS_KM = 100;
/** Closer matches are one site, such as a building and a business in it. */
const SAME_SITE_RADIUS_KM = 0.25;
const KM_PER_DEGREE_LATITUDE = 111;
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

export interface ServiceArea {
  /** ISO 3166 code. */
  country: string;
  /** Null until the organisation has a visit with coordinates. */
  focus: Coordinates | null;
}

export function autocompleteAddress(
  settings: GeocodingSettings,
  text: string,
  focus: Coordinates | null,
): Promise<AddressMatch[]> {
  return fetchMatches(settings, 'autocomplete', { text, ...getFocusParameters(focus) });
}

/** Returns null unless `address` precisely matches exactly one site in the service area. */
export async function geocodeAddress(
  settings: GeocodingSettings,
  address: string,
  { country, focus }: ServiceArea,
): Promise<Coordinates | null> {
  const matches = await fetchMatches(settings, 'search', {
    text: address,
    'boundary.country': country,
    ...getFocusParameters(focus),
  });
  // A focus point only ranks the matches, so distant ones are still returned.
  const [match, ...otherMatches] = matches.filter(
    (candidate) => !focus || getDistanceKm(focus, candidate) <= SERVICE_AREA_RADIUS_KM,
  );
  if (!match) return null;
  const isAmbiguous = otherMatches.some(
    (other) => getDistanceKm(match, other) > SAME_SITE_RADIUS_KM,
  );
  return isAmbiguous ? null : { lat: match.lat, lng: match.lng };
}

function getFocusParameters(focus: Coordinates | null): Record<string, string> {
  if (!focus) return {};
  return { 'focus.point.lat': String(focus.lat), 'focus.point.lon': String(focus.lng) };
}

/** Uses the equirectangular approximation, which is accurate at the scale of a service area. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  const degrees = Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
  return degrees * KM_PER_DEGREE_LATITUDE;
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
