import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  tsconfig: '../../tsconfig.json',
  timeout: 400_000,
  use: { ...baseConfig.use, isPhoneReused: false },
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
