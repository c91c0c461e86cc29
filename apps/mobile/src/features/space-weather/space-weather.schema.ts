import { z } from 'zod/v3';
import { parseRows } from '../feeds/feeds.schema';
import { MAX_KP } from './space-weather.constants';

const kpSchema = z.number().min(0).max(MAX_KP);

/** Three hours from `startMs`. */
const kpPeriodSchema = z.object({ startMs: z.number(), kp: kpSchema, isForecast: z.boolean() });

/** `periods` are in order of time. */
export const kpForecastSchema = z.object({ currentKp: kpSchema, periods: z.array(kpPeriodSchema) });

export type KpPeriod = z.infer<typeof kpPeriodSchema>;
export type KpForecast = z.infer<typeof kpForecastSchema>;

const providerRowSchema = z
  .object({ time_tag: z.string().datetime({ local: true }), kp: kpSchema, observed: z.string() })
  .transform((row) => ({
    // NOAA's times are UTC without a zone suffix, which Date would read as local time.
    startMs: Date.parse(row.time_tag.endsWith('Z') ? row.time_tag : `${row.time_tag}Z`),
    kp: row.kp,
    // An `estimated` row can lie in the future.
    isForecast: row.observed !== 'observed',
  }));

/** `currentKp` is that of the newest observed row. */
export function parseKpForecast(payload: unknown): KpForecast {
  const periods = parseRows(providerRowSchema, z.array(z.unknown()).parse(payload)).sort(
    (first, second) => first.startMs - second.startMs,
  );
  const currentPeriod = periods.filter(({ isForecast }) => !isForecast).at(-1);
  if (!currentPeriod) throw new Error(`None of the ${periods.length} Kp rows is observed`);
  return { currentKp: currentPeriod.kp, periods };
}
