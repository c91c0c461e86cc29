import { expect, type Page } from '@playwright/test';
import { openApp, pressButton, test } from '../support/app';
import { dragFinger } from '../support/hands-on-steps';
import { slideZoom } from '../support/universe-scale-steps';

/** Moves two fingers through each of `gaps`, in points. */
async function pinchScene(page: Page, gaps: number[]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, gap] of gaps.entries()) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + (side * gap) / 2, y: 320 }));
    await devTools.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { route: 'UniverseScale' });
  await page.getByRole('img', { name: /true sizes/ }).waitFor();
});

test('a pinch zooms in and a drag zooms back out', async ({ page }) => {
  await pinchScene(page, [40, 70, 100, 160, 240, 340]);
  await expectHeading(page, 'In your hands');
  await dragFinger(page, [100, 460], [300, 180]);
  await expectHeading(page, 'All around you');
});

test('the slider reaches both ends, where a tap opens the object and its lesson', async ({ page }) => {
  await slideZoom(page, 0);
  await page.mouse.click(195, 290);
  await expectHeading(page, 'Proton');
  await slideZoom(page, 1);
  // The piece of cosmic web covers the center.
  await page.mouse.click(115, 290);
  await expectHeading(page, 'Observable universe');
  await pressButton(page, 'Read the lesson');
  await expect(page.getByRole('button', { name: 'Next', exact: true })).toBeVisible();
});
