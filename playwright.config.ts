import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildTestApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts only bound a failure, so they allow for a slow machine.
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
