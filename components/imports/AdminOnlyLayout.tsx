import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { AdminOnly } from '@/components/session/AdminOnly';

interface AdminOnlyLayoutProps {
  title: string;
  children: ReactNode;
}

/** A screen that shows `children` to admins, and an explanation to members. */
export function AdminOnlyLayout({ title, children }: AdminOnlyLayoutProps): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <AdminOnly title={title} message={t('adminOnly')}>
      <Screen>
        <GradientHeader title={title} />
        {children}
      </Screen>
    </AdminOnly>
  );
}
