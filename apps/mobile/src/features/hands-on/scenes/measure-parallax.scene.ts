import { getNearestIndex } from '../../../components/scene/hit-test.rules';
import type { Painter } from '../../../components/scene/painter.types';
import { getRangeFraction, interpolateValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import { getLapFraction, getOrbitPoint } from '../geometry.rules';
import { formatMonth, handsOnMessages, measureParallaxMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { getApparentPosition } from '../physics/parallax.rules';
import { MONTHS_PER_YEAR } from '../physics/seasons.rules';
import { PALETTE, SUN_ASSET } from './scenes.constants';
import { drawBody, drawDragRing, drawOrbit, drawSun } from './shapes';

/** `starDistance` runs from 0 for the nearest star to 1 for the farthest. */
type State = { month: number; starDistance: number };

const ASSETS = {
  sky: 'hands-on/midnight-sky',
  background: 'hands-on/faraway-stars',
  star: 'hands-on/near-star',
  earth: 'objects/earth',
};
const ORBIT = { x: 200, y: 382, radiusX: 112, radiusY: 26 };
const BACKGROUND = { x: 200, y: 148, width: 376 };
const STAR_Y = { nearest: 276, farthest: 208 };
const EARTH_RADIUS = 20;
/** Earth is in line with the Sun and the star within this distance of the middle. */
const CENTER_TOLERANCE = 28;

function getStarPosition({ starDistance }: State): Point {
  'worklet';
  return { x: ORBIT.x, y: interpolateValue(STAR_Y.nearest, STAR_Y.farthest, starDistance) };
}

function getEarthPosition({ month }: State): Point {
  'worklet';
  return getOrbitPoint(ORBIT, month / MONTHS_PER_YEAR);
}

/** The two triangles that the sight line sweeps in six months. */
function drawShiftRange(painter: Painter, star: Point): void {
  'worklet';
  const observers = [getOrbitPoint(ORBIT, 0), getOrbitPoint(ORBIT, 0.5)];
  const extremes = observers.map((observer) => getApparentPosition(observer, star, BACKGROUND.y));
  painter.drawPath([star, ...observers], { color: PALETTE.sky, opacity: 0.12 });
  painter.drawPath([star, ...extremes], { color: PALETTE.pink, opacity: 0.14 });
  for (const extreme of extremes)
    painter.drawCircle(extreme, 17, { color: PALETTE.pink, strokeWidth: 2.5, isDashed: true });
}

function drawScene(painter: Painter, state: State): void {
  'worklet';
  const star = getStarPosition(state);
  const earth = getEarthPosition(state);
  const apparentStar = getApparentPosition(earth, star, BACKGROUND.y);
  painter.drawBackground(ASSETS.sky);
  painter.drawSprite(ASSETS.background, BACKGROUND, { width: BACKGROUND.width });
  drawShiftRange(painter, star);
  drawOrbit(painter, ORBIT);
  drawSun(painter, ORBIT, 20);
  painter.drawPath([earth, apparentStar], { color: PALETTE.cyan, strokeWidth: 3, isDashed: true });
  painter.drawCircle(apparentStar, 17, { color: PALETTE.night });
  painter.drawCircle(apparentStar, 17, { color: PALETTE.cyan, strokeWidth: 3 });
  painter.drawSprite(ASSETS.star, apparentStar, { width: 34 });
  painter.drawSprite(ASSETS.star, star, { width: interpolateValue(72, 50, state.starDistance) });
  drawDragRing(painter, star, 24);
  drawBody(painter, ASSETS.earth, earth, EARTH_RADIUS);
  drawDragRing(painter, earth, EARTH_RADIUS + 5);
  painter.drawLabel(formatMonth(state.month), { x: 62, y: 318 });
}

function getCaption(state: State): string {
  'worklet';
  const earthOffset = getEarthPosition(state).x - ORBIT.x;
  if (Math.abs(earthOffset) < CENTER_TOLERANCE) return messages.centered;
  return messages.shifts[state.starDistance < 0.5 ? 'big' : 'small'][earthOffset > 0 ? 'left' : 'right'];
}

function onDrag({ point, startPoint, startState }: SceneTouch<State>): Partial<State> {
  'worklet';
  const isStarHeld =
    getNearestIndex([getStarPosition(startState), getEarthPosition(startState), ORBIT], startPoint) === 0;
  if (isStarHeld) return { starDistance: getRangeFraction(point.y, STAR_Y.nearest, STAR_Y.farthest) };
  return { month: getLapFraction(ORBIT, point) * MONTHS_PER_YEAR };
}

export const MEASURE_PARALLAX_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { month: 0, starDistance: 0.1 },
  assets: [SUN_ASSET, ...Object.values(ASSETS)],
  hint: { from: getOrbitPoint(ORBIT, 0), to: getOrbitPoint(ORBIT, 0.2) },
  drawScene,
  getCaption,
  onDrag,
  sliders: [
    { field: 'month', label: handsOnMessages.month, minimum: 0, maximum: MONTHS_PER_YEAR, formatValue: formatMonth },
    { field: 'starDistance', label: messages.distance, minimum: 0, maximum: 1, formatValue: messages.distanceValue },
  ],
};
