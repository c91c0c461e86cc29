import { expect } from '@playwright/test';
import { getButton, openApp, pressButton, test } from '../support/app';
import { getCommitCount, installCommitCounter } from '../support/react-commits';
import { dragFinger, moveFingers, pinchFingers } from '../support/touch-steps';

/** Where the overview draws the Sun in the flows' viewport. */
const SUN = { x: 195, y: 298 };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page }) => {
  await installCommitCounter(page);
  await openApp(page, { route: 'SolarSystem' });
  await page.getByRole('img', { name: /map of the Sun/ }).waitFor();
});

test('a tap finds a body where the camera gestures have moved it', async ({ page }) => {
  await test.step('a drag spins Saturn to the right', async () => {
    await dragFinger(page, [60, 130], [243, 130]);
    await page.mouse.click(SUN.x + 152, SUN.y + 8);
    await expect(getButton(page, 'Read about Saturn')).toBeVisible();
  });

  await pressButton(page, 'Show the whole Solar System');

  await test.step('two fingers enlarge and move the Sun', async () => {
    await pinchFingers(page, [SUN.x, SUN.y], 80, 304);
    await moveFingers(
      page,
      [
        [
          [SUN.x - 40, SUN.y],
          [SUN.x + 40, SUN.y],
        ],
        [
          [SUN.x + 40, SUN.y],
          [SUN.x + 120, SUN.y],
        ],
      ],
      { stepCount: 8 },
    );
    await page.mouse.click(SUN.x + 115, SUN.y);
    await expect(getButton(page, 'Read about the Sun')).toBeVisible();
  });
});

test('playback and a drag cause no React commit', async ({ page }) => {
  const date = page.getByRole('textbox', { name: 'Date on the map' });
  await page.waitForLoadState('networkidle');
  await pressButton(page, 'Play');
  await expect(date).not.toHaveValue('8 Jan 2027');
  const initialCommitCount = await getCommitCount(page);
  expect(initialCommitCount).toBeGreaterThan(0);

  await dragFinger(page, [60, 200], [200, 160]);
  await expect(date).not.toHaveValue(await date.inputValue());

  expect(await getCommitCount(page)).toBe(initialCommitCount);
});
