import { z } from 'zod/v3';
import { CARGO_IDS, FUEL_PERCENT, PAINT_IDS, STAGES } from './design.constants';

const designSchema = z.object({
  stageCount: z.number().int().min(1).max(STAGES.length),
  fuelPercent: z.number().int().min(FUEL_PERCENT.minimum).max(FUEL_PERCENT.maximum),
  payloadKg: z.number().int().positive(),
  cargoId: z.enum(CARGO_IDS),
});

export const rocketLabSchema = z.object({
  paintId: z.enum(PAINT_IDS),
  isStagingManual: z.boolean(),
  isStepByStep: z.boolean(),
  /** The latest design, by mission id. */
  designs: z.record(designSchema),
  /** The heaviest payload that won, by mission id. */
  bestPayloadsKg: z.record(z.number().positive()),
  flightCount: z.number().int().nonnegative(),
  /** Meters. An escape has no apogee and leaves it unchanged. */
  bestApogee: z.number().nonnegative(),
  /** m/s. */
  bestSpeed: z.number().nonnegative(),
});

export type Design = z.infer<typeof designSchema>;
export type RocketLab = z.infer<typeof rocketLabSchema>;
export type CargoId = Design['cargoId'];
export type PaintId = RocketLab['paintId'];
export type RocketLabOptions = Pick<RocketLab, 'paintId' | 'isStagingManual' | 'isStepByStep'>;
