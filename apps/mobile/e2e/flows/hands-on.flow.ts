import { expect, type Page } from '@playwright/test';
import { openApp, test } from '../support/app';
import {
  dragFinger,
  dragInScene,
  getCaption,
  getLessonLaunch,
  getScene,
  turnToHandsOnPage,
} from '../support/hands-on-steps';

// The smallest phone, where every page is long enough to scroll.
test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

test.beforeEach(({ page }) => openApp(page, getLessonLaunch('phases-and-eclipses')));

async function getTitleY(page: Page): Promise<number> {
  return (await page.getByRole('heading').boundingBox())?.y ?? NaN;
}

test('a vertical drag scrolls an ordinary page', async ({ page }) => {
  const startY = await getTitleY(page);
  await dragFinger(page, [160, 320], [160, 140]);
  await expect.poll(() => getTitleY(page)).toBeLessThan(startY - 40);
});

test('a horizontal swipe turns an ordinary page', async ({ page }) => {
  await dragFinger(page, [280, 240], [40, 240]);
  await expect(getScene(page)).toBeVisible();
});

test('a drag in a scene moves the Moon, and neither scrolls nor turns the page', async ({ page }) => {
  await turnToHandsOnPage(page);
  const startBox = await getScene(page).boundingBox();
  await dragInScene(page, [178, 398], [178, 198]);
  await expect(getCaption(page)).toHaveValue('Last quarter');
  await dragInScene(page, [78, 298], [278, 298]);
  await expect(getCaption(page)).toHaveValue('Full Moon');
  expect(await getScene(page).boundingBox()).toEqual(startBox);
});
