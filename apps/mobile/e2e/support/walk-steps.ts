import type { Page } from '@playwright/test';
import type { Launch } from './app';

export function getWalkLaunch(worldId: string): Launch {
  return { route: 'SurfaceWalk', params: { worldId } };
}

export async function waitForTerrain(page: Page): Promise<void> {
  await page.locator('canvas').waitFor();
}
