import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium';

const EXPORT_PORT = 8391;
/** Set PREVIEW_URL to the address of a running `npm run dev` to skip the export. */
const PREVIEW_URL = process.env.PREVIEW_URL;

const screens = { testDir: 'screens', testMatch: '*.screens.ts' };

export default defineConfig({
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
    { name: 'small', ...screens, use: { viewport: { width: 320, height: 568 } } },
    { name: 'phone', ...screens, use: { deviceScaleFactor: 1.5 } },
    { name: 'tablet', ...screens, use: { viewport: { width: 1180, height: 820 } } },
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
