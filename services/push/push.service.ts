import { parseAlertData } from '@/domain/push/alertPush';
import type { AppServices } from '@/services/appServices';
import type { CallService } from '@/services/calls/call.service';
import { ObservableValue, observeValue, type Observable } from '@/services/common/ObservableValue';
import { logError } from '@/services/common/logError';
import { DeviceRegistrar } from './DeviceRegistrar';
import { mirrorNotifications } from './mirrorNotifications';
import type { NotificationPermission, SystemNotification } from './pushDevices';

export interface PushService {
  /** The id of this phone's device document; null until it is registered. */
  deviceId: Observable<string | null>;
  /** True while every attempt to register the current sign-in has failed. */
  isRegistrationMissing: Observable<boolean>;
  /** Registers this phone again, and rejects if that fails. */
  updateRegistration(): Promise<void>;
  /** Null until it has been read. It is read again on each return to the foreground. */
  permission: Observable<NotificationPermission | null>;
  /** Shows the system prompt, or opens the system settings if the permission is denied. */
  requestPermission(): Promise<void>;
  /** The tapped notification, held until the navigator is ready to open it. */
  pendingTap: ObservableValue<SystemNotification | null>;
  /** The id of the conversation or chat on screen, whose alerts are not presented. */
  visibleThreadId: ObservableValue<string | null>;
}

export function createPushService(services: AppServices, calls: CallService): PushService {
  const { auth, devices } = services;
  const { gateway, notificationCenter } = devices.push;
  const registrar = new DeviceRegistrar(services);
  const permission = new ObservableValue<NotificationPermission | null>(null);
  const pendingTap = new ObservableValue<SystemNotification | null>(null);
  const visibleThreadId = new ObservableValue<string | null>(null);

  gateway.onReceive(async (data) => {
    calls.controller.receiveRingPush(data);
    // Android destroys a runtime that a push started, two seconds after this promise settles.
    await calls.controller.waitUntilIdle();
  });

  notificationCenter.onTap((notification) => pendingTap.set(notification));
  notificationCenter.setForegroundFilter(({ data }) => {
    const alert = parseAlertData(data);
    if (!alert || alert.user_id !== auth.session.get()?.userId) return false;
    return alert.target_id !== visibleThreadId.get();
  });
  mirrorNotifications(services);
  observeValue(devices.isForeground, () => {
    notificationCenter.getPermission().then((value) => permission.set(value), logError);
  });

  return {
    deviceId: registrar.deviceId,
    isRegistrationMissing: registrar.isRegistrationMissing,
    updateRegistration: () => registrar.updateRegistration(),
    permission,
    async requestPermission() {
      if (permission.get() === 'denied') await notificationCenter.openSettings();
      else await notificationCenter.requestPermission();
      permission.set(await notificationCenter.getPermission());
    },
    pendingTap,
    visibleThreadId,
  };
}
