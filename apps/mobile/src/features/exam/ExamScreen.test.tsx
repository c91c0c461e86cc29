import { getCourse, getLessonSummary, getQuestion } from '@orbitling/content';
import { screen } from '@testing-library/react-native';
import { chooseAnswer, getChoiceText, getShownQuestion } from '../../../test/support/learning-steps';
import { doublePress, openRoute, pressButton, renderApp } from '../../../test/support/render-app';
import { saveExam } from './exam.service';

const EXAM = { route: 'Exam', params: { courseId: 'home-in-space' } };

/** A saved exam that is open on its last question, with the first `score` of its 20 answers correct. */
function seedAnsweredExam(score) {
  const { courseId } = EXAM.params;
  const items = getCourse(courseId)
    .examQuestionPool.slice(0, 20)
    .map((questionId, index) => {
      const { correctIndex } = getQuestion(questionId);
      return {
        questionId,
        choiceOrder: [0, 1, 2, 3],
        selectedIndex: index < score ? correctIndex : (correctIndex + 1) % 4,
      };
    });
  return (records) => saveExam(records, 'mia', courseId, { id: 'exam-1', items, currentIndex: 19 });
}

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
  const app = await renderApp({ ...EXAM, seed: seedAnsweredExam(20) });

  await doublePress(screen.getByRole('button', { name: 'Finish exam' }));

  const { counters, ownedCards } = app.getSavedProgress();
  expect([counters.attempts, Object.keys(ownedCards).length]).toEqual([1, 1]);
});

test('"Not yet" lists a missed question with the lesson that teaches it', async () => {
  await renderApp({ ...EXAM, seed: seedAnsweredExam(15) });
  const { prompt, lessonId } = getShownQuestion();

  await pressButton('Finish exam');

  expect(screen.getByText(prompt)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: getLessonSummary(lessonId).title })).toBeOnTheScreen();
});

test.each([
  [15, /^Not yet\. 15 of 20 correct/],
  [16, /^Passed\. 16 of 20 correct/],
])('a score of %i is spoken for a profile that reads automatically', async (score, expectedText) => {
  const { services } = await renderApp({ ...EXAM, scenario: 'auto-read', seed: seedAnsweredExam(score) });

  await pressButton('Finish exam');

  expect(services.speechSynthesizer.spokenTexts.at(-1)).toMatch(expectedText);
});
