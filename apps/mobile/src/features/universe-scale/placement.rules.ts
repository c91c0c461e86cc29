import type { Box } from '../../components/scene/box.rules';
import { FULL_TURN } from '../../platform/angle.rules';
import { getPolarPoint, ORIGIN, type Point } from '../../platform/point.rules';
import { LABEL_FONT_RATIO } from './universe-scale.constants';
import type { ObjectRow, ScaleObject } from './universe-scale.types';

const DIRECTION_COUNT = 16;
const DIRECTIONS = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
  getPolarPoint(ORIGIN, 1, (FULL_TURN * (index + 0.5)) / DIRECTION_COUNT),
);

/** Earlier objects are too small and too near the origin to be in the way. */
const OBSTACLE_COUNT = 10;

/** A fraction of an object's longer side. */
const PADDING_RATIO = 0.08;

// Multiples of a label's font size.
const CHARACTER_WIDTH = 0.6;
const LABEL_HEIGHT = 1.6;

export function getLongerSide({ width, height }: Box): number {
  'worklet';
  return Math.max(width, height);
}

/** `box` with padding and room for the label under it. */
function getFootprint(box: Box, label: string): Box {
  const padding = getLongerSide(box) * PADDING_RATIO;
  const fontSize = getLongerSide(box) * LABEL_FONT_RATIO;
  return {
    x: box.x,
    y: box.y + (fontSize * LABEL_HEIGHT) / 2,
    width: Math.max(box.width, label.length * fontSize * CHARACTER_WIDTH) + padding,
    height: box.height + fontSize * LABEL_HEIGHT + padding,
  };
}

function getBoxAtOrigin({ sizeMeters, span, bounds: [left, top, right, bottom] }: ObjectRow): Box {
  const metersPerUnit = sizeMeters / span;
  return { x: 0, y: 0, width: (right - left) * metersPerUnit, height: (bottom - top) * metersPerUnit };
}

/** How far `box` moves along `direction` until it has passed `obstacle`, or 0 if the two never meet. */
function getClearance(box: Box, direction: Point, obstacle: Box): number {
  const alignmentX = (obstacle.x - box.x) / direction.x;
  const alignmentY = (obstacle.y - box.y) / direction.y;
  const reachX = (obstacle.width + box.width) / 2 / Math.abs(direction.x);
  const reachY = (obstacle.height + box.height) / 2 / Math.abs(direction.y);
  const entryDistance = Math.max(alignmentX - reachX, alignmentY - reachY);
  const exitDistance = Math.min(alignmentX + reachX, alignmentY + reachY);
  return entryDistance < exitDistance ? exitDistance : 0;
}

/** The half side of the smallest square around the origin that contains `box`. */
function getOuterDistance({ x, y, width, height }: Box): number {
  return Math.max(Math.abs(x) + width / 2, Math.abs(y) + height / 2);
}

function findNearestFreeBox(row: ObjectRow, obstacles: readonly Box[]): Box {
  const box = getBoxAtOrigin(row);
  const footprint = getFootprint(box, row.name);
  const freeBoxes = DIRECTIONS.map((direction) => {
    const distance = Math.max(0, ...obstacles.map((obstacle) => getClearance(footprint, direction, obstacle)));
    return { ...box, x: distance * direction.x, y: distance * direction.y };
  });
  return freeBoxes.reduce((nearest, other) => (getOuterDistance(other) < getOuterDistance(nearest) ? other : nearest));
}

/**
 * Arranges `rows`, which ascend in size, each as near to the origin as it fits. The last row contains all others, so
 * it is centered.
 */
export function arrangeObjects(rows: readonly ObjectRow[]): ScaleObject[] {
  const footprints: Box[] = [];
  return rows.map((row, index) => {
    const box = findNearestFreeBox(row, index === rows.length - 1 ? [] : footprints.slice(-OBSTACLE_COUNT));
    footprints.push(getFootprint(box, row.name));
    return { ...row, box };
  });
}
