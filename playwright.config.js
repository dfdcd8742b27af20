const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 8090;

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    // PREVIEW_URL selects a running dev server instead of the exported preview.
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'dev/screenshots' },
    { name: 'benchmarks', testDir: 'benchmarks', workers: 1, timeout: 900_000 },
  ],
  webServer: process.env.PREVIEW_URL
    ? []
    : { command: `npx expo serve dev/dist --port ${PORT}`, port: PORT },
});
