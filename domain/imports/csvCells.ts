import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** Leading apostrophes match too, which makes the escaping reversible. */
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠\t\r]/;

/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
export function formatCsv(rows: (string | number | null)[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` adds, and the `="…"` with which others force text. */
export function unescapeCell(cell: string): string {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) return cell.slice(1);
  return cell.startsWith('="') ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}

/** Drops invisible characters and repeated spaces, and reads "N/A" and the like as blank. */
export function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const text = cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\P{Cc}\s]/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return /^(#?n\/a|null|none|[-–—?]+)$/i.test(text) ? '' : text;
}
