import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { FakeRequest } from './fake-request.types';

const ROW_COUNT = 81;
const ROW_DURATION_MS = 3 * millisecondsInHour;
const STORM_PEAK_THIRDS = 22;

/** `rowOffset` counts from the newest observed row, where a storm peaks. */
function getKpThirds(activity: FakeRequest['options']['kp'], index: number, rowOffset: number): number {
  if (activity === 'zero') return 0;
  const usualThirds = Math.round(8 + 4 * Math.sin(index / 4.5) + 3 * Math.sin(index / 1.7));
  return activity === 'storm' ? Math.max(usualThirds, STORM_PEAK_THIRDS - 2 * Math.abs(rowOffset)) : usualThirds;
}

/** The shape of NOAA's forecast file: 3-hour rows from 7 days back to 3 days ahead, with no zone suffix. */
export function createKpResponse({ now, options }: FakeRequest): unknown {
  const todayMs = now.getTime() - (now.getTime() % millisecondsInDay);
  const firstRowMs = todayMs - 7 * millisecondsInDay;
  const latestObservedIndex = Math.floor((now.getTime() - firstRowMs) / ROW_DURATION_MS) - 1;
  return Array.from({ length: ROW_COUNT }, (_, index) => {
    const startMs = firstRowMs + index * ROW_DURATION_MS;
    const kpThirds = getKpThirds(options.kp, index, index - latestObservedIndex);
    const forecastKind = startMs < todayMs + millisecondsInDay ? 'estimated' : 'predicted';
    return {
      time_tag: new Date(startMs).toISOString().slice(0, 19),
      kp: Number((kpThirds / 3).toFixed(2)),
      observed: index <= latestObservedIndex ? 'observed' : forecastKind,
      noaa_scale: kpThirds >= 14 ? `G${Math.round(kpThirds / 3) - 4}` : null,
    };
  });
}
