import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod/v3';
import { KM_PER_AU } from '../../platform/astronomy.constants';
import { parseRows } from '../feeds/feeds.schema';
import { estimateDiameterMeters } from './asteroids.rules';
import type { CloseApproach } from './asteroids.types';

const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;

// The string check comes first because `Number(null)` and `Number('')` are 0.
const numberCellSchema = z.string().trim().min(1).pipe(z.coerce.number().finite());
const positiveCellSchema = numberCellSchema.pipe(z.number().positive().safe());

// `jd` is in TDB, which leads UTC by about 69 s. The difference is ignored.
const julianDateSchema = numberCellSchema
  .transform((julianDate) => new Date((julianDate - UNIX_EPOCH_JULIAN_DATE) * millisecondsInDay))
  .pipe(z.date())
  .transform((date) => date.toISOString())
  .pipe(z.string().datetime());

const rowSchema = z.object({
  des: z.string().min(1),
  jd: julianDateSchema,
  dist: positiveCellSchema,
  v_rel: positiveCellSchema,
  h: positiveCellSchema.nullable().catch(null),
  diameter: positiveCellSchema.nullable().catch(null),
  fullname: z.string().catch(''),
});

const emptyResponseSchema = z.object({ signature: z.object({}), count: z.union([z.literal(0), z.literal('0')]) });
const tableResponseSchema = z.object({ fields: z.array(z.string()), data: z.array(z.array(z.unknown())) });

function toCloseApproach(row: z.infer<typeof rowSchema>): CloseApproach {
  const estimatedDiameter = row.h === null ? null : estimateDiameterMeters(row.h);
  return {
    id: row.des,
    // `fullname` is " 99942 Apophis (2004 MN4)", or "       (2026 TS)" for an object without a number.
    name: row.fullname.replace(/\(.*\)/, '').trim() || row.des,
    approachAt: row.jd,
    distanceKm: row.dist * KM_PER_AU,
    speedKmPerSecond: row.v_rel,
    diameterMeters: row.diameter === null ? estimatedDiameter : row.diameter * 1000,
    isDiameterMeasured: row.diameter !== null,
  };
}

/** Parses a response of JPL's close-approach API. */
export function parseCloseApproaches(payload: unknown): CloseApproach[] {
  if (emptyResponseSchema.safeParse(payload).success) return [];
  const { fields, data } = tableResponseSchema.parse(payload);
  const rows = data.map((cells) => Object.fromEntries(fields.map((field, index) => [field, cells[index]])));
  return parseRows(rowSchema, rows).map(toCloseApproach);
}

export const cachedApproachesSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    approachAt: z.string().datetime(),
    distanceKm: z.number(),
    speedKmPerSecond: z.number(),
    diameterMeters: z.number().nullable(),
    isDiameterMeasured: z.boolean(),
  }),
);
