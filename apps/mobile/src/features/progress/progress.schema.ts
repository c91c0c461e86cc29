import { CATEGORIES, DISCOVERY_TOPICS, RANK_TITLES } from '@orbitling/content';
import { z } from 'zod/v3';
import { instantSchema } from '../../platform/instant.schema';
import { MAX_NAME_CODE_UNITS } from '../profiles/name.rules';

const countSchema = z.number().int().min(0);
const localDateSchema = z.string().date();
const rankIndexSchema = countSchema.max(RANK_TITLES.length - 1);

const rewardSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('card'), cardId: z.string(), isDuplicate: z.boolean() }),
  z.object({ kind: z.literal('rank'), rankIndex: rankIndexSchema }),
  z.object({ kind: z.literal('achievement'), achievementId: z.string() }),
]);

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
  pendingRewards: z.array(rewardSchema),
  seenQuestionIds: z.array(z.string()),
  /** By question id: missed questions that are still being practiced. */
  mistakes: z.record(z.object({ correctCount: countSchema, lastAnsweredOn: localDateSchema })),
  categoryScores: z.record(z.enum(CATEGORIES), z.object({ correctCount: countSchema, answerCount: countSchema })),
  completedChallengeDates: z.array(localDateSchema),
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
