import {
  createUnreadableResult,
  parseCustomerCsvInSteps,
  type ParsedCustomerCsv,
} from '@/domain/customerCsv';
import type { ImportIssue } from '@/domain/imports/importIssues';
import { IMPORT_BATCH_SIZE, importCustomers } from '@/domain/requests/imports';
import type { ApiClient } from '@/services/api/apiClient';

export interface ImportProgress {
  /** How many of the file's customers the server has processed. */
  sentCount: number;
  importedCount: number;
  /** The parser's and the server's, in row order. */
  issues: ImportIssue[];
}

/** Parses in steps, and lets other work run between them. */
export async function parseCustomerFile(
  bytes: Uint8Array,
  region: string,
  onProgress: (progress: number) => void,
): Promise<ParsedCustomerCsv> {
  const text = decodeUtf8(bytes);
  if (text === null) return createUnreadableResult({ code: 'not_utf8' });
  const steps = parseCustomerCsvInSteps(text, region);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

export function createImportProgress(file: ParsedCustomerCsv): ImportProgress {
  return { sentCount: 0, importedCount: 0, issues: file.errors };
}

/** Sends the customers that follow `progress`. After a failure, the same call can be repeated. */
export async function importNextBatch(
  api: ApiClient,
  file: ParsedCustomerCsv,
  { sentCount, importedCount, issues }: ImportProgress,
): Promise<ImportProgress> {
  const customers = file.customers.slice(sentCount, sentCount + IMPORT_BATCH_SIZE);
  const results = await api.send(importCustomers, { customers });
  const newIssues = results.flatMap(({ is_imported, used_numbers }, index): ImportIssue[] => {
    const row = {
      rowNumber: file.rowNumbers[sentCount + index],
      customerName: customers[index]?.name,
    };
    if (!is_imported) return [{ ...row, code: 'already_customer' }];
    return used_numbers.map((value) => ({ ...row, code: 'phone_in_use', value }));
  });
  return {
    sentCount: sentCount + customers.length,
    importedCount: importedCount + results.filter((result) => result.is_imported).length,
    issues: [...issues, ...newIssues].sort(
      (left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0),
    ),
  };
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
