import { formatLocalDate } from '../../platform/local-date.rules';
import { formatCount } from '../../platform/number-format.rules';
import { DARK_SUN_ALTITUDE } from '../observer-location/dark-hours.rules';
import {
  formatCompassPoint,
  formatDirection,
  observerLocationMessages,
} from '../observer-location/observer-location.messages';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import {
  formatObserverDate,
  formatObserverDateTime,
  formatObserverTime,
} from '../observer-location/observer-time.rules';
import type { Moonlight, ShowerForecast, ShowerSample } from './meteor-showers.types';
import { getMeteorCount, isWatchable } from './shower-forecast.rules';

const MOONLIGHT_TEXTS: Record<Moonlight, string> = {
  faint: 'Hardly any moonlight, so the sky stays nice and dark.',
  'moon-down': 'Its light hides faint meteors, so the best time is while it is down.',
  moderate: 'Its light will hide some of the fainter meteors.',
  bright: 'Its glare will hide all but the brightest meteors. Block it with a tree or a wall.',
};

function formatVerdict(
  { visibility, bestSample }: ShowerForecast,
  location: ObserverLocation,
): { title: string; text: string } {
  const { cityName } = location;
  const { instant, radiant } = bestSample;
  const time = `${formatObserverTime(instant, location)} on ${formatObserverDate(instant, location, 'EEEE')}`;
  const rate = formatCount(getMeteorCount(bestSample), 'meteor');
  const advice = `Best at about ${time}, facing ${formatDirection(radiant.azimuth)}. Away from city lights, expect up to ${rate} an hour.`;
  return {
    good: { title: `You can see it from ${cityName}`, text: advice },
    'low-radiant': { title: `Low in the sky from ${cityName}`, text: advice },
    'below-horizon': {
      title: `Hidden from ${cityName}`,
      text: 'These meteors come from a part of the sky that is not up at night where you are.',
    },
    'no-dark-sky': {
      title: observerLocationMessages.noDarkSkyTitle,
      text: observerLocationMessages.noDarkSkyText(cityName),
    },
  }[visibility];
}

function formatSampleRate(sample: ShowerSample): string {
  if (sample.sunAltitude > DARK_SUN_ALTITUDE) return 'Too bright';
  const meteorCount = getMeteorCount(sample);
  return meteorCount > 0 ? `Up to ${meteorCount} an hour` : 'Radiant too low';
}

function formatOutlook({ visibility, bestSample }: ShowerForecast): string {
  if (isWatchable(visibility)) return formatSampleRate(bestSample);
  return visibility === 'no-dark-sky' ? observerLocationMessages.noDarkSkyTitle : 'Hidden from your city';
}

export const meteorShowersMessages = {
  allShowers: 'All showers',
  previousShower: 'Previous shower',
  nextShower: 'Next shower',
  bedtimeTitle: 'Before bedtime',
  timeSlider: 'Time of night',
  sceneReadout: 'Meteors at this time',
  activeNow: 'Active',
  listHint: 'Each picture shows the Moon that night. Less moonlight means more meteors.',
  peakingTitle: 'Peaking now',
  peakingText: 'Earth is passing through the thickest part of the dust.',
  perfectRate: 'In a perfect sky',
  speed: 'Speed',
  radiantDetail: 'Where the meteors seem to start',
  parentBody: 'Where the dust comes from',
  howToWatch: 'How to watch',
  howToWatchDetail: 'No telescope needed',
  watchingTips:
    'Meteors seem to fly out of one spot, called the radiant, but they can show up anywhere. Go somewhere dark with a grown-up, dress warmly and lie back. Give your eyes 20 minutes without screens.',
  credit:
    'The sky is calculated. The meteors are an illustration, and real ones come much less often. Shower data: International Meteor Organization.',
  moonlight: MOONLIGHT_TEXTS,
  verdict: formatVerdict,
  sampleRate: formatSampleRate,
  radiant: (constellationName: string): string => `Radiant in ${constellationName}`,
  bedtimeText: (sample: ShowerSample, location: ObserverLocation): string =>
    `Try ${formatObserverTime(sample.instant, location)}, when you might see ${getMeteorCount(sample)} an hour.`,
  hourlyRate: (rate: number): string => `${rate} an hour`,
  peakNight: ({ nightDate }: ShowerForecast): string => `Peaks on the night of ${formatLocalDate(nightDate)}`,
  listDetail: (forecast: ShowerForecast): string =>
    `${formatLocalDate(forecast.nightDate, 'd MMM')} · ${formatOutlook(forecast)}`,
  moonTitle: (illuminatedFraction: number): string =>
    `The Moon is ${Math.round(illuminatedFraction * 100)}% lit at the peak`,
  peakTime: (instant: Date, location: ObserverLocation): string =>
    `Peaks around ${formatObserverDateTime(instant, location)}`,
  activePeriod: ({ start, end }: { start: Date; end: Date }, location: ObserverLocation): string =>
    `Active ${formatObserverDate(start, location)} to ${formatObserverDate(end, location)}`,
  scene: (showerName: string, cityName: string): string => `The sky over ${cityName} on the night of the ${showerName}`,
};

export function formatSceneReadout(rateText: string, azimuth: number, { isShort }: { isShort: boolean }): string {
  'worklet';
  const direction = isShort ? formatCompassPoint(azimuth) : `Facing ${formatDirection(azimuth)}`;
  return `${rateText} · ${direction}`;
}
