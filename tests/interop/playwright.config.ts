import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from '@/dev/runner/chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results/interop',
  // The third-party servers listen on fixed ports.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
});
