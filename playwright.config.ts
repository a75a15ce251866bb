import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './dev/stack/browser';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 240_000,
  // The emulator starts a process for each function's first call.
  expect: { timeout: 40_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
