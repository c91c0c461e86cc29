import type { Painter } from '../../../components/scene/painter.types';
import { FULL_TURN } from '../../../platform/angle.rules';
import { SIDEREAL_DAY_SECONDS } from '../../../platform/astronomy.constants';
import { getRangeFraction, interpolateValue } from '../../../platform/interpolation.rules';
import { getDirection, getDistance, getPolarPoint, sampleCurve } from '../../../platform/point.rules';
import { formatDistance, formatSpeed, type UnitSystem } from '../../settings/units.rules';
import { raiseOrbitMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { GEOSTATIONARY_LEVEL, getCircularOrbit, HIGHEST_LEVEL } from '../physics/circular-orbit.rules';
import { PALETTE } from './scenes.constants';
import { drawBody, drawKnob } from './shapes';

/** Directions are from Earth's center, in radians clockwise. Seen from the north, Earth and the satellite turn the other way. */
type State = { level: number; knobDirection: number; satelliteDirection: number; houseDirection: number };

const ASSETS = {
  sky: 'hands-on/midnight-sky',
  earth: 'hands-on/polar-earth',
  house: 'hands-on/little-house',
  satellite: 'spacecraft/satellite',
};
const EARTH = { x: 200, y: 268, radius: 44 };
/** Heights are compressed to fit. */
const DRAWN_RADII = { lowest: 72, highest: 148 };
/** A day passes in 40 seconds. */
const TIME_SCALE = SIDEREAL_DAY_SECONDS / 40;
const TRAIL_SECONDS = 40 * 60;
const INITIAL_STATE = { level: 0, knobDirection: 0.5, satelliteDirection: -3, houseDirection: -2.2 };

function formatAltitude(level: number, unitSystem: UnitSystem): string {
  'worklet';
  return messages.altitude(formatDistance(getCircularOrbit(level).altitudeKilometers, unitSystem));
}

function isGoalReached({ level }: State): boolean {
  'worklet';
  return level === GEOSTATIONARY_LEVEL;
}

function drawScene(painter: Painter, state: State, unitSystem: UnitSystem): void {
  'worklet';
  const { level, knobDirection, satelliteDirection, houseDirection } = state;
  const { kilometersPerSecond, periodSeconds } = getCircularOrbit(level);
  const radius = interpolateValue(DRAWN_RADII.lowest, DRAWN_RADII.highest, level / HIGHEST_LEVEL);
  const satellite = getPolarPoint(EARTH, radius, satelliteDirection);
  const trailAngle = (TRAIL_SECONDS / periodSeconds) * FULL_TURN;
  const trail = sampleCurve(24, (fraction) => getPolarPoint(EARTH, radius, satelliteDirection + fraction * trailAngle));
  const color = isGoalReached(state) ? PALETTE.green : PALETTE.cyan;
  const footprint = [-0.5, 0.5].map((offset) => getPolarPoint(EARTH, EARTH.radius, satelliteDirection + offset));
  painter.drawBackground(ASSETS.sky);
  painter.drawGlow(EARTH, 170, { color: PALETTE.purple, opacity: 0.8 });
  painter.drawPath([satellite, ...footprint], { color, opacity: 0.22 });
  painter.drawSprite(ASSETS.house, getPolarPoint(EARTH, EARTH.radius + 7, houseDirection), {
    width: 22,
    rotation: houseDirection + Math.PI / 2,
  });
  drawBody(painter, ASSETS.earth, EARTH, EARTH.radius, houseDirection);
  painter.drawCircle(EARTH, radius, { color, opacity: 0.55, strokeWidth: 2 });
  painter.drawPath(trail, { color, strokeWidth: 7 });
  drawKnob(painter, getPolarPoint(EARTH, radius, knobDirection), PALETTE.white);
  painter.drawGlow(satellite, 32, { color, opacity: 0.7 });
  painter.drawSprite(ASSETS.satellite, satellite, { width: 76, rotation: satelliteDirection + Math.PI / 2 });
  painter.drawLabel(formatSpeed(kilometersPerSecond, unitSystem), { x: 74, y: 416 });
  painter.drawLabel(formatAltitude(level, unitSystem), { x: 324, y: 416 });
}

function getCaption({ level }: State): string {
  'worklet';
  return messages.lap(getCircularOrbit(level).periodSeconds);
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  const heightFraction = getRangeFraction(getDistance(EARTH, point), DRAWN_RADII.lowest, DRAWN_RADII.highest);
  return { level: Math.round(heightFraction * HIGHEST_LEVEL), knobDirection: getDirection(EARTH, point) };
}

function onAmbientFrame({ level, satelliteDirection, houseDirection }: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  const orbitSeconds = elapsedSeconds * TIME_SCALE;
  return {
    satelliteDirection: satelliteDirection - (orbitSeconds / getCircularOrbit(level).periodSeconds) * FULL_TURN,
    houseDirection: houseDirection - (orbitSeconds / SIDEREAL_DAY_SECONDS) * FULL_TURN,
  };
}

export const RAISE_ORBIT_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: INITIAL_STATE,
  assets: Object.values(ASSETS),
  hint: {
    from: getPolarPoint(EARTH, DRAWN_RADII.lowest, INITIAL_STATE.knobDirection),
    to: getPolarPoint(EARTH, DRAWN_RADII.highest, INITIAL_STATE.knobDirection),
  },
  drawScene,
  getCaption,
  isGoalReached,
  onDrag,
  onAmbientFrame,
  sliders: [
    {
      field: 'level',
      label: messages.height,
      minimum: 0,
      maximum: HIGHEST_LEVEL,
      step: 1,
      formatValue: formatAltitude,
    },
  ],
};
