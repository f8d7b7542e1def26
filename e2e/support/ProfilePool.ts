import { chromium, type BrowserContext } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';

/** Browser profiles that outlive a test, so that the app's compiled code is cached for the next one. */
export class ProfilePool {
  private readonly idleContexts: BrowserContext[] = [];
  private readonly usedContexts: BrowserContext[] = [];

  /** Returns a page in a profile that has no stored data and no other user. */
  async openPage() {
    const context = this.idleContexts.shift() ?? (await chromium.launchPersistentContext(''));
    this.usedContexts.push(context);
    return context.newPage();
  }

  async releaseProfiles() {
    const contexts = this.usedContexts.splice(0);
    await Promise.all(contexts.map(resetContext));
    this.idleContexts.unshift(...contexts);
  }

  async close() {
    await Promise.all(this.idleContexts.map((context) => context.close()));
  }
}

async function resetContext(context: BrowserContext) {
  const [blankPage, ...appPages] = context.pages();
  for (const page of appPages) await page.close();
  await context.setOffline(false);
  const session = await context.newCDPSession(blankPage);
  const origin = readDevAddresses().previewUrl;
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
}
