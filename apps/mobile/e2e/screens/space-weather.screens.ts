import { getControl } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { chooseCity } from '../support/sky-steps';

captureScreen('space-weather-loading', { route: 'SpaceWeather', feed: 'timing-out' });
captureScreen('space-weather-cached', { scenario: 'cached-feeds', route: 'SpaceWeather', network: 'offline' });
captureScreen('space-weather-no-data', { route: 'SpaceWeather', network: 'offline' });

captureScreen('space-weather-preview', { route: 'SpaceWeather', date: '2027-01-08T19:00' }, async (page) => {
  await page.getByText('Live', { exact: true }).waitFor();
  await saveScreenshot(page, 'space-weather-live');
  await getControl(page, 'checkbox', 'Try a giant storm').click();
  await page.getByText(/our own estimate/).scrollIntoViewIfNeeded();
});

captureScreen('space-weather-south-chart', { route: 'SpaceWeather', kp: 'storm' }, async (page) => {
  await page.getByText('Strong storm').waitFor();
  await saveScreenshot(page, 'space-weather-storm');
  await chooseCity(page, 'Hobart');
  await page.getByRole('img', { name: /highest Kp/ }).scrollIntoViewIfNeeded();
});
