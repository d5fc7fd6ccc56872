const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/browser');

const PORT = Number(process.env.TEST_PORT ?? 8431);

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: '.output/e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Only the offline tests let it copy the whole app.
    serviceWorkers: 'block',
    launchOptions,
  },
  webServer: { command: `sirv dist --dev --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
});
