import { fireEvent, screen } from '@testing-library/react-native';
import { TROMSO } from '../../../test/support/observer-locations';
import { advanceTime, layOutScene, openRoute, pressButton, renderApp } from '../../../test/support/render-app';
import { CHOSEN_LOCATION_RECORD } from '../observer-location/observer-location.repository';

const FIRST_QUARTER = { route: 'Moon', now: '2027-01-15T20:35' };

test('2027-01-15T20:35Z is a half-lit first quarter', async () => {
  await renderApp(FIRST_QUARTER);
  await layOutScene();

  expect(screen.getByLabelText('First quarter, 50% lit, as seen from London')).toBeOnTheScreen();
});

test('a chosen city survives a restart', async () => {
  const app = await renderApp({ route: 'ObserverLocation' });
  fireEvent.changeText(screen.getByLabelText('Search for a city or country'), 'sydney');
  await advanceTime(0);
  await pressButton(/Sydney/);

  await app.restart();
  await openRoute('Moon');

  expect(screen.getByText('Sydney')).toBeOnTheScreen();
});

test('Tromsø in June says that it has no dark sky', async () => {
  await renderApp({
    route: 'Moon',
    now: '2027-06-19T20:00',
    seed: (records) => records.write(CHOSEN_LOCATION_RECORD, TROMSO),
  });

  expect(screen.getByText('No dark sky')).toBeOnTheScreen();
});

test('a place opened from the list counts toward the achievement', async () => {
  const app = await renderApp({ route: 'MoonMap' });

  await pressButton('Show as a list');
  await pressButton(/Sea of Rains/);

  expect(app.getSavedProgress().discoveries['moon-features']).toEqual(['sea-of-rains']);
});
