import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../src/bootstrap/navigation-ref';
import { FEATURED_MODULE, GRID_MODULES } from '../src/features/explore/explore.constants';
import { createSeededRandom, pickItem } from '../src/platform/random.rules';
import { advanceTime, openRoute, passParentGate, renderApp } from './support/render-app';

const SEED = process.env.WALK_SEED ?? 'orbit';
const TAP_COUNT = 2000;
const TAP_INTERVAL_MS = 200;
/** A walk only sinks deeper into the stack, so the app is killed and started again this often. */
const TAPS_PER_LAUNCH = 50;
/** Every second launch opens an Explore module, which a walk from Home seldom reaches. */
const START_ROUTES = [FEATURED_MODULE, ...GRID_MODULES].flatMap(({ route }) => ['Tabs', route]);
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
const TYPED_TEXTS = ['Mia', 'ليلى', 'A&B <3', 'moon', 'W'.repeat(30), ''];
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 560 } } };

/** The host elements that are not on a covered screen. Testing Library's queries are too slow to run 2,000 times. */
function listVisibleElements(element = screen.UNSAFE_root, elements = []) {
  if (typeof element === 'string' || element.props['aria-hidden']) return elements;
  if (typeof element.type === 'string') elements.push(element);
  for (const child of element.children) listVisibleElements(child, elements);
  return elements;
}

function isControl({ type, props }) {
  if (type === 'TextInput') return !props.readOnly;
  return CONTROL_ROLES.includes(props.role) && !props.accessibilityState?.disabled;
}

async function operateControl(control, random) {
  if (control.type !== 'TextInput') fireEvent.press(control);
  else if (control.props['aria-label'] === 'Answer') await passParentGate();
  else fireEvent.changeText(control, pickItem(TYPED_TEXTS, random));
  await advanceTime(TAP_INTERVAL_MS);
}

test(`${TAP_COUNT} random taps cause no crash and no console error`, async () => {
  const consoleError = jest.spyOn(console, 'error');
  const random = createSeededRandom(SEED);
  const measuredScenes = new WeakSet();
  const visitedRoutes = new Set();
  let app = await renderApp({ scenario: 'week' });

  for (let tapIndex = 1; tapIndex <= TAP_COUNT; tapIndex += 1) {
    const elements = listVisibleElements();
    const scene = elements.find(({ props }) => props.testID === 'scene');
    if (scene && !measuredScenes.has(scene)) {
      measuredScenes.add(scene);
      await act(async () => scene.props.onLayout(LAYOUT_EVENT));
    }
    visitedRoutes.add(navigationRef.getCurrentRoute().name);
    await operateControl(pickItem(elements.filter(isControl), random), random);
    expect(consoleError).not.toHaveBeenCalled();
    if (tapIndex % TAPS_PER_LAUNCH === 0) {
      app = await app.restart();
      await openRoute(START_ROUTES[(tapIndex / TAPS_PER_LAUNCH) % START_ROUTES.length]);
    }
  }

  expect(visitedRoutes.size).toBeGreaterThan(30);
}, 1_800_000);
