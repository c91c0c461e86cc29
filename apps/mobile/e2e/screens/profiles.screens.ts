import type { Page } from '@playwright/test';
import { passParentGate, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

async function submitAnswer(page: Page, answer: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Answer' }).fill(answer);
  await pressButton(page, 'Continue');
}

captureScreen('profile-discard', { scenario: 'empty' }, async (page) => {
  await saveScreenshot(page, 'profile-welcome');
  await pressButton(page, 'Create a profile');
  await saveScreenshot(page, 'profile-new');
  await pressButton(page, "Let's go");
  await saveScreenshot(page, 'profile-name-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia');
  await pressButton(page, 'Back');
});

captureScreen('profile-delete', { scenario: 'week', route: 'Profiles' }, async (page) => {
  await saveScreenshot(page, 'profile-list');
  await pressButton(page, 'Edit Mia');
  await saveScreenshot(page, 'profile-edit');
  await pressButton(page, 'Delete profile');
  await saveScreenshot(page, 'parent-gate');
  await passParentGate(page);
});

captureScreen('parent-gate-delay', { route: 'ProfileEditor', params: { profileId: 'mia' } }, async (page) => {
  await pressButton(page, 'Delete profile');
  await submitAnswer(page, '1');
  await saveScreenshot(page, 'parent-gate-wrong-answer');
  await submitAnswer(page, '2');
  await submitAnswer(page, '3');
});

captureScreen('profile-list-names', { scenario: 'names', route: 'Profiles' });
