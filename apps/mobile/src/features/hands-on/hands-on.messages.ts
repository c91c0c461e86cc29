import { formatDuration } from '../../components/scene/duration.messages';
import { formatCount, formatNumber } from '../../platform/number-format.rules';
import { formatQuantity } from '../settings/units.rules';

const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');

/** `month` is 0 on January 1 and 12 a year later. */
export function formatMonth(month: number): string {
  'worklet';
  return MONTH_NAMES[Math.floor(month) % MONTH_NAMES.length] ?? '';
}

export function formatPercentage(fraction: number): string {
  return `${formatNumber(fraction * 100)}%`;
}

export const handsOnMessages = { caption: 'What is happening', month: 'Month' };

export const tiltEarthMessages = {
  description: 'A leaning Earth circles the Sun. Two parks show the season in the north and in the south.',
  tilt: 'Tilt',
  tiltValue: (degrees: number) => formatCount(degrees, 'degree'),
  hemispheres: { north: 'North', south: 'South' },
  seasons: { summer: 'summer', fall: 'fall', winter: 'winter', spring: 'spring', seasonless: 'no season' },
  noTilt: 'No tilt, no seasons',
  smallTilt: 'A small tilt, gentle seasons',
  seasonPairs: {
    summer: 'North summer, south winter',
    fall: 'North fall, south spring',
    winter: 'North winter, south summer',
    spring: 'North spring, south fall',
  },
};

export const solarStormMessages = {
  description:
    "Particles stream from the Sun and bend around Earth's magnetic field. A storm squashes the field and makes the poles glow.",
  strength: 'Storm',
  send: 'Send',
  magneticField: 'Magnetic field',
  stages: {
    calm: 'Pull a storm out of the Sun',
    approaching: 'Here comes the storm',
    striking: 'The shield bends but holds',
    glowing: 'The poles glow with auroras',
  },
};

export const moonPhasesMessages = {
  description:
    'The Moon circles Earth with its sunny half toward the Sun. A round window shows how it looks from Earth.',
  moon: 'Moon',
  view: 'From Earth',
  phases: [
    'New Moon',
    'Waxing crescent',
    'First quarter',
    'Waxing gibbous',
    'Full Moon',
    'Waning gibbous',
    'Last quarter',
    'Waning crescent',
  ],
};

export const weighYourselfMessages = {
  description: 'A child stands on a scale and then jumps. Where the scale shows less, the jump is higher.',
  world: 'World',
  names: { moon: 'Moon', mars: 'Mars', earth: 'Earth', jupiter: 'Jupiter' },
  captions: {
    moon: 'Moon: one sixth as heavy',
    mars: 'Mars: about a third as heavy',
    earth: 'Earth: your usual weight',
    jupiter: 'Jupiter: over twice as heavy',
  },
};

export const fillJupiterMessages = {
  description: 'Tycho pours little Earths from a bucket into a see-through Jupiter.',
  earths: 'Earths',
  earthCount: (count: number) => {
    'worklet';
    return formatCount(count, 'Earth');
  },
  empty: 'Hold the bucket to pour',
  quarters: ['Lots of room left', 'Keep pouring', 'More than halfway', 'Almost there'],
  full: 'Full! About 1,300 Earths fit',
};

export const swingCometMessages = {
  description:
    'A comet follows an oval path around the Sun. Its tail points away from the Sun and is longest close to it.',
  comet: 'Comet',
  legs: {
    far: 'Far and cold: hardly any tail',
    inbound: 'Coming in: the tail grows',
    near: 'Close and hot: a long tail',
    outbound: 'Going out: it flies tail first',
  },
};

export const newtonsCannonMessages = {
  description: 'A cannon on a giant mountain fires a ball sideways. The ball lands, circles Earth or escapes.',
  speed: 'Speed',
  fire: 'Fire',
  stages: {
    aiming: 'Pull the arrow, then let go',
    flying: 'The ball is falling',
    landed: 'Too slow: the ball lands',
    orbiting: 'It keeps missing. An orbit!',
    escaped: 'So fast that it escapes',
  },
};

export const raiseOrbitMessages = {
  description:
    'A satellite circles a spinning Earth with a house on it. The higher its orbit, the more slowly it moves.',
  height: 'Height',
  altitude: (distance: string) => {
    'worklet';
    return `${distance} up`;
  },
  lap: (seconds: number) => {
    'worklet';
    return `One lap takes ${formatDuration(seconds)}`;
  },
};

export const sendSignalMessages = {
  description: 'A giant dish sends radio waves to the Moon, Mars or Voyager 1. A clock counts how long they take.',
  target: 'Send a message to',
  names: { moon: 'Moon', mars: 'Mars', voyager: 'Voyager 1' },
  ready: 'Tap one to say hello',
  traveling: 'Your hello is on its way',
  arrived: (name: string, seconds: number) => {
    'worklet';
    return `${name}: about ${formatDuration(seconds)}`;
  },
};

export const measureParallaxMessages = {
  description:
    'A sight line runs from Earth through a near star to the faraway stars. As Earth orbits, the near star seems to shift among them.',
  distance: 'Star',
  distanceValue: (fraction: number) => `${formatPercentage(fraction)} of the way from near to far`,
  shifts: {
    big: { left: 'Near star: a big shift left', right: 'Near star: a big shift right' },
    small: { left: 'Far star: a small shift left', right: 'Far star: a small shift right' },
  },
  centered: 'The star passes the middle',
};

export const stretchUniverseMessages = {
  description:
    'Galaxies sit on a grid of space. As the grid stretches, every galaxy moves away from the one that you are in. Hop takes you to the next galaxy.',
  space: 'Space',
  hop: 'Hop',
  home: 'You',
  unstretched: 'Pull a galaxy to stretch space',
  gaps: (scaleFactor: number) => {
    'worklet';
    return `Every gap is ${formatQuantity(scaleFactor)} times as big`;
  },
};
