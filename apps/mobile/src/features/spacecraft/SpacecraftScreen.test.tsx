import { screen } from '@testing-library/react-native';
import { advanceTime, layOutScene, pressButton, pressControl, renderApp } from '../../../test/support/render-app';

async function openProbes(setup = {}) {
  const app = await renderApp({ route: 'Spacecraft', ...setup });
  await pressControl('radio', 'Probes');
  return app;
}

function getShownDistanceKm() {
  return Number(screen.getByText(/^[\d,]{14} km$/).props.children.replace(/\D/g, ''));
}

test('offline with no cache, the station asks for a connection', async () => {
  await renderApp({ route: 'Spacecraft', options: { network: 'offline' } });
  await layOutScene();

  expect(screen.getByText('Connect to the internet to see live data.')).toBeOnTheScreen();
});

test('a cached position is not called the current one', async () => {
  await renderApp({ scenario: 'cached-feeds', route: 'Spacecraft', options: { network: 'offline' } });

  expect(screen.getByRole('heading', { name: /^Last seen over/ })).toBeOnTheScreen();
});

test('reading aloud goes on when the station reaches another region', async () => {
  const { services } = await renderApp({ route: 'Spacecraft', now: '2027-01-08T10:30' });
  const { children: initialTitle } = screen.getByRole('heading', { name: /^Over/ }).props;
  await pressButton('Read aloud');
  services.options.setState({ station: 'fixed' });

  await advanceTime(6000);

  expect(screen.queryByText(initialTitle)).toBeNull();
  expect(services.speechSynthesizer.isSpeaking()).toBe(true);
});

test('the station is not requested while the probes are shown', async () => {
  const { services } = await openProbes();

  await advanceTime(20_000);

  expect(services.feed.requests).toHaveLength(1);
});

test("a probe's distance ticks each second, without a connection", async () => {
  await openProbes({ options: { network: 'offline' } });
  await pressButton(/Voyager 2/);
  const initialDistanceKm = getShownDistanceKm();

  await advanceTime(1000);

  expect(getShownDistanceKm()).toBeGreaterThan(initialDistanceKm);
});

test('an opened probe counts toward the achievement', async () => {
  const { getSavedProgress } = await openProbes();

  await pressButton(/Juno/);

  expect(getSavedProgress().discoveries.probes).toEqual(['juno']);
});

test('choosing a flyby moves the scrubber to its year', async () => {
  await openProbes();
  await layOutScene();
  await pressButton(/Voyager 2/);

  await pressButton(/Neptune flyby/);

  expect(screen.getByRole('adjustable', { name: 'Year of the journey' })).toHaveAccessibilityValue({ text: '1989' });
});

test('past the end of its table, a probe shows the last known date and no reading for today', async () => {
  await openProbes({ now: '2028-01-08T10:00' });

  await pressButton(/BepiColombo/);

  expect(screen.getByText(/path ends on 10 April 2027/)).toBeOnTheScreen();
  expect(screen.queryByText(/right now/)).toBeNull();
});
