import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import { EMPTY_DETAILS, findSite, listCustomerSites } from '@/domain/customers/customerDetails';
import { addCustomerDetails } from '@/domain/customers/customerWrites';
import type { Customer } from '@/domain/documents';
import { getCoordinates, type SiteLocation } from './locations';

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
