import { z } from 'zod/v3';
import { CATEGORIES, DISCOVERY_TOPICS, HANDS_ON_IDS, PROGRESS_METRICS } from './content.constants';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const textSchema = z.string().min(1);
const imageAssetSchema = z.string().regex(/^[a-z0-9-]+\/[a-z0-9-]+$/);

export const courseSchema = z.strictObject({
  id: idSchema,
  order: z.number().int().min(1).max(11),
  title: textSchema,
  summary: textSchema,
  rankAwarded: z.number().int().min(1).max(10),
  lessonIds: z.array(idSchema),
  examQuestionPool: z.array(idSchema),
});

/** `x` and `y` are the label's center in the picture's 400 × 440 drawing units. */
const labelSchema = z.strictObject({
  text: textSchema.max(24),
  x: z.number().min(20).max(380),
  y: z.number().min(120).max(425),
});

const lessonPageSchema = z.strictObject({
  title: textSchema.max(32),
  text: textSchema,
  imageAsset: imageAssetSchema,
  imageDescription: textSchema,
  labels: z.array(labelSchema).optional(),
  /** Phrases of `text`, as they are written there, that equal a glossary entry's `term` or one of its `variants`. */
  glossaryTerms: z.array(textSchema).optional(),
  /** A remark by the mascot under the text. */
  aside: z.strictObject({ kind: z.enum(['whoa', 'try', 'think']), text: textSchema.max(130) }).optional(),
  handsOnId: z.enum(HANDS_ON_IDS).optional(),
});

export const lessonSchema = z.strictObject({
  id: idSchema,
  courseId: idSchema,
  order: z.number().int().min(1),
  title: textSchema,
  category: z.enum(CATEGORIES),
  summary: textSchema.max(60),
  coverAsset: imageAssetSchema,
  pages: z.array(lessonPageSchema).min(6).max(8),
  goDeeper: z.array(z.strictObject({ title: textSchema, text: textSchema })).min(2),
  sources: z.array(z.strictObject({ title: textSchema, url: z.string().url().optional() })).min(1),
});

export const questionSchema = z.strictObject({
  /** Progress stores a question by this number, 01 to 99. */
  id: idSchema.regex(/-(?!00)\d\d$/),
  lessonId: idSchema,
  category: z.enum(CATEGORIES),
  difficulty: z.number().int().min(1).max(5),
  prompt: textSchema.max(140),
  choices: z.array(textSchema.max(60)).length(4),
  correctIndex: z.number().int().min(0).max(3),
  explanation: textSchema.max(200),
  /** Shown above the prompt. */
  imageAsset: imageAssetSchema.optional(),
  /** One picture per choice, shown with the choice's text. */
  choiceImageAssets: z.array(imageAssetSchema).length(4).optional(),
});

export const glossaryEntrySchema = z.strictObject({
  term: textSchema,
  /** Plurals and other forms. Matching ignores case. */
  variants: z.array(textSchema).optional(),
  definition: textSchema.max(180),
  imageAsset: imageAssetSchema,
});

export const starCardSchema = z.strictObject({
  id: idSchema,
  title: textSchema.max(18),
  rarity: z.enum(['common', 'rare', 'legendary']),
  imageAsset: imageAssetSchema,
  silhouetteAsset: imageAssetSchema,
  fact: textSchema.max(180),
});

export const achievementSchema = z.strictObject({
  id: idSchema,
  title: textSchema.max(22),
  description: textSchema.max(60),
  /** The achievement is earned when this metric, or this topic's item count, reaches `target`. */
  condition: z.enum([...PROGRESS_METRICS, ...DISCOVERY_TOPICS]),
  target: z.number().int().min(1),
  imageAsset: imageAssetSchema,
});

export const dailyContentSchema = z.strictObject({
  date: z.string().regex(/^\d\d-\d\d$/),
  pictureAsset: imageAssetSchema,
  pictureTitle: textSchema.max(36),
  pictureCaption: textSchema,
  pictureCredit: textSchema,
  year: z.number().int(),
  todayInSpace: textSchema,
  source: textSchema,
  challengeQuestionIds: z.array(idSchema).length(5),
});
