import { expect } from '@playwright/test';
import { getButton, openApp, pressButton, test } from '../support/app';

test("a launch leads to its rocket in the gallery, and back to that rocket's launches", async ({ page }) => {
  await openApp(page, { route: 'Tabs', params: { screen: 'Explore' } });
  await pressButton(page, 'Upcoming Launches');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await pressButton(page, 'Next launch');
  await pressButton(page, 'See it in the rocket gallery');
  await expect(getButton(page, 'Falcon Heavy')).toBeInViewport();
  await pressButton(page, /^See \d+ launch/);

  await expect(page.getByRole('button', { name: 'Falcon Heavy', exact: true })).toBeVisible();
  await expect(getButton(page, 'Moon Cargo 1')).toBeInViewport();
});
