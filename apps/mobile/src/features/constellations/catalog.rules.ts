import { toGlobeVector } from '../../components/scene/globe-projection.rules';
import { blendDirections } from '../../components/scene/sky-projection.rules';
import type { Direction } from '../../components/scene/sky-projection.types';
import type { Constellation, Star, StarLine } from './constellations.types';
import constellationRows from './data/constellations.json';
import starNames from './data/star-names.json';
import starRows from './data/stars.json';

/** The right ascension that is highest in the sky at 9 PM on January 1, in degrees. */
const NEW_YEAR_RIGHT_ASCENSION = 55.5;
const DEGREES_PER_MONTH = 30;

/** Brightest first. A row holds hundredths of a degree twice, tenths of a magnitude and hundreds of kelvins. */
export const STARS: Star[] = starRows.map(([rightAscension = 0, declination = 0, magnitude = 0, temperature = 0]) => ({
  direction: toGlobeVector({ longitude: rightAscension / 100, latitude: declination / 100 }),
  magnitude: magnitude / 10,
  temperatureKelvin: temperature * 100,
}));

/** By index into `STARS`. */
export const STAR_NAMES = new Map(Object.entries(starNames).map(([starIndex, name]) => [Number(starIndex), name]));

export function getStar(starIndex: number): Star {
  const star = STARS[starIndex];
  if (!star) throw new Error(`Unknown starIndex ${starIndex}`);
  return star;
}

export function getStarName(starIndex: number): string {
  const name = STAR_NAMES.get(starIndex);
  if (!name) throw new Error(`No name for starIndex ${starIndex}`);
  return name;
}

/** A line that two polylines share is returned once. */
function toLines(polylines: number[][]): StarLine[] {
  const lines = polylines.flatMap((polyline) =>
    polyline.slice(1).map((end, index): StarLine => [polyline[index] ?? end, end]),
  );
  return lines.filter(
    ([start, end], index) => lines.findIndex((line) => line.includes(start) && line.includes(end)) === index,
  );
}

/** The middle of the stars. Serpens has two parts, with Ophiuchus between them, and is labeled at its head. */
function getLabelDirection(constellationId: string, polylines: number[][]): Direction {
  const starIndexes = (constellationId === 'serpens' ? polylines.slice(0, 1) : polylines).flat();
  return blendDirections([...new Set(starIndexes)].map((starIndex) => getStar(starIndex).direction));
}

/** In alphabetical order. */
export const CONSTELLATIONS: Constellation[] = constellationRows.map(({ polylines, ...row }) => ({
  ...row,
  kind: 'constellation',
  center: toGlobeVector({ longitude: row.frame.rightAscension, latitude: row.frame.declination }),
  labelDirection: getLabelDirection(row.id, polylines),
  starIndexes: [...new Set(polylines.flat())],
  lines: toLines(polylines),
}));

export function getConstellation(constellationId: string): Constellation {
  const constellation = CONSTELLATIONS.find(({ id }) => id === constellationId);
  if (!constellation) throw new Error(`Unknown constellationId "${constellationId}"`);
  return constellation;
}

export function getFigureAsset({ id }: Constellation): string {
  return `sky-figures/${id}`;
}

/** The month in which the constellation is highest at 9 PM. January is 0. */
export function getBestMonthIndex({ frame }: Constellation): number {
  return Math.floor(((frame.rightAscension - NEW_YEAR_RIGHT_ASCENSION + 360) % 360) / DEGREES_PER_MONTH);
}
