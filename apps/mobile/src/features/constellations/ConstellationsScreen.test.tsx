import { fireEvent, screen } from '@testing-library/react-native';
import { layOutScene, openRoute, pressButton, renderApp } from '../../../test/support/render-app';
import { searchCities } from '../observer-location/cities.rules';
import { CHOSEN_LOCATION_RECORD } from '../observer-location/observer-location.repository';

function openChart(cityName = 'London', now = '2027-01-08T10:00Z') {
  const seed = (records) => records.write(CHOSEN_LOCATION_RECORD, searchCities(cityName)[0]);
  return renderApp({ route: 'Constellations', now, seed });
}

async function solveAries() {
  const app = await renderApp({ route: 'StarPuzzle', params: { constellationId: 'aries' } });
  await layOutScene();
  for (let lineIndex = 0; lineIndex < 3; lineIndex += 1) await pressButton('Join the next star');
  return app;
}

test("a search result opens the constellation's story, brightest star and best month", async () => {
  await openChart();
  await layOutScene();
  await pressButton('Search the sky');
  fireEvent.changeText(screen.getByLabelText('Search for a constellation, star or planet'), 'hunter');
  await pressButton(/Orion/);
  expect(screen.getByText(/Orion was a giant hunter/)).toBeOnTheScreen();
  expect(screen.getByText('Rigel')).toBeOnTheScreen();
  expect(screen.getByText('January')).toBeOnTheScreen();
});

test('a constellation that never rises says so', async () => {
  await openChart();
  await openRoute('Constellations', { targetId: 'crux' });
  expect(screen.getByText('Always too low to see from London')).toBeOnTheScreen();
});

test('Tromsø in June says that it has no dark sky', async () => {
  await openChart('Tromso', '2027-06-21T10:00Z');
  expect(screen.getByText('No dark sky')).toBeOnTheScreen();
});

test('night mode also covers a puzzle', async () => {
  await openChart();
  await pressButton('Turn on red night mode');
  await openRoute('StarPuzzle', { constellationId: 'aries' });
  expect(screen.getByTestId('night-mode-filter')).toBeOnTheScreen();
});

test('a solved puzzle counts toward the achievement', async () => {
  const app = await solveAries();
  expect(app.getSavedProgress().discoveries['constellations-traced']).toEqual(['aries']);
});

test('hints start off once a puzzle has been solved', async () => {
  await solveAries();
  await pressButton('Next pattern');
  expect(screen.getByRole('checkbox', { name: 'Hints' })).not.toBeChecked();
});
