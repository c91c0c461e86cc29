import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';

/** Shared by all profiles. */
export const NIGHT_MODE_RECORD: RecordDefinition<boolean> = {
  key: 'night-mode',
  schema: z.boolean(),
  initialValue: false,
};
