import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/layout/ScreenFooter';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { ImportIssue } from '@/domain/imports/importIssues';
import { describeIssue } from './issueText';

const SOURCES = [
  { key: 'contacts', icon: 'people', tone: 'info' },
  { key: 'business', icon: 'briefcase', tone: 'accent' },
  { key: 'spreadsheet', icon: 'grid', tone: 'success' },
] as const;

interface ImportIntroProps {
  /** Why the last file could not be read. */
  fileIssue: ImportIssue | undefined;
  readProgress: number | null;
  onChooseFile: () => void;
}

export function ImportIntro({
  fileIssue,
  readProgress,
  onChooseFile,
}: ImportIntroProps): ReactElement {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const isReading = readProgress !== null;
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          isCompact
          illustration="customers"
          title={t('intro.title')}
          message={t('intro.message')}
        />
        <SectionHeader title={t('intro.sourcesTitle')} detail={t('intro.limits')} />
        <RowGroup>
          {SOURCES.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`intro.${key}.title`)}
              subtitle={t(`intro.${key}.subtitle`)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      <ScreenFooter hint={isOnline ? undefined : t('offline')}>
        {fileIssue && (
          <Banner tone="danger" title={t('unreadable')} message={describeIssue(fileIssue)} />
        )}
        <Button
          icon="document-text"
          label={
            isReading ? t('reading', { percent: Math.round(readProgress * 100) }) : t('chooseFile')
          }
          isLoading={isReading}
          onPress={onChooseFile}
        />
      </ScreenFooter>
    </>
  );
}
