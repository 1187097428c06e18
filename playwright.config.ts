import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/browser/getChromiumLaunchOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/setUpPreview.ts',
  reporter: 'list',
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 375, height: 667 },
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
});
