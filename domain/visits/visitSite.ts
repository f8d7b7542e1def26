import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { CommandContext } from '@/domain/commands/defineCommand';
import { findAddressChange } from '@/domain/customers/combineDetails';
import { EMPTY_DETAILS, findSite, listCustomerSites } from '@/domain/customers/customerDetails';
import type { AddressChange } from '@/domain/customers/customerInput';
import { addCustomerDetails } from '@/domain/customers/customerWrites';
import type { Customer } from '@/domain/documents';
import { getCoordinates, type SiteLocation } from './locations';
import { recordVisitEvent } from './visitHistory';

/**
 * Adds `location` to the customer's addresses if it is new, so that it can have site notes.
 * Returns it with the saved address's coordinates if it has none of its own.
 */
export async function saveVisitSite(
  transaction: DocumentTransaction,
  customer: Customer,
  location: SiteLocation,
): Promise<SiteLocation> {
  const savedSite = findSite(listCustomerSites(customer), location.address);
  if (!savedSite) {
    await addCustomerDetails(transaction, customer, {
      ...EMPTY_DETAILS,
      sites: [{ ...location, site_notes: '' }],
    });
  }
  return { ...location, ...(getCoordinates(location) ?? getCoordinates(savedSite)) };
}

/**
 * A visit refers to its site by address, so `changes` cascade to the customer's scheduled visits,
 * whoever owns them. `customer` must already have the new addresses.
 */
export async function updateVisitAddresses(
  context: CommandContext,
  customer: Customer,
  changes: AddressChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { transaction, clientId } = context;
  const filters = { customer_id: customer.id, status: 'scheduled' } as const;
  for (const visit of await transaction.find('visits', filters)) {
    const change = findAddressChange(changes, visit.address);
    if (!change) continue;
    const location = getCustomerLocation(customer, change.location.address);
    await transaction.update('visits', visit.id, location);
    // The event's id derives from `clientId`, and each visit needs its own event.
    const visitContext = { ...context, clientId: `${clientId}_${visit.id}` };
    await recordVisitEvent(visitContext, visit, 'visit_edited', { address: location.address });
  }
}

/** Returns the customer's saved location at `address`, or their first one without `address`. */
export function getCustomerLocation(customer: Customer | null, address?: string): SiteLocation {
  const sites = customer ? listCustomerSites(customer) : [];
  const site = address ? findSite(sites, address) : sites[0];
  return { address: site?.address ?? address ?? '', lat: null, lng: null, ...getCoordinates(site) };
}

/** True when `address` is text that the user entered, and not one of the customer's addresses. */
export function isTypedAddress(customer: Customer | null, address: string): boolean {
  return address.trim() !== '' && !(customer && findSite(listCustomerSites(customer), address));
}
