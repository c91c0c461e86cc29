import { getMatchQuestion } from '../match.rules';
import type { HostMessage, MatchStatus, MessageBody } from '../protocol/game-message.schema';
import { getStandings } from '../scoring.rules';
import { findPlayer, getDeadlineMs } from './host.rules';
import type { HostState } from './host.types';

/** All that the player `playerId` may know at `nowMs`. It replaces every earlier message, so a rejoin needs no replay. */
export function createSnapshot(state: HostState, playerId: string, nowMs: number): MessageBody<HostMessage> {
  const { match, phase, questionIndex, players } = state;
  const status: MatchStatus = {
    matchId: match.id,
    topic: match.topic,
    questionCount: match.questionCount,
    standings: getStandings(players),
  };
  if (phase === 'lobby') return { type: 'lobby', payload: status };
  if (phase === 'podium') return { type: 'end', payload: { ...status, reason: 'finished' } };

  const { prompt, choices, imageAsset, choiceImageAssets, correctIndex, explanation } = getMatchQuestion(
    match,
    questionIndex,
  );
  const questionStatus = {
    ...status,
    questionIndex,
    question: { prompt, choices, imageAsset, choiceImageAssets },
    selectedIndex: findPlayer(state, playerId)?.answer?.choiceIndex ?? null,
  };
  if (phase === 'reveal' || phase === 'leaderboard') {
    return { type: 'reveal', payload: { ...questionStatus, correctIndex, explanation } };
  }
  const remainingMs = Math.max(0, Math.round(getDeadlineMs(state) - nowMs));
  return { type: 'question', payload: { ...questionStatus, isOpen: phase === 'question', remainingMs } };
}
