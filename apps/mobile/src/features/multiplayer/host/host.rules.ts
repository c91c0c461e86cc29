import { getMatchQuestion } from '../match.rules';
import { ANSWER_WINDOW_MS, MAX_PLAYER_COUNT, PREVIEW_DURATION_MS } from '../multiplayer.constants';
import type { Match } from '../multiplayer.types';
import { getUniqueName } from '../nickname.rules';
import type { AnswerPayload, RejectionReason } from '../protocol/game-message.schema';
import { getPoints } from '../scoring.rules';
import type { HostAction, HostedPlayer, HostPhase, HostState, JoinRequest } from './host.types';

/** The other phases last until the host advances them. */
export const PHASE_DURATIONS_MS: Partial<Record<HostPhase, number>> = {
  preview: PREVIEW_DURATION_MS,
  question: ANSWER_WINDOW_MS,
};

export function createHostState(match: Match): HostState {
  return { match, phase: 'lobby', phaseStartMs: 0, questionIndex: 0, players: [], removedPlayerIds: [] };
}

export function findPlayer({ players }: HostState, playerId: string): HostedPlayer | undefined {
  return players.find(({ id }) => id === playerId);
}

export function getConnectedPlayers({ players }: HostState): HostedPlayer[] {
  return players.filter(({ isAway }) => !isAway);
}

export function getDeadlineMs({ phase, phaseStartMs }: HostState): number {
  return phaseStartMs + (PHASE_DURATIONS_MS[phase] ?? 0);
}

export function isLastQuestion({ match, questionIndex }: HostState): boolean {
  return questionIndex === match.questionCount - 1;
}

/** `playerCount` leaves out away players who have not answered, because the question does not wait for them. */
export function getAnswerProgress({ players }: HostState): { answerCount: number; playerCount: number } {
  return {
    answerCount: players.filter(({ answer }) => answer).length,
    playerCount: players.filter(({ answer, isAway }) => answer || !isAway).length,
  };
}

export function countAnswersByChoice({ match, questionIndex, players }: HostState): number[] {
  return getMatchQuestion(match, questionIndex).choices.map(
    (_, choiceIndex) => players.filter(({ answer }) => answer?.choiceIndex === choiceIndex).length,
  );
}

export function findRejection(state: HostState, playerId: string): RejectionReason | null {
  if (state.removedPlayerIds.includes(playerId)) return 'removed';
  if (findPlayer(state, playerId)) return null;
  if (state.phase !== 'lobby') return 'already-started';
  return state.players.length >= MAX_PLAYER_COUNT ? 'lobby-full' : null;
}

function updatePlayer(state: HostState, playerId: string, changes: Partial<HostedPlayer>): HostState {
  return {
    ...state,
    players: state.players.map((player) => (player.id === playerId ? { ...player, ...changes } : player)),
  };
}

function deletePlayer(state: HostState, playerId: string): HostState {
  return { ...state, players: state.players.filter(({ id }) => id !== playerId) };
}

function addPlayer(state: HostState, request: JoinRequest): HostState {
  const presence = { isAway: false, hasLeft: false };
  if (findPlayer(state, request.id)) return updatePlayer(state, request.id, presence);
  const name = getUniqueName(request.name, state.players);
  return { ...state, players: [...state.players, { ...request, ...presence, name, points: [], answer: null }] };
}

function recordAnswer(state: HostState, playerId: string, answer: AnswerPayload, nowMs: number): HostState {
  const { matchId, questionIndex, choiceIndex } = answer;
  const isOpen = state.phase === 'question' && matchId === state.match.id && questionIndex === state.questionIndex;
  if (!isOpen || findPlayer(state, playerId)?.answer) return state;
  const isCorrect = choiceIndex === getMatchQuestion(state.match, questionIndex).correctIndex;
  return updatePlayer(state, playerId, {
    answer: { choiceIndex, points: getPoints(isCorrect, nowMs - state.phaseStartMs) },
  });
}

function advancePhase(state: HostState, nowMs: number): HostState {
  const enterPhase = (phase: HostPhase): HostState => ({ ...state, phase, phaseStartMs: nowMs });
  switch (state.phase) {
    case 'lobby':
      return getConnectedPlayers(state).length > 0 ? enterPhase('preview') : state;
    case 'preview':
      return enterPhase('question');
    case 'question':
      return {
        ...enterPhase('reveal'),
        players: state.players.map((player) => ({ ...player, points: [...player.points, player.answer?.points ?? 0] })),
      };
    case 'reveal':
      return enterPhase(isLastQuestion(state) ? 'podium' : 'leaderboard');
    case 'leaderboard':
      return {
        ...enterPhase('preview'),
        questionIndex: state.questionIndex + 1,
        players: state.players.map((player) => ({ ...player, answer: null })),
      };
    case 'podium':
      return state;
  }
}

function applyAction(state: HostState, action: HostAction, nowMs: number): HostState {
  switch (action.type) {
    case 'join':
      return addPlayer(state, action.request);
    case 'answer':
      return recordAnswer(state, action.playerId, action.answer, nowMs);
    case 'disconnect':
      return updatePlayer(state, action.playerId, { isAway: true });
    case 'leave':
      if (state.phase === 'lobby') return deletePlayer(state, action.playerId);
      return updatePlayer(state, action.playerId, { isAway: true, hasLeft: true });
    case 'remove':
      return {
        ...deletePlayer(state, action.playerId),
        removedPlayerIds: [...state.removedPlayerIds, action.playerId],
      };
    case 'advance':
      return action.from === state.phase ? advancePhase(state, nowMs) : state;
    case 'new-match':
      return {
        ...createHostState(action.match),
        players: state.players
          .filter(({ hasLeft }) => !hasLeft)
          .map((player) => ({ ...player, points: [], answer: null })),
        removedPlayerIds: state.removedPlayerIds,
      };
  }
}

function hasEveryAnswer(state: HostState): boolean {
  const connectedPlayers = getConnectedPlayers(state);
  return connectedPlayers.length > 0 && connectedPlayers.every(({ answer }) => answer);
}

/** `nowMs` is the host's monotonic clock. */
export function reduceHost(state: HostState, action: HostAction, nowMs: number): HostState {
  const nextState = applyAction(state, action, nowMs);
  return nextState.phase === 'question' && hasEveryAnswer(nextState) ? advancePhase(nextState, nowMs) : nextState;
}
