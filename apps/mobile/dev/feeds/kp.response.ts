import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { FakeRequest } from './fake-request.types';

const ROW_COUNT = 81;
const ROW_DURATION_MS = 3 * millisecondsInHour;

/** The shape of NOAA's forecast file: 3-hour rows from 7 days back to 3 days ahead, with no zone suffix. */
export function createKpResponse({ now }: FakeRequest): unknown {
  const todayMs = now.getTime() - (now.getTime() % millisecondsInDay);
  return Array.from({ length: ROW_COUNT }, (_, index) => {
    const startMs = todayMs - 7 * millisecondsInDay + index * ROW_DURATION_MS;
    const kpThirds = Math.round(8 + 4 * Math.sin(index / 4.5) + 3 * Math.sin(index / 1.7));
    const forecastKind = startMs < todayMs + millisecondsInDay ? 'estimated' : 'predicted';
    return {
      time_tag: new Date(startMs).toISOString().slice(0, 19),
      kp: Number((kpThirds / 3).toFixed(2)),
      observed: startMs + ROW_DURATION_MS <= now.getTime() ? 'observed' : forecastKind,
      noaa_scale: kpThirds >= 14 ? 'G1' : null,
    };
  });
}
