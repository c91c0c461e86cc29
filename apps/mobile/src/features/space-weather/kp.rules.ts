import { millisecondsInHour } from 'date-fns/constants';
import { toLocalDate, type LocalDate } from '../../platform/local-date.rules';
import { MAX_KP, MIN_STORM_KP } from './space-weather.constants';
import type { KpPeriod } from './space-weather.schema';
import type { StormLevel } from './space-weather.types';

/** Kp comes in thirds. Each level starts a third below its whole number, except that 8.67 is still G4. */
const LEVEL_THRESHOLDS: readonly { level: StormLevel; minKp: number }[] = [
  { level: 'extreme', minKp: MAX_KP },
  { level: 'severe', minKp: 7.5 },
  { level: 'strong', minKp: 6.5 },
  { level: 'moderate', minKp: 5.5 },
  { level: 'minor', minKp: MIN_STORM_KP },
  { level: 'unsettled', minKp: 2.5 },
];
const FORECAST_DAY_COUNT = 3;
const PERIOD_MS = 3 * millisecondsInHour;
/** From the start of a measured period. NOAA's newest is normally 3 to 6 hours old. */
const MAX_MEASUREMENT_AGE_MS = 9 * millisecondsInHour;

export type KpDay = { date: LocalDate; periods: KpPeriod[]; peakKp: number };

export function getStormLevel(kp: number): StormLevel {
  return LEVEL_THRESHOLDS.find(({ minKp }) => kp >= minKp)?.level ?? 'calm';
}

export function groupByDay(periods: readonly KpPeriod[]): KpDay[] {
  const periodsByDate = new Map<LocalDate, KpPeriod[]>();
  for (const period of periods) {
    const date = toLocalDate(new Date(period.startMs));
    periodsByDate.set(date, [...(periodsByDate.get(date) ?? []), period]);
  }
  return [...periodsByDate].map(([date, dayPeriods]) => ({
    date,
    periods: dayPeriods,
    peakKp: Math.max(...dayPeriods.map(({ kp }) => kp)),
  }));
}

/** The forecast from `now` on. It is empty when the cache is older than its whole forecast. */
export function getForecastDays(periods: readonly KpPeriod[], now: Date): KpDay[] {
  const remainingPeriods = periods.filter(
    ({ isForecast, startMs }) => isForecast && startMs + PERIOD_MS > now.getTime(),
  );
  return groupByDay(remainingPeriods).slice(0, FORECAST_DAY_COUNT);
}

/** The newest measurement while it is recent, then the forecast for `now`, and `null` once `periods` have ended. */
export function findOutlookKp(periods: readonly KpPeriod[], now: Date): number | null {
  const nowMs = now.getTime();
  const measuredPeriod = periods.filter(({ isForecast }) => !isForecast).at(-1);
  if (measuredPeriod && nowMs - measuredPeriod.startMs <= MAX_MEASUREMENT_AGE_MS) return measuredPeriod.kp;
  return periods.find(({ startMs }) => startMs + PERIOD_MS > nowMs)?.kp ?? null;
}
