import { createSkyProjection } from '../../../components/scene/sky-projection.rules';
import type { SkyView } from '../../../components/scene/sky-projection.types';
import type { Point } from '../../../platform/point.rules';
import type { Pattern } from './chart-model.rules';

/** Points between a star and the end of its line. */
const LINE_GAP = 5;
/** The gaps of a shorter line shrink with it. */
const FULL_GAP_LENGTH = 20;
/** A multiple of `SkyView.scale`. A longer line is behind the observer, with its ends on opposite sides of the screen. */
const MAXIMUM_LINE_LENGTH = 3;

/** Each two of `linePoints` are the ends of a line. */
export type ChartPattern = { id: string; linePoints: Point[] };

type LineLimits = { width: number; height: number; maximumLength: number };

/** Most of a frame's time is spent here, so each coordinate is read once. */
function getLinePoints(lines: Pattern['lines'], starPoints: Point[], limits: LineLimits): Point[] {
  'worklet';
  const { width, height, maximumLength } = limits;
  const linePoints: Point[] = [];
  lines.forEach(({ startIndex, endIndex }) => {
    const start = starPoints[startIndex];
    const end = starPoints[endIndex];
    if (!start || !end) return;
    const { x: startX, y: startY } = start;
    const { x: endX, y: endY } = end;
    const isBesideScreen = (startX < 0 && endX < 0) || (startX > width && endX > width);
    const isAboveOrBelowScreen = (startY < 0 && endY < 0) || (startY > height && endY > height);
    if (isBesideScreen || isAboveOrBelowScreen) return;

    const deltaX = endX - startX;
    const deltaY = endY - startY;
    const length = Math.hypot(deltaX, deltaY);
    if (length > maximumLength) return;
    const gapFraction = LINE_GAP / (length > FULL_GAP_LENGTH ? length : FULL_GAP_LENGTH);
    const gapX = deltaX * gapFraction;
    const gapY = deltaY * gapFraction;
    linePoints.push({ x: startX + gapX, y: startY + gapY }, { x: endX - gapX, y: endY - gapY });
  });
  return linePoints;
}

/** Leaves out the patterns that have no line on screen. */
export function layOutPatterns(patterns: Pattern[], view: SkyView, width: number, height: number): ChartPattern[] {
  'worklet';
  const project = createSkyProjection(view);
  const limits = { width, height, maximumLength: MAXIMUM_LINE_LENGTH * view.scale };
  return patterns
    .map(({ id, stars, lines }) => ({ id, linePoints: getLinePoints(lines, stars.map(project), limits) }))
    .filter(({ linePoints }) => linePoints.length > 0);
}
