import { formatCount } from '../../platform/number-format.rules';
import type { Destination, Launch } from './launches.types';

function formatLaunchCount(count: number): string {
  return formatCount(count, 'launch', 'launches');
}

export const launchesMessages = {
  title: 'Upcoming Launches',
  nextLaunch: 'Next launch',
  updating: 'Updating…',
  launchCount: formatLaunchCount,
  dateRange: (start: string, end: string): string => `${start} to ${end}`,
  decade: (firstYear: number): string => `The ${firstYear}s`,
  sections: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    year: (year: string): string => `Sometime in ${year}`,
    undated: 'No date yet',
    flown: 'Already launched',
    overdue: 'Was planned for',
  },
  statuses: {
    planned: 'Planned. The date may change.',
    confirmed: 'Go for launch',
    'on-hold': 'The countdown is paused',
    launched: 'It has lifted off',
    failed: 'It lifted off, but something went wrong',
    overdue: 'This was the plan. It may have flown or moved.',
  },
  search: 'Search',
  searchField: 'Mission, rocket or place',
  closeSearch: 'Close search',
  allRockets: 'All rockets',
  chooseRocket: 'Pick a rocket',
  noMatchTitle: 'No launches found',
  noMatchText: 'Try another word, like Moon or Falcon.',
  showAll: 'Show all launches',
  illustration: 'Illustration',
  genericIllustration: 'Imaginary rocket',
  site: 'Launch site',
  unknownSite: 'Not announced yet',
  rocket: 'Rocket',
  meetRocket: 'See it in the rocket gallery',
  summary: ({ mission, vehicleName }: Launch): string => `The mission is ${mission}. Its rocket is ${vehicleName}.`,
  credit: 'Launch data from The Space Devs. Dates often change.',
};

export const galleryMessages = {
  title: 'Rocket gallery',
  invitation: (rocketCount: number): string => `${rocketCount} rockets side by side`,
  scaleNote: 'Scale illustration',
  height: 'tall',
  announcement: (name: string, height: string): string => `${name}, ${height} tall`,
  busCount: (count: number): string => formatCount(count, 'bus', 'buses'),
  busLabel: 'end to end',
  showLaunches: (count: number): string => `See ${formatLaunchCount(count)}`,
};

export const DESTINATION_MESSAGES: Record<Destination, { name: string; detail: string }> = {
  'low-orbit': { name: 'Low Earth orbit', detail: 'One lap around Earth takes about an hour and a half.' },
  'polar-orbit': { name: 'An orbit over the poles', detail: 'Earth turns below, so a satellite gets to see it all.' },
  'high-orbit': { name: 'A high orbit', detail: 'This is home to weather, TV and navigation satellites.' },
  suborbital: { name: 'Up and back down', detail: 'This flight is a big hop. It does not circle Earth.' },
  moon: { name: 'The Moon', detail: 'The trip can take a few days or a few months.' },
  mars: { name: 'Mars', detail: 'The trip to the red planet takes many months.' },
  venus: { name: 'Venus', detail: 'The hottest planet hides under thick clouds.' },
  asteroid: { name: 'An asteroid', detail: 'These rocks are left over from when the planets formed.' },
  'deep-space': { name: 'Deep space', detail: 'This flight heads far beyond the Moon.' },
};
