import { expect } from '@playwright/test';
import { getControl, openApp, pressButton, test } from '../support/app';
import { dragAcross } from '../support/touch-steps';

/** Positions at the flows' viewport size. */
const GLOBE_CENTER = { x: 175, y: 240, width: 40, height: 40 };
const VOYAGER_1_PIN = { x: 126, y: 400 };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('"Find station" restores a globe that a drag has turned', async ({ page }) => {
  await openApp(page, { route: 'Spacecraft', station: 'fixed' });
  await page.getByText('12.3° N').waitFor();
  // The textures load after the first render.
  await page.waitForLoadState('networkidle');
  await pressButton(page, 'Find station');
  const initialPixels = await page.screenshot({ clip: GLOBE_CENTER });
  const hasInitialPixels = async (): Promise<boolean> =>
    initialPixels.equals(await page.screenshot({ clip: GLOBE_CENTER }));
  await dragAcross(page.getByRole('img', { name: /globe of Earth/ }), 0.9, 0.1);
  await expect.poll(hasInitialPixels).toBe(false);

  await pressButton(page, 'Find station');

  await expect.poll(hasInitialPixels).toBe(true);
});

test('a probe that is tapped on the map can be scrubbed back to its launch and replayed', async ({ page }) => {
  await openApp(page, { route: 'Spacecraft' });
  await getControl(page, 'radio', 'Probes').click();
  await page.getByRole('img', { name: /map of the Solar System/ }).click({ position: VOYAGER_1_PIN });
  await expect(page.getByRole('heading', { name: 'Voyager 1' })).toBeVisible();
  const year = page.getByRole('textbox', { name: 'Year of the journey' });

  await dragAcross(page.getByRole('slider', { name: 'Year of the journey' }), 0.9, 0.01);
  await expect(year).toHaveValue('1977');

  await pressButton(page, 'Replay the journey');
  await expect(year).not.toHaveValue('1977');
});
