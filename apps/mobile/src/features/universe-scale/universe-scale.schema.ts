import { z } from 'zod/v3';

export const objectRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  sizeMeters: z.number().positive(),
  /** What `sizeMeters` measures. */
  dimension: z.enum(['wide', 'long', 'tall', 'north-south', 'wavelength', 'distance']),
  imageAsset: z.string(),
  /** The length that `sizeMeters` measures, in picture units. */
  span: z.number().positive(),
  /** Left, top, right and bottom of the drawing without its margin, in picture units. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  lessonId: z.string().optional(),
  fact: z.string().min(1),
});

export const regionSchema = z.object({
  title: z.string(),
  /** The region starts at a size of 10^minimumExponent meters. */
  minimumExponent: z.number(),
  color: z.string(),
  imageAsset: z.string(),
  description: z.string().min(1),
});
