import { z } from 'zod/v3';

/** Degrees north, degrees east, kilometers, kilometers per hour and Unix seconds. */
const stationPositionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  altitude: z.number().positive(),
  velocity: z.number().positive().optional().catch(undefined),
  timestamp: z.number().positive().max(1e10).optional().catch(undefined),
  visibility: z.enum(['daylight', 'eclipsed']).optional().catch(undefined),
  units: z.literal('kilometers').optional(),
});

const stationFixSchema = stationPositionSchema.extend({ timestamp: z.number() });

export const stationFixesSchema = z.object({ latest: stationFixSchema, previous: stationFixSchema.nullable() });

export type StationFix = z.infer<typeof stationFixSchema>;
export type StationFixes = z.infer<typeof stationFixesSchema>;

export function parseStationPosition(payload: unknown): z.infer<typeof stationPositionSchema> {
  return stationPositionSchema.parse(payload);
}
