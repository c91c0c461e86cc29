import { z } from 'zod/v3';

const ownedProductSchema = z.object({
  productId: z.string(),
  /** Null for the lifetime product. */
  expiresAtMs: z.number().nullable(),
  isAutoRenewing: z.boolean(),
});

export const entitlementCacheSchema = z.object({
  trialEndsAtMs: z.number(),
  /** The last clock reading of the trial. It stops changing once it reaches `trialEndsAtMs`. */
  trialClockMs: z.number(),
  /** Longest lasting first. */
  ownedProducts: ownedProductSchema.array(),
  hasEverPurchased: z.boolean(),
  /** When a reachable store last answered, or the first launch. */
  lastCheckedAtMs: z.number(),
});

export type OwnedProduct = z.infer<typeof ownedProductSchema>;
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;
