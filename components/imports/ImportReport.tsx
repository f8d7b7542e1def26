import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { SectionedList } from '@/components/common/lists/SectionedList';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { CSV_MIME_TYPE } from '@/domain/imports/csvCells';
import { isDroppedValue, type ImportIssue } from '@/domain/imports/importIssues';
import { i18n } from '@/i18n/i18n';
import { ImportFooter } from './ImportFooter';
import { ImportPreview } from './ImportPreview';
import { ImportStatusCard } from './ImportStatusCard';
import { describeIssue, formatIssueReport } from './issueText';
import type { CustomerFile } from './useCustomerFile';
import { useImportRun } from './useImportRun';

interface ImportReportProps {
  file: CustomerFile;
  onChooseFile: () => void;
}

/** One list serves as the preview, the progress view and the final report. */
export function ImportReport({ file, onChooseFile }: ImportReportProps): ReactElement {
  const { t } = useTranslation('imports');
  const { media } = useServices().devices;
  const run = useImportRun(file);
  const { issues } = run.progress;
  const skippedRows = useMemo(() => issues.filter((issue) => !isDroppedValue(issue)), [issues]);

  const sections = useMemo(() => {
    function shareReport(): void {
      const text = formatIssueReport(issues);
      media
        .shareText({ name: t('report.fileName'), mime: CSV_MIME_TYPE, text })
        .catch(showErrorToast);
    }
    const action = { label: t('shareReport'), onPress: shareReport };
    return [
      { key: 'skipped', title: t('sections.skipped'), items: skippedRows, action },
      {
        key: 'dropped',
        title: t('sections.dropped'),
        items: issues.filter(isDroppedValue),
        action: skippedRows.length === 0 ? action : undefined,
      },
    ];
  }, [issues, media, skippedRows, t]);

  return (
    <>
      <SectionedList
        sections={sections}
        getItemKey={getIssueKey}
        renderItem={renderIssue}
        header={
          <>
            <ImportStatusCard
              file={file}
              run={run}
              skippedCount={skippedRows.length}
              onChooseFile={onChooseFile}
            />
            {run.status === 'preview' && <ImportPreview file={file} />}
          </>
        }
      />
      <ImportFooter run={run} customerCount={file.customers.length} onChooseFile={onChooseFile} />
    </>
  );
}

function getIssueKey({ rowNumber, code, value }: ImportIssue): string {
  return `${rowNumber}/${code}/${value}`;
}

function renderIssue(issue: ImportIssue): ReactElement {
  const { rowNumber, customerName } = issue;
  return (
    <ListRow
      title={i18n.t(customerName ? 'imports:namedRow' : 'imports:row', { rowNumber, customerName })}
      titleLineCount={1}
      subtitle={describeIssue(issue)}
      subtitleLineCount={0}
    />
  );
}
