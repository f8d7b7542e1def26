import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const permission = useSyncExternalStore(push.permission.subscribe, push.permission.get);
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('permission.title')}
      message={t('permission.message')}
      className="mx-4 mb-1 mt-3"
      action={{
        label: t(`permission.${permission}`),
        onPress: () => push.requestPermission().catch(showErrorToast),
      }}
    />
  );
}
