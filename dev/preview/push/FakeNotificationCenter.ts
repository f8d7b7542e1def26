import type { AlertData } from '@/domain/push/alertPush';
import { Emitter } from '@/services/common/Emitter';
import type {
  NotificationCenter,
  NotificationPermission,
  SystemNotification,
} from '@/services/push/pushDevices';

/** Holds in memory what an operating system would display. Its user grants every request. */
export class FakeNotificationCenter implements NotificationCenter {
  badgeCount = 0;
  readonly presentedById = new Map<string, SystemNotification>();
  private readonly taps = new Emitter<SystemNotification>();
  readonly onTap = this.taps.subscribe;
  private shouldPresent: (notification: SystemNotification) => boolean = () => true;

  constructor(public permission: NotificationPermission = 'granted') {}

  presentAlert(data: AlertData): void {
    const notification = { id: data.id, data };
    if (this.shouldPresent(notification)) this.presentedById.set(notification.id, notification);
  }

  tapNotification(notification: SystemNotification): void {
    this.presentedById.delete(notification.id);
    this.taps.emit(notification);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = 'granted';
  }

  async openSettings(): Promise<void> {
    this.permission = 'granted';
  }

  setForegroundFilter(shouldPresent: (notification: SystemNotification) => boolean): void {
    this.shouldPresent = shouldPresent;
  }

  async listPresented(): Promise<SystemNotification[]> {
    return [...this.presentedById.values()];
  }

  async dismiss(id: string): Promise<void> {
    this.presentedById.delete(id);
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }
}
