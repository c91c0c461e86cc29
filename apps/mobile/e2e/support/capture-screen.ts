import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityProblems } from './accessibility';
import { openApp, test, type Launch } from './app';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../screenshots');
const SETTLE_MS = 400;

const SAFE_AREA_INSETS: Record<string, { top: number; bottom: number }> = {
  small: { top: 20, bottom: 0 },
  phone: { top: 47, bottom: 34 },
  tablet: { top: 24, bottom: 20 },
};

/** Writes `screenshots/<size>/<name>.png`. At the phone size it also checks accessibility. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const sizeName = test.info().project.name;
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().bottom < 0 ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left > innerWidth,
    ),
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, `${name}.png`) });
  if (sizeName === 'phone') expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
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
  test(name, async ({ page, context }, { project }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { ...SAFE_AREA_INSETS[project.name] } });
    await page.emulateMedia({ reducedMotion: hasMotion ? 'no-preference' : 'reduce' });
    await openApp(page, launch);
    await prepare?.(page);
    await saveScreenshot(page, name);
  });
}
