/** The rating moves in steps of 0.05. Counting whole steps keeps floating-point error out of it. */
const STEP_COUNT = 20;

export function updateSkillRating(skillRating: number, answers: readonly { isCorrect: boolean }[]): number {
  let step = Math.round(skillRating * STEP_COUNT);
  for (const { isCorrect } of answers) step = isCorrect ? Math.min(STEP_COUNT, step + 1) : Math.max(0, step - 1);
  return step / STEP_COUNT;
}

/** Maps a rating of 0 to 1 to a question difficulty of 1 to 5. */
export function getDifficulty(skillRating: number): number {
  return Math.round(1 + skillRating * 4);
}
