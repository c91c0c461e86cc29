import type { Category, DiscoveryTopic } from '@orbitling/content';
import type { z } from 'zod/v3';
import type { LocalDate } from '../../platform/local-date.rules';
import type { attemptSchema, progressSchema } from './progress.schema';

export type Progress = z.infer<typeof progressSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type Certificate = Progress['certificates'][string];

export type Reward =
  | { id: string; kind: 'card'; cardId: string; isDuplicate: boolean }
  | { id: string; kind: 'rank'; rankIndex: number }
  | { id: string; kind: 'achievement'; achievementId: string };

export type Answer = { questionId: string; category: Category; isCorrect: boolean };

export type ExamActivity = { kind: 'exam'; id: string; courseId: string; answers: Answer[]; learnerName: string };

/** `id` identifies one run of the activity, so that it counts once. */
export type Activity =
  | { kind: 'lesson'; id: string; lessonId: string }
  | { kind: 'quiz'; id: string; answers: Answer[]; isFinished: boolean }
  | ExamActivity
  | { kind: 'daily'; id: string; startedOn: LocalDate; answers: Answer[] }
  | { kind: 'game'; id: string; role: 'host' | 'player'; isWinner: boolean }
  | { kind: 'discovery'; id: string; topic: DiscoveryTopic; itemId: string }
  | { kind: 'rename'; id: string; learnerName: string };

export type ActivityResult = { progress: Progress; xpEarned: number; rewards: Reward[] };
