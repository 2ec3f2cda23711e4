import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8099;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  // The least room that the regular layout gets, as inside the safe area of an Android phone.
  narrow: { width: 360, height: 700 },
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

// PREVIEW_URL points the tests at a running `npm run dev` instead of a fresh static export.
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    hasTouch: true,
    isMobile: true,
    locale: 'de-DE',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      use: { viewport: VIEWPORTS.phone },
    },
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: name.startsWith('tablet') ? 1 : 2 },
    })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx expo export --platform web && npx expo serve --port ${PREVIEW_PORT}`,
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
        url: baseURL,
        timeout: 600_000,
      },
});
