import type { Page } from '@playwright/test';
import { getButton, pressButton } from './app';

/** Changes the observer's city from London, the city of the browser's time zone. */
export async function chooseCity(page: Page, cityName: string): Promise<void> {
  await pressButton(page, 'London');
  await page.getByRole('textbox', { name: 'Search for a city or country' }).fill(cityName);
  await pressButton(page, cityName);
}

/** A tablet's panel has no handle, and stays as it is. */
export async function expandPanel(page: Page): Promise<void> {
  const handle = getButton(page, 'Show more details');
  if (await handle.isVisible()) await handle.click();
}
