import type { Site } from '@/domain/collections/customers';
import type { CustomerDetails } from '@/domain/customers/customerDetails';
import { CUSTOMER_LIST_MAX_LENGTH } from '@/domain/customers/customerInput';
import { isScientificNotation, parseEmailCells, parsePhoneCells } from './contactCells';
import { hasSite, joinAddressLines, readSite, type CellReader } from './csvAddresses';
import { cleanCell, unescapeCell } from './csvCells';
import type { CsvColumns } from './csvColumns';
import type { CsvTable } from './csvTable';
import type { ImportIssue } from './importIssues';

/** Google Contacts puts several values in one cell with this between them. */
const VALUE_SEPARATOR = ':::';

export interface CustomerRow {
  details: CustomerDetails;
  /** Jobber writes one row per property; the rows of one client share this key. */
  clientKey: string | null;
  skipIssue: ImportIssue | null;
  droppedValueIssues: ImportIssue[];
}

export function readCustomerRow(
  cells: string[],
  header: CsvTable['header'],
  region: string,
): CustomerRow {
  const { columns } = header;
  const readRawCell: CellReader = (index = -1) => unescapeCell(cells[index]?.trim() ?? '');
  // Porchline's own export holds stored values, which must come back exactly as they were.
  const isOwnExport = readRawCell(columns.porchlineId[0]) !== '';
  const readCleanCell: CellReader = (index) => cleanCell(readRawCell(index));
  const readCell = isOwnExport ? readRawCell : readCleanCell;

  const phoneCells = columns.phone.map((index) => ({
    text: readCleanCell(index),
    label: readCleanCell(columns.phoneLabels.get(index)),
  }));
  const phones = parsePhoneCells(phoneCells, region);
  const emails = parseEmailCells(columns.email.map(readCleanCell).filter(Boolean));
  const [email = null, ...otherEmails] = emails.values;
  const otherNames = [...columns.company, ...columns.aliases].flatMap((index) =>
    readCell(index).split('\n'),
  );
  const name = readName(readCell, columns);
  const details = {
    name,
    email,
    phones: phones.values,
    sites: columns.addresses
      .map((address) => readSite(readCell, address, region))
      .filter((site) => site.address !== ''),
    aliases: [...readContactNames(readCell, columns, name), ...otherNames, ...otherEmails].filter(
      Boolean,
    ),
  };

  function findSkipIssue(): ImportIssue | null {
    const extraCell = cells.slice(header.cells.length).find((cell) => cell.trim() !== '');
    if (extraCell) return { code: 'extra_cells', value: extraCell.trim() };
    if (/^(true|t|yes|y|1|x)$/i.test(readCell(columns.doNotService[0])))
      return { code: 'do_not_service' };
    // The sum of a column of phone numbers can itself be a valid number.
    if (/^(grand |sub)?totals?:?$/i.test(details.name) && !isOwnExport)
      return { code: 'total_row' };
    if (details.phones.length > 0) return null;
    const [value] = phones.invalidTexts;
    if (value)
      return { code: isScientificNotation(value) ? 'rounded_phone' : 'invalid_phone', value };
    if (details.name === '') return { code: 'no_name', value: email ?? undefined };
    return email || details.sites.length > 0 || isOwnExport ? null : { code: 'no_contact' };
  }

  return {
    details: isOwnExport ? details : normalizeDetails(details),
    clientKey: readCell(columns.jobberId[0]).split('_')[0] || null,
    skipIssue: findSkipIssue(),
    droppedValueIssues: [
      ...phones.invalidTexts.map((value) => ({ code: 'phone_dropped' as const, value })),
      ...emails.invalidTexts.map((value) => ({ code: 'email_dropped' as const, value })),
    ],
  };
}

/** Joins the first value that each of `indexLists` has. */
function joinValues(readCell: CellReader, ...indexLists: number[][]): string {
  const values = indexLists.map((indexes) => indexes.map(readCell).find(Boolean));
  return values.filter(Boolean).join(' ');
}

function readName(readCell: CellReader, columns: CsvColumns): string {
  const readFirstValue = (indexes: number[]): string => joinValues(readCell, indexes);
  const { displayName, firstName, middleName, lastName, company, hierarchicalName } = columns;

  const name = readFirstValue(displayName);
  if (name === '')
    return joinValues(readCell, firstName, middleName, lastName) || readFirstValue(company);
  if (name === readFirstValue(hierarchicalName)) return name.replace(/:(?=\S)/g, ' – ');
  // Beside "Surname" and with no "First name", the "Name" column holds the first name.
  const isFirstName = firstName.length === 0 && !name.includes(readFirstValue(lastName));
  return isFirstName ? joinValues(readCell, displayName, lastName) : name;
}

/** Returns the row's names that `name` does not cover, such as a company's contact person. */
function readContactNames(readCell: CellReader, columns: CsvColumns, name: string): string[] {
  const names = [
    ...columns.displayName.map(readCell),
    joinValues(readCell, columns.firstName, columns.lastName),
  ];
  return names.filter((text) => text.split(/[\s:]/).some((word) => !name.includes(word)));
}

/** Puts the name and each address on one line, and removes repeated addresses and names. */
function normalizeDetails({
  name,
  email,
  phones,
  sites,
  aliases,
}: CustomerDetails): CustomerDetails {
  const distinctSites: Site[] = [];
  for (const site of sites) {
    for (const text of site.address.split(VALUE_SEPARATOR, CUSTOMER_LIST_MAX_LENGTH + 1)) {
      const address = joinAddressLines(text);
      if (address !== '' && !hasSite(distinctSites, address))
        distinctSites.push({ ...site, address });
    }
  }
  return {
    name: name.replace(/\s+/g, ' '),
    email,
    phones,
    sites: distinctSites,
    aliases: [...new Set(aliases)].filter((alias) => alias !== name),
  };
}
