export const XP_AWARDS = { correctAnswer: 10, lesson: 25, dailyChallenge: 50, firstExamPass: 100 } as const;

/** The XP bar fills toward the next multiple of this. */
export const XP_BAR_SPAN = 500;

export const EXAM_QUESTION_COUNT = 20;
export const EXAM_PASS_SCORE = 16;

export const STREAK_DAYS_PER_CARD = 7;

export const DEFAULT_SKILL_RATING = 0.5;
