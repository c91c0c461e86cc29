import { EXAM_PASS_SCORE, EXAM_QUESTION_COUNT } from '../progress/progress.constants';

export const examMessages = {
  title: 'Final exam',
  savedNote: 'Your answers are saved as you go',
  previous: 'Previous question',
  next: 'Next',
  finish: 'Finish exam',
  notYet: 'Not yet',
  score: (score: number): string => `${score} of ${EXAM_QUESTION_COUNT} correct`,
  encouragement: (score: number): string =>
    `${EXAM_PASS_SCORE - score} more and the certificate is yours. You can try as often as you like.`,
  passProgress: `Progress toward ${EXAM_PASS_SCORE} correct answers`,
  review: 'What to look at again',
  retake: 'Retake',
};
