import { getNearestIndex } from '../../../components/scene/hit-test.rules';
import type { Painter } from '../../../components/scene/painter.types';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getPolarPoint } from '../../../platform/point.rules';
import { formatMass, type UnitSystem } from '../../settings/units.rules';
import { approachValue } from '../geometry.rules';
import { weighYourselfMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { getJumpHeightMeters, getJumpSeconds, getScaleReading, type WorldId } from '../physics/weight.rules';
import { PALETTE } from './scenes.constants';
import { drawArrow, drawBody, drawDragRing } from './shapes';

type State = { worldIndex: number; secondsSinceTakeoff: number; needleKilograms: number };

const ASSETS = { standing: 'hands-on/standing-astronaut', jumping: 'hands-on/jumping-astronaut' };
const WORLD_IDS: WorldId[] = ['earth', 'mars', 'moon', 'jupiter'];
const WORLD_BUTTONS = WORLD_IDS.map((id, index) => ({ x: 48, y: 158 + index * 72, asset: `objects/${id}` }));
const BUTTON_COLUMN_WIDTH = 104;
const CHILD_KILOGRAMS = 30;
const ASTRONAUT = { x: 190, y: 327, solesY: 386, width: 124 };
const UNITS_PER_METER = 88;
const DIAL = { x: 314, y: 276, needleLength: 38, zeroDegrees: -210, degreesPerKilogram: 3 };
/** The child stands still this long on a new world, so that the scale can be read before the jump. */
const WEIGHING_SECONDS = 1.2;

function getWorldId({ worldIndex }: State): WorldId {
  'worklet';
  return WORLD_IDS[worldIndex] ?? 'earth';
}

function getBackgroundAsset(worldId: WorldId): string {
  'worklet';
  return `hands-on/scale-on-${worldId}`;
}

function isAirborne(state: State): boolean {
  'worklet';
  return state.secondsSinceTakeoff > 0 && state.secondsSinceTakeoff < getJumpSeconds(getWorldId(state));
}

function drawScene(painter: Painter, state: State, unitSystem: UnitSystem): void {
  'worklet';
  const worldId = getWorldId(state);
  const height = getJumpHeightMeters(worldId, state.secondsSinceTakeoff) * UNITS_PER_METER;
  const peakY = ASTRONAUT.solesY - getJumpHeightMeters(worldId, getJumpSeconds(worldId) / 2) * UNITS_PER_METER;
  const needleDegrees = DIAL.zeroDegrees + state.needleKilograms * DIAL.degreesPerKilogram;
  const needleTip = getPolarPoint(DIAL, DIAL.needleLength, needleDegrees * RADIANS_PER_DEGREE);
  painter.drawBackground(getBackgroundAsset(worldId));
  painter.drawPath([DIAL, needleTip], { color: PALETTE.coral, strokeWidth: 6 });
  painter.drawCircle(DIAL, 7, { color: PALETTE.indigo });
  painter.drawLabel(formatMass(state.needleKilograms, unitSystem), { x: DIAL.x, y: DIAL.y + 50 }, 1.3);
  drawArrow(painter, { x: 118, y: ASTRONAUT.solesY }, { x: 118, y: peakY }, { color: PALETTE.white, strokeWidth: 5 });
  painter.drawSprite(
    isAirborne(state) ? ASSETS.jumping : ASSETS.standing,
    { x: ASTRONAUT.x, y: ASTRONAUT.y - height },
    { width: ASTRONAUT.width },
  );
  WORLD_BUTTONS.forEach((button, index) => {
    painter.drawCircle(button, 30, { color: PALETTE.indigo, opacity: 0.9 });
    drawBody(painter, button.asset, button, 22);
    if (index === state.worldIndex) drawDragRing(painter, button, 30);
  });
}

function getCaption(state: State): string {
  'worklet';
  return messages.captions[getWorldId(state)];
}

function selectWorld(worldIndex: number): Partial<State> {
  'worklet';
  return { worldIndex, secondsSinceTakeoff: -WEIGHING_SECONDS };
}

function onDrag({ point, startPoint }: SceneTouch<State>): Partial<State> {
  'worklet';
  return startPoint.x < BUTTON_COLUMN_WIDTH ? selectWorld(getNearestIndex(WORLD_BUTTONS, point)) : {};
}

function onRelease(state: State, { startPoint }: SceneTouch<State>): Partial<State> {
  'worklet';
  return startPoint.x < BUTTON_COLUMN_WIDTH || isAirborne(state) ? {} : { secondsSinceTakeoff: 0 };
}

function onFrame(state: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  const worldId = getWorldId(state);
  // The scale holds its reading during a jump: a 0 would suggest that the world has no gravity.
  const reading = getScaleReading(CHILD_KILOGRAMS, worldId);
  return {
    secondsSinceTakeoff: Math.min(getJumpSeconds(worldId), state.secondsSinceTakeoff + elapsedSeconds),
    needleKilograms: approachValue(state.needleKilograms, reading, elapsedSeconds),
  };
}

export const WEIGH_YOURSELF_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { worldIndex: 0, secondsSinceTakeoff: getJumpSeconds('earth'), needleKilograms: CHILD_KILOGRAMS },
  assets: [...WORLD_IDS.map(getBackgroundAsset), ...WORLD_BUTTONS.map(({ asset }) => asset), ...Object.values(ASSETS)],
  hint: { from: { x: 60, y: 238 } },
  drawScene,
  getCaption,
  onDrag,
  onRelease,
  onFrame,
  choice: {
    field: 'worldIndex',
    label: messages.world,
    optionLabels: WORLD_IDS.map((id) => messages.names[id]),
    onSelect: selectWorld,
  },
};
