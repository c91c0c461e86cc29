export const observerLocationMessages = {
  title: 'Your city',
  search: 'Search for a city or country',
  explanation: 'The sky looks different from place to place. Pick a city near you. It stays on this device.',
  automatic: 'Match my time zone',
  selected: 'Selected',
  noMatchTitle: 'No city with that name',
  noMatchText: 'Try a big city near you, or the name of your country. Its sky looks almost the same as yours.',
  showAll: 'Show all cities',
  noDarkSkyTitle: 'No dark sky',
  noDarkSkyText: (cityName: string): string => `At this time of year, the sky over ${cityName} stays bright all night.`,
};

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const DIRECTION_NAMES = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];

/** `azimuth` is 0 to 360 degrees, from north through east. */
export function formatDirection(azimuth: number): string {
  'worklet';
  return DIRECTION_NAMES[Math.round(azimuth / 45)] ?? 'north';
}

/** The abbreviation of `formatDirection`. */
export function formatCompassPoint(azimuth: number): string {
  'worklet';
  return COMPASS_POINTS[Math.round(azimuth / 45)] ?? 'N';
}
