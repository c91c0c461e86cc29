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
  feed: z
    .enum(['working', 'slow', 'timing-out', 'failing', 'rate-limited', 'captive-portal', 'unexpected-shape', 'empty'])
    .default('working'),
  billing: z
    .enum([
      'trial',
      'expired',
      'subscribed',
      'lifetime',
      'lapsed',
      'slow',
      'offline',
      'refusing',
      'pending',
      'cancelled',
      'offline-empty',
    ])
    .default('trial'),
  notifications: z.enum(['prompt', 'granted', 'denied', 'failing']).default('prompt'),
  localNetwork: z.enum(['granted', 'prompt', 'denied']).default('granted'),
  discovery: z.enum(['working', 'never-resolves']).default('working'),
  camera: z.enum(['prompt', 'granted', 'denied', 'failing']).default('prompt'),
  sockets: z.enum(['working', 'isolated', 'port-in-use', 'listen-failing']).default('working'),
  station: z.enum(['orbiting', 'fixed']).default('orbiting'),
  kp: z.enum(['usual', 'zero', 'storm']).default('usual'),
});

export type FakeOptions = z.infer<typeof optionsSchema>;
