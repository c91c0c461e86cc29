import { screen } from '@testing-library/react-native';
import { advanceTime, layOutScene, pressButton, renderApp, setAppState } from '../../../test/support/render-app';

const SCALE_SCREEN = { route: 'UniverseScale' };
const NEXT_REGION_TOUR_MS = 4500;

test('the list moves the scene to an object', async () => {
  await renderApp(SCALE_SCREEN);
  await layOutScene();

  await pressButton('Show as a list');
  await pressButton(/Moons and planets/);
  await pressButton(/Jupiter/);

  expect(screen.getByRole('img', { name: /Now showing: Jupiter/ })).toBeOnTheScreen();
});

test('each object that is opened counts toward the achievement', async () => {
  const app = await renderApp(SCALE_SCREEN);

  await pressButton('Next bigger thing');
  await pressButton('Next bigger thing');

  expect(app.getSavedProgress().discoveries['universe-objects']).toEqual(['child', 'perseverance']);
});

test('the tour zooms into the next region', async () => {
  await renderApp({ ...SCALE_SCREEN, hasMotion: true });

  await pressButton('Zoom by itself');
  await advanceTime(NEXT_REGION_TOUR_MS);

  expect(screen.getByRole('heading', { name: 'Bigger than a house' })).toBeOnTheScreen();
});

test('the tour does not advance in the background', async () => {
  await renderApp({ ...SCALE_SCREEN, hasMotion: true });
  await pressButton('Zoom by itself');

  await setAppState('background');
  await advanceTime(NEXT_REGION_TOUR_MS);

  expect(screen.getByRole('heading', { name: 'All around you' })).toBeOnTheScreen();
});

test('reduced motion offers no tour', async () => {
  await renderApp(SCALE_SCREEN);

  expect(screen.queryByRole('button', { name: 'Zoom by itself' })).toBeNull();
});
