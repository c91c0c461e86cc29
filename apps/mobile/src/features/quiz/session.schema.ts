import { z } from 'zod/v3';

/** Indexes into the question's own `choices`, before shuffling. */
const choiceIndexSchema = z.number().int().min(0).max(3);

const sessionItemSchema = z.object({
  questionId: z.string(),
  choiceOrder: z.array(choiceIndexSchema).length(4),
  selectedIndex: choiceIndexSchema.nullable(),
});

/** One run of a quiz, an exam or a Daily Challenge. */
export const sessionSchema = z
  .object({ id: z.string(), items: z.array(sessionItemSchema), currentIndex: z.number().int().min(0) })
  .refine(({ items, currentIndex }) => currentIndex < items.length);

export type SessionItem = z.infer<typeof sessionItemSchema>;
export type Session = z.infer<typeof sessionSchema>;
