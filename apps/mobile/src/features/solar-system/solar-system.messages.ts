import { formatCount } from '../../platform/number-format.rules';
import { formatQuantity } from '../settings/units.rules';
import { DAYS_PER_YEAR } from './timeline.rules';

/** "10.7 hours", "88 days", "29 years". */
export function formatPeriod(hours: number): string {
  const days = hours / 24;
  if (days < 2) return `${hours} hours`;
  return days < 2 * DAYS_PER_YEAR ? `${formatQuantity(days)} days` : formatCount(days / DAYS_PER_YEAR, 'year');
}

export const solarSystemMessages = {
  title: 'Solar System',
  scene: 'A map of the Sun and the worlds that orbit it',
  hint: 'Drag to spin and tilt. Use two fingers to zoom and move. Tap a world to fly there.',
  trueScale: 'True scale',
  schematicNote: 'Calculated positions · not to scale',
  trueScaleNote: 'Calculated · dots mark tiny worlds',
  play: 'Play',
  pause: 'Pause',
  today: 'Today',
  timeSlider: 'Travel through time',
  date: 'Date on the map',
  speeds: { day: '1 day/sec', week: '1 week/sec', month: '1 month/sec', year: '1 year/sec' },
  shortSpeeds: { day: 'Days', week: 'Weeks', month: 'Months', year: 'Years' },
  showAll: 'Show the whole Solar System',
  nextVisit: 'Jump to its next visit',
  visited: 'Visited',
  majorMoons: 'Major moons',
  majorMoonsNote: 'On the map, these moons are a slowed-down illustration.',
  facts: 'Fast facts',
  wide: 'wide',
  orbitPeriod: 'for one orbit',
  dayLength: 'in a day',
  longDayLength: 'noon to noon',
  width: 'Width',
  meanTemperature: 'Average temperature',
  surfaceTemperature: 'Surface temperature',
  gravity: 'Gravity',
  moonCount: 'Known moons',
  distanceLabels: { sun: 'from the Sun', earth: 'from Earth' },
  lightTime: 'for light to go that far',
  beltLocation: 'Between Mars and Jupiter',
  earthCount: (count: number): string => formatCount(count, 'Earth'),
  gravityRatio: (ratio: number): string => `${formatQuantity(ratio * 100)}% of Earth’s`,
  readAbout: (name: string): string => `Read about ${name}`,
  moonDetail: (fact: string, width: string): string => `${fact}\n${width} wide`,
  listTitle: (date: string): string => `On ${date}`,
  progress: (visitedCount: number, totalCount: number): string =>
    visitedCount === 0 ? 'Drag to tilt, pinch to zoom, tap to visit' : `${visitedCount} of ${totalCount} visited`,
};
