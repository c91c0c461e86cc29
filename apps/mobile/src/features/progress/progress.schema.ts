import { CATEGORIES, DISCOVERY_TOPICS, RANK_TITLES } from '@orbitling/content';
import { z } from 'zod/v3';
import { instantSchema } from '../../platform/instant.schema';
import { MAX_NAME_CODE_UNITS } from '../profiles/name.rules';

const countSchema = z.number().int().min(0);
const localDateSchema = z.string().date();
const rankIndexSchema = countSchema.max(RANK_TITLES.length - 1);
const rewardIdSchema = z.string().regex(/^(card\/[\w-]+\/\d+|rank\/\d+|achievement\/[\w-]+)$/);

const certificateSchema = z.object({
  courseId: z.string(),
  nameOnCertificate: z.string().max(MAX_NAME_CODE_UNITS),
  rankTitle: z.string().min(1),
  issuedOn: localDateSchema,
});

export const progressSchema = z.object({
  xp: countSchema,
  rankIndex: rankIndexSchema,
  streakDays: countSchema,
  bestStreakDays: countSchema,
  lastActiveDate: localDateSchema.nullable(),
  skillRating: z.number().min(0).max(1),
  /** By lesson id: the date of the first reading. */
  readLessons: z.record(localDateSchema),
  /** By course id. `isCertificatePending` is set by a pass under an unprintable name. */
  passedExams: z.record(
    z.object({ passedOn: localDateSchema, bestScore: countSchema, isCertificatePending: z.boolean() }),
  ),
  /** By course id. */
  certificates: z.record(certificateSchema),
  /** By card id. */
  ownedCards: z.record(z.object({ earnedAt: instantSchema, count: countSchema })),
  /** By achievement id: when it was earned. */
  achievements: z.record(instantSchema),
  /** Earned, and not yet shown to the learner. */
  pendingRewardIds: z.array(rewardIdSchema),
  /** A status table of question ids: seen, missed or recalled. */
  questionStatuses: z.record(z.string().regex(/^[-smr]{1,99}$/)),
  /** The mistakes that were answered on `date`. They are not due again on that date. */
  practicedMistakes: z.object({ date: localDateSchema, questionIds: z.array(z.string()) }).nullable(),
  categoryScores: z.record(z.enum(CATEGORIES), z.object({ correctCount: countSchema, answerCount: countSchema })),
  /** A status table of dates: completed. */
  challengeStatuses: z.record(z.string().regex(/^[-c]{1,31}$/)),
  discoveries: z.record(z.enum(DISCOVERY_TOPICS), z.array(z.string())),
  counters: z.object({
    attempts: countSchema,
    quizzesFinished: countSchema,
    perfectQuizzes: countSchema,
    mistakesFixed: countSchema,
    gamesHosted: countSchema,
    gamesJoined: countSchema,
    gamesWon: countSchema,
  }),
  recentActivityIds: z.array(z.string()),
});

export const attemptSchema = z.object({
  id: z.string(),
  kind: z.enum(['quiz', 'exam', 'daily']),
  courseId: z.string().optional(),
  score: countSchema,
  total: countSchema,
  passed: z.boolean(),
  xpEarned: countSchema,
  at: instantSchema,
});
