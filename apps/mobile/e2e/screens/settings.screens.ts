import { expect } from '@playwright/test';
import { getControl, getDeviceOptions, passParentGate, pressButton, setFakeOption, test } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

captureScreen('settings-restored', { route: 'Settings' }, async (page) => {
  await saveScreenshot(page, 'settings-trial');
  for (const state of ['expired', 'lapsed', 'subscribed', 'lifetime'] as const) {
    await setFakeOption(page, 'billing', state);
    await saveScreenshot(page, `settings-${state}`);
  }
  await pressButton(page, 'Restore purchases');
});

captureScreen('settings-text-size', { route: 'Settings' }, async (page) => {
  for (const name of ['Large', 'Standard', 'Largest']) {
    const option = getControl(page, 'radio', name);
    await option.click();
    await expect(option).toBeInViewport({ ratio: 0.9 });
  }
});

captureScreen('settings-offline-grace', { billing: 'subscribed' }, async (page) => {
  await page.goto('/?billing=subscribed&network=offline&date=2028-01-08T10:00&route=Settings');
  await page.getByText('Yearly plan').waitFor();
});

captureScreen('settings-delete', { route: 'Settings' }, async (page) => {
  for (const [name, title] of Object.entries({ privacy: 'Privacy', credits: 'Credits', terms: 'Terms of use' })) {
    await pressButton(page, title);
    await saveScreenshot(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
  await page.getByText(/^Orbitling \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
  await pressButton(page, 'Delete all data');
  await passParentGate(page);
});

captureScreen('settings-deleted', { route: 'Settings' }, async (page) => {
  test.skip(getDeviceOptions().textSize !== 'standard', 'Deleting all data resets the text size');
  await pressButton(page, 'Delete all data');
  await passParentGate(page);
  await pressButton(page, 'Delete everything');
});

captureScreen('reminders-denied', { scenario: 'week', route: 'Reminders', notifications: 'denied' }, async (page) => {
  await saveScreenshot(page, 'reminders-off');
  await getControl(page, 'switch', 'Mia').click();
  await passParentGate(page);
});

captureScreen('reminders-paused', { scenario: 'week', route: 'Reminders', notifications: 'granted' }, async (page) => {
  await getControl(page, 'switch', 'Mia').click();
  await saveScreenshot(page, 'reminders-on');
  await pressButton(page, 'Change the time for Mia');
  await saveScreenshot(page, 'reminders-time');
  await pressButton(page, 'Done');
  await setFakeOption(page, 'billing', 'expired');
});

captureScreen('reminders-failed', { route: 'Reminders', notifications: 'failing' }, (page) =>
  getControl(page, 'switch', 'Mia').click(),
);

captureScreen('reminders-empty', { scenario: 'empty', route: 'Reminders' });
