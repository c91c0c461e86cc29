import { screen } from '@testing-library/react-native';
import { layOutScene, pressButton, renderApp } from '../../../test/support/render-app';

test('an asteroid in the diagram opens its size and speed', async () => {
  await renderApp({ route: 'Asteroids' });
  await layOutScene();

  await pressButton('Today');

  expect(screen.getByText('About as big as a blue whale')).toBeOnTheScreen();
  expect(screen.getByText('30,312 km/h')).toBeOnTheScreen();
});

test('an opened asteroid counts toward the achievement', async () => {
  const { getSavedProgress } = await renderApp({ route: 'Asteroids' });

  await pressButton(/2027 AK/);

  expect(getSavedProgress().discoveries.asteroids).toEqual(['2027 AK']);
});

test('an empty week is live data and not an error', async () => {
  await renderApp({ route: 'Asteroids', options: { feed: 'empty' } });

  expect(screen.getByText('A quiet week')).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});
