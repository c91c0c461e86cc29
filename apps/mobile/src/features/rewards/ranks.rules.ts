import { COURSES, type Course } from '@orbitling/content';

export type RankStatus = 'reached' | 'current' | 'next' | 'later';

/** Empty for the first rank, and for an index above the top rank. */
export function getCoursesAwarding(rankIndex: number): Course[] {
  return COURSES.filter(({ rankAwarded }) => rankAwarded === rankIndex);
}

export function getRankStatus(rankIndex: number, currentRankIndex: number): RankStatus {
  if (rankIndex < currentRankIndex) return 'reached';
  if (rankIndex === currentRankIndex) return 'current';
  return rankIndex === currentRankIndex + 1 ? 'next' : 'later';
}
