import { defineConfig } from 'playwright/test';
import { chromiumOptions } from '../../dev/chromium.js';

export default defineConfig({
  testMatch: '*.test.js',
  globalSetup: './support/build.js',
  outputDir: '../../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
