import type { Page } from '@playwright/test';
import { pressButton } from './app';
import { dragAcross } from './touch-steps';

/** Drags the slider to `fraction` of its width. */
export function slideZoom(page: Page, fraction: number): Promise<void> {
  return dragAcross(page.getByRole('slider', { name: 'Zoom' }), 0.5, fraction);
}

export async function openListedObject(page: Page, regionTitle: string, objectName: string): Promise<void> {
  await pressButton(page, 'Show as a list');
  await pressButton(page, regionTitle);
  await pressButton(page, objectName);
}
