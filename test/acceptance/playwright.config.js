import { defineConfig } from 'playwright/test';
import { chromiumOptions } from '../../dev/chromium.js';

export default defineConfig({
  globalSetup: './build-app.js',
  outputDir: '../../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  // Screens that refresh by themselves do so every five seconds.
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    screenshot: 'only-on-failure',
  },
});
