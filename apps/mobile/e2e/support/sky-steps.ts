import type { Locator, Page } from '@playwright/test';
import { pressButton } from './app';

/** Changes the observer's city from London, the city of the browser's time zone. */
export async function chooseCity(page: Page, cityName: string): Promise<void> {
  await pressButton(page, 'London');
  await page.getByRole('textbox', { name: 'Search for a city or country' }).fill(cityName);
  await pressButton(page, cityName);
}

/** Drags along the horizontal center line of `target`, between two fractions of its width. */
export async function dragAcross(target: Locator, startFraction: number, endFraction: number): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  const { mouse } = target.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * startFraction, y);
  await mouse.down();
  await mouse.move(box.x + box.width * endFraction, y, { steps: 4 });
  await mouse.up();
}
