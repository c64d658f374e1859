// Browser tests: the dev entry's web export in Chromium, against the real server and PostgreSQL.
const os = require('node:os');
const { defineConfig } = require('@playwright/test');
const { launchOptions, PHONE } = require('./support/chromium');

module.exports = defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  globalSetup: './support/global-setup.js',
  fullyParallel: true,
  workers: Math.min(4, Math.ceil(os.availableParallelism() / 2)),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
