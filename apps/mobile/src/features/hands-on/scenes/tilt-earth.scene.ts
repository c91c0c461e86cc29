import type { Painter } from '../../../components/scene/painter.types';
import { FULL_TURN, RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { clampValue, getRangeFraction } from '../../../platform/interpolation.rules';
import { getDirection, getDistance, getPolarPoint, type Point } from '../../../platform/point.rules';
import { getLapFraction, getOrbitPoint } from '../geometry.rules';
import { formatMonth, handsOnMessages, tiltEarthMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import {
  EARTH_TILT_DEGREES,
  getSeason,
  JUNE_SOLSTICE_MONTH,
  MONTHS_PER_YEAR,
  type Hemisphere,
} from '../physics/seasons.rules';
import { PALETTE, SUN_ASSET } from './scenes.constants';
import { drawArrow, drawBody, drawDragRing, drawKnob, drawNightSide, drawOrbit, drawSun } from './shapes';

type State = { tiltDegrees: number; month: number };

const ASSETS = {
  sky: 'hands-on/violet-sky',
  earth: 'hands-on/upright-earth',
  summer: 'hands-on/summer-park',
  fall: 'hands-on/fall-park',
  winter: 'hands-on/winter-park',
  spring: 'hands-on/spring-park',
  seasonless: 'hands-on/seasonless-park',
};
const ORBIT = { x: 200, y: 226, radiusX: 136, radiusY: 50 };
const EARTH_RADIUS = 38;
const PIN_DISTANCE = 60;
const PIN_TOUCH_RADIUS = 30;
const MAXIMUM_TILT_DEGREES = 45;
const SMALL_TILT_DEGREES = 12;
const PARKS = { north: { x: 108, y: 376, color: PALETTE.coral }, south: { x: 292, y: 376, color: PALETTE.cyan } };
const INITIAL_STATE = { tiltDegrees: EARTH_TILT_DEGREES, month: JUNE_SOLSTICE_MONTH };

function getYearFraction({ month }: State): number {
  'worklet';
  return (month - JUNE_SOLSTICE_MONTH) / MONTHS_PER_YEAR;
}

/** A point on Earth's axis, `distance` north of its center. */
function getAxisPoint(state: State, distance: number): Point {
  'worklet';
  const earth = getOrbitPoint(ORBIT, getYearFraction(state));
  return getPolarPoint(earth, distance, (state.tiltDegrees - 90) * RADIANS_PER_DEGREE);
}

function drawEarth(painter: Painter, state: State): void {
  'worklet';
  const earth = getAxisPoint(state, 0);
  const northPin = getAxisPoint(state, PIN_DISTANCE);
  const southPin = getAxisPoint(state, -EARTH_RADIUS - 14);
  // On the near side of its orbit, Earth turns its night toward the viewer.
  const litFraction = 0.5 - 0.4 * Math.sin(getYearFraction(state) * FULL_TURN);
  drawDragRing(painter, earth, EARTH_RADIUS + 4);
  painter.drawPath([northPin, southPin], { color: PALETTE.white, strokeWidth: 4 });
  drawBody(painter, ASSETS.earth, earth, EARTH_RADIUS, state.tiltDegrees * RADIANS_PER_DEGREE);
  drawNightSide(painter, earth, EARTH_RADIUS, { litFraction, lightDirection: getDirection(earth, ORBIT) }, 0.62);
  painter.drawCircle(southPin, 6, { color: PARKS.south.color });
  drawKnob(painter, northPin, PARKS.north.color);
}

function drawPark(painter: Painter, { tiltDegrees, month }: State, hemisphere: Hemisphere): void {
  'worklet';
  const park = PARKS[hemisphere];
  const season = getSeason(tiltDegrees, month, hemisphere);
  const marker = { x: park.x - 76, y: park.y - 38 };
  painter.drawSprite(ASSETS.seasonless, park, { width: 164 });
  painter.drawSprite(ASSETS[season], park, {
    width: 164,
    opacity: getRangeFraction(tiltDegrees, 0, SMALL_TILT_DEGREES),
  });
  painter.drawCircle(marker, 10, { color: PALETTE.white });
  painter.drawCircle(marker, 7.5, { color: park.color });
  painter.drawLabel(`${messages.hemispheres[hemisphere]}: ${messages.seasons[season]}`, { x: park.x, y: park.y + 44 });
}

function drawScene(painter: Painter, state: State): void {
  'worklet';
  const earth = getAxisPoint(state, 0);
  const isEarthBehindSun = earth.y < ORBIT.y;
  const sunlightDirection = getDirection(ORBIT, earth);
  painter.drawBackground(ASSETS.sky);
  drawOrbit(painter, ORBIT);
  if (isEarthBehindSun) drawEarth(painter, state);
  drawSun(painter, ORBIT, 32);
  for (const direction of [sunlightDirection - 0.26, sunlightDirection, sunlightDirection + 0.26]) {
    const style = { color: PALETTE.gold, opacity: getRangeFraction(getDistance(ORBIT, earth), 108, 128) };
    drawArrow(painter, getPolarPoint(ORBIT, 48, direction), getPolarPoint(ORBIT, 78, direction), style);
  }
  if (!isEarthBehindSun) drawEarth(painter, state);
  painter.drawLabel(formatMonth(state.month), { x: 62, y: 130 });
  drawPark(painter, state, 'north');
  drawPark(painter, state, 'south');
}

function getCaption({ tiltDegrees, month }: State): string {
  'worklet';
  const season = getSeason(tiltDegrees, month, 'north');
  if (season === 'seasonless') return messages.noTilt;
  return tiltDegrees < SMALL_TILT_DEGREES ? messages.smallTilt : messages.seasonPairs[season];
}

function onDrag({ point, startPoint, startState }: SceneTouch<State>): Partial<State> {
  'worklet';
  if (getDistance(startPoint, getAxisPoint(startState, PIN_DISTANCE)) > PIN_TOUCH_RADIUS) {
    return { month: (JUNE_SOLSTICE_MONTH + getLapFraction(ORBIT, point) * MONTHS_PER_YEAR) % MONTHS_PER_YEAR };
  }
  const earth = getAxisPoint(startState, 0);
  const tiltDegrees = Math.atan2(point.x - earth.x, earth.y - point.y) / RADIANS_PER_DEGREE;
  return { tiltDegrees: clampValue(tiltDegrees, 0, MAXIMUM_TILT_DEGREES) };
}

export const TILT_EARTH_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: INITIAL_STATE,
  assets: [SUN_ASSET, ...Object.values(ASSETS)],
  hint: { from: getOrbitPoint(ORBIT, 0.02), to: getOrbitPoint(ORBIT, 0.18) },
  drawScene,
  getCaption,
  onDrag,
  sliders: [
    {
      field: 'tiltDegrees',
      label: messages.tilt,
      minimum: 0,
      maximum: MAXIMUM_TILT_DEGREES,
      formatValue: messages.tiltValue,
    },
    { field: 'month', label: handsOnMessages.month, minimum: 0, maximum: MONTHS_PER_YEAR, formatValue: formatMonth },
  ],
};
