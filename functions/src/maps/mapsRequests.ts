import * as logger from 'firebase-functions/logger';
import { DomainError } from '@/domain/errors';
import { getDrives, suggestAddresses } from '@/domain/requests/maps';
import { MINUTE_MS } from '@/domain/time';
import { getLegKey, type DrivesByLeg } from '@/domain/visits/locations';
import { consumeRateLimit } from '@/functions/src/core/rateLimit';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import { autocompleteAddress } from './geocoder';
import { fetchDrive } from './routing';

export const AUTOCOMPLETE_LIMIT = { name: 'autocomplete', maxCount: 60, windowMs: MINUTE_MS };
export const DRIVES_LIMIT = { name: 'drives', maxCount: 30, windowMs: MINUTE_MS };

export const suggestAddressesHandler = handleRequest(
  suggestAddresses,
  async ({ server, actor }, { text, focus }) => {
    const { geocoding } = server.settings;
    if (!geocoding)
      throw new DomainError('geocoding_not_configured', 'settings.geocoding is not set');
    await consumeRateLimit(server, AUTOCOMPLETE_LIMIT, actor.id);
    try {
      return await autocompleteAddress(geocoding, text, focus);
    } catch (error) {
      logger.warn(`Address autocomplete failed: ${error}`);
      throw new DomainError('geocoding_unavailable', 'The geocoder returned no valid response');
    }
  },
);

export const getDrivesHandler = handleRequest(getDrives, async ({ server, actor }, { legs }) => {
  const { routing } = server.settings;
  if (!routing) throw new DomainError('routing_not_configured', 'settings.routing is not set');
  await consumeRateLimit(server, DRIVES_LIMIT, actor.id);
  const drives: DrivesByLeg = {};
  await Promise.all(
    legs.map(async (leg) => {
      try {
        drives[getLegKey(leg)] = await fetchDrive(routing, leg);
      } catch (error) {
        logger.warn(`Drive time request failed: ${error}`);
      }
    }),
  );
  return drives;
});
