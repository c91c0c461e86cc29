import type { Page } from '@playwright/test';
import { getButton, getControl, pressButton, setFakeOption } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

/** The track is calculated from two fixes. */
async function waitForNextFix(page: Page): Promise<void> {
  const longitude = await page.getByText(/° [EW]$/).innerText();
  await page.getByText(longitude).waitFor({ state: 'detached', timeout: 20_000 });
}

async function switchProbe(page: Page, name: string): Promise<void> {
  await pressButton(page, 'All probes');
  await pressButton(page, name);
}

captureScreen('station-loading', { route: 'Spacecraft', feed: 'timing-out' });
captureScreen('station-no-data', { route: 'Spacecraft', network: 'offline' }, (page) =>
  getButton(page, 'Try again').scrollIntoViewIfNeeded(),
);

captureScreen('station-cached', { route: 'Spacecraft' }, async (page) => {
  await waitForNextFix(page);
  await saveScreenshot(page, 'station-live');
  await setFakeOption(page, 'network', 'offline');
  await page.getByText(/^as of/).waitFor();
});

captureScreen('probe-webb', { route: 'Spacecraft' }, async (page) => {
  await getControl(page, 'radio', 'Probes').click();
  await saveScreenshot(page, 'probes');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await saveScreenshot(page, 'probes-inner-planets');
  await pressButton(page, 'Zoom in');
  await saveScreenshot(page, 'probes-earth');
  await pressButton(page, 'Voyager 2');
  await saveScreenshot(page, 'probe-today');
  await pressButton(page, 'Saturn flyby');
  await saveScreenshot(page, 'probe-flyby');
  await switchProbe(page, 'Lucy');
  await saveScreenshot(page, 'probe-planned');
  await switchProbe(page, 'Webb Space Telescope');
});

captureScreen('probe-path-ended', { route: 'Spacecraft', date: '2028-01-08T10:00' }, async (page) => {
  await getControl(page, 'radio', 'Probes').click();
  await pressButton(page, 'BepiColombo');
});
