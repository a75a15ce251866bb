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
  // The emulator drops a call or a trigger now and then. A test that needed this is listed as flaky.
  retries: 2,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
