import { findNearest } from '../../../components/scene/hit-test.rules';
import type { Point } from '../../../platform/point.rules';
import { CONSTELLATIONS } from '../catalog.rules';
import type { Constellation, StarLine } from '../constellations.types';
import type { PatternStar } from '../pattern.rules';

const TAP_RADIUS = 28;

/** The constellations that have a figure to reveal, from the fewest lines to the most. */
export const PUZZLES: Constellation[] = CONSTELLATIONS.filter(({ hasFigure }) => hasFigure).sort(
  (first, second) => first.lines.length - second.lines.length,
);

export type PuzzleState = {
  joinedLines: StarLine[];
  remainingLines: StarLine[];
  /** The star that the next line starts from. `undefined` once the puzzle is solved. */
  currentStarIndex: number | undefined;
  /** The last chosen star had no remaining line to the current one. */
  hasMissed: boolean;
};

export function startPuzzle(lines: StarLine[]): PuzzleState {
  return { joinedLines: [], remainingLines: lines, currentStarIndex: lines[0]?.[0], hasMissed: false };
}

/** The stars that a remaining line joins to the current star. */
export function getNextStarIndexes({ remainingLines, currentStarIndex }: PuzzleState): number[] {
  return remainingLines
    .filter((line) => line.some((starIndex) => starIndex === currentStarIndex))
    .map(([start, end]) => (start === currentStarIndex ? end : start));
}

/** At a dead end, play continues from a joined star that has lines left, or else from the next separate part. */
function getContinuation(starIndex: number, joinedLines: StarLine[], remainingLines: StarLine[]): number | undefined {
  const openStarIndexes = remainingLines.flat();
  return (
    [starIndex, ...joinedLines.flat().reverse()].find((index) => openStarIndexes.includes(index)) ?? openStarIndexes[0]
  );
}

export function chooseStar(state: PuzzleState, starIndex: number): PuzzleState {
  const { currentStarIndex } = state;
  if (currentStarIndex === undefined || starIndex === currentStarIndex) return state;

  const line = state.remainingLines.find((ends) => ends.includes(starIndex) && ends.includes(currentStarIndex));
  if (!line) return { ...state, hasMissed: true };

  const joinedLines = [...state.joinedLines, line];
  const remainingLines = state.remainingLines.filter((remainingLine) => remainingLine !== line);
  return {
    joinedLines,
    remainingLines,
    currentStarIndex: getContinuation(starIndex, joinedLines, remainingLines),
    hasMissed: false,
  };
}

/** Stars can be closer together than a fingertip is wide, so a correct star within reach wins over a nearer one. */
export function findTappedStar(stars: PatternStar[], nextStars: PatternStar[], point: Point): PatternStar | undefined {
  return findNearest(nextStars, point, TAP_RADIUS) ?? findNearest(stars, point, TAP_RADIUS);
}

/** The easiest puzzle that is not solved yet. */
export function findNextPuzzle(solvedIds: string[]): Constellation | undefined {
  return PUZZLES.find(({ id }) => !solvedIds.includes(id));
}
