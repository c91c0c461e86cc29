import type { Route } from '@playwright/test';
import { WORLD_MESSAGES } from '../../src/features/surface-walk/worlds.messages';
import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { untrackRequest } from '../support/pending-requests';
import { dragFinger } from '../support/touch-steps';
import { getWalkLaunch, waitForTerrain } from '../support/walk-steps';

captureScreen('worlds-jupiter', { scenario: 'world-walker', route: 'Worlds' }, async (page) => {
  await saveScreenshot(page, 'worlds');
  for (const [worldId, { name }] of Object.entries(WORLD_MESSAGES)) {
    await pressButton(page, name);
    await waitForTerrain(page);
    await saveScreenshot(page, `walk-${worldId}`);
    await pressButton(page, 'Back');
  }
  await page.getByText('Why not Jupiter?').evaluate((heading) => heading.scrollIntoView());
});

captureScreen('walk-guide', getWalkLaunch('mars'), async (page) => {
  await waitForTerrain(page);
  await saveScreenshot(page, 'walk-first-visit');
  await pressButton(page, 'Step toward Perseverance');
  await pressButton(page, 'Step toward Perseverance');
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'walk-found');
  await pressButton(page, 'Keep walking');
  await pressButton(page, 'Jump');
  await saveScreenshot(page, 'walk-jump');
  await pressButton(page, 'Field guide');
});

captureScreen('walk-all-found', { ...getWalkLaunch('moon'), scenario: 'world-walker' }, async (page) => {
  await waitForTerrain(page);
  await dragFinger(page, [40, 200], [260, 240]);
  await dragFinger(page, [40, 200], [260, 240]);
  await saveScreenshot(page, 'walk-looking-up');
  await pressButton(page, 'Field guide');
  await pressButton(page, 'Apollo flag');
});

captureScreen('walk-load-failed', { route: 'Worlds' }, async (page) => {
  const terrainRequest = new Promise<Route>((resolve) => void page.route(/terrain(\/|%2F)titan/, resolve));
  await pressButton(page, 'Titan');
  await page.getByText('Coming in to land').waitFor();
  const terrainRoute = await terrainRequest;
  untrackRequest(page, terrainRoute.request());
  await saveScreenshot(page, 'walk-loading');
  await terrainRoute.fulfill({ body: 'not an image' });
  await page.getByText('We missed the landing').waitFor();
});
