import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { answerQuiz } from '../support/learning-steps';

captureScreen('home-new', {});
captureScreen('home-complete', { scenario: 'complete' });

captureScreen('home-challenge-done', { scenario: 'week' }, async (page) => {
  await saveScreenshot(page, 'home-week');
  await pressButton(page, 'Play · 50 XP');
  await answerQuiz(page, 2, 2);
  await pressButton(page, 'Close');
  await saveScreenshot(page, 'home-challenge-in-progress');
  await pressButton(page, 'Keep flying');
  await answerQuiz(page, 3, 2);
  await saveScreenshot(page, 'home-challenge-result');
  await pressButton(page, 'Close');
  await page.getByText('Hi, Mia!').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'home-rewards-waiting');
  await page.getByText('Mission complete').evaluate((element) => element.scrollIntoView({ block: 'center' }));
});

captureScreen('home-picture-zoomed', { date: '2027-01-09T10:00' }, async (page) => {
  await page.getByText(/^Today in Space/).evaluate((element) => element.scrollIntoView());
  await saveScreenshot(page, 'home-daily-sections');
  await pressButton(page, 'Picture of the Day');
  await saveScreenshot(page, 'home-picture');
  await pressButton(page, 'Zoom in');
});

captureScreen('home-long-name', { scenario: 'names' }, async (page) => {
  await pressButton(page, 'Switch profile');
  await pressButton(page, 'W'.repeat(24));
});
