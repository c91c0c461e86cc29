import { formatQuantity } from '../settings/units.rules';
import type { AuroraChance, Hemisphere, StormLevel } from './space-weather.types';

export function formatKp(kp: number): string {
  return `Kp ${formatQuantity(kp)}`;
}

const levels: Record<StormLevel, { title: string; scale: string; text: string }> = {
  calm: {
    title: 'All calm',
    scale: 'No storm',
    text: 'The wind from the Sun is gentle. Auroras stay close to the poles.',
  },
  unsettled: {
    title: 'A bit breezy',
    scale: 'No storm',
    text: "Gusts from the Sun are jiggling Earth's magnetic shield.",
  },
  minor: {
    title: 'Small storm',
    scale: 'Storm level 1 of 5',
    text: 'A puff from the Sun is making the auroras brighter. You are safe on the ground.',
  },
  moderate: {
    title: 'Medium storm',
    scale: 'Storm level 2 of 5',
    text: 'The rings of aurora are growing wider. You are safe on the ground.',
  },
  strong: {
    title: 'Strong storm',
    scale: 'Storm level 3 of 5',
    text: 'Auroras are dancing far from the poles. You are safe on the ground.',
  },
  severe: {
    title: 'Huge storm',
    scale: 'Storm level 4 of 5',
    text: 'Many countries may see auroras, and radios may crackle. You are safe on the ground.',
  },
  extreme: {
    title: 'Giant storm',
    scale: 'Storm level 5 of 5',
    text: 'This is rare! Auroras may glow where they are almost never seen. You are safe on the ground.',
  },
};

const chances: Record<AuroraChance, { title: string; getAdvice: (direction: Hemisphere) => string }> = {
  good: {
    title: 'Good chance',
    getAdvice: () => 'After dark, go with a grown-up to a spot away from lights and look up.',
  },
  possible: { title: 'Maybe', getAdvice: (direction) => `After dark, look for a glow low in the ${direction}.` },
  low: { title: 'Small chance', getAdvice: (direction) => `The aurora is probably too far ${direction} to see.` },
  none: { title: 'Almost no chance', getAdvice: (direction) => `The aurora is much too far ${direction} to see.` },
  'too-bright': { title: 'Too bright', getAdvice: () => 'The sky here does not get dark enough at this time of year.' },
  unknown: { title: 'Hard to say', getAdvice: () => 'This report is too old. Connect to the internet for a new one.' },
};

export const spaceWeatherMessages = {
  title: 'Space Weather',
  levels,
  chances,
  hemisphereChoice: 'Hemisphere',
  hemispheres: { north: 'North', south: 'South' },
  scene: (hemisphere: Hemisphere): string => `A globe of Earth, seen from the ${hemisphere}. Drag to turn it.`,
  previewStorm: 'Try a storm',
  ovalNote: (kp: number): string => `Aurora ring at ${formatKp(kp)}, calculated`,
  previewNote: 'A pretend storm at Kp 9',
  gauge: (kp: number): string => `${formatKp(kp)} on a scale from 0 to 9`,
  kp: 'Kp',
  auroraChance: (cityName: string): string => `Real aurora chance in ${cityName}`,
  requiredKp: (cityName: string, kp: number | null): string => {
    if (kp === null) return `Auroras hardly ever reach ${cityName}.`;
    return kp <= 1 ? `${cityName} can get auroras even on calm nights.` : `${cityName} needs Kp ${kp} or more.`;
  },
  estimateNote: "This is our own estimate for a clear sky, from the distance to Earth's magnetic pole.",
  chartTitle: 'Past days and forecast',
  chart: (dayTexts: readonly string[]): string => `The highest Kp of each day. ${dayTexts.join('. ')}`,
  measured: 'Measured',
  forecast: 'Forecast',
  stormLine: 'Storm',
  laterToday: 'Later today',
  kpNote:
    "Kp tells how much Earth's magnetic shield is shaking, from 0 to 9. NOAA reports it every three hours, and we calculate the aurora ring from it.",
};
