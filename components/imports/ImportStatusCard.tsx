import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ProgressBar } from '@/components/common/indicators/ProgressBar';
import { RowContent } from '@/components/common/lists/RowContent';
import { useColors } from '@/components/common/theme/useColors';
import { TONES, type Tone } from '@/constants/tones';
import type { CustomerFile } from './useCustomerFile';
import type { ImportRun } from './useImportRun';

const STATUS_APPEARANCES = {
  preview: { icon: 'document-text', tone: 'accent' },
  importing: { icon: 'cloud-upload', tone: 'accent' },
  paused: { icon: 'pause', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
} as const;

interface ImportStatusCardProps {
  file: CustomerFile;
  run: ImportRun;
  skippedCount: number;
  onChooseFile: () => void;
}

export function ImportStatusCard({
  file,
  run: { status, progress },
  skippedCount,
  onChooseFile,
}: ImportStatusCardProps): ReactElement {
  const { t } = useTranslation('imports');
  const { sentCount, importedCount } = progress;
  const totalCount = file.customers.length;
  const isPreview = status === 'preview';
  return (
    <SurfaceCard className="gap-3 p-3.5">
      <View className="min-h-11 flex-row items-center gap-3">
        <RowContent
          {...STATUS_APPEARANCES[status]}
          title={file.name}
          subtitle={t(`status.${status}`)}
        />
        {status !== 'importing' && (
          <IconButton
            icon="folder-open-outline"
            label={t('chooseAnotherFile')}
            onPress={onChooseFile}
          />
        )}
      </View>
      {(status === 'importing' || status === 'paused') && (
        <View className="flex-row items-center gap-3">
          <ProgressBar
            progress={sentCount / totalCount}
            label={t('progressLabel')}
            className="flex-1"
          />
          <AppText variant="caption" color="textSecondary">
            {t('progress', { sentCount, totalCount })}
          </AppText>
        </View>
      )}
      <View className="flex-row gap-2.5">
        <CountTile
          tone="success"
          count={isPreview ? totalCount : importedCount}
          label={t(isPreview ? 'counts.ready' : 'counts.imported')}
        />
        <CountTile
          tone="warning"
          count={skippedCount}
          label={t(isPreview ? 'counts.toSkip' : 'counts.skipped')}
        />
      </View>
    </SurfaceCard>
  );
}

interface CountTileProps {
  tone: Tone;
  count: number;
  label: string;
}

function CountTile({ tone, count, label }: CountTileProps): ReactElement {
  const { i18n } = useTranslation();
  const colors = useColors();
  const { foreground, background } = TONES[count === 0 ? 'neutral' : tone];
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      className="flex-1 rounded-input px-3.5 py-2.5"
      style={{ backgroundColor: colors[background] }}
    >
      <AppText variant="titleLarge" color={foreground}>
        {count.toLocaleString(i18n.language)}
      </AppText>
      <AppText variant="footnote" weight="medium" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}
