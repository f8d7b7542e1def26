import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useWorkspace } from './contexts';

interface AdminOnlyProps {
  /** The title and message of the screen that a member sees instead of `children`. */
  title: string;
  message: string;
  children: ReactElement;
}

/** Replaces a screen with an explanation for a member, also when an admin is demoted on it. */
export function AdminOnly({ title, message, children }: AdminOnlyProps): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useWorkspace();
  if (user.role === 'admin') return children;

  return (
    <Screen>
      <GradientHeader title={title} />
      <ScreenScrollView>
        <EmptyState illustration="locked" title={t('admin.restrictedTitle')} message={message} />
      </ScreenScrollView>
    </Screen>
  );
}
