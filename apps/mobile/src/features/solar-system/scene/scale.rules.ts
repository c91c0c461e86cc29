import { KM_PER_AU, MEAN_LUNAR_DISTANCE_KM } from '../../../platform/astronomy.constants';
import { interpolateGeometrically, interpolateValue } from '../../../platform/interpolation.rules';
import { addScaledVector, getLength, resizeVector, type Vector } from '../../../platform/vector.rules';
import { getLunarOffsetKm } from '../ephemeris/lunar-position.rules';
import { getPositionAu, type Ephemeris } from '../ephemeris/position.rules';
import type { BodyId } from '../solar-system.types';
import type { MapDistances, MapScale } from './scene.types';

export const AU_PER_MAP_UNIT = 30.07;
export const KM_PER_MAP_UNIT = AU_PER_MAP_UNIT * KM_PER_AU;
const SCHEMATIC_LUNAR_DISTANCE = 0.092;
/** Schematic bodies grow more slowly than the gaps between them, so zooming in separates neighbors. */
const SIZE_ZOOM_EXPONENT = -0.2;

/** The schematic scale is logarithmic, with a smooth step at 1 au that parts Venus, Earth and Mars. */
export function getMapDistances(distanceAu: number): MapDistances {
  'worklet';
  const step = distanceAu ** 4 / (1 + distanceAu ** 4);
  return {
    schematicDistance: 0.166 * Math.log(1 + distanceAu / 0.18) + 0.15 * step,
    trueDistance: distanceAu / AU_PER_MAP_UNIT,
  };
}

export function toMapDistance(distanceAu: number, trueScaleFraction: number): number {
  'worklet';
  const { schematicDistance, trueDistance } = getMapDistances(distanceAu);
  return interpolateValue(schematicDistance, trueDistance, trueScaleFraction);
}

/** The radius of a body or of a moon's orbit, in map units. */
export function toMapRadius(schematicRadius: number, radiusKm: number, { trueScaleFraction, zoom }: MapScale): number {
  'worklet';
  return interpolateGeometrically(
    schematicRadius * zoom ** SIZE_ZOOM_EXPONENT,
    radiusKm / KM_PER_MAP_UNIT,
    trueScaleFraction,
  );
}

export function getLunarOrbitRadius(scale: MapScale): number {
  'worklet';
  return toMapRadius(SCHEMATIC_LUNAR_DISTANCE, MEAN_LUNAR_DISTANCE_KM, scale);
}

export function getLunarMapPosition(earthPosition: Vector, day: number, scale: MapScale): Vector {
  'worklet';
  const offsetKm = getLunarOffsetKm(day);
  const distanceKm = getLength(offsetKm);
  return addScaledVector(
    earthPosition,
    offsetKm,
    toMapRadius(SCHEMATIC_LUNAR_DISTANCE, distanceKm, scale) / distanceKm,
  );
}

/** Both scales keep a body's direction from the Sun, and the Moon's from Earth. */
export function getMapPosition(ephemeris: Ephemeris, bodyId: BodyId, day: number, scale: MapScale): Vector {
  'worklet';
  const positionAu = getPositionAu(ephemeris, bodyId === 'moon' ? 'earth' : bodyId, day);
  const position = resizeVector(positionAu, toMapDistance(getLength(positionAu), scale.trueScaleFraction));
  return bodyId === 'moon' ? getLunarMapPosition(position, day, scale) : position;
}
