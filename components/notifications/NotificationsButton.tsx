import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { unreadNotificationCountQuery } from '@/services/notifications/notifications.queries';

/** The bell with the unread count, for a GradientHeader's actions. */
export function NotificationsButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { data: unreadCount } = useLocalQuery(unreadNotificationCountQuery);
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      tone="header"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
