import { expect } from '@playwright/test';
import { openApp, test } from '../support/app';
import { dragFinger, getBoundingBox, moveFingers, type Coordinates } from '../support/touch-steps';
import { getWalkLaunch, waitForTerrain } from '../support/walk-steps';

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, getWalkLaunch('mars'));
  await waitForTerrain(page);
});

test('the keyboard walks to the rover on Mars', async ({ page }) => {
  await page.keyboard.down('w');

  await expect(page.getByRole('dialog', { name: 'Perseverance' })).toBeVisible();
});

test('the pad walks to the rover while a second finger turns the view back to it', async ({ page }) => {
  const pad = await getBoundingBox(page.getByRole('img', { name: /Walking pad/ }));
  const thumb: Coordinates = [pad.x + pad.width / 2, pad.y + 12];
  await dragFinger(page, [60, 200], [260, 200]);

  await moveFingers(
    page,
    [
      [thumb, thumb],
      [
        [280, 200],
        [20, 200],
      ],
    ],
    {
      whileHeld: () => expect(page.getByRole('dialog', { name: 'Perseverance' })).toBeVisible(),
    },
  );
});
