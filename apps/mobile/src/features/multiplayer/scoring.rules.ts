import { ANSWER_WINDOW_MS } from './multiplayer.constants';
import type { Player } from './multiplayer.types';
import type { Standing } from './protocol/game-message.schema';

const MAX_POINTS = 1000;
const MS_PER_POINT = 40;

/** 1000 × (1 − seconds ÷ 40) for a correct answer within the window, otherwise 0. */
export function getPoints(isCorrect: boolean, elapsedMs: number): number {
  return isCorrect && elapsedMs <= ANSWER_WINDOW_MS ? Math.round(MAX_POINTS - elapsedMs / MS_PER_POINT) : 0;
}

/** `late` covers no answer, and a correct one that arrived after the window. */
export function getOutcome(
  selectedIndex: number | null,
  correctIndex: number,
  points: number,
): 'correct' | 'wrong' | 'late' {
  if (points > 0) return 'correct';
  return selectedIndex === null || selectedIndex === correctIndex ? 'late' : 'wrong';
}

function sumPoints(points: readonly number[]): number {
  return points.reduce((sum, value) => sum + value, 0);
}

function getPosition(score: number, scores: readonly number[]): number {
  return 1 + scores.filter((otherScore) => otherScore > score).length;
}

/** Highest score first. Equal scores share a position and keep the order of `players`. */
export function getStandings(players: readonly Player[]): Standing[] {
  const scores = players.map(({ points }) => sumPoints(points));
  return players
    .map(({ id, name, avatarId, isAway, points }) => {
      const score = sumPoints(points);
      const lastPoints = points.at(-1) ?? 0;
      return {
        id,
        name,
        avatarId,
        isAway,
        score,
        lastPoints,
        position: getPosition(score, scores),
        streak: points.length - 1 - points.lastIndexOf(0),
      };
    })
    .sort((first, second) => first.position - second.position);
}

export function isWinner({ position, score }: Standing): boolean {
  return position === 1 && score > 0;
}

/** The nearest player with a higher score than `standing`, if there is one. */
export function findPlayerAhead(standings: readonly Standing[], standing: Standing): Standing | undefined {
  return standings.filter(({ score }) => score > standing.score).at(-1);
}
