import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useServices, useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import type { AlertData } from '@/domain/push/alertPush';
import { waitForTarget } from '@/services/notifications/waitForTarget';
import { createTargetAction } from './createTargetAction';

/** Returns a function that opens a notification's target, or says that it is gone, and marks it read. */
export function useOpenNotification(): (notification: AlertData) => Promise<void> {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const session = useSession();
  const { networkType } = useServices().devices;

  return useCallback(
    async (notification) => {
      try {
        const isOnline = networkType.get() !== null;
        const target = await waitForTarget(session, notification, { isOnline });
        if (target) navigation.dispatch(createTargetAction(notification, target));
        else showToast({ message: t(`missingTarget.${notification.target_type}`) });
        await session.outbox.enqueue(markNotificationsRead, {
          notification_id: notification.id,
          seen_at: notification.at,
        });
      } catch (error) {
        showErrorToast(error);
      }
    },
    [navigation, networkType, session, t],
  );
}
