import objectRows from './data/objects.json';
import regionRows from './data/regions.json';
import { arrangeObjects } from './placement.rules';
import { PROMINENT_ZOOM_OFFSET } from './universe-scale.constants';
import { objectRowSchema, regionSchema } from './universe-scale.schema';
import type { Region, ScaleObject, ZoomDirection } from './universe-scale.types';

/** In ascending order of size. */
export const OBJECTS = arrangeObjects(objectRowSchema.array().parse(objectRows));

/** In ascending order of size. */
export const REGIONS = regionSchema.array().nonempty().parse(regionRows);

const REGION_EXPONENTS = REGIONS.map(({ minimumExponent }) => minimumExponent);

/** The size, in meters, of the objects that stand out at `zoom`. */
export function getProminentSize(zoom: number): number {
  'worklet';
  return 10 ** (zoom - PROMINENT_ZOOM_OFFSET);
}

export function getRegionIndex(sizeMeters: number): number {
  'worklet';
  const reachedCount = REGION_EXPONENTS.filter((exponent) => exponent <= Math.log10(sizeMeters)).length;
  return Math.max(0, reachedCount - 1);
}

export function listRegionObjects(region: Region): ScaleObject[] {
  return OBJECTS.filter(({ sizeMeters }) => REGIONS[getRegionIndex(sizeMeters)] === region);
}

/** The next object that is smaller or larger than `sizeMeters`, or the last one in that direction. */
export function findAdjacentObject(sizeMeters: number, direction: ZoomDirection): ScaleObject | undefined {
  return direction === 1
    ? (OBJECTS.find((object) => object.sizeMeters > sizeMeters) ?? OBJECTS.at(-1))
    : (OBJECTS.filter((object) => object.sizeMeters < sizeMeters).at(-1) ?? OBJECTS.at(0));
}
