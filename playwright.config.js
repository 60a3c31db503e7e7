import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `${process.env.WEB_BUILD ?? 'out/browser'}-tests`,
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
});
