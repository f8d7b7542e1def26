import { normalizeSearchText } from '@/domain/search';

/** Where a customer's details are in a row. A list holds column indexes, the preferred one first. */
export interface CsvColumns extends Record<keyof typeof HEADER_PATTERNS, number[]> {
  addresses: AddressColumns[];
  /** For a phone column, the index of the column that says "Mobile" or "Fax". */
  phoneLabels: Map<number, number>;
}

export type AddressPart = keyof typeof ADDRESS_PART_PATTERNS;
export type AddressColumns = Partial<Record<AddressPart, number>>;

// Every pattern is tested against a header key: lowercase letters and digits only.
const HEADER_PATTERNS = {
  displayName: [
    /^displayname$/,
    /^(customer|client)(full|display)?(name)?$/,
    /^(full|contact)?name$/,
  ],
  firstName: [/^(customer|client|contact)?(first|given|fore)(name)?$/],
  middleName: [/^(middle|additional)name$/],
  lastName: [/^(customer|client|contact)?(last(name)?|familyname|surname)$/],
  company: [/^(company|business|organi[sz]ation1?)(name)?$/],
  phone: [
    /^(main|mobile|cell|cellular)(phone|tel)?(numbers?|no|s)?\d*$/,
    /^phone(mobile|cell)$/,
    /^(primary|customer|client|contact)?((tele)?phone|tel)(numbers?|no|s)?\d*(value)?$/,
    /^(contact|home|work|business|office|other|alt|alternate|secondary|companymain)(phone(number)?|number)s?\d*$/,
    /^phone(home|work|business|office|other)$/,
  ],
  email: [
    /^(primary|main|customer|client|contact)?email(address(es)?|s)?\d*(value|address)?$/,
    /^(home|work|other|additional|secondary)email(address(es)?|s)?$/,
  ],
  aliases: [/^othernamesandemails$/],
  doNotService: [/^donotservice$/],
  jobberId: [/^jid$/],
  porchlineId: [/^porchlineid$/],
  /** QuickBooks writes a sub-customer as `Parent:Child` in these columns. */
  hierarchicalName: [/^customer(fullname)?$/],
};

const ADDRESS_GROUP_PATTERN =
  /^(otheraddress\d+|address\d+(?=[a-z])|service|property|home|business|work|other|billing|bill|shipping|ship|mailing)?(.*)$/;

const ADDRESS_PART_PATTERNS = {
  formatted: /^(formatted|fulladdress)$/,
  streetNumber: /^(street|house)(number|no)$/,
  street: /^((customer|client|job|site)?address|(address)?street|street(address|name))(line)?1?$/,
  street2: /^((address|street|streetaddress)(line)?2|extendedaddress)$/,
  suite: /^suite(number)?$/,
  unit: /^(unit|apt)(number)?$/,
  poBox: /^(address)?pobox(number)?$/,
  city: /^(address)?(city|town)$/,
  region: /^(address)?(state|region|province|stateprovince)$/,
  postalCode: /^(address)?(zip|postal|post|zippostal)(code)?$/,
  notes: /^sitenotes$/,
};

const CONTINUATION_PARTS: AddressPart[] = [
  'street2',
  'suite',
  'unit',
  'city',
  'region',
  'postalCode',
  'notes',
];

export function mapColumns(headers: string[]): CsvColumns {
  const keys = headers.map(getHeaderKey);
  const roleEntries = Object.entries(HEADER_PATTERNS).map(([role, patterns]) => [
    role,
    patterns.flatMap((pattern) => keys.flatMap((key, index) => (pattern.test(key) ? index : []))),
  ]);
  const roles = Object.fromEntries(roleEntries) as Record<keyof typeof HEADER_PATTERNS, number[]>;
  return {
    ...roles,
    addresses: mapAddressColumns(keys),
    phoneLabels: new Map(roles.phone.map((index) => [index, findLabelIndex(keys, index)])),
  };
}

export function getMappedIndexes({ addresses, phoneLabels, ...roles }: CsvColumns): Set<number> {
  const indexes = [
    ...Object.values(roles).flat(),
    ...addresses.flatMap((address) => Object.values(address)),
    ...phoneLabels.values(),
  ];
  return new Set(indexes.filter((index) => index >= 0));
}

/** "#" after a word reads as "number", so that "Customer #" is not taken for the "Customer" column. */
export function getHeaderKey(header: string): string {
  return normalizeSearchText(header)
    .replace(/([a-z])[ .]?#(?! ?\d)/, '$1number')
    .replace(/\((optional|required)\)|[^a-z0-9]/g, '');
}

/** Returns -1 if the column has no label column, as "Phone 1 - Value" has in "Phone 1 - Label". */
function findLabelIndex(keys: string[], valueIndex: number): number {
  const prefix = keys[valueIndex]?.replace(/value$/, '');
  return keys.findIndex((key) => key === `${prefix}label` || key === `${prefix}type`);
}

/**
 * Groups the columns by their prefix. A repeated header starts another address. A "City" without a
 * street of its own continues the address before it, as in "Service address, City, State, ZIP".
 */
function mapAddressColumns(keys: string[]): AddressColumns[] {
  const addressesByGroup = new Map<string, AddressColumns[]>();
  const parts = Object.keys(ADDRESS_PART_PATTERNS) as AddressPart[];
  let previousAddress: AddressColumns | undefined;
  for (const [index, key] of keys.entries()) {
    const [, group = '', suffix = ''] = ADDRESS_GROUP_PATTERN.exec(key) ?? [];
    const partKey = group.startsWith('otheraddress') ? suffix || 'address' : suffix;
    const part = parts.find((candidate) => ADDRESS_PART_PATTERNS[candidate].test(partKey));
    if (!part) continue;
    const addresses = addressesByGroup.get(group) ?? [];
    const candidates = [...addresses];
    if (previousAddress && group === '' && CONTINUATION_PARTS.includes(part))
      candidates.push(previousAddress);
    const incompleteAddress = candidates.find((candidate) => candidate[part] === undefined);
    const address = incompleteAddress ?? {};
    if (!incompleteAddress) addressesByGroup.set(group, [...addresses, address]);
    address[part] = index;
    previousAddress = address;
  }
  // Visits go to the first address, so a billing address comes last.
  return [...addressesByGroup]
    .sort(([left], [right]) => Number(left.startsWith('bill')) - Number(right.startsWith('bill')))
    .flatMap(([, addresses]) => addresses);
}
