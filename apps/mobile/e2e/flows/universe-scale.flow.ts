import { expect, type Page } from '@playwright/test';
import { openApp, test } from '../support/app';
import { dragFinger, pinchFingers } from '../support/touch-steps';
import { slideZoom } from '../support/universe-scale-steps';

function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a pinch, a drag and the slider each change the zoom', async ({ page }) => {
  await openApp(page, { route: 'UniverseScale' });
  await page.getByRole('img', { name: /true sizes/ }).waitFor();

  await test.step('a pinch zooms in and a drag zooms back out', async () => {
    await pinchFingers(page, [195, 320], 50, 340);
    await expectHeading(page, 'In your hands');
    await dragFinger(page, [100, 460], [300, 180]);
    await expectHeading(page, 'All around you');
  });

  await test.step('the slider reaches both ends, where a tap opens the object', async () => {
    await slideZoom(page, 0);
    await page.mouse.click(195, 290);
    await expectHeading(page, 'Proton');
    await slideZoom(page, 1);
    // The piece of cosmic web covers the center.
    await page.mouse.click(115, 290);
    await expectHeading(page, 'Observable universe');
  });
});
