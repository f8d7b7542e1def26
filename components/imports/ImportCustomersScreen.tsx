import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminOnlyLayout } from './AdminOnlyLayout';
import { ImportIntro } from './ImportIntro';
import { ImportReport } from './ImportReport';
import { useCustomerFile } from './useCustomerFile';

export function ImportCustomersScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { file, readProgress, chooseFile } = useCustomerFile();
  return (
    <AdminOnlyLayout title={t('title')}>
      {file?.isReadable ? (
        <ImportReport file={file} onChooseFile={chooseFile} />
      ) : (
        <ImportIntro
          fileIssue={file?.errors[0]}
          readProgress={readProgress}
          onChooseFile={chooseFile}
        />
      )}
    </AdminOnlyLayout>
  );
}
