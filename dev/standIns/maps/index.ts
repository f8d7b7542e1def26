import { Router, type RequestHandler } from 'express';
import type { StandIn } from '@/dev/standIns/standIn';
import { positionSchema, type AddressMatch } from '@/domain/visits/locations';
import { CITY_CENTRE, findAddresses } from './addressFixture';
import { createRoute } from './routeFixture';

export interface MapsStandIn extends StandIn {
  /** The path and query string of each request, oldest first. */
  requestUrls: string[];
  /** While set, it answers every request, so that a test can make the server fail. */
  overrideHandler: RequestHandler | null;
}

/** A Pelias geocoder and an OSRM router over a small fixture of invented addresses. */
export function createMapsStandIn(): MapsStandIn {
  const router = Router();
  const standIn: MapsStandIn = { router, requestUrls: [], overrideHandler: null };

  router.use((request, response, next) => {
    standIn.requestUrls.push(request.url);
    if (standIn.overrideHandler) standIn.overrideHandler(request, response, next);
    else next();
  });

  router.get('/v1/autocomplete', ({ query }, response) => {
    response.json(createFeatureCollection(findAddresses(String(query.text)), { layer: 'address' }));
  });

  router.get('/v1/search', ({ query }, response) => {
    const matches = findAddresses(String(query.text));
    response.json(
      matches.length > 0
        ? createFeatureCollection(matches, { layer: 'address', match_type: 'exact' })
        : createFeatureCollection([CITY_CENTRE], { layer: 'locality', match_type: 'fallback' }),
    );
  });

  router.get('/route/v1/driving/:positions', ({ params }, response) => {
    const [from, to] = params.positions
      .split(';')
      .map((text) => positionSchema.safeParse(text.split(',').map(Number)).data);
    const route = from && to && createRoute(from, to);
    if (route) response.json({ code: 'Ok', routes: [route] });
    else response.status(400).json({ code: from && to ? 'NoRoute' : 'InvalidQuery' });
  });

  return standIn;
}

export function createFeatureCollection(matches: AddressMatch[], properties: object): object {
  return {
    type: 'FeatureCollection',
    features: matches.map(({ address, lat, lng }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { label: address, ...properties },
    })),
  };
}
