import { screen } from '@testing-library/react-native';
import { layOutScene, pressControl, renderApp } from '../../../test/support/render-app';

test('Kp 0 is shown as calm weather, not as missing data', async () => {
  await renderApp({ route: 'SpaceWeather', options: { kp: 'zero' } });

  expect(screen.getByLabelText('Kp 0 on a scale from 0 to 9')).toBeOnTheScreen();
  expect(screen.getByText('All calm')).toBeOnTheScreen();
});

test('the storm preview leaves the reported weather alone', async () => {
  await renderApp({ route: 'SpaceWeather', options: { kp: 'zero' } });
  await layOutScene();

  await pressControl('checkbox', 'Try a storm');

  expect(screen.getByText('All calm')).toBeOnTheScreen();
});

test('an observer in Sydney starts with the southern oval', async () => {
  setTimeZone('Australia/Sydney');

  await renderApp({ route: 'SpaceWeather' });

  expect(screen.getByRole('radio', { name: 'South' })).toBeChecked();
});

test('a visit counts toward the achievement by its local date', async () => {
  setTimeZone('America/Los_Angeles');

  const { getSavedProgress } = await renderApp({ route: 'SpaceWeather', now: '2027-01-08T22:00' });

  expect(getSavedProgress().discoveries['space-weather-days']).toEqual(['2027-01-08']);
});
