import type { Page } from '@playwright/test';
import { getControl, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { collapsePanel, expandPanel, waitForCanvas } from '../support/sky-steps';

async function switchBody(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Show the whole Solar System');
  await pressButton(page, name);
}

captureScreen('solar-system-list', { route: 'SolarSystem' }, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'solar-system');
  await expandPanel(page);
  await getControl(page, 'checkbox', 'True scale').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'solar-system-controls');
  await collapsePanel(page);
  await pressButton(page, 'Saturn');
  await saveScreenshot(page, 'solar-system-saturn');
  await switchBody(page, 'Jupiter');
  await page.getByText('Major moons').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'solar-system-moons');
  await expandPanel(page);
  await page.getByText('Known moons').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'solar-system-facts');
  await pressButton(page, 'Show as a list');
});

captureScreen('solar-system-true-scale', { route: 'SolarSystem' }, async (page) => {
  await pressButton(page, 'Asteroid belt');
  await saveScreenshot(page, 'solar-system-belt');
  await switchBody(page, 'Halley’s Comet');
  await pressButton(page, 'Jump to its next visit');
  await saveScreenshot(page, 'solar-system-comet');
  await pressButton(page, 'Today');
  await switchBody(page, 'Earth');
  await saveScreenshot(page, 'solar-system-earth');
  await getControl(page, 'checkbox', 'True scale').click();
  await saveScreenshot(page, 'solar-system-true-earth');
  await pressButton(page, 'Show the whole Solar System');
});
