import { defineConfig } from '@playwright/test';
import { readDevAddresses } from './dev/addresses';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './dev/runner/chromium';

const { previewUrl, ports } = readDevAddresses();

/** A test ends before optimized code repays its compilation, but the next one reuses the bytecode. */
const V8_FLAGS = '--js-flags=--no-maglev --no-turbofan --liftoff-only --no-flush-bytecode';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    permissions: ['microphone', 'notifications', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [...CHROMIUM_ARGUMENTS, V8_FLAGS],
    },
  },
  webServer: {
    command: 'tsx dev/runner/servePreviewBuild.ts',
    port: ports.preview,
    reuseExistingServer: true,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
