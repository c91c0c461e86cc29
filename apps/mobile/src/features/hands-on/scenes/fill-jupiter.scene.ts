import { getNoise } from '../../../components/scene/noise.rules';
import type { Painter } from '../../../components/scene/painter.types';
import { FULL_TURN, RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import { getPolarPoint } from '../../../platform/point.rules';
import { approachValue } from '../geometry.rules';
import { fillJupiterMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { getFillLevel, JUPITER_CAPACITY, JUPITER_WIDTH_IN_EARTHS, pourEarths } from '../physics/jupiter-volume.rules';
import { PALETTE } from './scenes.constants';
import { drawBody, drawDragRing } from './shapes';

type State = { earthCount: number; bucketX: number; bucketDegrees: number; targetDegrees: number };

const ASSETS = {
  sky: 'hands-on/teal-sky',
  jupiter: 'hands-on/hollow-jupiter',
  earth: 'objects/earth',
  bucket: 'hands-on/pail',
  tycho: 'mascot/cheer',
};
const JUPITER = { x: 206, y: 308, radius: 122, innerRadius: 116 };
const EARTH_RADIUS = JUPITER.innerRadius / JUPITER_WIDTH_IN_EARTHS;
const BUCKET = { y: 148, minimumX: 120, maximumX: 196, tippedDegrees: 112, pouringDegrees: 30 };
const FALLING_EARTH_SPACING = 26;
/** Drawing units that the stream falls for each Earth that is poured. */
const FALL_PER_EARTH = 1.6;

/** A slice through the middle of the full Jupiter: one Earth and five rings around it, 11 Earths across. */
const PILE = [1, 6, 12, 18, 25, 31].flatMap((earthCount, ring) =>
  Array.from({ length: earthCount }, (_, index) =>
    getPolarPoint(JUPITER, ring * 1.98 * EARTH_RADIUS, (index / earthCount) * FULL_TURN + ring),
  ),
);

function isGoalReached({ earthCount }: State): boolean {
  'worklet';
  return earthCount >= JUPITER_CAPACITY;
}

function isPouring(state: State): boolean {
  'worklet';
  return state.bucketDegrees > BUCKET.pouringDegrees && !isGoalReached(state);
}

function drawEarths(painter: Painter, state: State): void {
  'worklet';
  const surfaceY = JUPITER.y + JUPITER.innerRadius * (1 - 2 * getFillLevel(state.earthCount));
  PILE.forEach((position, index) => {
    if (position.y > surfaceY) drawBody(painter, ASSETS.earth, position, EARTH_RADIUS, getNoise(index) - 0.5);
  });
  if (!isPouring(state)) return;
  const firstY = BUCKET.y + 14 + ((state.earthCount * FALL_PER_EARTH) % FALLING_EARTH_SPACING);
  for (let y = firstY; y < surfaceY - EARTH_RADIUS; y += FALLING_EARTH_SPACING) {
    drawBody(painter, ASSETS.earth, { x: state.bucketX + 18 + 2.2 * Math.sqrt(y - BUCKET.y), y }, EARTH_RADIUS, y / 40);
  }
}

function drawScene(painter: Painter, state: State): void {
  'worklet';
  const bucket = { x: state.bucketX, y: BUCKET.y };
  painter.drawBackground(ASSETS.sky);
  if (isGoalReached(state)) painter.drawGlow(JUPITER, JUPITER.radius * 1.6, { color: PALETTE.cyan });
  drawBody(painter, ASSETS.jupiter, JUPITER, JUPITER.radius);
  drawEarths(painter, state);
  painter.drawSprite(ASSETS.tycho, { x: bucket.x - 74, y: bucket.y + 12 }, { width: 108 });
  drawDragRing(painter, bucket, 36);
  painter.drawSprite(ASSETS.bucket, bucket, { width: 64, rotation: state.bucketDegrees * RADIANS_PER_DEGREE });
  painter.drawLabel(messages.earthCount(state.earthCount), { x: 316, y: BUCKET.y }, 1.2);
}

function getCaption(state: State): string {
  'worklet';
  if (state.earthCount === 0) return messages.empty;
  return messages.quarters[Math.floor((state.earthCount / JUPITER_CAPACITY) * 4)] ?? messages.full;
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  return { bucketX: clampValue(point.x, BUCKET.minimumX, BUCKET.maximumX), targetDegrees: BUCKET.tippedDegrees };
}

/** A touch that starts on a full Jupiter empties it. */
function onRelease(_state: State, { startState }: SceneTouch<State>): Partial<State> {
  'worklet';
  return isGoalReached(startState) ? { targetDegrees: 0, bucketDegrees: 0, earthCount: 0 } : { targetDegrees: 0 };
}

function onFrame(state: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  const bucketDegrees = approachValue(state.bucketDegrees, state.targetDegrees, elapsedSeconds);
  return isPouring(state)
    ? { bucketDegrees, earthCount: pourEarths(state.earthCount, elapsedSeconds) }
    : { bucketDegrees };
}

export const FILL_JUPITER_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { earthCount: 0, bucketX: 156, bucketDegrees: 0, targetDegrees: 0 },
  assets: Object.values(ASSETS),
  hint: { from: { x: 160, y: BUCKET.y + 8 } },
  drawScene,
  getCaption,
  isGoalReached,
  onDrag,
  onRelease,
  onFrame,
  sliders: [
    {
      field: 'earthCount',
      label: messages.earths,
      minimum: 0,
      maximum: JUPITER_CAPACITY,
      formatValue: messages.earthCount,
    },
  ],
};
