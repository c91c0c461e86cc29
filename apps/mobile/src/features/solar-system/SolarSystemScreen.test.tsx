import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  layOutScene,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/support/render-app';
import { navigationRef } from '../../bootstrap/navigation-ref';

const PAUSED = { route: 'SolarSystem', now: '2027-01-08T10:00' };
const PLAYING = { ...PAUSED, hasMotion: true };

async function expectMapDate(date) {
  await pressButton('Show as a list');
  expect(screen.getByText(`On ${date}`)).toBeOnTheScreen();
}

test('the map plays one day per second', async () => {
  await renderApp(PLAYING);
  await advanceTime(2000);

  await expectMapDate('10 Jan 2027');
});

test('the next speed plays one week per second', async () => {
  await renderApp(PAUSED);
  await pressButton('1 day/sec');
  await advanceTime(1000);

  await expectMapDate('15 Jan 2027');
});

test('the map stays on today when motion is reduced', async () => {
  await renderApp(PAUSED);
  await advanceTime(2000);

  await expectMapDate('8 Jan 2027');
});

test('the map stops while the app is in the background', async () => {
  await renderApp(PLAYING);
  await setAppState('background');
  await advanceTime(2000);
  await setAppState('active');

  await expectMapDate('8 Jan 2027');
});

test('the map stops while a lesson covers it', async () => {
  await renderApp(PLAYING);
  await pressButton('Mars');
  await pressButton('Read about Mars');
  await advanceTime(2000);
  await act(async () => navigationRef.goBack());

  await expectMapDate('8 Jan 2027');
});

test('Today returns to the current date', async () => {
  await renderApp(PLAYING);
  await advanceTime(2000);
  await pressButton('Today');

  await expectMapDate('8 Jan 2027');
});

test('playback pauses at the end of the timeline', async () => {
  await renderApp({ ...PLAYING, now: '2075-12-31T00:00' });
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('only the schematic map says that it is not to scale', async () => {
  await renderApp(PAUSED);
  await layOutScene();
  expect(screen.getByText(/not to scale/)).toBeOnTheScreen();

  await pressControl('checkbox', 'True scale');

  expect(screen.queryByText(/not to scale/)).toBeNull();
});

test('a body opened from the list counts toward the achievement', async () => {
  const app = await renderApp(PAUSED);

  await pressButton('Show as a list');
  await pressButton(/^Saturn/);

  expect(app.getSavedProgress().discoveries['solar-system-bodies']).toEqual(['saturn']);
});
