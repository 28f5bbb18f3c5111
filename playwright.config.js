import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  // Most of a test is waiting for real sound, but more than two at once would starve it.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions, locale: 'en-US', viewport: { width: 390, height: 844 }, permissions: ['microphone'] },
});
