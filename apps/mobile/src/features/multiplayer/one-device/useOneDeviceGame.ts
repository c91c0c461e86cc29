import { useEffect, useReducer } from 'react';
import { useServices } from '../../../platform/useServices';
import { createMatch } from '../match.rules';
import { ANSWER_WINDOW_MS } from '../multiplayer.constants';
import type { Match, MatchSettings } from '../multiplayer.types';
import { getStandings, isWinner } from '../scoring.rules';
import { useKeepAwake } from '../useKeepAwake';
import { useRecordGame } from '../useRecordGame';
import { createOneDeviceState, reduceOneDevice, type Entrant, type OneDeviceState } from './one-device.rules';

export type OneDeviceGameModel = {
  state: OneDeviceState;
  onAdvance: () => void;
  onAnswer: (choiceIndex: number) => void;
  onPlayAgain: () => void;
};

export function useOneDeviceGame(settings: MatchSettings, entrants: readonly Entrant[]): OneDeviceGameModel {
  const { clock, randomSource } = useServices();
  const recordGame = useRecordGame();
  const createNextMatch = (seenIds: string[]): Match =>
    createMatch(settings, randomSource, { questionsPerRound: entrants.length, seenIds });
  const [state, dispatch] = useReducer(reduceOneDevice, null, () =>
    createOneDeviceState(createNextMatch([]), entrants),
  );
  const { phase, match, players } = state;

  useKeepAwake(phase !== 'podium');

  useEffect(() => {
    if (phase !== 'question') return;
    const timeoutId = setTimeout(
      () => dispatch({ type: 'answer', choiceIndex: null, nowMs: clock.getMonotonicMs() }),
      ANSWER_WINDOW_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [clock, phase]);

  useEffect(() => {
    if (phase !== 'podium') return;
    const winnerIds = getStandings(players)
      .filter(isWinner)
      .map(({ id }) => id);
    for (const { id } of entrants.filter(({ isProfile }) => isProfile)) {
      recordGame(id, { id: match.id, role: 'player', isWinner: winnerIds.includes(id) });
    }
  }, [entrants, match.id, phase, players, recordGame]);

  return {
    state,
    onAdvance: () => dispatch({ type: 'advance', from: phase, nowMs: clock.getMonotonicMs() }),
    onAnswer: (choiceIndex) => dispatch({ type: 'answer', choiceIndex, nowMs: clock.getMonotonicMs() }),
    onPlayAgain: () => dispatch({ type: 'new-match', match: createNextMatch(match.seenIds) }),
  };
}
