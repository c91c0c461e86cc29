import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';

const settingsSchema = z.object({
  isSoundEnabled: z.boolean(),
  isReducedMotion: z.boolean(),
  unitSystem: z.enum(['metric', 'imperial']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  initialValue: { isSoundEnabled: true, isReducedMotion: false, unitSystem: 'metric' },
};
