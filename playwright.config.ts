import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/chromium';
import {BUILT_PORT, DEV_PORT} from './e2e/ports';

const env = {PREVIEW_FOLDER: 'e2e'};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 40_000},
  use: {
    baseURL: `http://127.0.0.1:${BUILT_PORT}`,
    viewport: {width: 1100, height: 880},
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 40_000,
    launchOptions: chromiumOptions([
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ]),
  },
  webServer: [
    {command: `npm run preview -- --port ${BUILT_PORT}`, port: BUILT_PORT, env, timeout: 240_000},
    {command: `npm run dev -- --port ${DEV_PORT}`, port: DEV_PORT, env},
  ],
});
