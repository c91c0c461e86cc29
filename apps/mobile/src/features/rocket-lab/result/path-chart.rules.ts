import { clampValue } from '../../../platform/interpolation.rules';
import { getPolarPoint, ORIGIN, type Point } from '../../../platform/point.rules';
import type { Goal } from '../mission.types';
import { getDownrangeAngle } from '../simulation/orbit.rules';
import { EARTH_RADIUS, KARMAN_LINE_ALTITUDE } from '../simulation/simulation.constants';
import { getHighestState } from '../simulation/simulation.rules';
import type { Flight, FlightState } from '../simulation/simulation.types';

export const CHART_UNITS = { width: 360, height: 240 };
const MARGIN = 28;
const GROUND_Y = 210;
/** The top of a side view's plot, below the picture's labels. */
const PLOT_TOP_Y = 68;
const MIN_ARC_WIDTH = 70;
const MAX_ARC_WIDTH = 220;
/** A suborbital flight that rises or travels farther than this is drawn around the globe. */
const MAX_SIDE_VIEW_DISTANCE = 4_000_000;
/** Heights around the globe are scaled so that the greatest lies in this range, and both it and Earth are visible. */
const DRAWN_HEIGHT = { minimum: 0.35 * EARTH_RADIUS, maximum: 14 * EARTH_RADIUS };

type Circle = Point & { radius: number };

/** In `CHART_UNITS`. A goal that has no altitude or lies outside the chart is `null`. */
export type PathChart = { points: Point[]; highestPoint: Point } & (
  | { view: 'sky' | 'horizon'; goalBand: { top: number; bottom: number } | null }
  | { view: 'space'; earth: Circle; goalRadius: number | null }
);

function getGoalAltitudes(goal: Goal): { minimum: number; maximum: number } | null {
  if (goal.kind === 'height') return goal;
  return 'altitude' in goal ? { minimum: goal.altitude, maximum: goal.altitude } : null;
}

/** Altitude against time, so that a vertical flight shows both its rise and its fall. */
function createSideChart({ states, apogee }: Flight, goal: Goal, range: number): PathChart {
  const goalAltitudes = getGoalAltitudes(goal);
  const band = goalAltitudes && goalAltitudes.maximum < MAX_SIDE_VIEW_DISTANCE ? goalAltitudes : null;
  const topAltitude = Math.max(apogee, band?.maximum ?? 1);
  const duration = Math.max(1, states.at(-1)?.time ?? 0);
  const arcWidth = range > apogee ? MAX_ARC_WIDTH : MIN_ARC_WIDTH;
  const toY = (altitude: number): number => GROUND_Y - ((GROUND_Y - PLOT_TOP_Y) * Math.max(0, altitude)) / topAltitude;
  const toPoint = ({ time, motion }: FlightState): Point => ({
    x: CHART_UNITS.width / 2 + arcWidth * (time / duration - 0.5),
    y: toY(motion.altitude),
  });
  return {
    view: apogee < KARMAN_LINE_ALTITUDE ? 'sky' : 'horizon',
    points: states.map(toPoint),
    highestPoint: toPoint(getHighestState(states)),
    goalBand: band && { top: toY(band.maximum), bottom: toY(band.minimum) },
  };
}

function createGlobeChart({ states }: Flight, goal: Goal): PathChart {
  const highestState = getHighestState(states);
  const topAltitude = highestState.motion.altitude;
  const heightScale = clampValue(topAltitude, DRAWN_HEIGHT.minimum, DRAWN_HEIGHT.maximum) / topAltitude;
  const toRadius = (altitude: number): number => EARTH_RADIUS + altitude * heightScale;
  // The highest point lies to the right of Earth, where the chart has the most room.
  const toPosition = ({ motion }: FlightState): Point =>
    getPolarPoint(ORIGIN, toRadius(motion.altitude), motion.angle - highestState.motion.angle);

  const positions = states.map(toPosition);
  const xValues = [-EARTH_RADIUS, ...positions.map(({ x }) => x)];
  const yValues = [-EARTH_RADIUS, EARTH_RADIUS, ...positions.map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    (CHART_UNITS.width - 2 * MARGIN) / (right - left),
    (CHART_UNITS.height - 2 * MARGIN) / (bottom - top),
  );
  const toPoint = ({ x, y }: Point): Point => ({
    x: CHART_UNITS.width / 2 + (x - (left + right) / 2) * scale,
    y: CHART_UNITS.height / 2 + (y - (top + bottom) / 2) * scale,
  });
  const goalAltitudes = getGoalAltitudes(goal);
  const goalRadius = toRadius(goalAltitudes?.minimum ?? Infinity) * scale;
  return {
    view: 'space',
    points: positions.map(toPoint),
    highestPoint: toPoint(toPosition(highestState)),
    earth: { ...toPoint(ORIGIN), radius: EARTH_RADIUS * scale },
    goalRadius: goalRadius < CHART_UNITS.width ? goalRadius : null,
  };
}

export function createPathChart(flight: Flight, goal: Goal): PathChart {
  const range = EARTH_RADIUS * Math.max(...flight.states.map(getDownrangeAngle));
  const isLocal = flight.outcome !== 'orbit' && Math.max(range, flight.apogee) < MAX_SIDE_VIEW_DISTANCE;
  return isLocal ? createSideChart(flight, goal, range) : createGlobeChart(flight, goal);
}
