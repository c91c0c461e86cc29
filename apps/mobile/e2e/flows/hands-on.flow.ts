import { expect, type Page } from '@playwright/test';
import { openApp, test } from '../support/app';
import { dragInScene, expectCaption, getLessonLaunch, getScene } from '../support/hands-on-steps';
import { dragFinger, getBoundingBox } from '../support/touch-steps';

// Shorter than the smallest phone, which fits an ordinary page without scrolling.
test.use({ viewport: { width: 320, height: 440 }, hasTouch: true });

async function getTitleY(page: Page): Promise<number> {
  return (await getBoundingBox(page.getByRole('heading'))).y;
}

test('a drag moves an ordinary page, and only the scene of a hands-on page', async ({ page }) => {
  await openApp(page, getLessonLaunch('phases-and-eclipses'));

  await test.step('a vertical drag scrolls an ordinary page', async () => {
    const startY = await getTitleY(page);
    await dragFinger(page, [160, 320], [160, 140]);
    await expect.poll(() => getTitleY(page)).toBeLessThan(startY - 40);
  });

  await test.step('a horizontal swipe turns an ordinary page', async () => {
    await dragFinger(page, [280, 240], [40, 240]);
    await expect(getScene(page)).toBeVisible();
  });

  await test.step('a drag in a scene moves the Moon, and neither scrolls nor turns the page', async () => {
    const startBox = await getBoundingBox(getScene(page));
    await dragInScene(page, [178, 398], [178, 198]);
    await expectCaption(page, 'Last quarter');
    await dragInScene(page, [78, 298], [278, 298]);
    await expectCaption(page, 'Full Moon');
    expect(await getBoundingBox(getScene(page))).toEqual(startBox);
  });
});
