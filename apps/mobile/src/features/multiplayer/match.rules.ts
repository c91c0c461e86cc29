import { getQuestions, type Question } from '@orbitling/content';
import type { Random, RandomSource } from '../../platform/random-source.types';
import { shuffleItems } from '../../platform/random.rules';
import { selectQuestion } from '../quiz/question-selection.rules';
import type { Match, MatchSettings } from './multiplayer.types';

/** The rounds rise from difficulty 1 to the difficulty of this rating, which is 4. */
const LAST_ROUND_SKILL_RATING = 0.75;

type MatchOptions = {
  /** How many questions of equal difficulty each round has. */
  questionsPerRound?: number;
  /** Questions of earlier matches. They are selected only when no other one has the difficulty. */
  seenIds?: readonly string[];
};

function shuffleChoices(question: Question, random: Random): Question {
  const order = shuffleItems([...question.choices.keys()], random);
  const reorderValues = (values: string[]): string[] => order.flatMap((index) => values[index] ?? []);
  return {
    ...question,
    choices: reorderValues(question.choices),
    choiceImageAssets: question.choiceImageAssets && reorderValues(question.choiceImageAssets),
    correctIndex: order.indexOf(question.correctIndex),
  };
}

export function createMatch(
  { topic, questionCount }: MatchSettings,
  { random, createId }: RandomSource,
  { questionsPerRound = 1, seenIds = [] }: MatchOptions = {},
): Match {
  const pool = getQuestions(topic);
  const questions: Question[] = [];
  while (questions.length < questionCount * questionsPerRound) {
    const roundIndex = Math.floor(questions.length / questionsPerRound);
    const skillRating = (LAST_ROUND_SKILL_RATING * roundIndex) / (questionCount - 1);
    const question = selectQuestion(pool, { skillRating, seenIds, askedIds: questions.map(({ id }) => id) }, random);
    questions.push(shuffleChoices(question, random));
  }
  return { id: createId(), topic, questionCount, questions, seenIds: [...seenIds, ...questions.map(({ id }) => id)] };
}

export function getMatchQuestion({ id, questions }: Match, index: number): Question {
  const question = questions[index];
  if (!question) throw new Error(`Match "${id}" has no question at index ${index}`);
  return question;
}
