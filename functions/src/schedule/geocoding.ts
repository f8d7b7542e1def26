import { z } from 'zod';
import {
  getCustomerDetails,
  getCustomerFields,
  listCustomerSites,
} from '@/domain/customers/customerDetails';
import { idSchema } from '@/domain/fields';
import type { Coordinates, SiteLocation } from '@/domain/visits/locations';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { defineWriteHook, type WriteHookContext } from '@/functions/src/core/writeHooks';
import { geocodeAddress } from '@/functions/src/maps/geocoder';
import { reserveGeocodingRequest } from './geocodingLimit';
import { findServiceArea } from './serviceArea';

/** A transaction with more writes is an import, whose addresses are geocoded when first booked. */
const MAX_INTERACTIVE_WRITE_COUNT = 50;

export const geocodeEffect = defineEffect({
  name: 'geocodeAddress',
  payload: z.object({
    collection: z.enum(['visits', 'customers']),
    id: idSchema,
    address: z.string(),
  }),
  async run({ server, orgId }, { collection, id, address }) {
    const { geocoding } = server.settings;
    if (!geocoding) return;
    const serviceArea = await findServiceArea(server, orgId);
    const coordinates = serviceArea && (await geocodeAddress(geocoding, address, serviceArea));
    if (!coordinates) return;
    const saveCoordinates =
      collection === 'visits' ? saveVisitCoordinates : saveCustomerCoordinates;
    await runSystemTransaction(server, orgId, (transaction) =>
      saveCoordinates(transaction, id, address, coordinates),
    );
  },
});

export const geocodeVisitHook = defineWriteHook('visits', async (context, { before, after }) => {
  if (!context.server.settings.geocoding || !after) return;
  for (const address of listNewTypedAddresses(before ? [before] : [], [after])) {
    await queueGeocoding(context, { collection: 'visits', id: after.id, address });
  }
});

export const geocodeCustomerHook = defineWriteHook(
  'customers',
  async (context, { before, after }) => {
    if (!context.server.settings.geocoding || !after) return;
    if (context.transaction.writes.length > MAX_INTERACTIVE_WRITE_COUNT) return;
    const previousSites = before ? listCustomerSites(before) : [];
    for (const address of listNewTypedAddresses(previousSites, listCustomerSites(after))) {
      await queueGeocoding(context, { collection: 'customers', id: after.id, address });
    }
  },
);

/** Writes that no member caused, such as quote requests, share one rate limit per organisation. */
async function queueGeocoding(
  { transaction, actor }: WriteHookContext,
  payload: z.input<typeof geocodeEffect.payload>,
): Promise<void> {
  const delayMs = await reserveGeocodingRequest(transaction, actor?.id ?? transaction.orgId);
  transaction.recordEffect(geocodeEffect, payload, delayMs);
}

function listNewTypedAddresses(previousSites: SiteLocation[], sites: SiteLocation[]): string[] {
  return sites
    .filter((site) => site.lat === null)
    .map((site) => site.address)
    .filter((address) => !previousSites.some((site) => needsCoordinates(site, address)));
}

/** False once the address has been edited, so a late result never overwrites a newer location. */
function needsCoordinates(site: SiteLocation, address: string): boolean {
  return site.address === address && site.lat === null;
}

async function saveVisitCoordinates(
  transaction: ServerTransaction,
  visitId: string,
  address: string,
  coordinates: Coordinates,
): Promise<void> {
  const visit = await transaction.get('visits', visitId);
  if (!visit || !needsCoordinates(visit, address)) return;
  await transaction.update('visits', visitId, coordinates);
  await saveCustomerCoordinates(transaction, visit.customer_id, address, coordinates);
}

async function saveCustomerCoordinates(
  transaction: ServerTransaction,
  customerId: string,
  address: string,
  coordinates: Coordinates,
): Promise<void> {
  const customer = await transaction.get('customers', customerId);
  const details = customer && getCustomerDetails(customer);
  if (!details?.sites.some((site) => needsCoordinates(site, address))) return;
  const sites = details.sites.map((site) =>
    needsCoordinates(site, address) ? { ...site, ...coordinates } : site,
  );
  await transaction.update('customers', customerId, getCustomerFields({ ...details, sites }));
}
