import { formatNumber } from '../../../platform/number-format.rules';

export const stationMessages = {
  name: 'International Space Station',
  scene: 'A globe of Earth with day and night. Drag to turn it.',
  findStation: 'Find station',
  over: (regionName: string | null): string => `Over ${regionName ?? 'Earth'}`,
  lastSeenOver: (regionName: string | null): string => `Last seen over ${regionName ?? 'Earth'}`,
  latitude: 'Latitude',
  longitude: 'Longitude',
  altitude: 'Altitude',
  speed: 'Speed',
  lapTime: '93 minutes',
  lap: 'One lap of Earth',
  visibility: { daylight: 'In sunlight', eclipsed: "In Earth's shadow" },
  story: 'People live and work up there! They fly so fast that they see about 16 sunrises and 16 sunsets every day.',
  trackNote:
    'The line shows where the station just was, and the dots show where it goes next. Both are calculated. The station is an illustration, not to scale.',
};

export function formatLatitude(degrees: number): string {
  return `${formatNumber(Math.abs(degrees), 1)}° ${degrees < 0 ? 'S' : 'N'}`;
}

export function formatLongitude(degrees: number): string {
  return `${formatNumber(Math.abs(degrees), 1)}° ${degrees < 0 ? 'W' : 'E'}`;
}
