import type { Site } from '@/domain/collections/customers';
import { findSite, isSameText, type CustomerDetails } from './customerDetails';
import type { AddressChange } from './customerInput';

/** Adds `other` to `base` and drops nothing: a second name or e-mail address becomes an alias. */
export function combineDetails(base: CustomerDetails, other: CustomerDetails): CustomerDetails {
  const name = base.name || other.name;
  const email = base.email ?? other.email;
  const aliasCandidates = [...base.aliases, other.name, other.email ?? '', ...other.aliases];
  return {
    name,
    email,
    phones: [...new Set([...base.phones, ...other.phones])],
    sites: combineSites([...base.sites, ...other.sites]),
    aliases: aliasCandidates.filter((candidate, index) => {
      const knownValues = ['', name, email ?? '', ...aliasCandidates.slice(0, index)];
      return !knownValues.some((value) => isSameText(value, candidate));
    }),
  };
}

/**
 * Applies a user's edit of `expected` to `current`. Whatever `current` has gained since the user
 * saw it, from a teammate or a merge, is kept beside the edited values.
 */
export function applyDetailsEdit(
  current: CustomerDetails,
  expected: CustomerDetails,
  edited: CustomerDetails,
): CustomerDetails {
  const wasRemoved = (key: 'phones' | 'aliases', value: string): boolean =>
    expected[key].includes(value) && !current[key].includes(value);
  const rebasedEdit = {
    name: edited.name === expected.name ? current.name : edited.name,
    email: edited.email === expected.email ? current.email : edited.email,
    phones: edited.phones.filter((number) => !wasRemoved('phones', number)),
    sites: edited.sites.flatMap((site) =>
      hasEqualSite(expected.sites, site) ? (findSite(current.sites, site.address) ?? []) : site,
    ),
    aliases: edited.aliases.filter((alias) => !wasRemoved('aliases', alias)),
  };
  return combineDetails(rebasedEdit, {
    name: current.name === expected.name ? '' : current.name,
    email: current.email === expected.email ? null : current.email,
    phones: current.phones.filter((number) => !expected.phones.includes(number)),
    sites: current.sites.filter((site) => !hasEqualSite(expected.sites, site)),
    aliases: current.aliases.filter((alias) => !expected.aliases.includes(alias)),
  });
}

/** Gives each changed site its new location, and keeps its notes. */
export function applyAddressChanges(
  details: CustomerDetails,
  changes: AddressChange[],
): CustomerDetails {
  const sites = details.sites.map((site) => ({
    ...site,
    ...findAddressChange(changes, site.address)?.location,
  }));
  return { ...details, sites: combineSites(sites) };
}

export function findAddressChange(
  changes: AddressChange[],
  previousAddress: string,
): AddressChange | undefined {
  return changes.find((change) => isSameText(change.previous_address, previousAddress));
}

/** Ignores coordinates, which the server fills in. */
function hasEqualSite(sites: Site[], { address, site_notes }: Site): boolean {
  return sites.some((site) => site.address === address && site.site_notes === site_notes);
}

/** Returns one site per address, with the notes of all its entries. */
function combineSites(sites: Site[]): Site[] {
  return sites
    .filter((site, index) => !findSite(sites.slice(0, index), site.address))
    .map((site) => {
      const entries = sites.filter(({ address }) => isSameText(address, site.address));
      const { lat, lng } = entries.find((entry) => entry.lat !== null) ?? site;
      const notes = entries.map((entry) => entry.site_notes).reduce(combineNotes);
      return { address: site.address, lat, lng, site_notes: notes };
    });
}

function combineNotes(notes: string, otherNotes: string): string {
  if (notes === '') return otherNotes;
  const lines = notes.split('\n');
  const newLines = otherNotes.split('\n').filter((line) => line !== '' && !lines.includes(line));
  return [...lines, ...newLines].join('\n');
}
