import type { SkyPosition } from '../../components/scene/sky-projection.types';
import type { LocalDate } from '../../platform/local-date.rules';
import type { MoonPhase } from '../moon/moon.types';
import type { NightSample } from '../observer-location/night-samples.rules';
import type { EquatorialPoint } from '../observer-location/sky-rotation.rules';

/** `rightAscension` and `declination` locate the radiant at the peak. */
export type Shower = EquatorialPoint & {
  id: string;
  name: string;
  /** The Sun's J2000 ecliptic longitude at the peak, in degrees. Unlike the date, it is the same every year. */
  peakSolarLongitude: number;
  daysBeforePeak: number;
  daysAfterPeak: number;
  speedKmPerSecond: number;
  /** The factor by which the meteor count grows with each fainter magnitude. */
  populationIndex: number;
  /** Meteors an hour under a perfect sky with the radiant overhead. */
  zenithalHourlyRate: number;
  constellationId: string;
  parentBody: string;
  /** `comet` or `asteroid`. */
  parentKind: string;
  story: string;
};

export type ShowerPeak = { shower: Shower; instant: Date };

export type ShowerSample = NightSample & { radiant: SkyPosition; hourlyRate: number };

export type Visibility = 'good' | 'low-radiant' | 'below-horizon' | 'no-dark-sky';

export type Moonlight = 'moon-down' | 'faint' | 'moderate' | 'bright';

/** What an observer can expect in one night of a shower. */
export type ShowerForecast = ShowerPeak & {
  /** The date on which the night starts. */
  nightDate: LocalDate;
  samples: ShowerSample[];
  bestSample: ShowerSample;
  visibility: Visibility;
  moonPhase: MoonPhase;
  moonlight: Moonlight;
};
