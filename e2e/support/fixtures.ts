import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { buildTestCompany, type Company } from '@/dev/seed/company';
import type { User } from '@/domain/documents';
import type { Server } from '@/functions/src/core/server';
import { createServer } from '@/functions/src/createServer';
import { Phone } from './Phone';
import { ProfilePool } from './ProfilePool';

interface TestFixtures {
  /** Set it to false for a test that changes a phone's clock or permissions, which outlive the page. */
  isProfileReused: boolean;
  /** This test's own company. Whatever is in `company.seed` is written when a phone opens. */
  company: Company;
  /** Opens the app on a new phone, and signs `user` in unless it is null. */
  openPhone(user: User | null, options?: BrowserContextOptions): Promise<Phone>;
}

interface WorkerFixtures {
  /** A server on the emulators' data, for arranging and checking documents. */
  server: Server;
  profilePool: ProfilePool;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [({}, provide) => provide(createServer(createDevDependencies())), { scope: 'worker' }],
  profilePool: [
    async ({}, provide) => {
      const pool = new ProfilePool();
      await provide(pool);
      await pool.close();
    },
    { scope: 'worker' },
  ],
  isProfileReused: [true, { option: true }],
  company: ({}, provide) => provide(buildTestCompany()),
  openPhone: async ({ browser, company, isProfileReused, profilePool, server }, provide) => {
    const phones: Phone[] = [];
    await provide(async (user, options) => {
      await company.seed.write(server.firestore);
      const phone = new Phone(
        await (isProfileReused && !options ? profilePool.openPage() : browser.newPage(options)),
      );
      phones.push(phone);
      await phone.page.goto('/');
      if (user) await phone.signIn(user.email);
      return phone;
    });
    for (const phone of phones) await phone.page.close();
    await profilePool.releaseProfiles();
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },
});

export { expect };
