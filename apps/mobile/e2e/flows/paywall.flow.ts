import { expect } from '@playwright/test';
import { getControl, openApp, passParentGate, pressButton, test } from '../support/app';

test('a purchase after the trial opens the pressed tab and lasts through a restart', async ({ page }) => {
  await openApp(page, { billing: 'expired' });

  await pressButton(page, 'Mia');
  await getControl(page, 'tab', 'Learn').click();
  await getControl(page, 'radio', 'Monthly').click();
  await pressButton(page, 'Subscribe monthly');
  await passParentGate(page);
  await pressButton(page, 'Keep exploring');
  await expect(page.getByText('Your courses')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Hi, Mia!')).toBeVisible();
});
