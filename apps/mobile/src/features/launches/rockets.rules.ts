import rocketRows from './data/rockets.json';
import type { Launch, Rocket } from './launches.types';

export const GENERIC_ROCKET_ASSET = 'rockets/generic';

/** From the tallest to the shortest. */
export const ROCKETS: readonly Rocket[] = rocketRows.map((row) => ({ ...row, imageAsset: `rockets/${row.id}` }));

export function getRocket(rocketId: string): Rocket {
  const rocket = ROCKETS.find(({ id }) => id === rocketId);
  if (!rocket) throw new Error(`Unknown rocketId "${rocketId}"`);
  return rocket;
}

/** "H3-22" starts with the words "H3", but "Long March 10A" does not start with the words "Long March 10". */
function startsWithWords(text: string, words: string): boolean {
  return text.startsWith(words) && !/\w/.test(text.charAt(words.length));
}

export function findRocket(vehicleName: string): Rocket | undefined {
  return ROCKETS.find(({ vehicleNames }) => vehicleNames.some((name) => startsWithWords(vehicleName, name)));
}

// Hundreds of launches share a few dozen vehicle names.
const imageAssetsByVehicleName = new Map<string, string>();

export function getVehicleImageAsset(vehicleName: string): string {
  const imageAsset =
    imageAssetsByVehicleName.get(vehicleName) ?? findRocket(vehicleName)?.imageAsset ?? GENERIC_ROCKET_ASSET;
  imageAssetsByVehicleName.set(vehicleName, imageAsset);
  return imageAsset;
}

export function filterByRocket(launches: readonly Launch[], rocket: Rocket): Launch[] {
  return launches.filter(({ vehicleImageAsset }) => vehicleImageAsset === rocket.imageAsset);
}

/** The rockets that have launches, the most frequent first. */
export function countLaunchesByRocket(launches: readonly Launch[]): { rocket: Rocket; launchCount: number }[] {
  return ROCKETS.map((rocket) => ({ rocket, launchCount: filterByRocket(launches, rocket).length }))
    .filter(({ launchCount }) => launchCount > 0)
    .sort((first, second) => second.launchCount - first.launchCount);
}
