import { format } from 'date-fns/format';
import { formatCount } from '../../platform/number-format.rules';
import { formatDirection } from '../observer-location/observer-location.messages';
import type { Sighting } from './constellations.types';

export const constellationMessages = {
  title: 'Constellations',
  chartDescription: (cityName: string): string =>
    `A chart of tonight's sky over ${cityName}. Up tonight shows it as a list.`,
  search: 'Search the sky',
  turnOnNightMode: 'Turn on red night mode',
  turnOffNightMode: 'Turn off red night mode',
  time: 'Time of night',
  shownTime: 'Time on the chart',
  upTonight: 'Up tonight',
  brightestStar: 'brightest star',
  bestMonth: 'best month',
  namedStars: (names: string[]): string => `Stars to look for: ${names.join(', ')}`,
  figureNote: 'The stars are real. The figure is an illustration.',
  bodyNote: 'Its position is calculated. Its picture is not to scale.',
  searchField: 'Search for a constellation, star or planet',
  filter: 'Show',
  zodiac: 'Zodiac',
  all: 'All 88',
  resultCount: (count: number): string => formatCount(count, 'result'),
  noMatchTitle: 'Nothing with that name',
  noMatchText: 'Try an animal, like lion, or a star, like Sirius.',
  showAll: 'Show all 88',
};

export const puzzleMessages = {
  title: 'Join the stars',
  shortTitle: 'Play',
  introduction: 'Each pattern hides a picture. Join its stars to see it.',
  foundCount: (count: number, total: number): string => `${count} of ${total} pictures found`,
  lineCount: (count: number): string => formatCount(count, 'line'),
  found: 'Found',
  progress: (count: number, total: number): string => `${count} of ${total} lines`,
  boardDescription: (name: string): string => `The stars of ${name}. Turn on Hints to get a button for each star.`,
  instruction: 'Copy the pattern. Tap or drag from the big star to the next one.',
  miss: 'No line goes there. Try the star in the ring.',
  hints: 'Hints',
  nextStar: 'Join the next star',
  solved: (name: string): string => `You found ${name}`,
  nextPuzzle: 'Next pattern',
  showAllPuzzles: 'See all your pictures',
  findInSky: 'Find in the sky',
};

const LOW_ALTITUDE = 25;
const HIGH_ALTITUDE = 50;
const OVERHEAD_ALTITUDE = 75;

function formatPosition({ altitude, azimuth }: Sighting): string {
  if (altitude >= OVERHEAD_ALTITUDE) return 'Overhead';
  if (altitude >= HIGH_ALTITUDE) return `High in the ${formatDirection(azimuth)}`;
  return `${altitude < LOW_ALTITUDE ? 'Low in' : 'In'} the ${formatDirection(azimuth)}`;
}

export function formatSighting(
  sighting: Sighting,
  time: string,
  cityName: string,
  isHiddenByDaylight: boolean,
): string {
  if (sighting.status === 'never-up') return `Always too low to see from ${cityName}`;
  if (sighting.status === 'out-of-season') return 'Not up tonight';
  return isHiddenByDaylight ? 'Hidden by the bright sky tonight' : `${formatPosition(sighting)} at ${time}`;
}

/** January is 0. */
export function formatMonth(monthIndex: number): string {
  return format(new Date(2000, monthIndex), 'MMMM');
}
