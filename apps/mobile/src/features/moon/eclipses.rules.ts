import { Body, SearchLocalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';
import { addMinutes } from 'date-fns/addMinutes';
import type { Coordinates } from '../observer-location/observer-location.types';
import { getSkyPosition, toObserver } from '../observer-location/sky-position.rules';
import type { Eclipse } from './moon.types';

/** The next one anywhere. It is visible when the Moon is up during some of its deepest stage. */
export function getNextLunarEclipse(start: Date, coordinates: Coordinates): Eclipse {
  const { kind, peak, sd_total, sd_partial, sd_penum } = SearchLunarEclipse(start);
  const halfDurationMinutes = sd_total || sd_partial || sd_penum;
  const isVisible = [-halfDurationMinutes, 0, halfDurationMinutes].some(
    (minutes) => getSkyPosition(Body.Moon, addMinutes(peak.date, minutes), coordinates).altitude > 0,
  );
  return { body: 'moon', kind, instant: peak.date, isVisible };
}

/** The next one that can be seen from `coordinates`, which can be years away. */
export function getNextSolarEclipse(start: Date, coordinates: Coordinates): Eclipse {
  const { kind, peak } = SearchLocalSolarEclipse(start, toObserver(coordinates));
  return { body: 'sun', kind, instant: peak.time.date, isVisible: true };
}

export function getEclipseAsset({ kind, body }: Eclipse): string {
  return `sky-events/${kind}-${body}`;
}
