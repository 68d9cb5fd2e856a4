import { defineConfig } from '@playwright/test';
import { getChromiumPath } from './dev/server/chromium';
import { DEVICES } from './e2e/support/devices';
import { SERVER_PORT, SERVER_URL } from './e2e/support/server';

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/bundleSnapshot.ts',
  use: {
    baseURL: SERVER_URL,
    viewport: DEVICES.phone.viewport,
    hasTouch: true,
    locale: 'en-GB',
    // Compressing the fonts takes longer than sending them over loopback.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: ['--font-render-hinting=none', '--disable-lcd-text', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${SERVER_PORT}`,
    port: SERVER_PORT,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
