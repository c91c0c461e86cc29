import { z } from 'zod/v3';

/** The state of each fake. Every option is a URL parameter and a row of the dev menu. */
export const optionsSchema = z.object({
  network: z.enum(['online', 'wifi-only', 'hotspot', 'offline']).default('online'),
  storage: z.enum(['working', 'full']).default('working'),
  photos: z.enum(['prompt', 'granted', 'denied', 'failing']).default('prompt'),
  capture: z.enum(['working', 'failing']).default('working'),
  printer: z.enum(['working', 'cancelled', 'failing']).default('working'),
  sharing: z.enum(['working', 'failing']).default('working'),
  speech: z.enum(['working', 'no-word-events', 'no-voice']).default('working'),
});

export type FakeOptions = z.infer<typeof optionsSchema>;
