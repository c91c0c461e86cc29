import { expect } from '@playwright/test';
import { openApp, pressButton, setFakeOption, test } from '../support/app';

test('asteroids that were seen online can be opened offline after a restart', async ({ page }) => {
  await openApp(page, { route: 'Asteroids' });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await setFakeOption(page, 'network', 'offline');
  await page.reload();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await pressButton(page, 'Near-Earth Asteroids');
  await expect(page.getByText(/^as of /)).toBeVisible();
  await pressButton(page, '2027 AK');

  await expect(page.getByRole('dialog').getByText('About as big as a car')).toBeVisible();
});
