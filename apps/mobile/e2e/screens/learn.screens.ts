import { getButton, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { turnToLastPage } from '../support/learning-steps';

captureScreen('learn-course', { scenario: 'week', route: 'Tabs', params: { screen: 'Learn' } }, async (page) => {
  await saveScreenshot(page, 'learn');
  await getButton(page, 'Rocky Worlds').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'learn-course-list');
  await pressButton(page, 'The Sun');
  await saveScreenshot(page, 'learn-course-passed');
  await getButton(page, 'See your certificate').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'learn-course-exam');
  await pressButton(page, 'Back');
  await pressButton(page, 'Rocky Worlds');
});

captureScreen('lesson-complete', { route: 'Lesson', params: { lessonId: 'planet-earth' } }, async (page) => {
  await saveScreenshot(page, 'lesson-page');
  await pressButton(page, 'Read aloud');
  await page.waitForTimeout(2500);
  await saveScreenshot(page, 'lesson-read-aloud');
  await page.getByText('Whoa!').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lesson-aside');
  await page.getByRole('link').first().click();
  await saveScreenshot(page, 'lesson-glossary-term');
  await pressButton(page, 'Close');
  await turnToLastPage(page);
  await saveScreenshot(page, 'lesson-last-page');
  await pressButton(page, 'Go deeper');
  await saveScreenshot(page, 'lesson-go-deeper');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark read');
});

captureScreen('lesson-labels', { route: 'Lesson', params: { lessonId: 'todays-rockets' } });

captureScreen(
  'lesson-no-voice',
  { speech: 'no-voice', route: 'Lesson', params: { lessonId: 'solar-storms' } },
  (page) => pressButton(page, 'Read aloud'),
);

captureScreen('glossary-no-match', { route: 'Glossary' }, async (page) => {
  await saveScreenshot(page, 'glossary');
  await page.getByRole('textbox', { name: 'Find a word' }).fill('zzz');
});
