import type { Page } from '@playwright/test';
import { getButton, pressButton } from './app';

/** Changes the observer's city from London, the city of the browser's time zone. */
export async function chooseCity(page: Page, cityName: string): Promise<void> {
  await pressButton(page, 'London');
  await page.getByRole('textbox', { name: 'Search for a city or country' }).fill(cityName);
  await pressButton(page, cityName);
}

/** A panel without a handle stays as it is. */
async function pressPanelHandle(page: Page, name: string): Promise<void> {
  const handle = getButton(page, name);
  if (await handle.isVisible()) await handle.click();
}

export function expandPanel(page: Page): Promise<void> {
  return pressPanelHandle(page, 'Show more details');
}

export function collapsePanel(page: Page): Promise<void> {
  return pressPanelHandle(page, 'Show the picture');
}

/** A scene requests its images and fonts only after its canvas has mounted. */
export function waitForCanvas(page: Page): Promise<void> {
  return page.locator('canvas').waitFor();
}
