import type { Page } from '@playwright/test';
import { getButton, getControl, passParentGate, pressButton, setFakeOption } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

async function buyPlan(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await passParentGate(page);
}

captureScreen('paywall-success', { scenario: 'week', billing: 'expired' }, async (page) => {
  await saveScreenshot(page, 'locked-profiles');
  await pressButton(page, 'Certificates');
  await saveScreenshot(page, 'locked-certificate-owner');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mia');
  await saveScreenshot(page, 'locked-tab');
  await getControl(page, 'tab', 'Learn').click();
  await saveScreenshot(page, 'paywall-expired');
  await page.getByText('Family Sharing').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'paywall-benefits');
  await pressButton(page, 'Restore purchases');
  await saveScreenshot(page, 'paywall-no-purchases');
  await pressButton(page, 'OK');
  await pressButton(page, 'Subscribe yearly');
  await saveScreenshot(page, 'paywall-parent-gate');
  await passParentGate(page);
});

captureScreen('paywall-pending', { billing: 'refusing', route: 'Paywall' }, async (page) => {
  await saveScreenshot(page, 'paywall-trial');
  await getButton(page, 'Subscribe yearly').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await saveScreenshot(page, 'paywall-terms');
  await buyPlan(page, 'Subscribe yearly');
  await saveScreenshot(page, 'paywall-refused');
  await pressButton(page, 'OK');
  await setFakeOption(page, 'billing', 'pending');
  await buyPlan(page, 'Subscribe yearly');
});

captureScreen('paywall-waiting', { billing: 'slow', route: 'Settings' }, async (page) => {
  await pressButton(page, 'See plans');
  await saveScreenshot(page, 'paywall-loading');
  await buyPlan(page, 'Subscribe yearly');
});

captureScreen('paywall-restore-unreachable', { billing: 'offline', route: 'Paywall' }, async (page) => {
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot(page, 'paywall-unreachable');
  await pressButton(page, 'Restore purchases');
});

captureScreen('settings-lifetime-and-subscription', { billing: 'subscribed', route: 'Settings' }, async (page) => {
  await pressButton(page, 'Switch to lifetime');
  await saveScreenshot(page, 'paywall-subscriber');
  await buyPlan(page, 'Buy lifetime');
  await saveScreenshot(page, 'paywall-success-subscriber');
  await pressButton(page, 'Keep exploring');
});
