import { expect, type Locator } from '@playwright/test';
import { getButton, openApp, test } from '../support/app';
import { turnToLastPage } from '../support/learning-steps';

const LESSON = { route: 'Lesson', params: { lessonId: 'planet-earth' } };

/** The delay lets the app render between the two taps. */
function doubleTap(control: Locator): Promise<void> {
  return control.dblclick({ delay: 30 });
}

test('a double tap on "Next" turns one page', async ({ page }) => {
  await openApp(page, LESSON);

  await doubleTap(getButton(page, 'Next'));

  await expect(page.getByRole('progressbar', { name: /^Page 2 of/ })).toBeVisible();
});

test('a double tap on "Mark read" stays on the result', async ({ page }) => {
  await openApp(page, LESSON);
  await turnToLastPage(page);

  await doubleTap(getButton(page, 'Mark read'));

  await expect(page.getByRole('heading', { name: 'Lesson complete' })).toBeVisible();
});
