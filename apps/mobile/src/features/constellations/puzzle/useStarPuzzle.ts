import { useAnnouncement, useFeedback } from '@orbitling/ui';
import { useRef, useState } from 'react';
import { useRecordDiscovery } from '../../progress/useRecordActivity';
import { puzzleMessages as messages } from '../constellations.messages';
import type { Constellation } from '../constellations.types';
import { chooseStar, startPuzzle, type PuzzleState } from './puzzle.rules';
import { useSolvedPuzzleIds } from './useSolvedPuzzleIds';

type StarPuzzle = {
  state: PuzzleState;
  isSolved: boolean;
  progressText: string;
  areHintsOn: boolean;
  onToggleHints: () => void;
  onChooseStar: (starIndex: number) => void;
};

export function useStarPuzzle({ id, name, lines }: Constellation): StarPuzzle {
  const playFeedback = useFeedback();
  const recordDiscovery = useRecordDiscovery('constellations-traced');
  const isFirstPuzzle = useSolvedPuzzleIds().length === 0;
  const [areHintsOn, setAreHintsOn] = useState(isFirstPuzzle);
  const [state, setState] = useState(() => startPuzzle(lines));
  // A drag can reach two stars between renders.
  const latestState = useRef(state);
  const isSolved = state.remainingLines.length === 0;
  const progressText = messages.progress(state.joinedLines.length, lines.length);
  useAnnouncement(isSolved ? messages.solved(name) : progressText);
  useAnnouncement(state.hasMissed ? messages.miss : null);

  function onChooseStar(starIndex: number): void {
    const nextState = chooseStar(latestState.current, starIndex);
    if (nextState === latestState.current) return;
    latestState.current = nextState;
    setState(nextState);
    if (nextState.remainingLines.length > 0) {
      playFeedback(nextState.hasMissed ? 'wrong' : 'select');
      return;
    }
    playFeedback('complete');
    recordDiscovery(id);
  }

  return { state, isSolved, progressText, areHintsOn, onToggleHints: () => setAreHintsOn(!areHintsOn), onChooseStar };
}
