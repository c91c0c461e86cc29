import { z } from 'zod/v3';
import { sessionSchema } from '../quiz/session.schema';

/** One run of the Daily Challenge. It belongs to the local date on which it started. */
export const challengeSchema = z.object({ startedOn: z.string().date(), session: sessionSchema });

export type Challenge = z.infer<typeof challengeSchema>;
