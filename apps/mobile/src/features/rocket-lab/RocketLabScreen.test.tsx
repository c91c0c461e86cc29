import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  doublePress,
  openRoute,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/support/render-app';

const FRAME_MS = 50;

function renderBuilder(missionId) {
  return renderApp({ scenario: 'rocket-engineer', route: 'RocketBuilder', params: { missionId } });
}

function renderFlight(missionId, setup) {
  return renderApp({ scenario: 'rocket-engineer', route: 'RocketFlight', params: { missionId }, ...setup });
}

async function pressNext() {
  await pressButton('Next');
  await advanceTime(FRAME_MS);
}

test('a design survives a restart', async () => {
  const { restart } = await renderBuilder('clouds');
  await pressControl('radio', '3 stages');

  await restart();
  await openRoute('RocketBuilder', { missionId: 'clouds' });

  expect(screen.getByRole('radio', { name: '3 stages' })).toBeChecked();
});

test('a screen reader hears the speed gauge change with the fuel', async () => {
  await renderBuilder('clouds');

  fireEvent(screen.getByRole('adjustable', { name: 'Fuel' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByLabelText('Speed: probably too little for this goal')).toBeOnTheScreen();
});

test('a won mission counts toward the achievements', async () => {
  const { getSavedProgress } = await renderFlight('first-orbit');

  await pressButton('Skip');

  expect(getSavedProgress().discoveries['rocket-missions']).toEqual(['first-orbit']);
});

test('a double press on Skip counts one flight', async () => {
  await renderFlight('clouds', { scenario: 'new' });

  await doublePress(screen.getByRole('button', { name: 'Skip' }));
  await openRoute('RocketLab');

  expect(screen.getByText('flight')).toBeOnTheScreen();
});

test('trying the hint flies the corrected rocket', async () => {
  await renderFlight('balloon');
  await pressButton('Skip');

  await pressButton('Try it');
  await pressButton('Skip');

  expect(screen.getByText('Mission complete')).toBeOnTheScreen();
});

test('the hint after a win opens the builder with the cargo of the next star', async () => {
  await renderFlight('clouds');
  await pressButton('Skip');

  await pressButton('Try it');

  expect(screen.getByRole('adjustable', { name: 'Cargo weight' })).toHaveAccessibilityValue({ text: /^1,000\skg/ });
});

test('after a win the builder opens on the next mission', async () => {
  await renderBuilder('station');
  await pressButton('Launch');
  await pressButton('Skip');

  await pressButton('Next mission');

  expect(screen.getByRole('button', { name: 'Reach 384,400 km' })).toBeOnTheScreen();
});

test('dropping a full stage by hand loses the mission', async () => {
  await renderFlight('first-orbit', { scenario: 'rocket-pilot' });
  await pressNext();
  await pressNext();

  await pressButton('Drop stage');
  await pressButton('Skip');

  expect(screen.getByText('Fell short of the goal')).toBeOnTheScreen();
});

test('the next stage cannot be dropped while the previous one falls away', async () => {
  await renderFlight('station', { scenario: 'rocket-pilot' });
  await pressNext();
  await pressNext();

  await pressButton('Drop stage');

  expect(screen.getByRole('button', { name: 'Drop stage' })).toBeDisabled();
});

test('with reduced motion the flight waits for the player', async () => {
  await renderFlight('clouds');

  await advanceTime(4000);

  expect(screen.getByText('Ready for launch')).toBeOnTheScreen();
});

test('each step is announced to a screen reader', async () => {
  await renderFlight('clouds');

  await pressNext();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Ignition');
});

test('the countdown ends in the haptic of the ignition', async () => {
  const { services } = await renderFlight('clouds', { hasMotion: true });

  await advanceTime(3500);

  expect(services.haptics.playedKinds.at(-1)).toBe('impact');
});

test('the flight pauses in the background', async () => {
  await renderFlight('clouds', { hasMotion: true });

  await setAppState('background');
  await advanceTime(3500);

  expect(screen.getByText('Ready for launch')).toBeOnTheScreen();
});
