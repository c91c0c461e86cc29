import { expect, type Locator } from '@playwright/test';
import { getButton, openApp, test } from '../support/app';
import { chooseAnswer, turnToLastPage } from '../support/learning-steps';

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

test('a double tap on "Next question" leaves that question unanswered', async ({ page }) => {
  // At this height a choice appears where the button was.
  await page.setViewportSize({ width: 390, height: 500 });
  await openApp(page, { route: 'Quiz', params: { topic: 'planets' } });
  await chooseAnswer(page, true);

  await doubleTap(getButton(page, 'Next question'));

  await expect(page.getByRole('progressbar', { name: 'Question 2 of 10' })).toHaveAttribute('aria-valuenow', '10');
});
