import { MEAN_LUNAR_DISTANCE_KM } from '../../platform/astronomy.constants';
import { createSeededRandom, pickItem } from '../../platform/random.rules';
import type { CloseApproach, SizeReference } from './asteroids.types';
import { SIZE_REFERENCES } from './size-references.constants';

/** The request's limit of 0.05 au is 19.5 lunar distances. */
const MAX_LUNAR_DISTANCES = 20;
/** Typical of near-Earth asteroids. The usual range of 0.05 to 0.25 changes a diameter by +67% to −25%. */
const ASSUMED_ALBEDO = 0.14;
/** The diameter of a body with absolute magnitude 0 and albedo 1. */
const REFERENCE_DIAMETER_METERS = 1_329_000;
const SIMILAR_SIZE_RATIO = 1.3;
const ROCK_ASSETS = ['close-approaches/gray-rock', 'close-approaches/tan-rock', 'close-approaches/red-rock'];

export type SizeComparison = { reference: SizeReference; relation: 'smaller' | 'similar' | 'bigger' };

export function estimateDiameterMeters(absoluteMagnitude: number): number {
  return (REFERENCE_DIAMETER_METERS / Math.sqrt(ASSUMED_ALBEDO)) * 10 ** (-absoluteMagnitude / 5);
}

export function toLunarDistances(distanceKm: number): number {
  return distanceKm / MEAN_LUNAR_DISTANCE_KM;
}

/** From 0 to 1. The square root keeps the Moon's line clear of Earth. */
export function getDiagramFraction(lunarDistances: number): number {
  return Math.sqrt(Math.min(1, lunarDistances / MAX_LUNAR_DISTANCES));
}

/** Selects the reference whose size is nearest by ratio. */
export function compareSize(diameterMeters: number): SizeComparison {
  const getRatio = ({ sizeMeters }: SizeReference): number =>
    Math.max(diameterMeters / sizeMeters, sizeMeters / diameterMeters);
  const reference = SIZE_REFERENCES.reduce((nearest, next) => (getRatio(next) < getRatio(nearest) ? next : nearest));
  if (getRatio(reference) <= SIMILAR_SIZE_RATIO) return { reference, relation: 'similar' };
  return { reference, relation: diameterMeters < reference.sizeMeters ? 'smaller' : 'bigger' };
}

/** An asteroid keeps its picture from one visit to the next. */
export function getRockAsset({ id }: CloseApproach): string {
  return pickItem(ROCK_ASSETS, createSeededRandom(id));
}
