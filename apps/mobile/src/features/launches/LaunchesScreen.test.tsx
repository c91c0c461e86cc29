import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, layOutScene, pressButton, pressControl, renderApp } from '../../../test/support/render-app';

async function searchFor(query) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Mission, rocket or place'), query);
  await advanceTime(0);
}

test('the countdown skips a flown launch and runs to the next one', async () => {
  await renderApp({ now: '2027-01-08T10:00', route: 'Launches' });

  expect(screen.getByRole('button', { name: /Next launch/ })).toHaveTextContent(/Moon Cargo 1/);
  expect(screen.getByLabelText(/3 hours and 25 minutes/)).toBeOnTheScreen();
});

test('a search result opens its details', async () => {
  await renderApp({ route: 'Launches' });
  await searchFor('cloud mapper');

  await pressButton(/Cloud Mapper 2/);

  expect(screen.getByText('It has lifted off')).toBeOnTheScreen();
});

test('a search without results offers the whole list again', async () => {
  await renderApp({ route: 'Launches' });
  await searchFor('unicorn express');

  await pressButton('Show all launches');

  expect(screen.getByText('Next launch')).toBeOnTheScreen();
});

test("the rocket filter hides other rockets' launches", async () => {
  await renderApp({ route: 'Launches' });

  await pressButton('All rockets');
  await pressControl('radio', /Falcon Heavy/);

  expect(within(screen.getByTestId('launch-list')).getByText('Moon Cargo 1')).toBeOnTheScreen();
  expect(screen.queryByText(/Falcon 9/)).toBeNull();
});

test('a rocket that is opened in the gallery counts toward the achievement', async () => {
  const { getSavedProgress } = await renderApp({ route: 'RocketGallery', params: { rocketId: 'electron' } });
  await layOutScene();

  await pressButton('Saturn V');

  expect(getSavedProgress().discoveries['launch-vehicles']).toEqual(['electron', 'saturn-v']);
});
