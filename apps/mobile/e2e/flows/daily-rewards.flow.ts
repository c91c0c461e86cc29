import { expect, type Locator, type Page } from '@playwright/test';
import { findDailyEntry } from '../../src/features/daily-content/daily-entry.rules';
import { getButton, getControl, openApp, pressButton, test } from '../support/app';
import { answerQuiz } from '../support/learning-steps';

const PICTURE_CENTER = { x: 195, y: 300 };

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

function getPictureScale(page: Page): Promise<number> {
  return page
    .getByRole('img', { name: findDailyEntry('2027-01-08').pictureTitle })
    .evaluate((element) => element.getBoundingClientRect().width / element.clientWidth);
}

async function openPicture(page: Page): Promise<void> {
  await openApp(page, { route: 'DailyPicture' });
  await expect.poll(() => getPictureScale(page)).toBeCloseTo(1);
}

test('the Daily Challenge on the seventh day adds a star card to the collection', async ({ page }) => {
  await openApp(page, { scenario: 'week' });
  await pressButton(page, 'Play · 50 XP');
  await answerQuiz(page, 5, 5);

  await pressButton(page, 'Open your star card');
  await pressButton(page, 'Face-down star card');
  await pressButton(page, 'Next reward');
  await pressButton(page, 'Next reward');
  await pressButton(page, 'Done');
  await getControl(page, 'tab', 'Rewards').click();

  await expect(page.getByText('4 of 64 collected')).toBeVisible();
});

test('the shimmer of a legendary card follows a drag, which does not turn the card', async ({ page }) => {
  await openApp(page, { scenario: 'rewards-waiting', route: 'StarCard', params: { cardId: 'black-hole' } });
  const card = await getBounds(getButton(page, 'Black Hole'));
  const endX = card.right - 60;

  await page.mouse.move(card.left + 40, card.top + 200);
  await page.mouse.down();
  await page.mouse.move(endX, card.top + 200, { steps: 6 });

  await expect
    .poll(() =>
      getBounds(page.getByTestId('card-shimmer')).then(({ left, right }) => Math.abs((left + right) / 2 - endX)),
    )
    .toBeLessThan(20);
  await page.mouse.up();
  await expect(page.getByText(/^Slide to make it shine/)).toBeVisible();
});

test('a double tap zooms the Picture of the Day', async ({ page }) => {
  await openPicture(page);

  await page.mouse.dblclick(PICTURE_CENTER.x, PICTURE_CENTER.y);

  await expect.poll(() => getPictureScale(page)).toBeCloseTo(2.5);
});

test('a pinch zooms the Picture of the Day, until "Zoom out" fits it again', async ({ page, context }) => {
  await openPicture(page);
  const devTools = await context.newCDPSession(page);

  for (const [stepIndex, spread] of [30, 45, 60, 90, 120, 150].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: PICTURE_CENTER.x + offset, y: PICTURE_CENTER.y })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => getPictureScale(page)).toBeGreaterThan(1.5);

  await pressButton(page, 'Zoom out');
  await expect.poll(() => getPictureScale(page)).toBeCloseTo(1);
});
