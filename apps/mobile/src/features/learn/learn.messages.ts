import { formatCount } from '../../platform/number-format.rules';
import { EXAM_PASS_SCORE, EXAM_QUESTION_COUNT } from '../progress/progress.constants';
import type { CourseProgress } from '../progress/progress.rules';

function describeCourse({ isPassed, readLessonCount }: CourseProgress, lessonCount: number): string {
  if (isPassed) return `Passed · ${readLessonCount} of ${lessonCount} read`;
  return readLessonCount === 0
    ? formatCount(lessonCount, 'lesson')
    : `${readLessonCount} of ${lessonCount} lessons read`;
}

export const learnMessages = {
  title: 'Learn',
  passedCount: (passedCount: number, courseCount: number): string => `${passedCount} of ${courseCount}`,
  certificatesHint: 'Opens your certificates',
  courses: 'Your courses',
  describeCourse,
  courseNumber: (order: number): string => `Course ${order}`,
  lessons: 'Lessons',
  lessonStatus: (order: number, isRead: boolean, pageCount: number): string =>
    `Lesson ${order} · ${isRead ? 'Read' : formatCount(pageCount, 'page')}`,
  finalExam: 'Final exam',
  examRules: (rankTitle: string): string =>
    `Get ${EXAM_PASS_SCORE} of ${EXAM_QUESTION_COUNT} right to earn a certificate and the rank of ${rankTitle}.`,
  examPassed: (bestScore: number): string => `Passed. Your best score is ${bestScore} of ${EXAM_QUESTION_COUNT}.`,
  examActions: { take: 'Take the exam', resume: 'Continue the exam', retake: 'Retake the exam' },
  viewCertificate: 'See your certificate',
  startLesson: (order: number): string => `Read lesson ${order}`,
  nextStep: { first: 'Start here', later: 'Keep going', done: 'Every course passed', quiz: 'Stay sharp with a quiz' },
  pageProgress: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
  previousPage: 'Previous page',
  nextPage: 'Next',
  markRead: 'Mark read',
  illustration: 'Illustration',
  labelLetters: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  asides: { whoa: 'Whoa!', try: 'Try it', think: 'Think about it' },
  goDeeper: 'Go deeper',
  goDeeperDetail: 'The figures and the reasons behind them',
  sources: 'Sources',
  lessonComplete: 'Lesson complete',
  upNext: 'Up next',
  exploreIt: 'See it for yourself',
  glossary: 'Space words',
  glossaryDetail: (termCount: number): string => `${termCount} words, with pictures`,
  glossarySearch: 'Find a word',
  noTermTitle: 'No word like that',
  noTermText: 'Try the first few letters.',
  showAllTerms: 'Show all words',
};
