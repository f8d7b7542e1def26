import { expect } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import type { User } from '@/domain/documents';
import type { Server } from '@/functions/src/core/server';
import { listUserDevices } from '@/functions/src/push/listUserDevices';
import type { Phone } from './Phone';

const MESSAGES_URL = `${readDevAddresses().standInsUrl}/push/messages`;

export async function waitForDevice(server: Server, user: User) {
  await expect.poll(() => listUserDevices(server, [user.id])).not.toEqual([]);
}

/** Waits for an alert to `user` whose body contains `text`, and taps it on their phone. */
export async function tapAlert(user: User, text: string) {
  async function findAlertIndex() {
    const pushes = await (await fetch(MESSAGES_URL)).json();
    return pushes.findLastIndex(
      ({ device, payload }) => device.user_id === user.id && payload.body?.includes(text),
    );
  }
  await expect.poll(findAlertIndex).not.toBe(-1);
  await fetch(`${MESSAGES_URL}/${await findAlertIndex()}/tap`, { method: 'POST' });
}

/** Takes effect at the next restart. */
export function denyNotifications({ page }: Phone) {
  return page.evaluate(() => localStorage.setItem('notification_permission', 'denied'));
}

/** The preview's AppState follows the page's visibility. */
export function setForeground({ page }: Phone, isForeground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
