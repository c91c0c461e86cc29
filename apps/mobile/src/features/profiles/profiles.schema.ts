import { z } from 'zod/v3';
import { instantSchema } from '../../platform/instant.schema';
import { MAX_NAME_CODE_UNITS } from './name.rules';
import { AVATAR_NAMES } from './profiles.constants';

export const avatarIdSchema = z
  .number()
  .int()
  .min(0)
  .max(AVATAR_NAMES.length - 1);

export const profileSchema = z.object({
  id: z.string(),
  name: z.string().max(MAX_NAME_CODE_UNITS),
  avatarId: avatarIdSchema,
  createdAt: instantSchema,
  isAutoReadEnabled: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
