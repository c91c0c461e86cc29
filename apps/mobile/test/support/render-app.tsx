import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { createMemoryStorage } from '../../dev/key-value-storage.fake';
import { seedScenario } from '../../dev/scenarios/scenarios';
import { createFakeServices } from '../../dev/services.fake';
import { App } from '../../src/bootstrap/App';
import { navigationRef } from '../../src/bootstrap/navigation-ref';
import { readProgress } from '../../src/features/progress/progress.service';
import { SETTINGS_RECORD } from '../../src/features/settings/settings.repository';
import { RecordStore } from '../../src/platform/records/record.store';

const DEFAULT_NOW = '2027-01-08T10:00';
const appStateListeners = new Set();

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `state` is `active` or `background`. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function openRoute(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await advanceTime(0);
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Two presses with no render between them. */
export async function doublePress(element) {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

/** Jest lays nothing out, so a `SceneScreen` draws its scene only after this. */
export async function layOutScene() {
  fireEvent(screen.getByTestId('scene'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 560 } },
  });
  await advanceTime(0);
}

export async function passParentGate() {
  const [firstFactor, secondFactor] = screen.getByText(/^\d+ × \d+$/).props.children.split(' × ');
  fireEvent.changeText(screen.getByLabelText('Answer'), String(firstFactor * secondFactor));
  fireEvent(screen.getByLabelText('Answer'), 'submitEditing');
  await advanceTime(0);
}

async function launchApp(setup, overrideServices) {
  const fakes = createFakeServices(setup);
  const services = { ...fakes, ...overrideServices?.(fakes) };
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await advanceTime(0);

  return {
    services,
    /** Read from storage, not from the running app's memory. */
    getSavedProgress: (profileId = 'mia') => readProgress(new RecordStore(setup.storage), profileId),
    /** Kills the app and starts it again on the same storage. */
    restart: () => {
      screen.unmount();
      const nextSetup = {
        ...setup,
        seed: `${setup.seed}+`,
        startTime: services.clock.getNow(),
        options: services.options.getState(),
      };
      return launchApp(nextSetup, overrideServices);
    },
  };
}

/**
 * Starts the whole app on fakes and fake timers. `now` is a local time. `seed(records, now, storage)` runs after the
 * scenario. Motion is reduced unless `hasMotion` is set, so that advancing time runs no animation frames.
 */
export async function renderApp({
  scenario = 'new',
  now = DEFAULT_NOW,
  options,
  seed,
  route,
  params,
  hasMotion = false,
  systemFontScale = 1,
  overrideServices,
} = {}) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: systemFontScale } });
  const storage = createMemoryStorage();
  const startTime = new Date(now);
  seedScenario(scenario, storage, startTime);
  const records = new RecordStore(storage);
  records.write(SETTINGS_RECORD, { ...records.read(SETTINGS_RECORD), isReducedMotion: !hasMotion });
  seed?.(records, startTime, storage);
  const app = await launchApp({ storage, startTime, seed: 'test', options }, overrideServices);
  if (route) await openRoute(route, params);
  return app;
}
