import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useWorkspace } from '@/components/session/contexts';

interface AdminOnlyLayoutProps {
  title: string;
  children: ReactNode;
}

/** A screen that shows `children` to admins, and an explanation to members. */
export function AdminOnlyLayout({ title, children }: AdminOnlyLayoutProps): ReactElement {
  const { t } = useTranslation('imports');
  const { user } = useWorkspace();
  return (
    <Screen>
      <GradientHeader title={title} />
      {user.role === 'admin' ? (
        children
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration="locked"
            title={t('adminOnly.title')}
            message={t('adminOnly.message')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
