import { expect, type Page } from '@playwright/test';
import { getButton, openApp, test } from '../support/app';
import { chooseCity } from '../support/sky-steps';
import { dragAcross, dragFinger, getBoundingBox } from '../support/touch-steps';

/** A strip across the middle of the Moon at the flows' viewport size. */
const MOON_STRIP = { x: 70, y: 240, width: 250, height: 50 };
const MIN_CONTRAST = 1.5;
/** Tsiolkovskiy, at 129° east, once a drag has turned the globe by 82°. */
const SPUN_CRATER_POSITION = { x: 307, y: 310 };

async function getLitSide(page: Page): Promise<string> {
  const screenshot = await page.screenshot({ clip: MOON_STRIP });
  const [leftRed = 0, , , , rightRed = 0] = await page.evaluate(
    async (bytes) => {
      const options = { resizeWidth: 2, resizeHeight: 1, resizeQuality: 'high' } as const;
      const context = new OffscreenCanvas(2, 1).getContext('2d');
      context?.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)]), options), 0, 0);
      return [...(context?.getImageData(0, 0, 2, 1).data ?? [])];
    },
    [...screenshot],
  );
  if (rightRed > leftRed * MIN_CONTRAST) return 'right';
  return leftRed > rightRed * MIN_CONTRAST ? 'left' : 'neither';
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the drawn first quarter is lit on the right in London and on the left in Sydney', async ({ page }) => {
  await openApp(page, { route: 'Moon', date: '2027-01-15T20:35' });
  await expect.poll(() => getLitSide(page)).toBe('right');

  await chooseCity(page, 'Sydney');

  await expect.poll(() => getLitSide(page)).toBe('left');
});

test('dragging the handle up shows more of the panel', async ({ page }) => {
  await openApp(page, { route: 'Moon' });
  const { x, y } = await getBoundingBox(getButton(page, 'Show more details'));

  await dragFinger(page, [x + 20, y + 20], [x + 20, y - 100]);

  await expect(page.getByText('Coming up')).toBeInViewport();
});

test('a far-side marker can be tapped after the globe is spun', async ({ page }) => {
  await openApp(page, { route: 'MoonMap' });
  const globe = page.getByRole('img', { name: /globe of the Moon/ });
  await dragAcross(globe, 0.9, 0.1);

  await globe.click({ position: SPUN_CRATER_POSITION });

  await expect(page.getByRole('heading', { name: 'Tsiolkovskiy' })).toBeVisible();
});
