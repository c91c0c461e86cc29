import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { answerQuiz, chooseAnswer, getShownQuestion, takeExam } from '../support/learning-steps';

const EXAM = { route: 'Exam', params: { courseId: 'home-in-space' } };

captureScreen('quiz-topics', { scenario: 'week', route: 'QuizCategories' });
captureScreen('quiz-practice-empty', { route: 'Quiz', params: { topic: 'practice' } });

captureScreen('quiz-review', { route: 'Quiz', params: { topic: 'planets' } }, async (page) => {
  await saveScreenshot(page, 'quiz-question');
  await chooseAnswer(page, true);
  await saveScreenshot(page, 'quiz-correct');
  await pressButton(page, 'Next question');
  await chooseAnswer(page, false);
  await saveScreenshot(page, 'quiz-wrong');
  await pressButton(page, 'Close');
  await saveScreenshot(page, 'quiz-leave');
  await pressButton(page, 'Keep playing');
  await pressButton(page, 'Next question');
  await answerQuiz(page, 8, 7);
  await saveScreenshot(page, 'quiz-result');
  await page.getByText('Read up on these').scrollIntoViewIfNeeded();
});

captureScreen('exam-picture-question', EXAM, async (page) => {
  await saveScreenshot(page, 'exam-question');
  while (!(await getShownQuestion(page)).choiceImageAssets) {
    await chooseAnswer(page, true);
    await pressButton(page, 'Next');
  }
  await chooseAnswer(page, true);
});

captureScreen('exam-review', EXAM, async (page) => {
  await takeExam(page, 13);
  await saveScreenshot(page, 'exam-not-yet');
  await page.getByText('The answer:').last().scrollIntoViewIfNeeded();
});

captureScreen('exam-passed', EXAM, (page) => takeExam(page, 18));
