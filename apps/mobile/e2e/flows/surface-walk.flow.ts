import { expect, type Page } from '@playwright/test';
import { openApp, test } from '../support/app';
import { getWalkLaunch, waitForTerrain } from '../support/walk-steps';

type Finger = { id: number; x: number; y: number };

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, getWalkLaunch('mars'));
  await waitForTerrain(page);
});

async function getForwardThumb(page: Page): Promise<Finger> {
  const box = await page.getByRole('img', { name: /Walking pad/ }).boundingBox();
  if (!box) throw new Error('The walking pad has no bounding box');
  return { id: 0, x: box.x + box.width / 2, y: box.y + 12 };
}

test('the keyboard walks to the rover on Mars', async ({ page }) => {
  await page.keyboard.down('w');

  await expect(page.getByRole('dialog', { name: 'Perseverance' })).toBeVisible();
});

test('the pad walks to the rover while a second finger turns the view back to it', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  const thumb = await getForwardThumb(page);
  async function dragView(xPositions: number[], heldFingers: Finger[]): Promise<void> {
    for (const [index, x] of xPositions.entries()) {
      const touchPoints = [...heldFingers, { id: 1, x, y: 200 }];
      await devTools.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
  }
  await dragView([60, 65, 70, 240], []);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await dragView([260, 255, 250, 20], [thumb]);

  await expect(page.getByRole('dialog', { name: 'Perseverance' })).toBeVisible();
});
