import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { chooseCity, expandPanel, waitForCanvas } from '../support/sky-steps';

captureScreen('moon-solar-eclipse', { route: 'Moon' }, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'moon-thin');
  await pressButton(page, 'Moon calendar');
  await saveScreenshot(page, 'moon-calendar');
  await pressButton(page, 'Mon 18 January, Waxing gibbous');
  await saveScreenshot(page, 'moon-gibbous');
  await expandPanel(page);
  await pressButton(page, 'Full Moon');
  await saveScreenshot(page, 'moon-coming-up');
  await pressButton(page, 'Next lunar eclipse');
  await saveScreenshot(page, 'moon-lunar-eclipse');
  await pressButton(page, 'Close');
  await pressButton(page, 'Next solar eclipse');
});

captureScreen('moon-sydney', { route: 'Moon', date: '2027-01-15T20:35' }, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'moon-london');
  await chooseCity(page, 'Sydney');
});

captureScreen('moon-scrubbing', { route: 'Moon' }, async (page) => {
  await chooseCity(page, 'Johannesburg');
  await page.getByRole('slider', { name: 'Day' }).hover({ position: { x: 20, y: 24 } });
  await page.mouse.down();
  await page.getByLabel('Phase shown').waitFor();
});

captureScreen('moon-no-dark-sky', { route: 'Moon', date: '2027-06-19T20:00' }, async (page) => {
  await chooseCity(page, 'Tromsø');
  await page.getByText('No dark sky').scrollIntoViewIfNeeded();
});

captureScreen('moon-map-far-side', { route: 'MoonMap' }, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'moon-map');
  await pressButton(page, 'Landing sites');
  await pressButton(page, 'Apollo 11');
  await saveScreenshot(page, 'moon-map-place');
  await pressButton(page, 'Show as a list');
  await saveScreenshot(page, 'moon-map-list');
  await pressButton(page, 'Close');
  await pressButton(page, /^Far( side)?$/);
});

captureScreen('city-no-match', { route: 'ObserverLocation' }, async (page) => {
  await saveScreenshot(page, 'city-list');
  await page.getByRole('textbox').fill('Norway');
  await saveScreenshot(page, 'city-search');
  await page.getByRole('textbox').fill('Atlantis');
});
