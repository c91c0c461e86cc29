import type { Match, Player, PlayerIdentity } from '../multiplayer.types';
import type { AnswerPayload } from '../protocol/game-message.schema';

export type HostPhase = 'lobby' | 'preview' | 'question' | 'reveal' | 'leaderboard' | 'podium';

export type JoinRequest = PlayerIdentity & { id: string; token: string };

export type HostedPlayer = Player & {
  token: string;
  /** The player left on purpose, so the next match frees the slot. */
  hasLeft: boolean;
  /** The answer to the current question. Its points stay out of `points` until the reveal. */
  answer: { choiceIndex: number; points: number } | null;
};

export type HostState = {
  match: Match;
  phase: HostPhase;
  /** On the host's monotonic clock. */
  phaseStartMs: number;
  questionIndex: number;
  players: HostedPlayer[];
  removedPlayerIds: string[];
};

export type HostAction =
  /** The caller has checked `findRejection` and the token. */
  | { type: 'join'; request: JoinRequest }
  | { type: 'answer'; playerId: string; answer: AnswerPayload }
  | { type: 'disconnect' | 'leave' | 'remove'; playerId: string }
  /** Ignored unless `from` is the current phase, so that a double tap advances once. */
  | { type: 'advance'; from: HostPhase }
  | { type: 'new-match'; match: Match };
