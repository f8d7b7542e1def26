import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { QuickAction } from '@/components/common/QuickAction';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { FilePicker } from '@/components/media/useFilePicker';

/** One button for each way to add a file. */
export function FileSourceBar({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation('media');
  return (
    <>
      <SurfaceCard className="flex-row px-1 py-3">
        {picker.options.map(({ source, icon, tone }) => (
          <QuickAction
            key={source}
            label={t(`sources.${source}.shortLabel`)}
            icon={icon}
            tone={tone}
            isDisabled={picker.isPreparing}
            onPress={() => picker.pickFiles(source)}
          />
        ))}
      </SurfaceCard>
      {picker.permissionNotice !== null && (
        <Banner
          tone="warning"
          icon="camera"
          title={picker.permissionNotice}
          action={{ label: t('permissions.settings'), onPress: picker.openSettings }}
        />
      )}
      {picker.isPreparing && (
        <Banner tone="accent" icon="hourglass" title={t('attach.preparing')} />
      )}
    </>
  );
}
