import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { answerQuiz, chooseAnswer, getShownQuestion, takeExam } from '../support/learning-steps';

const EXAM = { route: 'Exam', params: { courseId: 'home-in-space' } };

captureScreen('quiz-topics', { scenario: 'week', route: 'QuizCategories' });
captureScreen('quiz-practice-empty', { route: 'Quiz', params: { topic: 'practice' } });

captureScreen('quiz-result', { route: 'Quiz', params: { topic: 'planets' } }, async (page) => {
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
});

captureScreen('exam-picture-question', EXAM, async (page) => {
  await saveScreenshot(page, 'exam-question');
  while (!(await getShownQuestion(page)).choiceImageAssets) {
    await chooseAnswer(page, true);
    await pressButton(page, 'Next');
  }
  await chooseAnswer(page, true);
});

captureScreen('exam-not-yet', EXAM, (page) => takeExam(page, 13));
captureScreen('exam-passed', EXAM, (page) => takeExam(page, 18));
