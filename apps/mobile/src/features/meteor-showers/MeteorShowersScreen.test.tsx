import { screen } from '@testing-library/react-native';
import { TROMSO } from '../../../test/support/observer-locations';
import { advanceTime, pressButton, renderApp, setAppState } from '../../../test/support/render-app';
import { CHOSEN_LOCATION_RECORD } from '../observer-location/observer-location.repository';

const NEW_YEARS_EVE = { route: 'MeteorShowers', now: '2026-12-31T20:00' };

function getShownSeconds() {
  return Number(screen.getAllByText(/^\d\d$/).at(-1).props.children);
}

test('on 31 December the screen opens on the Quadrantids', async () => {
  await renderApp(NEW_YEARS_EVE);

  expect(screen.getByRole('heading', { name: 'Quadrantids' })).toBeOnTheScreen();
});

test('the countdown ticks every second', async () => {
  await renderApp(NEW_YEARS_EVE);
  const initialSeconds = getShownSeconds();

  await advanceTime(1000);

  expect(getShownSeconds()).toBe((initialSeconds + 59) % 60);
});

test('the seconds do not tick in the background', async () => {
  await renderApp(NEW_YEARS_EVE);
  await setAppState('background');
  const initialSeconds = getShownSeconds();

  await advanceTime(5000);

  expect(getShownSeconds()).toBe(initialSeconds);
});

test('Tromsø in June says that it has no dark sky', async () => {
  await renderApp({
    route: 'MeteorShowers',
    now: '2027-06-19T20:00',
    seed: (records) => records.write(CHOSEN_LOCATION_RECORD, TROMSO),
  });

  expect(screen.getByText('No dark sky')).toBeOnTheScreen();
});

test('each shower that is opened counts toward the achievement', async () => {
  const app = await renderApp(NEW_YEARS_EVE);

  await pressButton('Previous shower');

  expect(app.getSavedProgress().discoveries['meteor-showers']).toEqual(['quadrantids', 'ursids']);
});
