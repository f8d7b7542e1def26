import { CustomerCollector } from './imports/CustomerCollector';
import { getMappedIndexes } from './imports/csvColumns';
import { readCsvTable, type CsvRow, type CsvTable } from './imports/csvTable';
import { CsvFileError, type ImportIssue } from './imports/importIssues';
import { createImportedCustomer, type ImportedCustomer } from './imports/importedCustomer';
import { readCustomerRow } from './imports/readCustomerRow';

const ROWS_PER_STEP = 250;

/** The time at which a report was made, a rule of dashes, or the end of a Markdown block. */
const FOOTER_PATTERN = /\b\d{1,2}:\d{2}\b|^[-=`]{3,}$/;

export interface ParsedCustomerCsv {
  customers: ImportedCustomer[];
  /** In row order. A file that cannot be read has one error and no customers. */
  errors: ImportIssue[];
  /** The row of each of `customers`. */
  rowNumbers: number[];
  /** The headers of the columns that have values and are not imported. */
  ignoredHeaders: string[];
  isReadable: boolean;
}

/** Reads a contact export. Numbers without a country code are read as in `region`. */
export function parseCustomerCsv(text: string, region: string): ParsedCustomerCsv {
  const steps = parseCustomerCsvInSteps(text, region);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Yields the progress from 0 to 1, so that a phone can draw and answer calls between steps. */
export function* parseCustomerCsvInSteps(
  text: string,
  region: string,
): Generator<number, ParsedCustomerCsv> {
  try {
    return yield* collectCustomers(readCsvTable(text), region);
  } catch (error) {
    if (error instanceof CsvFileError) return createUnreadableResult(error.issue);
    throw error;
  }
}

export function createUnreadableResult(issue: ImportIssue): ParsedCustomerCsv {
  return { customers: [], errors: [issue], rowNumbers: [], ignoredHeaders: [], isReadable: false };
}

function* collectCustomers(table: CsvTable, region: string): Generator<number, ParsedCustomerCsv> {
  const collector = new CustomerCollector();
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / table.rows.length;
    if (isFooter(row)) continue;
    collector.addRow(row.rowNumber, readCustomerRow(row.cells, table.header, region));
  }
  return {
    customers: collector.customers.map(({ details }) => createImportedCustomer(details)),
    errors: collector.issues,
    rowNumbers: collector.customers.map(({ rowNumber }) => rowNumber),
    ignoredHeaders: listIgnoredHeaders(table),
    isReadable: true,
  };
}

function isFooter({ cells }: CsvRow): boolean {
  const [value = '', ...otherValues] = cells.filter((cell) => cell.trim() !== '');
  return otherValues.length === 0 && FOOTER_PATTERN.test(value);
}

function listIgnoredHeaders({ header, rows }: CsvTable): string[] {
  const mappedIndexes = getMappedIndexes(header.columns);
  return header.cells
    .map((cell) => cell.trim())
    .filter(
      (name, index) =>
        name !== '' && !mappedIndexes.has(index) && rows.some(({ cells }) => cells[index]?.trim()),
    );
}
