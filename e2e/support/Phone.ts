import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { readDevAddresses } from '@/dev/addresses';
import type { DatabaseFault } from '@/dev/preview/databaseFaults';
import { removeAbandonedListeners } from './listenChannels';

const { standInsUrl, ports } = readDevAddresses();

/** One phone: a browser context with its own storage, showing the preview. */
export class Phone {
  readonly uncaughtErrors: Error[] = [];
  private isOffline = false;

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
    removeAbandonedListeners(page);
  }

  static async create(browser: Browser, options: BrowserContextOptions = {}) {
    const context = await browser.newContext(options);
    return new Phone(await context.newPage());
  }

  async requestCode(email: string) {
    await this.page.getByLabel('Work email').fill(email);
    await this.tap('Email me a code');
  }

  /** Signs in and waits for the first sync, after which Home shows its tiles. */
  async signIn(email: string) {
    await this.submitSignIn(email);
    await this.getButton(/^New leads/).waitFor();
  }

  /** Enters the mailed code, and leaves the screen that opens after a first sign-in. */
  async submitSignIn(email: string) {
    await this.requestCode(email);
    await this.page.getByLabel('Six-digit code').waitFor();
    await this.page.getByLabel('Six-digit code').fill(await fetchSignInCode(email));
    await this.page.getByRole('heading', { name: 'Call readiness' }).waitFor();
    await this.tap('Back');
    await this.getTab('Home').waitFor();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Leaves out the screens below the current one, which stay mounted under `aria-hidden`. */
  getText(text: string | RegExp) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposedElements).filter({ visible: true });
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}`) });
  }

  async tap(buttonName: string | RegExp) {
    await this.getButton(buttonName).click();
  }

  async openTab(name: string) {
    await this.getTab(name).click();
  }

  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await this.page.context().setOffline(isOffline);
  }

  async setDatabaseFault(fault: DatabaseFault) {
    await this.page.evaluate((value) => globalThis.setDatabaseFault(value), fault);
  }

  /** Kills the app and launches it at the deep link `path`. An offline phone stays offline. */
  async restart(path = '/') {
    if (!this.isOffline) {
      await this.page.goto(path);
      return;
    }
    // A phone has its code installed, so only the preview's own files are reachable while it loads.
    const context = this.page.context();
    const isBackendUrl = (url: URL) =>
      url.protocol === 'http:' && url.port !== String(ports.preview);
    await context.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
    await this.page.goto('about:blank');
    await context.setOffline(false);
    await this.page.goto(path);
    await expect(
      this.page.getByRole('button').or(this.page.getByRole('tab')).first(),
    ).toBeVisible();
    await context.setOffline(true);
    await context.unroute(isBackendUrl);
  }
}

export async function fetchSignInCode(email: string) {
  const mails = await (await fetch(`${standInsUrl}/mail/messages`)).json();
  return mails
    .find((mail) => mail.to === email && mail.subject.includes('sign-in code'))
    .subject.slice(0, 6);
}
