import { Skia } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, openRoute, pressButton, renderApp, setAppState } from '../../../test/support/render-app';
import { SKY_SHADER_SOURCE } from './scene/sky-shader.constants';
import { TERRAIN_SHADER_SOURCE } from './scene/terrain-shader.constants';

const LEVEL_TERRAIN_IMAGE = { readPixels: () => new Uint8Array(256 * 256 * 4) };
const WALK_TO_ROVER_MS = 3000;

let loadData;

beforeEach(() => {
  loadData = jest.spyOn(jest.requireMock('@shopify/react-native-skia'), 'loadData');
  loadData.mockResolvedValue(LEVEL_TERRAIN_IMAGE);
});

function renderMars(setup) {
  return renderApp({ route: 'SurfaceWalk', params: { worldId: 'mars' }, ...setup });
}

async function holdKey({ hardwareKeyboard }, code) {
  await act(async () => hardwareKeyboard.setKey(code, true));
  await advanceTime(100);
}

async function stepTowardRover() {
  await pressButton('Step toward Perseverance');
  await advanceTime(100);
}

test.each([
  ['sky', SKY_SHADER_SOURCE],
  ['terrain', TERRAIN_SHADER_SOURCE],
])('the %s shader compiles', (_, source) => {
  expect(Skia.RuntimeEffect.Make(source)).not.toBeNull();
});

describe('a world that fails to load', () => {
  test('an image that cannot be decoded shows the failure', async () => {
    loadData.mockResolvedValueOnce(null);

    await renderMars();

    expect(screen.getByText('We missed the landing')).toBeOnTheScreen();
  });

  test('trying again after a failed read starts the walk', async () => {
    loadData.mockRejectedValueOnce(new Error('Read failed'));
    await renderMars();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Jump' })).toBeOnTheScreen();
  });
});

describe('a walk on Mars', () => {
  test('a profile that reads automatically hears the name of the world', async () => {
    const { services } = await renderMars({ scenario: 'auto-read' });

    expect(services.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^Mars/);
  });

  test('a visit counts toward the achievements', async () => {
    const { getSavedProgress } = await renderMars();

    expect(getSavedProgress().discoveries['worlds-walked']).toEqual(['mars']);
  });

  test('walking up to an object shows its fact', async () => {
    const { services } = await renderMars();

    await holdKey(services, 'ArrowUp');
    await advanceTime(WALK_TO_ROVER_MS);

    expect(screen.getByText(/This rover is as big as a car/)).toBeOnTheScreen();
  });

  test('an object found by guided steps is saved in the profile', async () => {
    const { getSavedProgress } = await renderMars();

    await stepTowardRover();
    await stepTowardRover();

    expect(getSavedProgress().discoveries['surface-objects']).toEqual(['perseverance']);
  });

  test('a screen reader hears the distance after a guided step', async () => {
    await renderMars();

    await stepTowardRover();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Perseverance is 13 m ahead');
  });

  test.each([
    ['another screen', () => openRoute('Worlds'), () => pressButton('Back')],
    ['the background', () => setAppState('background'), () => setAppState('active')],
    ['the field guide', () => pressButton('Field guide'), () => pressButton('Close')],
  ])('no key sticks after a return from %s', async (_, leaveWalk, resumeWalk) => {
    const { services } = await renderMars();
    await holdKey(services, 'ArrowUp');

    await leaveWalk();
    await resumeWalk();
    await advanceTime(WALK_TO_ROVER_MS);

    expect(screen.getByRole('button', { name: 'Step toward Perseverance' })).toBeOnTheScreen();
  });

  test('the space bar compares a jump with the same jump on Earth', async () => {
    const { services } = await renderMars();

    await holdKey(services, 'Space');

    expect(screen.getByLabelText('Mars: you jump 1.3 m high. On Earth, the same jump is 0.5 m.')).toBeOnTheScreen();
  });

  test('the field guide points the compass at another object', async () => {
    await renderMars();
    await pressButton('Field guide');

    await pressButton(/Dust devil/);

    expect(screen.getByRole('button', { name: 'Step toward Dust devil' })).toBeOnTheScreen();
  });
});

test('the picker counts the found objects of each visited world', async () => {
  await renderApp({ scenario: 'world-walker', route: 'Worlds' });

  const labels = screen.getAllByLabelText(/of 3 found/).map(({ props }) => props['aria-label']);

  expect(labels).toEqual(['3 of 3 found', '0 of 3 found', '1 of 3 found']);
});
