import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { AdminLayout } from '@/components/settings/AdminLayout';
import { LineBasicsSection } from './LineBasicsSection';
import { LineCallsSection } from './LineCallsSection';
import { LineTextsSection } from './LineTextsSection';

export function LineSettingsScreen({ route }: ScreenProps<'LineSettings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { formatPhone } = useFormatters();
  const line = useWorkspace().lines.find(({ id }) => id === route.params.lineId);
  return (
    <AdminLayout
      header={
        <GradientHeader
          title={line?.label ?? t('lines.title')}
          subtitle={line && formatPhone(line.number)}
        />
      }
    >
      {({ memberIdsByLineId }) =>
        line && (
          <>
            <LineBasicsSection line={line} memberIds={memberIdsByLineId[line.id] ?? []} />
            <LineCallsSection line={line} memberIds={memberIdsByLineId[line.id] ?? []} />
            <LineTextsSection line={line} />
          </>
        )
      }
    </AdminLayout>
  );
}
