import { getQuestions, type Question } from '@orbitling/content';
import type { Page } from '@playwright/test';
import { getButton, getControl, pressButton } from './app';

export async function getShownQuestion(page: Page): Promise<Question> {
  const shownPrompt = await page.getByTestId('question-prompt').textContent();
  const question = getQuestions('mixed').find(({ prompt }) => prompt === shownPrompt);
  if (!question) throw new Error(`No question has the prompt "${shownPrompt}"`);
  return question;
}

export async function chooseAnswer(page: Page, isCorrect: boolean): Promise<void> {
  const { choices, correctIndex } = await getShownQuestion(page);
  const name = choices[isCorrect ? correctIndex : (correctIndex + 1) % choices.length];
  await getControl(page, 'radio', name ?? '').click();
}

/** Answers `answerCount` quiz or Daily Challenge questions, the first `score` of them correctly. */
export async function answerQuiz(page: Page, answerCount: number, score: number): Promise<void> {
  for (let index = 0; index < answerCount; index += 1) {
    await chooseAnswer(page, index < score);
    await pressButton(page, /^(Next question|See my result)$/);
  }
}

export async function takeExam(page: Page, score: number): Promise<void> {
  for (let index = 0; index < 20; index += 1) {
    await chooseAnswer(page, index < score);
    await pressButton(page, /^(Next|Finish exam)$/);
  }
}

export async function turnToLastPage(page: Page): Promise<void> {
  const forwardButton = getButton(page, /^(Next|Mark read)$/);
  while ((await forwardButton.innerText()) === 'Next') await forwardButton.click();
}
