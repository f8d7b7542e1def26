import Papa from 'papaparse';
import { getHeaderKey, getMappedIndexes, mapColumns, type CsvColumns } from './csvColumns';
import { CsvFileError } from './importIssues';

const CSV_MAX_ROW_COUNT = 50_000;
export const CSV_MAX_SIZE_BYTES = 20 * 1024 * 1024;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 32_000;

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

interface CsvHeader extends CsvRow {
  delimiter: string;
  columns: CsvColumns;
}

export interface CsvTable {
  header: CsvHeader;
  /** The rows below the header that are not blank. */
  rows: CsvRow[];
}

/** Throws `CsvFileError` if `text` is not a readable table of customers. */
export function readCsvTable(text: string): CsvTable {
  if (text.length > CSV_MAX_SIZE_BYTES) throw new CsvFileError({ code: 'file_too_large' });
  if (text.trim() === '') throw new CsvFileError({ code: 'no_rows' });
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);
  assertDistinctNameColumns(header);
  const rows = readRows(normalizedText, header);
  if (rows.length === 0) throw new CsvFileError({ code: 'no_rows' });
  return { header, rows };
}

/**
 * Chooses the row and the delimiter that give the most known columns. Title rows above the header
 * would mislead papaparse's own guess of the delimiter.
 */
function findHeader(text: string): CsvHeader {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return data.map((cells, index) => ({
      delimiter,
      cells,
      rowNumber: index + 1,
      columns: mapColumns(cells),
    }));
  });
  const countColumns = ({ columns }: CsvHeader): number => getMappedIndexes(columns).size;
  const [header] = candidates
    .filter(({ columns }) => columns.phone.length > 0 || listNameIndexes(columns).length > 0)
    .sort((left, right) => countColumns(right) - countColumns(left));
  if (!header) throw new CsvFileError({ code: 'no_header' });
  return header;
}

function listNameIndexes({ displayName, firstName, lastName, company }: CsvColumns): number[] {
  return [...displayName, ...firstName, ...lastName, ...company];
}

/** A customer can have several numbers and addresses, but two "Name" columns are ambiguous. */
function assertDistinctNameColumns({ cells, columns, rowNumber }: CsvHeader): void {
  const nameHeaders = listNameIndexes(columns).map((index) => cells[index] ?? '');
  const keys = nameHeaders.map(getHeaderKey);
  const value = nameHeaders.find((header, index) => keys.indexOf(getHeaderKey(header)) < index);
  if (value) throw new CsvFileError({ code: 'ambiguous_column', rowNumber, value });
}

/** In `Dana, "12 Elm St, Denver"`, papaparse would read the quotes as part of two values. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, 'g'), '$1$2');
}

function readRows(text: string, header: CsvHeader): CsvRow[] {
  const headerText = header.cells.join('').trim();
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, header.delimiter), {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      // An unclosed quote takes in the rows after it, so nothing from here on can be trusted.
      if (errors.length > 0) throw new CsvFileError({ code: 'unclosed_quote', rowNumber });
      const rowText = cells.join('').trim();
      if (rowText !== '' && rowText !== headerText) rows.push({ rowNumber, cells });
      if (rows.length > CSV_MAX_ROW_COUNT) throw new CsvFileError({ code: 'too_many_rows' });
    },
  });
  return rows;
}
