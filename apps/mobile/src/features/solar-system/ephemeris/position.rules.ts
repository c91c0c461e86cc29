import { getKeyframeSpan } from '../../../components/scene/keyframes.rules';
import { KM_PER_AU } from '../../../platform/astronomy.constants';
import { addScaledVector, getLength, scaleVector, subtractVectors, type Vector } from '../../../platform/vector.rules';
import type { BodyId } from '../solar-system.types';
import { FIRST_DAY } from '../timeline.rules';
import { getLunarOffsetKm } from './lunar-position.rules';
import { getOrbitPosition, type Orbit } from './orbit.rules';

export const KEYFRAME_INTERVAL_DAYS = 730;

export type OrbitingBodyId = Exclude<BodyId, 'sun' | 'moon'>;

/** Each body's orbit at `FIRST_DAY` and every `KEYFRAME_INTERVAL_DAYS` after it. A single orbit holds for all days. */
export type Ephemeris = Record<OrbitingBodyId, Orbit[]>;

export function getKeyframeDay(index: number): number {
  return FIRST_DAY + index * KEYFRAME_INTERVAL_DAYS;
}

export function getOrbitSpan(
  ephemeris: Ephemeris,
  bodyId: OrbitingBodyId,
  day: number,
): { start: Orbit; end: Orbit; fraction: number } {
  'worklet';
  return getKeyframeSpan(ephemeris[bodyId], (day - FIRST_DAY) / KEYFRAME_INTERVAL_DAYS);
}

function interpolatePosition(ephemeris: Ephemeris, bodyId: OrbitingBodyId, day: number): Vector {
  'worklet';
  const { start, end, fraction } = getOrbitSpan(ephemeris, bodyId, day);
  return addScaledVector(scaleVector(getOrbitPosition(start, day), 1 - fraction), getOrbitPosition(end, day), fraction);
}

/** Heliocentric, in the J2000 ecliptic frame. */
export function getPositionAu(ephemeris: Ephemeris, bodyId: BodyId, day: number): Vector {
  'worklet';
  if (bodyId === 'sun') return [0, 0, 0];
  if (bodyId !== 'moon') return interpolatePosition(ephemeris, bodyId, day);
  return addScaledVector(interpolatePosition(ephemeris, 'earth', day), getLunarOffsetKm(day), 1 / KM_PER_AU);
}

/** Rounded to 1,000 km, the precision of the Moon's distance. */
export function getDistanceKm(ephemeris: Ephemeris, fromId: BodyId, toId: BodyId, day: number): number {
  'worklet';
  const offsetAu = subtractVectors(getPositionAu(ephemeris, toId, day), getPositionAu(ephemeris, fromId, day));
  return Math.round((getLength(offsetAu) * KM_PER_AU) / 1000) * 1000;
}
