import { getLessonSummary } from '@orbitling/content';
import { screen } from '@testing-library/react-native';
import { chooseAnswer, fillInExam, getChoiceText, getShownQuestion } from '../../../test/support/learning-steps';
import { doublePress, openRoute, pressButton, renderApp } from '../../../test/support/render-app';

const EXAM = { route: 'Exam', params: { courseId: 'home-in-space' } };

test('an answer gets no feedback', async () => {
  await renderApp(EXAM);

  await chooseAnswer(false);

  expect(screen.queryByHintText('Correct answer')).toBeNull();
  expect(screen.queryByText(getShownQuestion().explanation)).toBeNull();
});

test('an exam resumes with its answers after the app is killed', async () => {
  const app = await renderApp(EXAM);
  await chooseAnswer(true);
  await pressButton('Next');
  await chooseAnswer(false);
  const selectedChoice = getChoiceText(false);

  await app.restart();
  await openRoute('Course', EXAM.params);
  await pressButton('Continue the exam');

  expect(screen.getByText('2 / 20')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: selectedChoice })).toBeChecked();
});

test('a double tap on the last question counts one attempt and awards one card', async () => {
  const app = await renderApp(EXAM);
  await fillInExam(20);

  await doublePress(screen.getByRole('button', { name: 'Finish exam' }));

  const { counters, ownedCards } = app.getSavedProgress();
  expect([counters.attempts, Object.keys(ownedCards).length]).toEqual([1, 1]);
});

test('"Not yet" lists a missed question with the lesson that teaches it', async () => {
  await renderApp(EXAM);
  await fillInExam(15);
  const { prompt, lessonId } = getShownQuestion();

  await pressButton('Finish exam');

  expect(screen.getByText(prompt)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: getLessonSummary(lessonId).title })).toBeOnTheScreen();
});
