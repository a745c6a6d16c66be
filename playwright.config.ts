import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

/** The browser tests drive dist/web, so build it first with `node scripts/buildWeb.mjs`. */
export default defineConfig({
  testDir: 'e2e',
  testMatch: /e2e[\\/][^\\/]+\.test\.ts$/,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure', serviceWorkers: 'block' },
});
