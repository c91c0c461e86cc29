import { getControl, openApp } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { chooseCity } from '../support/sky-steps';

captureScreen('space-weather-loading', { route: 'SpaceWeather', feed: 'timing-out' });
captureScreen('space-weather-no-data', { route: 'SpaceWeather', network: 'offline' });

captureScreen(
  'space-weather-outdated',
  { scenario: 'cached-feeds', route: 'SpaceWeather', network: 'offline' },
  async (page) => {
    await saveScreenshot(page, 'space-weather-cached');
    // An empty scenario keeps the storage.
    await openApp(page, { scenario: '', route: 'SpaceWeather', network: 'offline', date: '2027-01-11T10:00' });
    await page.getByText(/report is too old/).scrollIntoViewIfNeeded();
  },
);

captureScreen('space-weather-preview', { route: 'SpaceWeather', date: '2027-01-08T19:00' }, async (page) => {
  await page.getByText('Live', { exact: true }).waitFor();
  await saveScreenshot(page, 'space-weather-live');
  await getControl(page, 'checkbox', 'Try a storm').click();
  await page.getByText(/our own estimate/).scrollIntoViewIfNeeded();
});

captureScreen('space-weather-south-chart', { route: 'SpaceWeather', kp: 'storm' }, async (page) => {
  await page.getByRole('img', { name: /on a scale from 0 to 9/ }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'space-weather-storm');
  await chooseCity(page, 'Hobart');
  await page.getByRole('img', { name: /highest Kp/ }).scrollIntoViewIfNeeded();
});
