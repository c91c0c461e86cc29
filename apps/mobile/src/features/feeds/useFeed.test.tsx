import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, openRoute, pressButton, renderApp, setAppState } from '../../../test/support/render-app';
import { ASTEROIDS_FEED } from '../asteroids/asteroids.client';
import { RECONNECT_INTERVAL_MS, REQUEST_TIMEOUT_MS } from './feeds.constants';

const NO_DATA_TEXT = 'Connect to the internet to see live data.';

function renderFeedScreen(options) {
  return renderApp({ route: 'Asteroids', options });
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(1);
}

test('a skeleton shows until the timeout, and then the no-data text', async () => {
  await renderFeedScreen({ feed: 'timing-out' });
  expect(screen.getByRole('progressbar', { name: 'Loading live data' })).toBeOnTheScreen();

  await advanceTime(REQUEST_TIMEOUT_MS + 1);

  expect(screen.getByText(NO_DATA_TEXT)).toBeOnTheScreen();
});

test('offline, the cache shows with its date', async () => {
  await renderApp({ scenario: 'cached-feeds', route: 'Asteroids', options: { network: 'offline' } });

  expect(screen.getByText('7 visitors this week')).toBeOnTheScreen();
  expect(screen.getByText('as of 6 January 2027, 10:00 AM')).toBeOnTheScreen();
});

test('live data changes to "as of" when the next request fails', async () => {
  const { services } = await renderFeedScreen();
  services.options.setState({ network: 'offline' });
  jest.setSystemTime(Date.now() + ASTEROIDS_FEED.minimumIntervalMs);

  await pullToRefresh();

  expect(screen.getByText('as of 10:00 AM')).toBeOnTheScreen();
});

test('data arrives by itself when the connection returns', async () => {
  const { services } = await renderFeedScreen({ network: 'offline' });
  services.options.setState({ network: 'online' });

  await advanceTime(RECONNECT_INTERVAL_MS + 1);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('"Try again" loads the data after a sign-in to the network', async () => {
  const { services } = await renderFeedScreen({ feed: 'captive-portal' });
  services.options.setState({ feed: 'working' });

  await pressButton('Try again');

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('pull to refresh keeps to the minimum interval, and says so', async () => {
  const { services } = await renderFeedScreen();

  await pullToRefresh();

  expect(services.feed.requests).toHaveLength(1);
  expect(screen.getByText('You have the latest update')).toBeOnTheScreen();
});

test('leaving the screen aborts the request in flight', async () => {
  const { services } = await renderFeedScreen({ feed: 'slow' });

  await pressButton('Back');

  expect(services.feed.requests[0].signal.aborted).toBe(true);
});

test('the tabs and the rocket gallery send no request', async () => {
  const { services } = await renderApp();

  for (const tab of ['Learn', 'Explore', 'Rewards']) await openRoute('Tabs', { screen: tab });
  await openRoute('RocketGallery');

  expect(services.feed.requests).toEqual([]);
});

test('a feed screen under another screen sends no request', async () => {
  const { services } = await renderFeedScreen({ network: 'offline' });

  await openRoute('QuizCategories');
  await advanceTime(3 * RECONNECT_INTERVAL_MS);

  expect(services.feed.requests).toHaveLength(1);
});

test('no request is sent from the background', async () => {
  const { services } = await renderFeedScreen({ network: 'offline' });

  await setAppState('background');
  await advanceTime(3 * RECONNECT_INTERVAL_MS);

  expect(services.feed.requests).toHaveLength(1);
});

test.each([
  ['has expired', ASTEROIDS_FEED.minimumIntervalMs],
  ['is ahead of a clock that was set back', -60_000],
])('a cache that %s is refreshed on return to the foreground', async (_, clockChangeMs) => {
  const { services } = await renderFeedScreen();
  await setAppState('background');
  jest.setSystemTime(Date.now() + clockChangeMs);

  await setAppState('active');

  expect(services.feed.requests).toHaveLength(2);
});
