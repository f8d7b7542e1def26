import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenDefinition } from '@/components/navigation/routes';
import { AdminOnly } from '@/components/session/AdminOnly';

export function restrictToAdmins(screen: ScreenDefinition): ScreenDefinition {
  function RestrictedScreen(props: object): ReactElement {
    const { t } = useTranslation('settings');
    return (
      <AdminOnly title={t('admin.title')} message={t('admin.restrictedMessage')}>
        <screen.component {...props} />
      </AdminOnly>
    );
  }
  return { ...screen, component: RestrictedScreen };
}
