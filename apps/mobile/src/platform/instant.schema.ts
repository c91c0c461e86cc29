import { z } from 'zod/v3';

/** The result of `toISOString`. zod's `datetime()` builds its pattern again for every value, which slows a long history. */
export const instantSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/);
