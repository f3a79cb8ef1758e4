const { defineConfig } = require('@playwright/test');

const { chromiumPath } = require('./test/support/chromium');

const port = 8173;

module.exports = defineConfig({
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'bench', testDir: 'test/bench', timeout: 0 },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.js' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: `npx sirv dist/preview --quiet --etag --host 127.0.0.1 --port ${port}`,
    port,
  },
});
