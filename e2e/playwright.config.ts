import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { OUTPUT_DIRECTORY } from './support/buildApps.ts';
import {
  createHeadlessShellOptions,
  createLaunchOptions,
} from './support/chromium.ts';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // One more than two cores, because the device tests wait for real timers.
  workers: 3,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: createHeadlessShellOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: 'en-IN',
    // Not IST, so that a time formatted in the device's zone fails its test.
    timezoneId: 'UTC',
    // Animations are slow in software rendering. The student's whole path keeps them.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      // The headless shell has no camera permissions and no notifications.
      name: 'devices',
      testMatch: '**/e2e/{notices,proctoring}/*.spec.ts',
      use: { launchOptions: createLaunchOptions() },
    },
    { name: 'web', testIgnore: '**/e2e/{admin,notices,proctoring}/**' },
    {
      name: 'admin',
      testDir: 'admin',
      use: { viewport: { width: 1280, height: 800 } },
    },
  ],
});
