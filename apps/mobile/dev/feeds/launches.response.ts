import { addMinutes } from 'date-fns/addMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import bundledSchedule from '../../src/features/launches/data/bundled-schedule.json';
import { FIRST_PAGE_URL } from '../../src/features/launches/launches.constants';
import type { FakeRequest } from './fake-request.types';

const PAGE_SIZE = 100;

const PRECISION_IDS: Record<string, number> = {
  time: 1,
  day: 5,
  month: 7,
  quarter: 8,
  'half-year': 12,
  year: 14,
  decade: 16,
};

const ORBIT_NAMES: Record<string, string> = {
  'low-orbit': 'Low Earth Orbit',
  'polar-orbit': 'Sun-Synchronous Orbit',
  'high-orbit': 'Geostationary Transfer Orbit',
  suborbital: 'Suborbital',
  moon: 'Lunar Orbit',
  mars: 'Mars Orbit',
  venus: 'Venus Orbit',
  asteroid: 'Asteroid',
  'deep-space': 'Sun-Earth L2',
};

/** Invented, so that every date has a flown launch and a countdown. Times count from the start of the current hour. */
const INVENTED_LAUNCHES = [
  {
    id: 'invented-1',
    mission: 'Cloud Mapper 2',
    vehicleName: 'Falcon 9',
    destination: 'low-orbit',
    status: 'launched',
    offsetMinutes: -400,
  },
  {
    id: 'invented-2',
    mission: 'Moon Cargo 1',
    vehicleName: 'Falcon Heavy',
    destination: 'moon',
    status: 'confirmed',
    offsetMinutes: 205,
  },
];

const STATUS_IDS: Record<string, number> = { confirmed: 1, planned: 2, launched: 3 };

/** The shape of Launch Library 2.3.0, in pages: the invented launches, then the bundled ones that are still ahead. */
export function createLaunchesResponse({ url, now, options }: FakeRequest): unknown {
  if (options.feed === 'empty') return { count: 0, next: null, results: [] };
  const launches = [
    ...INVENTED_LAUNCHES.map((launch) => ({
      ...launch,
      net: addMinutes(startOfHour(now), launch.offsetMinutes).toISOString(),
      precision: 'time',
      site: 'Kennedy Space Center, FL, USA',
    })),
    ...bundledSchedule.launches.filter(({ net }) => Date.parse(net) > now.getTime()),
  ];
  const offset = Number(/offset=(\d+)/.exec(url)?.[1] ?? 0);
  const nextOffset = offset + PAGE_SIZE;
  return {
    count: launches.length,
    next: nextOffset < launches.length ? `${FIRST_PAGE_URL}&offset=${nextOffset}` : null,
    results: launches.slice(offset, nextOffset).map((launch) => ({
      id: launch.id,
      name: `${launch.vehicleName} | ${launch.mission}`,
      net: launch.net,
      net_precision: { id: PRECISION_IDS[launch.precision] },
      status: { id: STATUS_IDS[launch.status] },
      rocket: { configuration: { name: launch.vehicleName } },
      mission: {
        name: launch.mission,
        orbit: { name: launch.destination ? ORBIT_NAMES[launch.destination] : 'Unknown' },
      },
      pad: { location: { name: launch.site } },
    })),
  };
}
