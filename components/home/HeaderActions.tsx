import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';

/** Search and Notifications, for a tab's header. */
export const HeaderActions = memo(function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        tone="header"
        icon="search"
        label={t('actions.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <NotificationsButton />
    </>
  );
});
