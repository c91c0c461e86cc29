import { KARMAN_LINE_ALTITUDE, MOON_DISTANCE } from '../simulation/simulation.constants';

/** `altitude` is in meters. */
type Height = { name: string; asset: string; altitude: number };

const NEIGHBOR_COUNT = 3;
const FAMILIAR_HEIGHTS: readonly Height[] = [
  { name: 'Eiffel Tower', asset: 'size-references/eiffel-tower', altitude: 330 },
  { name: 'Burj Khalifa', asset: 'size-references/burj-khalifa', altitude: 828 },
  { name: 'Mount Everest', asset: 'size-references/mount-everest', altitude: 8849 },
  { name: 'Airliner', asset: 'size-references/airliner', altitude: 11_000 },
  { name: 'Weather balloon', asset: 'rocket-lab/weather-balloon', altitude: 35_000 },
  { name: 'Edge of space', asset: 'objects/meteor', altitude: KARMAN_LINE_ALTITUDE },
  { name: 'Space station', asset: 'spacecraft/iss', altitude: 400_000 },
  { name: 'GPS satellite', asset: 'spacecraft/satellite', altitude: 20_200_000 },
  { name: 'The Moon', asset: 'objects/moon', altitude: MOON_DISTANCE },
  { name: 'Webb telescope', asset: 'spacecraft/jwst', altitude: 1_500_000_000 },
];

/** `height` among its familiar neighbors, highest first: one above it and two below, where those exist. */
export function rankHeight(height: Height): Height[] {
  const lowerCount = FAMILIAR_HEIGHTS.filter(({ altitude }) => altitude <= height.altitude).length;
  const neighbors = FAMILIAR_HEIGHTS.slice(0, Math.max(NEIGHBOR_COUNT, lowerCount + 1)).slice(-NEIGHBOR_COUNT);
  return [height, ...neighbors].sort((first, second) => second.altitude - first.altitude);
}
