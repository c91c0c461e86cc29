import { toSurfacePoint } from '../../components/scene/globe-projection.rules';
import { locateDirection } from '../../components/scene/sky-projection.rules';
import type { Direction } from '../../components/scene/sky-projection.types';
import { matchesQuery } from '../../platform/text-search.rules';
import { getDotProduct } from '../../platform/vector.rules';
import { CONSTELLATIONS, STAR_NAMES } from './catalog.rules';
import type { Night, Sighting, SkyTarget } from './constellations.types';
import { getBodyDirection, getHorizonAxes, getStepMinutes } from './night.rules';

/** Degrees. Anything lower is lost in haze and behind trees. */
const MINIMUM_ALTITUDE = 6;

export type TargetFilter = 'tonight' | 'zodiac' | 'all';
export type TargetEntry = { target: SkyTarget; sighting: Sighting };

type ZenithSample = { minute: number; zenith: Direction };

function sampleZenith(night: Night): ZenithSample[] {
  return getStepMinutes(night).map((minute) => ({ minute, zenith: getHorizonAxes(night, minute)[2] }));
}

function getTargetDirection(target: SkyTarget, night: Night, minute: number): Direction {
  return target.kind === 'body' ? getBodyDirection(target, night, minute) : target.center;
}

/** Where `target` is at `minute` if it is up then, or else at the time of the night when it is highest. */
export function getSighting(
  target: SkyTarget,
  night: Night,
  minute: number,
  zenithSamples: ZenithSample[] = sampleZenith(night),
): Sighting {
  function locateTarget(atMinute: number): Omit<Sighting, 'status'> {
    const direction = getTargetDirection(target, night, atMinute);
    return { minute: atMinute, ...locateDirection(direction, getHorizonAxes(night, atMinute)) };
  }

  const requested = locateTarget(minute);
  if (requested.altitude >= MINIMUM_ALTITUDE) return { ...requested, status: 'up' };

  const direction = getTargetDirection(target, night, minute);
  const nearestZenith = zenithSamples.reduce((best, sample) =>
    getDotProduct(sample.zenith, direction) > getDotProduct(best.zenith, direction) ? sample : best,
  );
  const highest = locateTarget(nearestZenith.minute);
  if (highest.altitude >= MINIMUM_ALTITUDE) return { ...highest, status: 'up-another-time' };

  const transitAltitude = 90 - Math.abs(night.latitude - toSurfacePoint(direction).latitude);
  const isNeverUp = target.kind === 'constellation' && transitAltitude < MINIMUM_ALTITUDE;
  return { ...requested, status: isNeverUp ? 'never-up' : 'out-of-season' };
}

export function findTarget(night: Night, targetId: string | undefined): SkyTarget | undefined {
  return [night.sun, ...night.bodies, ...CONSTELLATIONS].find(({ id }) => id === targetId);
}

function getNames(target: SkyTarget): string {
  const starIndexes = target.kind === 'body' ? [] : [target.brightestStarIndex, ...target.starIndexes];
  return [target.name, target.meaning, ...starIndexes.flatMap((starIndex) => STAR_NAMES.get(starIndex) ?? [])].join(
    ' ',
  );
}

/** Matches by name come first, then by meaning or star. Stories, which name asterisms, are the fallback. */
function searchTargets(targets: SkyTarget[], query: string): SkyTarget[] {
  const matches = new Set([
    ...targets.filter(({ name }) => matchesQuery(name, query)),
    ...targets.filter((target) => matchesQuery(getNames(target), query)),
  ]);
  const phrase = query.trim().toLowerCase();
  return matches.size > 0 ? [...matches] : targets.filter(({ story }) => story.toLowerCase().includes(phrase));
}

/** A `query` searches everything, whatever the `filter`. */
export function listTargets(night: Night, minute: number, filter: TargetFilter, query: string): TargetEntry[] {
  const zenithSamples = sampleZenith(night);
  const toEntry = (target: SkyTarget): TargetEntry => ({
    target,
    sighting: getSighting(target, night, minute, zenithSamples),
  });

  if (query.trim() !== '') return searchTargets([...night.bodies, ...CONSTELLATIONS], query).map(toEntry);
  if (filter === 'all') return CONSTELLATIONS.map(toEntry);
  if (filter === 'zodiac') return CONSTELLATIONS.filter(({ isZodiac }) => isZodiac).map(toEntry);
  if (!night.isDark) return [];

  const brightestFirst = [...CONSTELLATIONS].sort(
    (first, second) => first.brightestStarIndex - second.brightestStarIndex,
  );
  const entries = [...night.bodies, ...brightestFirst].map(toEntry);
  return [
    ...entries.filter(({ sighting }) => sighting.status === 'up'),
    ...entries.filter(({ sighting }) => sighting.status === 'up-another-time'),
  ];
}
