import { getButton, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { expandPanel } from '../support/sky-steps';

captureScreen('asteroids-loading', { route: 'Asteroids', feed: 'timing-out' });
captureScreen('asteroids-cached', { scenario: 'cached-feeds', route: 'Asteroids', network: 'offline' });
captureScreen('asteroids-no-data', { route: 'Asteroids', network: 'offline' });
captureScreen('asteroids-empty', { route: 'Asteroids', feed: 'empty' });

captureScreen('asteroids-unknown-size', { route: 'Asteroids' }, async (page) => {
  await page.getByText('Live', { exact: true }).waitFor();
  await saveScreenshot(page, 'asteroids-live');
  await expandPanel(page);
  await getButton(page, '2027 AB3').evaluate((row) => row.scrollIntoView());
  await saveScreenshot(page, 'asteroids-list');
  await pressButton(page, '2027 AB3');
  await saveScreenshot(page, 'asteroids-detail');
  await pressButton(page, 'Close');
  await pressButton(page, '2027 AT5');
});
