import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityProblems } from './accessibility';
import { getDeviceOptions, openApp, test, type Launch } from './app';
import { trackRequests, waitForRequests } from './pending-requests';
import { findTextLayoutProblems } from './text-layout';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../screenshots');
const SETTLE_MS = 400;

/** A discarded screenshot waits for a frame, also while the page's clock is paused. */
async function waitForFrame(page: Page): Promise<void> {
  await page.screenshot({ type: 'jpeg', quality: 0 });
}

/** A scene requests its images after its first frame. */
async function waitForScene(page: Page): Promise<void> {
  await waitForFrame(page);
  await waitForRequests(page);
  await waitForFrame(page);
}

/** Writes `screenshots/<size>/<name>.png`. It also checks accessibility and the layout of text. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const sizeName = test.info().project.name;
  await page.waitForTimeout(SETTLE_MS);
  if ((await page.locator('canvas').count()) > 0) await waitForScene(page);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { left, top, right, bottom } = image.getBoundingClientRect();
      const isInViewport = right >= 0 && bottom >= 0 && left <= innerWidth && top <= innerHeight;
      return image.complete || !isInViewport || !image.checkVisibility();
    }),
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, `${name}.png`) });
  const problems = [...(await findAccessibilityProblems(page)), ...(await findTextLayoutProblems(page))];
  expect.soft(problems, name).toEqual([]);
}

/**
 * Opens the app with a phone's safe areas, runs `prepare` and saves a screenshot. `prepare` may save more on its way.
 * Motion is reduced unless `hasMotion` is set, so that the picture is at rest.
 */
export function captureScreen(
  name: string,
  { hasMotion, ...launch }: Launch & { hasMotion?: boolean },
  prepare?: (page: Page) => Promise<unknown>,
): void {
  test(name, async ({ page, context }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: getDeviceOptions().safeAreaInsets });
    await page.emulateMedia({ reducedMotion: hasMotion ? 'no-preference' : 'reduce' });
    trackRequests(page);
    await openApp(page, launch);
    await prepare?.(page);
    await saveScreenshot(page, name);
  });
}
