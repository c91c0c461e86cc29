import { getButton, getControl, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

captureScreen('launches-loading', { route: 'Launches', feed: 'timing-out' });
captureScreen('launches-cached', { scenario: 'cached-feeds', route: 'Launches', network: 'offline' });
captureScreen('launches-overdue', { route: 'Launches', network: 'offline', date: '2041-01-08T10:00' });

captureScreen('launches-list', { route: 'Launches', network: 'offline' }, async (page) => {
  await saveScreenshot(page, 'launches-bundled');
  await page.getByRole('heading', { name: 'Today', exact: true }).evaluate((heading) => heading.scrollIntoView());
});

captureScreen('launches-no-match', { route: 'Launches' }, async (page) => {
  await page.getByText('Live', { exact: true }).waitFor();
  await saveScreenshot(page, 'launches-live');
  await getButton(page, 'Next launch').click();
  await saveScreenshot(page, 'launches-detail');
  await pressButton(page, 'Close');
  await pressButton(page, 'All rockets');
  await saveScreenshot(page, 'launches-rocket-filter');
  await getControl(page, 'radio', 'New Glenn').click();
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('moon');
  await saveScreenshot(page, 'launches-search');
  await page.getByRole('textbox').fill('unicorn');
});

captureScreen('launches-gallery-shuttle', { route: 'RocketGallery' }, async (page) => {
  await saveScreenshot(page, 'launches-gallery');
  await pressButton(page, 'Space Shuttle');
});
