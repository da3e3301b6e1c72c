import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Each new browser would store the whole app. The tests of installing and upgrading allow the worker.
    serviceWorkers: 'block',
  },
});
