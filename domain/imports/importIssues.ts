/** Nothing in the file can be imported. */
type FileIssueCode =
  | 'file_too_large'
  | 'not_utf8'
  | 'no_header'
  | 'no_rows'
  | 'too_many_rows'
  | 'ambiguous_column'
  | 'unclosed_quote';

/** The row is skipped. */
type RowIssueCode =
  | 'extra_cells'
  | 'total_row'
  | 'do_not_service'
  | 'no_name'
  | 'no_contact'
  | 'invalid_phone'
  | 'rounded_phone'
  | 'too_long'
  | 'duplicate_row'
  | 'already_customer';

/** The row is imported without `value`. */
const DROPPED_VALUE_CODES = ['phone_dropped', 'email_dropped', 'phone_in_use'] as const;

export type IssueCode = FileIssueCode | RowIssueCode | (typeof DROPPED_VALUE_CODES)[number];

export interface ImportIssue {
  code: IssueCode;
  /** As a spreadsheet numbers its rows. Absent if the issue concerns no single row. */
  rowNumber?: number;
  customerName?: string;
  /** The text that caused the issue; for `duplicate_row`, the number of the earlier row. */
  value?: string;
}

export class CsvFileError extends Error {
  override readonly name = 'CsvFileError';

  constructor(readonly issue: ImportIssue & { code: FileIssueCode }) {
    super(`The file cannot be imported: ${issue.code}`);
  }
}

export function isDroppedValue({ code }: ImportIssue): boolean {
  return DROPPED_VALUE_CODES.some((droppedValueCode) => droppedValueCode === code);
}
