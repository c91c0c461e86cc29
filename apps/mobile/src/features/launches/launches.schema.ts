import { z } from 'zod/v3';
import { parseRows } from '../feeds/feeds.schema';
import { DESTINATIONS, PRECISIONS, PROVIDER_ORIGIN, STATUSES } from './launches.constants';
import type { Destination, Launch, LaunchPage, LaunchStatus, Precision } from './launches.types';
import { getVehicleImageAsset } from './rockets.rules';

/** The provider's `net_precision.id` values. */
const PRECISION_IDS: Record<Precision, number[]> = {
  time: [0, 1, 2],
  day: [3, 4, 5],
  month: [6, 7],
  quarter: [8, 9, 10, 11],
  'half-year': [12, 13],
  year: [14, 15],
  decade: [16],
};

/** The provider's `status.id` values. */
const STATUS_IDS: Record<LaunchStatus, number[]> = {
  planned: [2, 8],
  confirmed: [1],
  'on-hold': [5],
  launched: [3, 6, 9],
  failed: [4, 7],
};

/** The provider's `mission.orbit.name` values. */
const ORBIT_NAMES: Record<Destination, string[]> = {
  'low-orbit': ['Low Earth Orbit'],
  'polar-orbit': ['Polar Orbit', 'Sun-Synchronous Orbit'],
  'high-orbit': [
    'Medium Earth Orbit',
    'Geostationary Orbit',
    'Geostationary Transfer Orbit',
    'Geosynchronous Transfer Orbit',
  ],
  suborbital: ['Suborbital'],
  moon: ['Lunar Orbit', 'Lunar flyby'],
  mars: ['Mars Orbit'],
  venus: ['Venus Orbit'],
  asteroid: ['Asteroid'],
  'deep-space': ['Sun-Earth L2', 'Heliocentric L1', 'Heliocentric N/A'],
};

// `z.string().datetime()` would build this pattern again for each launch.
const netSchema = z.string().regex(z.datetimeRegex({}));
const idSchema = z.object({ id: z.number() }).nullable().catch(null);
const nameSchema = z
  .object({ name: z.string().min(1) })
  .nullable()
  .catch(null);

const providerLaunchSchema = z.object({
  id: z.string(),
  name: z.string(),
  net: netSchema,
  net_precision: idSchema,
  status: idSchema,
  rocket: z.object({ configuration: nameSchema }).nullish(),
  mission: z
    .object({ name: z.string().min(1), orbit: nameSchema })
    .nullable()
    .catch(null),
  pad: z.object({ location: nameSchema }).nullish(),
});

function toLaunch(row: z.infer<typeof providerLaunchSchema>): Launch {
  const { id, name, net, net_precision: precision, status, rocket, mission, pad } = row;
  const [vehicleInName = name, missionInName = name] = name.split(' | ');
  const vehicleName = rocket?.configuration?.name ?? vehicleInName;
  const orbit = mission?.orbit;
  return {
    id,
    net,
    precision: PRECISIONS.find((key) => precision && PRECISION_IDS[key].includes(precision.id)) ?? 'year',
    status: STATUSES.find((key) => status && STATUS_IDS[key].includes(status.id)) ?? 'planned',
    vehicleName,
    vehicleImageAsset: getVehicleImageAsset(vehicleName),
    mission: mission?.name ?? missionInName,
    site: pad?.location?.name ?? '',
    destination: DESTINATIONS.find((key) => orbit && ORBIT_NAMES[key].includes(orbit.name)) ?? null,
  };
}

const providerPageSchema = z.object({
  next: z.string().startsWith(PROVIDER_ORIGIN).nullable(),
  results: z.array(z.unknown()),
});

/** Parses one page of Launch Library 2.3.0. */
export function parseLaunchPage(payload: unknown): LaunchPage {
  const { next, results } = providerPageSchema.parse(payload);
  return { launches: parseRows(providerLaunchSchema, results).map(toLaunch), nextUrl: next };
}

const storedLaunchSchema = z.object({
  id: z.string(),
  net: netSchema,
  precision: z.enum(PRECISIONS),
  status: z.enum(STATUSES),
  vehicleName: z.string(),
  mission: z.string(),
  site: z.string(),
  destination: z.enum(DESTINATIONS).nullable(),
});

/** The image is derived on each read, so that a cache never names an image that a later release lacks. */
function addVehicleImages(launches: z.infer<typeof storedLaunchSchema>[]): Launch[] {
  // zod has already copied each launch.
  return launches.map((launch) =>
    Object.assign(launch, { vehicleImageAsset: getVehicleImageAsset(launch.vehicleName) }),
  );
}

/** The format of both the cached and the bundled schedule. */
export const scheduleSchema = z.object({
  updatedAt: z.string().datetime(),
  completedAt: z.string().datetime(),
  launches: z.array(storedLaunchSchema).min(1).transform(addVehicleImages),
});
