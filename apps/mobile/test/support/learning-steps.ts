import { getQuestions } from '@orbitling/content';
import { act, screen } from '@testing-library/react-native';
import { Illustration } from '../../src/components/Illustration';
import { advanceTime, pressButton, pressControl } from './render-app';

export function getShownQuestion() {
  const shownPrompt = screen.getByTestId('question-prompt').props.children;
  return getQuestions('mixed').find(({ prompt }) => prompt === shownPrompt);
}

export function getChoiceText(isCorrect) {
  const { choices, correctIndex } = getShownQuestion();
  return choices[isCorrect ? correctIndex : (correctIndex + 1) % choices.length];
}

export function chooseAnswer(isCorrect) {
  return pressControl('radio', getChoiceText(isCorrect));
}

/** Answers `answerCount` quiz or Daily Challenge questions, the first `score` of them correctly. */
export async function answerQuiz(answerCount, score = answerCount) {
  for (let index = 0; index < answerCount; index += 1) {
    await chooseAnswer(index < score);
    await pressButton(/^(Next question|See my result)$/);
  }
}

export async function takeExam(score) {
  for (let index = 0; index < 20; index += 1) {
    if (index > 0) await pressButton('Next');
    await chooseAnswer(index < score);
  }
  await pressButton('Finish exam');
}

export async function turnToLastPage() {
  while (screen.queryByRole('button', { name: 'Next' })) await pressButton('Next');
}

export async function finishLesson() {
  await turnToLastPage();
  await pressButton('Mark read');
}

export function getExportStage() {
  return screen.getByTestId('image-export', { includeHiddenElements: true });
}

/** Jest decodes no images, so this reports those of an exported view as displayed. */
export async function completeImageExport() {
  await act(async () =>
    getExportStage()
      .findAllByType(Illustration)
      .forEach(({ props }) => props.onDisplay()),
  );
  await advanceTime(50);
}
