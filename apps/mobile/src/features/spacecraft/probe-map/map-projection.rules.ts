import { millisecondsInDay } from 'date-fns/constants';
import { KM_PER_AU } from '../../../platform/astronomy.constants';
import { getPolarPoint, ORIGIN, type Point } from '../../../platform/point.rules';
import { getLength, type Vector } from '../../../platform/vector.rules';
import { getPositionAu, type Ephemeris } from '../../solar-system/ephemeris/position.rules';
import type { BodyId } from '../../solar-system/solar-system.types';
import { toDay } from '../../solar-system/timeline.rules';

export const KILOMETERS_PER_MAP_UNIT = 1e6;
export const MAP_UNITS_PER_AU = KM_PER_AU / KILOMETERS_PER_MAP_UNIT;
const UNIX_EPOCH_DAY = toDay(new Date(0));

/** The map is seen from the north, and its y axis points down the screen. */
export function getMapDirection([x, y]: Vector): number {
  'worklet';
  return -Math.atan2(y, x);
}

/** Keeps the longitude and the full distance. A view from above would shorten Voyager 2's distance by a fifth. */
export function toMapPoint(positionAu: Vector): Point {
  'worklet';
  return getPolarPoint(ORIGIN, getLength(positionAu) * MAP_UNITS_PER_AU, getMapDirection(positionAu));
}

export function getBodyPoint(ephemeris: Ephemeris, bodyId: BodyId, timeMs: number): Point {
  'worklet';
  return toMapPoint(getPositionAu(ephemeris, bodyId, UNIX_EPOCH_DAY + timeMs / millisecondsInDay));
}
