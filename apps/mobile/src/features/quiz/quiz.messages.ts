import { formatCount } from '../../platform/number-format.rules';
import { QUIZ_QUESTION_COUNT } from './quiz.constants';

export const quizMessages = {
  pickerTitle: 'Pick a quiz',
  mixedDetail: `${QUIZ_QUESTION_COUNT} questions that match your level`,
  level: (difficulty: number): string => `Level ${difficulty} of 5`,
  topics: 'Topics',
  practice: 'Practice your misses',
  practiceDetail: (dueCount: number): string =>
    dueCount > 0
      ? `${formatCount(dueCount, 'question')} to try again`
      : 'Questions you miss come back here the next day',
  practiceEmptyTitle: 'Nothing to practice today',
  accuracy: (correctCount: number, answerCount: number): string => `${correctCount} of ${answerCount} right`,
  notPlayed: 'New',
  counter: (questionNumber: number, questionCount: number): string => `${questionNumber} / ${questionCount}`,
  progress: (questionNumber: number, questionCount: number): string => `Question ${questionNumber} of ${questionCount}`,
  choiceLetters: ['A', 'B', 'C', 'D'],
  choiceStates: { correct: 'Correct answer', wrong: 'Your answer, not correct' },
  correct: 'You got it!',
  wrong: 'Good try',
  answerIs: (answer: string): string => `The answer: ${answer}`,
  next: 'Next question',
  seeResult: 'See my result',
  resultTitles: { perfect: 'Perfect flight!', good: 'Great flying', low: 'Good practice' },
  score: (score: number, total: number): string => `${score} of ${total} correct`,
  playAgain: 'Play again',
  share: 'Share',
  shareFailed: "Sharing didn't work. Try again.",
  shareHeadline: 'My space quiz score',
  shareInvitation: 'Can you beat it? Scan to get',
  review: 'Read up on these',
  leave: {
    title: 'Stop this quiz?',
    description: 'You keep the XP you have earned so far.',
    leaveLabel: 'Stop the quiz',
    stayLabel: 'Keep playing',
  },
};
