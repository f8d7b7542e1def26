import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenScrollView } from '@/components/common/layout/ScreenScrollView';
import { EmptyState } from '@/components/common/states/EmptyState';
import type { ScreenDefinition } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';

/** Replaces the screen with an explanation for a member, also when an admin is demoted on it. */
export function restrictToAdmins(screen: ScreenDefinition): ScreenDefinition {
  function RestrictedScreen(props: object): ReactElement {
    const { t } = useTranslation('settings');
    const { user } = useWorkspace();
    if (user.role === 'admin') return <screen.component {...props} />;
    return (
      <Screen>
        <GradientHeader title={t('admin.title')} />
        <ScreenScrollView>
          <EmptyState
            illustration="locked"
            title={t('admin.restrictedTitle')}
            message={t('admin.restrictedMessage')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return { ...screen, component: RestrictedScreen };
}
