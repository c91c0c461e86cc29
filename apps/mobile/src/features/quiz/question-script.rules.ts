import { getQuestion } from '@orbitling/content';
import { quizMessages as messages } from './quiz.messages';
import { isItemCorrect } from './session.rules';
import type { SessionItem } from './session.schema';

/** What is read aloud: the prompt, then the choices in the order shown. */
export function getQuestionScript({ questionId, choiceOrder }: SessionItem): string[] {
  const { prompt, choices } = getQuestion(questionId);
  return [prompt, ...choiceOrder.map((choiceIndex) => choices[choiceIndex] ?? '')];
}

export function getCorrectChoice(questionId: string): string {
  const { choices, correctIndex } = getQuestion(questionId);
  return choices[correctIndex] ?? '';
}

export function getFeedbackScript(item: SessionItem): string[] {
  const { explanation } = getQuestion(item.questionId);
  if (isItemCorrect(item)) return [messages.correct, explanation];
  return [messages.wrong, messages.answerIs(getCorrectChoice(item.questionId)), explanation];
}
