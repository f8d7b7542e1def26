import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useSession } from '@/components/session/contexts';
import { parseAlertData } from '@/domain/push/alertPush';
import { observeValue } from '@/services/common/ObservableValue';
import { UNSENT_TEXT_NOTIFICATION_ID } from '@/services/outbox/unsentTextReminder';
import { useOpenNotification } from './useOpenNotification';
import { useVisibleTargetNotifications } from './useVisibleTargetNotifications';

/** Opens tapped notifications. It mounts once the navigator is ready, and renders nothing. */
export function NotificationRouter(): null {
  const navigation = useNavigation();
  const { push } = useServices();
  const { userId } = useSession();
  const openNotification = useOpenNotification();
  useVisibleTargetNotifications();

  useEffect(
    () =>
      observeValue(push.pendingTap, (tap) => {
        if (!tap) return;
        push.pendingTap.set(null);
        if (tap.id === UNSENT_TEXT_NOTIFICATION_ID) return navigation.navigate('Outbox');
        const alert = parseAlertData(tap.data);
        if (alert?.user_id !== userId || alert.target_id === push.visibleThreadId.get()) return;
        void openNotification(alert);
      }),
    [navigation, openNotification, push, userId],
  );
  return null;
}
