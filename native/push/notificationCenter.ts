import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationCenter, SystemNotification } from '@/services/push/pushDevices';

function convertNotification({ request }: Notifications.Notification): SystemNotification {
  return { id: request.identifier, data: request.content.data };
}

export const notificationCenter: NotificationCenter = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  onTap(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // Otherwise a reload of JavaScript would report the same tap again.
      Notifications.clearLastNotificationResponse();
      listener(convertNotification(response.notification));
    }
    Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
  },

  setForegroundFilter(shouldPresent) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isPresented = shouldPresent(convertNotification(notification));
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        };
      },
    });
  },

  async listPresented() {
    return (await Notifications.getPresentedNotificationsAsync()).map(convertNotification);
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  // Android launchers derive the badge from the presented notifications. Setting it to 0 there
  // would cancel all of them, including that of a ringing call.
  async setBadgeCount(count) {
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
};
