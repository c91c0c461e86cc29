import { defineConfig } from '@playwright/test';
import type { DeviceOptions } from './support/app';
import { findChromium } from './support/find-chromium';
import { SCREEN_SIZES } from './support/screen-sizes';

const EXPORT_PORT = 8391;
/** Set PREVIEW_URL to the address of a running `npm run dev` to skip the export. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig<DeviceOptions>({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows', testMatch: '*.flow.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts' },
    ...Object.entries(SCREEN_SIZES).map(([name, use]) => ({
      name,
      use,
      testDir: 'screens',
      testMatch: '*.screens.ts',
    })),
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run export && npm run serve -- --port ${EXPORT_PORT}`,
        cwd: '../dev',
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
