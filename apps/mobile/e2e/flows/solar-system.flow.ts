import { expect, type Page } from '@playwright/test';
import { getButton, openApp, pressButton, test } from '../support/app';
import { dragFinger } from '../support/hands-on-steps';
import { dragAcross } from '../support/sky-steps';

/** Where the overview draws the Sun in the flows' viewport. */
const SUN = { x: 195, y: 298 };
const GESTURE_STEP_COUNT = 8;

/** Moves two fingers that start on either side of the Sun: both by `shiftX`, and apart by `spreadRatio`. */
async function moveTwoFingers(page: Page, shiftX: number, spreadRatio: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
    const fraction = step / GESTURE_STEP_COUNT;
    const halfSpan = 40 * spreadRatio ** fraction;
    const touchPoints = [-halfSpan, halfSpan].map((offset, id) => ({
      id,
      x: SUN.x + shiftX * fraction + offset,
      y: SUN.y,
    }));
    await devTools.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** React reports every commit to its DevTools hook, also in a production build. */
const COMMIT_COUNTER_SCRIPT = `
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commitCount += 1),
  };
`;

test.beforeEach(async ({ page }) => {
  await page.addInitScript(COMMIT_COUNTER_SCRIPT);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { route: 'SolarSystem' });
  await page.getByRole('img', { name: /map of the Sun/ }).waitFor();
});

test('a drag spins Saturn to the right, where a tap opens it and leads to its lesson', async ({ page }) => {
  await dragFinger(page, [60, 130], [243, 130]);
  await page.mouse.click(SUN.x + 152, SUN.y + 8);
  await pressButton(page, 'Read about Saturn');
  await expect(getButton(page, 'Next')).toBeVisible();
});

test('two fingers move and enlarge the Sun until it reaches a distant tap', async ({ page }) => {
  await moveTwoFingers(page, 0, 3.8);
  await moveTwoFingers(page, 80, 1);
  await page.mouse.click(SUN.x + 115, SUN.y);
  await expect(getButton(page, 'Read about the Sun')).toBeVisible();
});

test('playback and a drag cause no React commit', async ({ page }) => {
  const date = page.getByRole('textbox', { name: 'Date on the map' });
  await page.waitForLoadState('networkidle');
  await pressButton(page, 'Play');
  await expect(date).not.toHaveValue('8 Jan 2027');
  const initialCommitCount = await page.evaluate('commitCount');
  expect(initialCommitCount).toBeGreaterThan(0);

  await dragFinger(page, [60, 200], [200, 160]);
  await expect(date).not.toHaveValue(await date.inputValue());

  expect(await page.evaluate('commitCount')).toBe(initialCommitCount);
});

test('the slider travels to the 2060s, and Today returns', async ({ page }) => {
  const date = page.getByRole('textbox', { name: 'Date on the map' });
  await dragAcross(page.getByRole('slider', { name: 'Travel through time' }), 0.6, 0.85);
  await expect(date).toHaveValue(/206\d$/);
  await pressButton(page, 'Today');
  await expect(date).toHaveValue('8 Jan 2027');
});
