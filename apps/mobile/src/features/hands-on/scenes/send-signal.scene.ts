import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { formatDuration } from '../../../components/scene/duration.messages';
import { getNearestIndex } from '../../../components/scene/hit-test.rules';
import type { Painter } from '../../../components/scene/painter.types';
import { FULL_TURN } from '../../../platform/angle.rules';
import { interpolateValue } from '../../../platform/interpolation.rules';
import { getDirection, getDistance, getPolarPoint, sampleCurve } from '../../../platform/point.rules';
import { sendSignalMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { getLightSeconds } from '../physics/light-time.rules';
import { PALETTE } from './scenes.constants';
import { drawDragRing } from './shapes';

/** `progress` runs from 0 at the dish to 1 at the target, and is `UNSENT` before that. */
type State = { targetIndex: number; progress: number };

const UNSENT = -1;
const ASSETS = { night: 'hands-on/station-at-night', day: 'hands-on/station-by-day', dish: 'hands-on/dish-reflector' };
/** The signal to the Moon plays in real time. The others play faster, and the clock shows the real time. */
const TARGETS = [
  { id: 'moon', asset: 'objects/moon', x: 72, y: 180, width: 62, playbackSeconds: getLightSeconds('moon') },
  { id: 'mars', asset: 'objects/mars', x: 206, y: 176, width: 56, playbackSeconds: 4 },
  { id: 'voyager', asset: 'spacecraft/voyager-1', x: 342, y: 174, width: 70, playbackSeconds: 9 },
] as const;
const TARGET_RADIUS = 34;
const DISH = { x: 76, y: 354, width: 180, feedDistance: 82 };
const CLOCK = { x: 318, y: 356, radius: 34 };
const WAVES = { count: 4, spacing: 11, halfLength: 20 };
const CLOCK_HANDS = [
  { periodSeconds: 12 * secondsInHour, length: 15, color: PALETTE.indigo },
  { periodSeconds: secondsInHour, length: 23, color: PALETTE.coral },
];

function getTarget({ targetIndex }: State): (typeof TARGETS)[number] {
  'worklet';
  return TARGETS[targetIndex] ?? TARGETS[0];
}

function isGoalReached({ progress }: State): boolean {
  'worklet';
  return progress >= 1;
}

function drawClock(painter: Painter, signalSeconds: number): void {
  'worklet';
  painter.drawCircle(CLOCK, CLOCK.radius + 6, { color: PALETTE.violet });
  painter.drawCircle(CLOCK, CLOCK.radius, { color: PALETTE.white });
  for (let hour = 0; hour < 12; hour += 1) {
    painter.drawCircle(getPolarPoint(CLOCK, CLOCK.radius - 6, (hour / 12) * FULL_TURN), 1.8, { color: PALETTE.indigo });
  }
  for (const { periodSeconds, length, color } of CLOCK_HANDS) {
    const tip = getPolarPoint(CLOCK, length, (signalSeconds / periodSeconds - 0.25) * FULL_TURN);
    painter.drawPath([CLOCK, tip], { color, strokeWidth: 4 });
  }
  painter.drawCircle(CLOCK, 4, { color: PALETTE.indigo });
  painter.drawLabel(formatDuration(signalSeconds), { x: CLOCK.x, y: CLOCK.y + 56 }, 1.2);
}

function drawWaves(painter: Painter, frontDistance: number, direction: number): void {
  'worklet';
  for (let index = 0; index < WAVES.count; index += 1) {
    const distance = frontDistance - index * WAVES.spacing;
    if (distance < DISH.feedDistance) return;
    const center = getPolarPoint(DISH, distance - TARGET_RADIUS, direction);
    const halfAngle = (WAVES.halfLength - 3 * index) / TARGET_RADIUS;
    const arc = sampleCurve(8, (fraction) =>
      getPolarPoint(center, TARGET_RADIUS, direction + (2 * fraction - 1) * halfAngle),
    );
    painter.drawPath(arc, { color: PALETTE.cyan, opacity: 1 - index / WAVES.count, strokeWidth: 4 });
  }
}

function drawScene(painter: Painter, state: State): void {
  'worklet';
  const target = getTarget(state);
  const direction = getDirection(DISH, target);
  const signalSeconds = Math.max(0, state.progress) * getLightSeconds(target.id);
  const daylight = Math.sin((signalSeconds / secondsInDay) * Math.PI) ** 2;
  const arrivalDistance = getDistance(DISH, target) - TARGET_RADIUS;
  const route = [DISH.feedDistance, arrivalDistance].map((distance) => getPolarPoint(DISH, distance, direction));
  painter.drawBackground(ASSETS.night);
  painter.drawBackground(ASSETS.day, daylight);
  painter.drawPath(route, { color: PALETTE.cyan, opacity: 0.6, strokeWidth: 2, isDashed: true });
  if (isGoalReached(state)) painter.drawGlow(target, 2 * TARGET_RADIUS, { color: PALETTE.green });
  drawDragRing(painter, target, TARGET_RADIUS);
  for (const { id, asset, x, y, width } of TARGETS) {
    painter.drawSprite(asset, { x, y }, { width });
    painter.drawLabel(messages.names[id], { x, y: y - TARGET_RADIUS - 14 });
  }
  painter.drawSprite(ASSETS.dish, DISH, { width: DISH.width, rotation: direction + Math.PI / 2 });
  drawWaves(painter, interpolateValue(DISH.feedDistance, arrivalDistance, state.progress), direction);
  drawClock(painter, signalSeconds);
}

function getCaption(state: State): string {
  'worklet';
  const { id } = getTarget(state);
  if (state.progress === UNSENT) return messages.ready;
  return isGoalReached(state) ? messages.arrived(messages.names[id], getLightSeconds(id)) : messages.traveling;
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  return { targetIndex: getNearestIndex(TARGETS, point), progress: UNSENT };
}

function onRelease(): Partial<State> {
  'worklet';
  return { progress: 0 };
}

function onFrame(state: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  if (state.progress === UNSENT) return {};
  return { progress: Math.min(1, state.progress + elapsedSeconds / getTarget(state).playbackSeconds) };
}

export const SEND_SIGNAL_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { targetIndex: 1, progress: UNSENT },
  assets: [...Object.values(ASSETS), ...TARGETS.map(({ asset }) => asset)],
  hint: { from: { x: 218, y: 186 } },
  drawScene,
  getCaption,
  isGoalReached,
  onDrag,
  onRelease,
  onFrame,
  choice: {
    field: 'targetIndex',
    label: messages.target,
    optionLabels: TARGETS.map(({ id }) => messages.names[id]),
    onSelect: (targetIndex) => ({ progress: 0, targetIndex }),
  },
};
