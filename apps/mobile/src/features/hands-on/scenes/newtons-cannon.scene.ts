import { secondsInHour } from 'date-fns/constants';
import type { Painter } from '../../../components/scene/painter.types';
import { FULL_TURN } from '../../../platform/angle.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import { getPolarPoint, sampleCurve, type Point } from '../../../platform/point.rules';
import { formatSpeed, type UnitSystem } from '../../settings/units.rules';
import { newtonsCannonMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { advanceBall, getBallDistance, getFlightStage, type FlightStage } from '../physics/cannonball.rules';
import { PALETTE } from './scenes.constants';
import { drawArrow, drawDragRing } from './shapes';

/** Speeds are in km/h. `shotSpeed` is 0 until the cannon fires. */
type State = { speed: number; shotSpeed: number; angle: number; zoom: number };

const ASSETS = { sky: 'hands-on/blue-sky', earth: 'hands-on/cannon-on-earth', newton: 'hands-on/isaac-newton' };
const MUZZLE = { x: 200, y: 166 };
const MUZZLE_DISTANCE = 110;
const EARTH_SPRITE_WIDTH = 260;
const SPEEDS = { minimum: 10_000, maximum: 44_000, step: 2000 };
const SPEED_PER_ARROW_UNIT = 260;
/** The view zooms out to keep the ball this close to the muzzle. */
const VIEW = { halfWidth: 180, depth: 250, minimumZoom: 0.2 };
const STAGE_COLORS = { flying: PALETTE.cream, landed: PALETTE.coral, orbiting: PALETTE.green, escaped: PALETTE.pink };

function formatShotSpeed(speed: number, unitSystem: UnitSystem): string {
  'worklet';
  return formatSpeed(speed / secondsInHour, unitSystem);
}

function getStage({ shotSpeed, angle }: State): FlightStage | 'aiming' {
  'worklet';
  return shotSpeed === 0 ? 'aiming' : getFlightStage(shotSpeed, angle);
}

function getEarthCenter(zoom: number): Point {
  'worklet';
  return { x: MUZZLE.x, y: MUZZLE.y + MUZZLE_DISTANCE * zoom };
}

function getBallPosition(shotSpeed: number, angle: number, zoom: number): Point {
  'worklet';
  return getPolarPoint(
    getEarthCenter(zoom),
    getBallDistance(shotSpeed, angle) * MUZZLE_DISTANCE * zoom,
    angle - Math.PI / 2,
  );
}

function drawShot(painter: Painter, { shotSpeed, angle, zoom }: State, color: string): void {
  'worklet';
  const ball = getBallPosition(shotSpeed, angle, zoom);
  const trail = sampleCurve(120, (fraction) => getBallPosition(shotSpeed, fraction * Math.min(angle, FULL_TURN), zoom));
  painter.drawPath(trail, { color, strokeWidth: 3.5, isDashed: angle < FULL_TURN });
  painter.drawGlow(ball, 26, { color });
  painter.drawCircle(ball, 8, { color });
  painter.drawCircle({ x: ball.x - 2.5, y: ball.y - 2.5 }, 2.5, { color: PALETTE.white, opacity: 0.7 });
}

function drawScene(painter: Painter, state: State, unitSystem: UnitSystem): void {
  'worklet';
  const stage = getStage(state);
  const arrowTip = { x: MUZZLE.x + state.speed / SPEED_PER_ARROW_UNIT, y: MUZZLE.y };
  painter.drawBackground(ASSETS.sky);
  drawArrow(painter, MUZZLE, arrowTip, { color: PALETTE.gold, strokeWidth: 5 });
  drawDragRing(painter, { x: arrowTip.x - 4, y: arrowTip.y }, 18);
  painter.drawSprite(ASSETS.earth, getEarthCenter(state.zoom), { width: EARTH_SPRITE_WIDTH * state.zoom });
  if (stage !== 'aiming') drawShot(painter, state, STAGE_COLORS[stage]);
  painter.drawSprite(ASSETS.newton, { x: 60, y: 384 }, { width: 106 });
  painter.drawLabel(formatShotSpeed(state.speed, unitSystem), { x: 318, y: 128 }, 1.1);
}

function getCaption(state: State): string {
  'worklet';
  return messages.stages[getStage(state)];
}

function isGoalReached(state: State): boolean {
  'worklet';
  return getStage(state) === 'orbiting';
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  const speed = Math.round(((point.x - MUZZLE.x) * SPEED_PER_ARROW_UNIT) / SPEEDS.step) * SPEEDS.step;
  return { speed: clampValue(speed, SPEEDS.minimum, SPEEDS.maximum), shotSpeed: 0, angle: 0, zoom: 1 };
}

function fireCannon({ speed }: State): Partial<State> {
  'worklet';
  return { angle: 0, zoom: 1, shotSpeed: speed };
}

function advanceShot({ shotSpeed, angle, zoom }: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  // Time runs faster in a wider view, by Kepler's third law, so that every orbit takes a few seconds.
  const nextAngle = advanceBall(shotSpeed, angle, elapsedSeconds / zoom ** 1.5);
  const ball = getBallPosition(shotSpeed, nextAngle, 1);
  const fittingZoom = Math.min(VIEW.halfWidth / Math.abs(ball.x - MUZZLE.x), VIEW.depth / Math.abs(ball.y - MUZZLE.y));
  return { angle: nextAngle, zoom: clampValue(fittingZoom, VIEW.minimumZoom, zoom) };
}

function onFrame(state: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  return state.shotSpeed > 0 && state.angle < FULL_TURN ? advanceShot(state, elapsedSeconds) : {};
}

/** Laps after the first are ambient motion. */
function onAmbientFrame(state: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  return state.angle >= FULL_TURN ? advanceShot(state, elapsedSeconds) : {};
}

export const NEWTONS_CANNON_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { speed: 18_000, shotSpeed: 0, angle: 0, zoom: 1 },
  assets: Object.values(ASSETS),
  hint: { from: { x: 268, y: MUZZLE.y + 4 }, to: { x: 316, y: MUZZLE.y + 4 } },
  drawScene,
  getCaption,
  isGoalReached,
  onDrag,
  onRelease: fireCannon,
  onFrame,
  onAmbientFrame,
  sliders: [{ field: 'speed', label: messages.speed, ...SPEEDS, formatValue: formatShotSpeed }],
  button: { label: messages.fire, onPress: fireCannon },
};
