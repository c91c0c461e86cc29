import { expect } from '@playwright/test';
import { openApp, pressButton, test } from '../support/app';

test('a child fills the tanks and wins the first orbit mission', async ({ page }) => {
  await openApp(page, { route: 'RocketLab' });
  await pressButton(page, 'First orbit');
  await pressButton(page, 'Build my rocket');

  const fuelSlider = page.getByRole('slider', { name: 'Fuel' });
  await fuelSlider.dragTo(fuelSlider, { targetPosition: { x: 305, y: 24 } });
  await page.getByRole('img', { name: 'Speed: about right for this goal' }).waitFor();
  await pressButton(page, 'Launch');
  await page.getByText('Liftoff!').waitFor();
  await pressButton(page, 'Skip');

  await expect(page.getByText('You reached orbit')).toBeVisible();
  await expect(page.getByText('Mission complete')).toBeVisible();
});
