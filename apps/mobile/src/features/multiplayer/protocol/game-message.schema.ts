import { CATEGORIES } from '@orbitling/content';
import { z } from 'zod/v3';
import { findNameProblem } from '../../profiles/name.rules';
import { avatarIdSchema } from '../../profiles/profiles.schema';
import { ANSWER_WINDOW_MS, MAX_PLAYER_COUNT } from '../multiplayer.constants';
import { PROTOCOL_VERSION } from './protocol.constants';

const idSchema = z.string().min(1).max(64);
const countSchema = z.number().int().min(0);
const choiceIndexSchema = countSchema.max(3);

const envelopeSchema = z.object({ gameCode: idSchema, playerId: idSchema, seq: countSchema });

const joinSchema = z.object({
  protocolVersion: z.literal(PROTOCOL_VERSION),
  /** A secret that the player creates. A later `join` with the same `playerId` must repeat it. */
  token: idSchema,
  name: z.string().refine((name) => findNameProblem(name) === null),
  avatarId: avatarIdSchema,
});

/** All that one release can assume about the `join` of another. */
const otherVersionJoinSchema = z.object({
  protocolVersion: z.number().refine((version) => version !== PROTOCOL_VERSION),
});

const answerSchema = z.object({ matchId: idSchema, questionIndex: countSchema, choiceIndex: choiceIndexSchema });

export const playerMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('join'), payload: z.union([joinSchema, otherVersionJoinSchema]) }),
  envelopeSchema.extend({ type: z.literal('answer'), payload: answerSchema }),
  envelopeSchema.extend({ type: z.literal('end'), payload: z.object({ reason: z.literal('left') }) }),
]);

const standingSchema = z.object({
  id: idSchema,
  name: z.string(),
  avatarId: avatarIdSchema,
  isAway: z.boolean(),
  score: countSchema,
  /** The points for the question that was revealed last. */
  lastPoints: countSchema,
  position: countSchema.min(1).max(MAX_PLAYER_COUNT),
  /** Consecutive questions with points, up to the last one. */
  streak: countSchema,
});

const matchStatusSchema = z.object({
  matchId: idSchema,
  topic: z.enum([...CATEGORIES, 'mixed']),
  questionCount: countSchema.min(1),
  standings: z.array(standingSchema).max(MAX_PLAYER_COUNT),
});

const publicQuestionSchema = z.object({
  prompt: z.string(),
  choices: z.array(z.string()).length(4),
  imageAsset: z.string().optional(),
  choiceImageAssets: z.array(z.string()).length(4).optional(),
});

const questionStatusSchema = matchStatusSchema.extend({
  questionIndex: countSchema,
  question: publicQuestionSchema,
  /** The answer that the host holds for the receiving player. */
  selectedIndex: choiceIndexSchema.nullable(),
});

const questionSchema = questionStatusSchema.extend({
  /** False during the preview, when `remainingMs` counts down to the answer window. */
  isOpen: z.boolean(),
  remainingMs: z.number().min(0).max(ANSWER_WINDOW_MS),
});

const revealSchema = questionStatusSchema.extend({ correctIndex: choiceIndexSchema, explanation: z.string() });

const finishSchema = matchStatusSchema.extend({ reason: z.literal('finished') });

const rejectionSchema = z.object({
  reason: z.enum(['not-found', 'lobby-full', 'already-started', 'removed', 'version-mismatch', 'host-left']),
});

export const hostMessageSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('lobby'), payload: matchStatusSchema }),
  envelopeSchema.extend({ type: z.literal('question'), payload: questionSchema }),
  envelopeSchema.extend({ type: z.literal('reveal'), payload: revealSchema }),
  envelopeSchema.extend({
    type: z.literal('end'),
    payload: z.discriminatedUnion('reason', [finishSchema, rejectionSchema]),
  }),
]);

export type PlayerMessage = z.infer<typeof playerMessageSchema>;
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type GameMessage = PlayerMessage | HostMessage;

/** The `type` and `payload` of each message in the union `Message`. */
export type MessageBody<Message> = Message extends GameMessage ? Pick<Message, 'type' | 'payload'> : never;

export type AnswerPayload = z.infer<typeof answerSchema>;
export type MatchStatus = z.infer<typeof matchStatusSchema>;
export type PublicQuestion = z.infer<typeof publicQuestionSchema>;
export type QuestionPayload = z.infer<typeof questionSchema>;
export type RejectionReason = z.infer<typeof rejectionSchema>['reason'];
export type RevealPayload = z.infer<typeof revealSchema>;
export type Standing = z.infer<typeof standingSchema>;
