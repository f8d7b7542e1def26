import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { useWorkspace } from '@/components/session/contexts';
import { AdminLayout } from './AdminLayout';
import { BoardsSection } from './boards/BoardsSection';
import { CompanySection } from './company/CompanySection';
import { CustomerDataSection } from './company/CustomerDataSection';
import { LinesSection } from './lines/LinesSection';
import { TeamSection } from './team/TeamSection';

export function AdminSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { organisation } = useWorkspace();
  return (
    <AdminLayout header={<GradientHeader title={t('admin.title')} subtitle={organisation.name} />}>
      {({ memberIdsByLineId, boards }) => (
        <>
          <LinesSection memberIdsByLineId={memberIdsByLineId} />
          <TeamSection />
          <BoardsSection boards={boards} />
          <CompanySection />
          <CustomerDataSection />
        </>
      )}
    </AdminLayout>
  );
}
