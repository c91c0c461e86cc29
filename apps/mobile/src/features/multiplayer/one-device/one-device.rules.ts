import { getMatchQuestion } from '../match.rules';
import type { Match, Player, PlayerIdentity } from '../multiplayer.types';
import type { Standing } from '../protocol/game-message.schema';
import { getPoints, getStandings } from '../scoring.rules';

export const MIN_PLAYER_COUNT = 2;

/** With `isProfile`, `id` is the id of a profile on this device. */
export type Entrant = PlayerIdentity & { id: string; isProfile: boolean };

type TurnPhase = 'handover' | 'question' | 'reveal' | 'leaderboard' | 'podium';

export type OneDeviceState = {
  /** It has one question per turn. */
  match: Match;
  players: Player[];
  turnIndex: number;
  phase: TurnPhase;
  /** On the monotonic clock. */
  questionStartMs: number;
  selectedIndex: number | null;
};

type OneDeviceAction =
  /** Ignored unless `from` is the current phase, so that a double tap advances once. */
  | { type: 'advance'; from: TurnPhase; nowMs: number }
  /** `choiceIndex` is `null` when the answer window has ended. */
  | { type: 'answer'; choiceIndex: number | null; nowMs: number }
  | { type: 'new-match'; match: Match };

export function createOneDeviceState(match: Match, entrants: readonly Omit<Entrant, 'isProfile'>[]): OneDeviceState {
  const players = entrants.map(({ id, name, avatarId }) => ({ id, name, avatarId, isAway: false, points: [] }));
  return { match, players, turnIndex: 0, phase: 'handover', questionStartMs: 0, selectedIndex: null };
}

function getCurrentPlayerId({ players, turnIndex }: OneDeviceState): string | undefined {
  return players[turnIndex % players.length]?.id;
}

export function getCurrentStanding(state: OneDeviceState): Standing {
  const standing = getStandings(state.players).find(({ id }) => id === getCurrentPlayerId(state));
  if (!standing) throw new Error('state.players is empty');
  return standing;
}

export function getRoundNumber({ players, turnIndex }: OneDeviceState): number {
  return Math.floor(turnIndex / players.length) + 1;
}

/** The phase that follows the current turn's reveal. */
export function getPhaseAfterReveal({
  match,
  players,
  turnIndex,
}: OneDeviceState): 'handover' | 'leaderboard' | 'podium' {
  const finishedTurnCount = turnIndex + 1;
  if (finishedTurnCount === match.questions.length) return 'podium';
  return finishedTurnCount % players.length === 0 ? 'leaderboard' : 'handover';
}

function advancePhase(state: OneDeviceState, nowMs: number): OneDeviceState {
  const nextTurn: OneDeviceState = { ...state, phase: 'handover', turnIndex: state.turnIndex + 1 };
  switch (state.phase) {
    case 'handover':
      return { ...state, phase: 'question', questionStartMs: nowMs };
    case 'reveal': {
      const phase = getPhaseAfterReveal(state);
      return phase === 'handover' ? nextTurn : { ...state, phase };
    }
    case 'leaderboard':
      return nextTurn;
    case 'question':
    case 'podium':
      return state;
  }
}

function recordAnswer(state: OneDeviceState, selectedIndex: number | null, nowMs: number): OneDeviceState {
  const { correctIndex } = getMatchQuestion(state.match, state.turnIndex);
  const points = getPoints(selectedIndex === correctIndex, nowMs - state.questionStartMs);
  const players = state.players.map((player) =>
    player.id === getCurrentPlayerId(state) ? { ...player, points: [...player.points, points] } : player,
  );
  return { ...state, phase: 'reveal', players, selectedIndex };
}

export function reduceOneDevice(state: OneDeviceState, action: OneDeviceAction): OneDeviceState {
  switch (action.type) {
    case 'advance':
      return action.from === state.phase ? advancePhase(state, action.nowMs) : state;
    case 'answer':
      return state.phase === 'question' ? recordAnswer(state, action.choiceIndex, action.nowMs) : state;
    case 'new-match':
      return createOneDeviceState(action.match, state.players);
  }
}
