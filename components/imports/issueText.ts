import { formatCsv } from '@/domain/imports/csvCells';
import { isDroppedValue, type ImportIssue } from '@/domain/imports/importIssues';
import { createExcerpt } from '@/domain/notifications/createExcerpt';
import { i18n } from '@/i18n/i18n';

const VALUE_MAX_LENGTH = 60;

const t = i18n.getFixedT(null, 'imports');

export function describeIssue({ code, rowNumber, value = '' }: ImportIssue): string {
  return t(`issues.${code}`, { rowNumber, value: createExcerpt(value, VALUE_MAX_LENGTH) });
}

export function formatIssueReport(issues: ImportIssue[]): string {
  return formatCsv([
    [t('report.row'), t('report.name'), t('report.result'), t('report.cause')],
    ...issues.map((issue) => [
      issue.rowNumber ?? null,
      issue.customerName ?? null,
      t(isDroppedValue(issue) ? 'report.dropped' : 'report.skipped'),
      describeIssue(issue),
    ]),
  ]);
}
