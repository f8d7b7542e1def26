import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/indicators/Spinner';
import { ListRow } from '@/components/common/lists/ListRow';
import { useServices, useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useToday } from '@/components/session/useNow';
import { CSV_MIME_TYPE } from '@/domain/imports/csvCells';
import { EXPORT_QUERIES, type ExportKind } from '@/services/imports/export.queries';

const APPEARANCES = {
  customers: { icon: 'people', tone: 'accent' },
  cards: { icon: 'board', tone: 'info' },
  visits: { icon: 'calendar', tone: 'info' },
} as const;

export function ExportRow({ kind, count }: { kind: ExportKind; count: number }): ReactElement {
  const { t } = useTranslation('imports');
  const { media } = useServices().devices;
  const session = useSession();
  const { organisation } = useWorkspace();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    setIsExporting(true);
    try {
      const text = await session.runQuery(EXPORT_QUERIES[kind], organisation);
      await media.shareText({ name: `${kind}-${today}.csv`, mime: CSV_MIME_TYPE, text });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <ListRow
      {...APPEARANCES[kind]}
      title={t(`export.${kind}.title`)}
      subtitle={t(`export.${kind}.count`, { count })}
      trailing={
        isExporting ? <Spinner /> : count > 0 && <Icon name="share-outline" color="accent" />
      }
      isDisabled={count === 0 || isExporting}
      onPress={shareExport}
    />
  );
}
