export { CATEGORIES, CATEGORY_TITLES, DISCOVERY_TOPICS, RANK_TITLES } from './content.constants';
export type * from './content.types';
export { COURSES, getCourse, getLesson, getLessonSummary, getRankTitle } from './courses';
export { getDailyEntries } from './daily';
export { getGlossary, getGlossaryEntry } from './glossary';
export { getQuestion, getQuestions, hasQuestion, type CategoryFilter } from './questions';
export { ACHIEVEMENTS, getAchievement, getStarCard, STAR_CARDS } from './rewards';
