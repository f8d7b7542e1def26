import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { buildTestCompany, type Company } from '@/dev/seed/company';
import type { User } from '@/domain/documents';
import type { Server } from '@/functions/src/core/server';
import { createServer } from '@/functions/src/createServer';
import { Phone } from './Phone';
import { PhonePool } from './PhonePool';

interface TestFixtures {
  /** Set it to false for a test that changes more than a phone's data, routes and connectivity. */
  isPhoneReused: boolean;
  /** This test's own company. Whatever is in `company.seed` is written when a phone opens. */
  company: Company;
  /** Opens the app on a new phone, and signs `user` in unless it is null. */
  openPhone(user: User | null, options?: BrowserContextOptions): Promise<Phone>;
}

interface WorkerFixtures {
  /** A server on the emulators' data, for arranging and checking documents. */
  server: Server;
  phonePool: PhonePool;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [({}, provide) => provide(createServer(createDevDependencies())), { scope: 'worker' }],
  phonePool: [
    async ({}, provide) => {
      const pool = new PhonePool();
      await provide(pool);
      await pool.close();
    },
    { scope: 'worker' },
  ],
  isPhoneReused: [true, { option: true }],
  company: ({}, provide) => provide(buildTestCompany()),
  openPhone: async ({ browser, company, isPhoneReused, phonePool, server }, provide) => {
    const phones: Phone[] = [];
    const unpooledPhones: Phone[] = [];
    await provide(async (user, options) => {
      await company.seed.write(server.firestore);
      const isPooled = isPhoneReused && !options;
      const phone = await (isPooled ? phonePool.acquirePhone() : Phone.create(browser, options));
      phones.push(phone);
      if (!isPooled) unpooledPhones.push(phone);
      await phone.page.goto('/');
      if (user) await phone.signIn(user.email);
      return phone;
    });
    const uncaughtErrors = phones.flatMap((phone) => phone.uncaughtErrors);
    for (const { page } of unpooledPhones) await page.context().close();
    await phonePool.releasePhones();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
