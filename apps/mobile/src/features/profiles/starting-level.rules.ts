export const STARTING_LEVELS = [
  { name: 'easy', skillRating: 0.1 },
  { name: 'medium', skillRating: 0.5 },
  { name: 'hard', skillRating: 0.8 },
] as const;

/** The starting level's rating that is closest to `skillRating`, which drifts with every answer. */
export function getNearestLevel(skillRating: number): number {
  return STARTING_LEVELS.map((level): number => level.skillRating).reduce((nearest, rating) =>
    Math.abs(rating - skillRating) < Math.abs(nearest - skillRating) ? rating : nearest,
  );
}
