import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';

export const settingsSchema = z.object({
  isSoundEnabled: z.boolean(),
  isReducedMotion: z.boolean(),
  textSize: z.enum(['standard', 'large', 'largest']),
  unitSystem: z.enum(['metric', 'imperial']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  initialValue: { isSoundEnabled: true, isReducedMotion: false, textSize: 'standard', unitSystem: 'metric' },
};
