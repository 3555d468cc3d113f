import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/phone';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // A shared machine can stall a page past a timeout. A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: {
    command: 'npx tsx e2e/server.ts',
    // Playwright puts the named group into the environment of the tests.
    wait: { stdout: /Serving (?<app_url>\S+)/ },
    timeout: 900_000,
  },
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
