import type {
  AnswerPayload,
  HostMessage,
  MatchStatus,
  MessageBody,
  QuestionPayload,
  RejectionReason,
  RevealPayload,
} from '../protocol/game-message.schema';

export type JoinProblem = RejectionReason | 'unreachable' | 'host-silent';

export type Snapshot =
  | (MatchStatus & { phase: 'lobby' })
  /** `deadlineMs` is on this device's monotonic clock. */
  | (QuestionPayload & { phase: 'question'; deadlineMs: number })
  | (RevealPayload & { phase: 'reveal' })
  | (MatchStatus & { phase: 'podium' });

export type PlayerState = {
  /** `closed` is final. */
  connection: 'searching' | 'open' | 'closed';
  /** `null` until the host has accepted the player. */
  snapshot: Snapshot | null;
  /** `host-silent` is the only problem during which the search goes on. */
  problem: JoinProblem | null;
};

export type PlayerAction =
  | { type: 'message'; message: MessageBody<HostMessage> }
  | { type: 'answer'; choiceIndex: number }
  | { type: 'disconnect' | 'silence-timeout' | 'search-timeout' | 'leave' };

export const INITIAL_PLAYER_STATE: PlayerState = { connection: 'searching', snapshot: null, problem: null };

/** The player's answer to the question that is open. */
export function getCurrentAnswer({ snapshot }: PlayerState): AnswerPayload | null {
  if (snapshot?.phase !== 'question' || snapshot.selectedIndex === null) return null;
  return { matchId: snapshot.matchId, questionIndex: snapshot.questionIndex, choiceIndex: snapshot.selectedIndex };
}

/** Keeps an answer that the host has not received yet. */
function mergeQuestion(state: PlayerState, payload: QuestionPayload, nowMs: number): Snapshot {
  const answer = getCurrentAnswer(state);
  const isSameQuestion = answer?.matchId === payload.matchId && answer.questionIndex === payload.questionIndex;
  const selectedIndex = payload.selectedIndex ?? (isSameQuestion ? answer.choiceIndex : null);
  return { ...payload, phase: 'question', deadlineMs: nowMs + payload.remainingMs, selectedIndex };
}

function applyMessage(state: PlayerState, { type, payload }: MessageBody<HostMessage>, nowMs: number): PlayerState {
  const showSnapshot = (snapshot: Snapshot): PlayerState => ({ connection: 'open', snapshot, problem: null });
  switch (type) {
    case 'lobby':
      return showSnapshot({ ...payload, phase: 'lobby' });
    case 'question':
      return showSnapshot(mergeQuestion(state, payload, nowMs));
    case 'reveal':
      return showSnapshot({ ...payload, phase: 'reveal' });
    case 'end': {
      if (payload.reason === 'finished') return showSnapshot({ ...payload, phase: 'podium' });
      // A rejoin is not found when the host's device has started another game.
      const hasHostRestarted = payload.reason === 'not-found' && state.snapshot !== null;
      return { ...state, connection: 'closed', problem: hasHostRestarted ? 'host-left' : payload.reason };
    }
  }
}

/** `nowMs` is this device's monotonic clock. */
export function reducePlayer(state: PlayerState, action: PlayerAction, nowMs: number): PlayerState {
  if (state.connection === 'closed') return state;
  const { snapshot } = state;
  switch (action.type) {
    case 'message':
      return applyMessage(state, action.message, nowMs);
    case 'answer':
      if (snapshot?.phase !== 'question' || !snapshot.isOpen || snapshot.selectedIndex !== null) return state;
      return { ...state, snapshot: { ...snapshot, selectedIndex: action.choiceIndex } };
    case 'disconnect':
      return { ...state, connection: 'searching' };
    case 'silence-timeout':
      return { ...state, problem: 'host-silent' };
    case 'search-timeout':
      return { ...state, connection: 'closed', problem: snapshot ? 'host-silent' : 'unreachable' };
    case 'leave':
      return { ...state, connection: 'closed' };
  }
}

/** Whether the host can still hold a slot for a player who closes the screen in this state. */
export function canRejoin({ snapshot, problem }: PlayerState): boolean {
  if (snapshot?.phase === 'podium') return false;
  if (problem !== null) return problem === 'unreachable' || problem === 'host-silent';
  return snapshot?.phase !== 'lobby';
}
