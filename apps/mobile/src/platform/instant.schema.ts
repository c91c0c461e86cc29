import { z } from 'zod/v3';

/** An ISO 8601 time with a zone. zod's `datetime()` builds its pattern again for each value, which slows a long history. */
export const instantSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/)
  .refine((text) => !Number.isNaN(Date.parse(text)));
