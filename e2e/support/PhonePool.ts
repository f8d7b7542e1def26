import { chromium } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import { Phone } from './Phone';

/** Has the app's origin, so opening it keeps the renderer process. */
const IDLE_PATH = '/blank.html';

/** Phones that outlive a test, so that the next one finds the app's code compiled. */
export class PhonePool {
  private readonly idlePhones: Phone[] = [];
  private readonly acquiredPhones: Phone[] = [];

  /** Returns a phone that has no stored data and no other user. */
  async acquirePhone() {
    const phone = this.idlePhones.shift() ?? (await createPhone());
    this.acquiredPhones.push(phone);
    return phone;
  }

  async releasePhones() {
    const phones = this.acquiredPhones.splice(0);
    await Promise.all(phones.map(resetPhone));
    this.idlePhones.unshift(...phones);
  }

  async close() {
    await Promise.all(this.idlePhones.map(({ page }) => page.context().close()));
  }
}

/** Only a persistent context also caches compiled code on disk. */
async function createPhone() {
  const context = await chromium.launchPersistentContext('');
  return new Phone(context.pages()[0]);
}

async function resetPhone(phone: Phone) {
  const { page } = phone;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setOffline(false);
  await page.goto(IDLE_PATH);
  phone.uncaughtErrors.length = 0;
  const session = await page.context().newCDPSession(page);
  const origin = readDevAddresses().previewUrl;
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}
