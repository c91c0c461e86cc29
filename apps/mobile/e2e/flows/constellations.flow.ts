import { expect, type Page } from '@playwright/test';
import { getButton, getControl, openApp, test } from '../support/app';
import { dragFinger, getBoundingBox, type Coordinates } from '../support/touch-steps';

/** Reads the position of the next star from its hint, then turns hints off so that only the canvas takes input. */
async function locateNextStar(page: Page): Promise<Coordinates> {
  const hints = getControl(page, 'checkbox', 'Hints');
  await hints.setChecked(true);
  const box = await getBoundingBox(getButton(page, 'Join the next star'));
  await hints.setChecked(false);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a drag brings Orion to the middle of the chart, where a tap opens it', async ({ page }) => {
  await openApp(page, { route: 'Constellations' });
  await page.getByRole('img', { name: /chart of tonight's sky/ }).waitFor();
  await dragFinger(page, [60, 400], [220, 400]);
  await page.mouse.click(195, 410);
  await expect(page.getByRole('heading', { name: 'Orion' })).toBeVisible();
});

test('a puzzle is solved by a tap, a drag and a hint', async ({ page }) => {
  await openApp(page, { route: 'StarPuzzle', params: { constellationId: 'aries' } });
  const secondStar = await locateNextStar(page);
  await page.mouse.click(...secondStar);
  await expect(page.getByText('1 of 3 lines')).toBeVisible();
  const [thirdX, thirdY] = await locateNextStar(page);
  // The last star is close behind the third, so the drag stops short of it.
  await dragFinger(page, secondStar, [thirdX - 8, thirdY]);
  await expect(page.getByText('2 of 3 lines')).toBeVisible();
  await getControl(page, 'checkbox', 'Hints').click();
  await getButton(page, 'Join the next star').click();
  await expect(page.getByRole('heading', { name: 'You found Aries' })).toBeVisible();
});
