import { defineConfig } from '@playwright/test';
import { findTestBrowser } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'tests/browser',
  // Each test runs its own server, database and browser, so more would crowd two cores.
  workers: 2,
  fullyParallel: true,
  // Node runs all of it as it is, so Playwright need not compile it.
  build: { external: ['**/*.js'] },
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Bogota',
    contextOptions: { reducedMotion: 'reduce' },
    // Each would download the whole app again. The test of opening offline allows it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findTestBrowser() },
  },
});
