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
  const corrections = inferAddressCorrections(expected.sites, current.sites).filter(
    ({ previous_address }) => findSite(edited.sites, previous_address),
  );
  const rebasedEdit = {
    name: edited.name === expected.name ? current.name : edited.name,
    email: edited.email === expected.email ? current.email : edited.email,
    phones: edited.phones.filter((number) => !wasRemoved('phones', number)),
    sites: applySitesEdit(
      current.sites,
      applyAddressChanges(expected, corrections).sites,
      applyAddressChanges(edited, corrections).sites,
    ),
    aliases: edited.aliases.filter((alias) => !wasRemoved('aliases', alias)),
  };
  return combineDetails(rebasedEdit, {
    name: current.name === expected.name ? '' : current.name,
    email: current.email === expected.email ? null : current.email,
    phones: current.phones.filter((number) => !expected.phones.includes(number)),
    sites: [],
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

/** Sites have no id, so one that replaced exactly one other and has its notes counts as a correction. */
function inferAddressCorrections(previousSites: Site[], sites: Site[]): AddressChange[] {
  const [removed, ...otherRemoved] = excludeSites(previousSites, sites);
  const [added, ...otherAdded] = excludeSites(sites, previousSites);
  const isAmbiguous = otherRemoved.length > 0 || otherAdded.length > 0;
  if (!removed || !added || isAmbiguous || removed.site_notes !== added.site_notes) return [];
  const { address, lat, lng } = added;
  return [{ previous_address: removed.address, location: { address, lat, lng } }];
}

/** An edited site that a teammate has removed is kept for its notes, but as the last one. */
function applySitesEdit(current: Site[], expected: Site[], edited: Site[]): Site[] {
  const sites = [
    ...edited.flatMap((site) =>
      hasEqualSite(expected, site) ? (findSite(current, site.address) ?? []) : site,
    ),
    ...current.filter((site) => !hasEqualSite(expected, site)),
  ];
  const removedSites = excludeSites(expected, current);
  const restoredSites = sites.filter((site) => findSite(removedSites, site.address));
  return [...excludeSites(sites, restoredSites), ...restoredSites];
}

function excludeSites(sites: Site[], excludedSites: Site[]): Site[] {
  return sites.filter((site) => !findSite(excludedSites, site.address));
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
