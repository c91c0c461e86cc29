import type { Question } from '@orbitling/content';
import type { Random } from '../../platform/random-source.types';
import { pickItem } from '../../platform/random.rules';
import { getDifficulty } from '../progress/skill.rules';

type SelectionContext = {
  skillRating: number;
  /** Answered in earlier attempts. */
  seenIds: readonly string[];
  /** Asked in this attempt. */
  askedIds: readonly string[];
};

/** The learner's difficulty, or the nearest one that has a question left; within it, an unseen question if there is one. */
export function selectQuestion(pool: readonly Question[], context: SelectionContext, random: Random): Question {
  const targetDifficulty = getDifficulty(context.skillRating);
  const getDistance = ({ difficulty }: Question): number => Math.abs(difficulty - targetDifficulty);
  const available = pool.filter(({ id }) => !context.askedIds.includes(id));
  const minimumDistance = Math.min(...available.map(getDistance));
  const nearest = available.filter((question) => getDistance(question) === minimumDistance);
  const unseen = nearest.filter(({ id }) => !context.seenIds.includes(id));
  return pickItem(unseen.length > 0 ? unseen : nearest, random);
}
