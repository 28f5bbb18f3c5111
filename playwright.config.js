import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  // Real sound runs in real time, and a starved audio thread would fail a good build.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { launchOptions, locale: 'en-US', viewport: { width: 390, height: 844 }, permissions: ['microphone'] },
});
