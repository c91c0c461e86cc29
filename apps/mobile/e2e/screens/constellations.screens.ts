import type { Page } from '@playwright/test';
import { getButton, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { chooseCity, waitForCanvas } from '../support/sky-steps';
import { getBoundingBox } from '../support/touch-steps';

const CHART = { route: 'Constellations' };
const JUNE_CHART = { ...CHART, date: '2027-06-11T10:00' };

async function showTarget(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Search the sky');
  await page.getByRole('textbox', { name: /Search/ }).fill(name);
  await pressButton(page, name);
}

captureScreen('constellations-no-match', CHART, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'constellations-chart');
  await pressButton(page, 'Turn on red night mode');
  await saveScreenshot(page, 'constellations-night-mode');
  await pressButton(page, 'Turn off red night mode');
  await pressButton(page, 'Up tonight');
  await saveScreenshot(page, 'constellations-tonight');
  await pressButton(page, 'Orion');
  await saveScreenshot(page, 'constellations-orion');
  await showTarget(page, 'Camelopardalis');
  await saveScreenshot(page, 'constellations-long-name');
  await showTarget(page, 'Octans');
  await saveScreenshot(page, 'constellations-below-horizon');
  await pressButton(page, 'Search the sky');
  await page.getByRole('textbox', { name: /Search/ }).fill('zebra');
});

captureScreen('constellations-milky-way', JUNE_CHART, async (page) => {
  await chooseCity(page, 'Sydney');
  await showTarget(page, 'Crux');
  await saveScreenshot(page, 'constellations-crux');
  await showTarget(page, 'Moon');
  await saveScreenshot(page, 'constellations-moon');
  await showTarget(page, 'Scorpius');
  await pressButton(page, 'Close');
  await pressButton(page, 'Zoom out');
});

captureScreen('constellations-no-dark-sky-list', JUNE_CHART, async (page) => {
  await chooseCity(page, 'Tromsø');
  await saveScreenshot(page, 'constellations-no-dark-sky');
  await pressButton(page, 'Up tonight');
});

captureScreen('constellations-puzzles', { route: 'StarPuzzles' }, async (page) => {
  await pressButton(page, 'Delphinus');
  await pressButton(page, 'Join the next star');
  const joinedStar = await getBoundingBox(getButton(page, 'Join the next star'));
  await pressButton(page, 'Join the next star');
  await saveScreenshot(page, 'constellations-puzzle');
  await pressButton(page, 'Join the next star');
  await page.mouse.click(joinedStar.x + joinedStar.width / 2, joinedStar.y + joinedStar.height / 2);
  await page.getByText('No line goes there').first().waitFor();
  await saveScreenshot(page, 'constellations-puzzle-wrong-star');
  for (let lineIndex = 3; lineIndex < 5; lineIndex += 1) await pressButton(page, 'Join the next star');
  await saveScreenshot(page, 'constellations-puzzle-solved');
  await pressButton(page, 'Back');
});
