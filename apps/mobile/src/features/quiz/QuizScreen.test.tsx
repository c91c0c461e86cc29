import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  answerQuiz,
  chooseAnswer,
  completeImageExport,
  getChoiceText,
  getExportStage,
  getShownQuestion,
} from '../../../test/support/learning-steps';
import { doublePress, openRoute, passParentGate, pressButton, renderApp } from '../../../test/support/render-app';
import { STORE_URL } from '../../platform/store-link.constants';

const QUIZ = { route: 'Quiz', params: { topic: 'planets' } };

async function stopQuiz() {
  await pressButton('Close');
  await pressButton('Stop the quiz');
}

test('a wrong answer shows the explanation', async () => {
  await renderApp(QUIZ);

  await chooseAnswer(false);

  expect(screen.getByText(getShownQuestion().explanation)).toBeOnTheScreen();
});

test('a correct answer plays a sound and a haptic', async () => {
  const { services } = await renderApp(QUIZ);

  await chooseAnswer(true);

  expect(services.audioPlayer.playedSources).toHaveLength(1);
  expect(services.haptics.playedKinds).toEqual(['success']);
});

test('a double tap on an answer counts once', async () => {
  const app = await renderApp(QUIZ);

  await doublePress(screen.getByRole('radio', { name: getChoiceText(true) }));
  await stopQuiz();

  expect(app.getSavedProgress()).toMatchObject({ xp: 10, skillRating: 0.55 });
});

test('the last answer is saved before the result is opened', async () => {
  const app = await renderApp(QUIZ);

  await answerQuiz(9, 6);
  await chooseAnswer(true);

  expect(app.getSavedProgress().xp).toBe(70);
});

test('a missed question returns in the practice quiz on the next day', async () => {
  const app = await renderApp(QUIZ);
  const missedQuestion = getShownQuestion();
  await chooseAnswer(false);
  await stopQuiz();

  app.services.clock.setNow(new Date('2027-01-09T10:00'));
  await openRoute('Quiz', { topic: 'practice' });

  expect(getShownQuestion()).toBe(missedQuestion);
});

describe('sharing a score, after the parent gate', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(QUIZ);
    await answerQuiz(10, 7);
    await pressButton('Share');
    await passParentGate();
  });

  test("draws the score, the app's name and its store link, but not the child's name", () => {
    expect(getExportStage()).toHaveTextContent(/7 of 10 correct.*Orbitling/);
    expect(getExportStage().findByType(QRCode).props.value).toBe(STORE_URL);
    expect(getExportStage()).not.toHaveTextContent(/Mia/);
  });

  test('opens the share sheet with the image', async () => {
    await completeImageExport();

    expect(app.services.shareSheet.sharedImageUris).toHaveLength(1);
  });
});
