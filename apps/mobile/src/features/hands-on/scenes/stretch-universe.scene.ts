import { SCENE_UNITS } from '../../../components/picture-layout.rules';
import { getNoise } from '../../../components/scene/noise.rules';
import type { Painter } from '../../../components/scene/painter.types';
import { FULL_TURN } from '../../../platform/angle.rules';
import { clampValue, getRangeFraction } from '../../../platform/interpolation.rules';
import { getDirection, getDistance, getPolarPoint, type Point } from '../../../platform/point.rules';
import { approachValue } from '../geometry.rules';
import { formatPercentage, stretchUniverseMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { CELL_SIZE, getComovingPosition, getSeparation } from '../physics/expansion.rules';
import { PALETTE } from './scenes.constants';
import { drawArrow, drawDragRing } from './shapes';

/** The learner is in the galaxy of the home cell. The camera is a comoving position that eases toward it. */
type State = { scaleFactor: number; homeColumn: number; homeRow: number; cameraX: number; cameraY: number };

const SKY_ASSET = 'hands-on/starless-sky';
const OBSERVER_ASSET = 'mascot/wave';
const GALAXY_ASSETS = [
  'hands-on/blue-galaxy',
  'hands-on/pink-galaxy',
  'objects/galaxy',
  'hands-on/gold-galaxy',
] as const;
/** `reach` is the distance from the center that covers the picture. */
const VIEW = { x: 200, y: 268, reach: 270 };
const SCALE_FACTORS = { minimum: 1, maximum: 2.5 };
const GALAXY_WIDTH = 50;
const TAP_DISTANCE = 8;
const FIRST_HOME = getComovingPosition(0, 0);
const INITIAL_STATE = { scaleFactor: 1, homeColumn: 0, homeRow: 0, cameraX: FIRST_HOME.x, cameraY: FIRST_HOME.y };

function projectPosition({ scaleFactor, cameraX, cameraY }: State, comovingPosition: Point): Point {
  'worklet';
  const separation = getSeparation({ x: cameraX, y: cameraY }, comovingPosition, scaleFactor);
  return { x: VIEW.x + separation.x, y: VIEW.y + separation.y };
}

/** The columns or rows in view, given the camera's coordinate on that axis. */
function getVisibleCells(cameraCoordinate: number, scaleFactor: number): number[] {
  'worklet';
  const halfCount = Math.ceil(VIEW.reach / (CELL_SIZE * scaleFactor));
  const firstCell = Math.round(cameraCoordinate / CELL_SIZE) - halfCount;
  return Array.from({ length: 2 * halfCount + 1 }, (_, index) => firstCell + index);
}

function drawGrid(painter: Painter, state: State): void {
  'worklet';
  const style = { color: PALETTE.violet, opacity: 0.28, strokeWidth: 1.5 };
  for (const column of getVisibleCells(state.cameraX, state.scaleFactor)) {
    const { x } = projectPosition(state, { x: (column + 0.5) * CELL_SIZE, y: 0 });
    painter.drawPath(
      [0, SCENE_UNITS.height].map((y) => ({ x, y })),
      style,
    );
  }
  for (const row of getVisibleCells(state.cameraY, state.scaleFactor)) {
    const { y } = projectPosition(state, { x: 0, y: (row + 0.5) * CELL_SIZE });
    painter.drawPath(
      [0, SCENE_UNITS.width].map((x) => ({ x, y })),
      style,
    );
  }
}

/** The arrow behind a galaxy grows with the distance that it has moved away from `home`. */
function drawGalaxy(painter: Painter, state: State, home: Point, column: number, row: number): void {
  'worklet';
  const position = projectPosition(state, getComovingPosition(column, row));
  if (Math.abs(position.x - VIEW.x) > VIEW.reach || position.y > SCENE_UNITS.height + GALAXY_WIDTH) return;
  const noise = getNoise(column * 7 + row * 13);
  // Galaxies fade behind the reader's header.
  const opacity = 0.2 + 0.8 * getRangeFraction(position.y - SCENE_UNITS.backgroundHeight, -20, 20);
  const arrowLength = 0.4 * getDistance(home, position) * (1 - 1 / state.scaleFactor);
  if (arrowLength > 6) {
    const towardHome = getDirection(position, home);
    const tip = getPolarPoint(position, GALAXY_WIDTH / 2 + 2, towardHome);
    drawArrow(painter, getPolarPoint(tip, arrowLength, towardHome), tip, {
      color: PALETTE.cyan,
      opacity: 0.8 * opacity,
      strokeWidth: 3,
    });
  }
  const asset = GALAXY_ASSETS[Math.abs(column + 2 * row) % GALAXY_ASSETS.length] ?? GALAXY_ASSETS[0];
  painter.drawSprite(asset, position, { width: GALAXY_WIDTH, rotation: noise * FULL_TURN, opacity });
}

function drawScene(painter: Painter, state: State): void {
  'worklet';
  const home = projectPosition(state, getComovingPosition(state.homeColumn, state.homeRow));
  painter.drawBackground(SKY_ASSET);
  drawGrid(painter, state);
  for (const column of getVisibleCells(state.cameraX, state.scaleFactor)) {
    for (const row of getVisibleCells(state.cameraY, state.scaleFactor)) drawGalaxy(painter, state, home, column, row);
  }
  drawDragRing(
    painter,
    projectPosition(state, getComovingPosition(state.homeColumn + 1, state.homeRow)),
    GALAXY_WIDTH / 2,
  );
  painter.drawSprite(OBSERVER_ASSET, { x: home.x, y: home.y - 26 }, { width: 64 });
  painter.drawLabel(messages.home, { x: home.x, y: home.y + 30 });
}

function getCaption({ scaleFactor }: State): string {
  'worklet';
  return scaleFactor < 1.05 ? messages.unstretched : messages.gaps(scaleFactor);
}

/** The touched point of space follows the finger away from the home galaxy. */
function onDrag({ point, startPoint, startState }: SceneTouch<State>): Partial<State> {
  'worklet';
  const stretch =
    Math.max(GALAXY_WIDTH, getDistance(VIEW, point)) / Math.max(GALAXY_WIDTH, getDistance(VIEW, startPoint));
  return { scaleFactor: clampValue(startState.scaleFactor * stretch, SCALE_FACTORS.minimum, SCALE_FACTORS.maximum) };
}

/** A tap moves the learner to the tapped galaxy. */
function onRelease({ scaleFactor, cameraX, cameraY }: State, { point, startPoint }: SceneTouch<State>): Partial<State> {
  'worklet';
  if (getDistance(startPoint, point) > TAP_DISTANCE) return {};
  return {
    homeColumn: Math.round((cameraX + (point.x - VIEW.x) / scaleFactor) / CELL_SIZE),
    homeRow: Math.round((cameraY + (point.y - VIEW.y) / scaleFactor) / CELL_SIZE),
  };
}

function onFrame({ homeColumn, homeRow, cameraX, cameraY }: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  const home = getComovingPosition(homeColumn, homeRow);
  return {
    cameraX: approachValue(cameraX, home.x, elapsedSeconds),
    cameraY: approachValue(cameraY, home.y, elapsedSeconds),
  };
}

export const STRETCH_UNIVERSE_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: INITIAL_STATE,
  assets: [SKY_ASSET, OBSERVER_ASSET, ...GALAXY_ASSETS],
  hint: {
    from: projectPosition(INITIAL_STATE, getComovingPosition(1, 0)),
    to: projectPosition({ ...INITIAL_STATE, scaleFactor: 2 }, getComovingPosition(1, 0)),
  },
  drawScene,
  getCaption,
  onDrag,
  onRelease,
  onFrame,
  sliders: [{ field: 'scaleFactor', label: messages.space, ...SCALE_FACTORS, formatValue: formatPercentage }],
  button: { label: messages.hop, onPress: ({ homeColumn }) => ({ homeColumn: homeColumn + 1 }) },
};
