import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { chooseCity, waitForCanvas } from '../support/sky-steps';

captureScreen('showers-details', { route: 'MeteorShowers' }, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'showers-next');
  await pressButton(page, 'All showers');
  await saveScreenshot(page, 'showers-list');
  await pressButton(page, 'Geminids');
  await page.getByText('Asteroid Phaethon').scrollIntoViewIfNeeded();
});

captureScreen('showers-hidden', { route: 'MeteorShowers', date: '2027-08-13T12:00' }, async (page) => {
  await waitForCanvas(page);
  await saveScreenshot(page, 'showers-peaking');
  await chooseCity(page, 'Sydney');
});

captureScreen('showers-no-dark-sky', { route: 'MeteorShowers', date: '2027-06-19T20:00' }, (page) =>
  chooseCity(page, 'Tromsø'),
);
