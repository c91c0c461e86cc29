import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';
import type { ObserverLocation } from './observer-location.types';

const locationSchema = z.object({
  cityName: z.string().min(1),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  timeZone: z.string().min(1),
});

/** Shared by all profiles. `null` follows the device's time zone. */
export const CHOSEN_LOCATION_RECORD: RecordDefinition<ObserverLocation | null> = {
  key: 'observer-location',
  schema: locationSchema.nullable(),
  initialValue: null,
};
