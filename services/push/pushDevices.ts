import type { PushTokens } from '@/domain/requests/push';

/** The phone's connection to its push service. */
export interface PushGateway {
  /** Returns this installation's current tokens. It needs no notification permission. */
  register(): Promise<PushTokens>;
  /**
   * Hands the data of each push to `handler`, and keeps a background launch alive until its promise
   * settles. Must be called at entry scope. iOS reports VoIP pushes to CallKit instead.
   */
  onReceive(handler: (data: unknown) => Promise<void>): void;
  onTokenChange(listener: () => void): void;
}

/** `denied` can be changed only in the system settings. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** A pushed or local notification, as the operating system holds it. */
export interface SystemNotification {
  id: string;
  data: unknown;
}

/** The operating system's display of this app's notifications. */
export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (notification: SystemNotification) => void): void;
  /** `shouldPresent` decides on each notification that arrives while the app is in the foreground. */
  setForegroundFilter(shouldPresent: (notification: SystemNotification) => boolean): void;
  listPresented(): Promise<SystemNotification[]>;
  dismiss(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}

export interface PushDevices {
  gateway: PushGateway;
  notificationCenter: NotificationCenter;
}
