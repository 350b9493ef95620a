const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_URL, PREVIEW_URL } = require('./e2e/support/urls');

const apiServer = {
  command: `poetry -C server run python -m dev --port ${new URL(API_URL).port} --temporary`,
  url: `${API_URL}/health`,
  gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  timeout: 300_000,
};

const previewServer = {
  command: `npm run build:preview && expo serve dev/dist --port ${new URL(PREVIEW_URL).port}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  url: PREVIEW_URL,
  timeout: 600_000,
};

module.exports = defineConfig({
  // The fake image service has one scenario at a time, so tests run one after another.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: [!process.env.API_URL && apiServer, !process.env.PREVIEW_URL && previewServer].filter(Boolean),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 45_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.js', timeout: 600_000 },
  ],
});
