import { screen } from '@testing-library/react-native';
import { answerQuiz, getChoiceText, getShownQuestion } from '../../../test/support/learning-steps';
import {
  advanceTime,
  doublePress,
  openRoute,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/support/render-app';
import { getCompletedChallengeDates } from '../progress/challenge-dates.rules';
import { findDailyEntry } from './daily-entry.rules';

const ENTRY = findDailyEntry('2027-01-08');

async function reopenAppAt({ services }, localTime) {
  await setAppState('background');
  services.clock.setNow(new Date(localTime));
  await setAppState('active');
}

async function playChallenge(score = 5) {
  await openRoute('DailyChallenge');
  await answerQuiz(5, score);
  await pressButton('Close');
}

describe('Daily Challenge', () => {
  test('finishing earns a flat 50 XP, whatever the score', async () => {
    const app = await renderApp();

    await playChallenge(2);

    expect(app.getSavedProgress().xp).toBe(50);
  });

  test('resumes at the same question after the app is killed', async () => {
    const app = await renderApp();
    await pressButton('Play · 50 XP');
    await answerQuiz(2);

    await app.restart();
    expect(screen.getByText('2 of 5 answered')).toBeOnTheScreen();
    await pressButton('Keep flying');

    expect(getShownQuestion().id).toBe(ENTRY.challengeQuestionIds[2]);
  });

  test('counts when the app is killed after the first write of the last answer', async () => {
    const app = await renderApp({ route: 'DailyChallenge' });
    await answerQuiz(4);
    const { storage } = app.services;
    const { setString } = storage;
    jest
      .spyOn(storage, 'setString')
      .mockImplementationOnce(setString)
      .mockImplementation(() => {});

    await pressControl('radio', getChoiceText(true));

    expect(app.getSavedProgress().xp).toBe(50);
  });

  test("one that was left yesterday gives way to today's", async () => {
    const app = await renderApp({ now: '2027-01-07T18:00', route: 'DailyChallenge' });
    await answerQuiz(1);
    await pressButton('Close');

    await reopenAppAt(app, '2027-01-08T08:00');
    await pressButton('Play · 50 XP');

    expect(getShownQuestion().id).toBe(ENTRY.challengeQuestionIds[0]);
  });

  test('counts for its start date when midnight passes during it', async () => {
    const app = await renderApp({ now: '2027-01-08T23:59:58', route: 'DailyChallenge' });
    await answerQuiz(2);

    await advanceTime(3000);
    await answerQuiz(3);
    await pressButton('Close');

    expect(getCompletedChallengeDates(app.getSavedProgress())).toEqual(['2027-01-08']);
    expect(screen.getByRole('button', { name: 'Play · 50 XP' })).toBeOnTheScreen();
  });

  test('cannot be claimed twice by moving the clock back', async () => {
    const app = await renderApp();
    await playChallenge();
    await reopenAppAt(app, '2027-01-09T10:00');

    await reopenAppAt(app, '2027-01-08T10:00');
    expect(screen.getByText('Mission complete')).toBeOnTheScreen();
    await playChallenge();

    expect(app.getSavedProgress().xp).toBe(50);
  });

  test('earns XP again on the same month and day a year later', async () => {
    const app = await renderApp({ scenario: 'complete', options: { billing: 'lifetime' } });
    const previousXp = app.getSavedProgress().xp;

    await reopenAppAt(app, '2028-01-08T10:00');
    await pressButton('Play · 50 XP');
    await answerQuiz(5);

    expect(app.getSavedProgress().xp).toBe(previousXp + 50);
  });

  test('a double tap on the last answer still shows the 50 XP', async () => {
    await renderApp({ route: 'DailyChallenge' });
    await answerQuiz(4);

    await doublePress(screen.getByRole('radio', { name: getChoiceText(true) }));
    await pressButton('See my result');

    expect(screen.getByLabelText('+50 XP')).toBeOnTheScreen();
  });
});

describe('Picture of the Day', () => {
  test('opens from Home with its caption and credit', async () => {
    await renderApp();

    await pressButton(/Picture of the Day/);

    expect(screen.getByText(ENTRY.pictureCaption)).toBeOnTheScreen();
    expect(screen.getByText(ENTRY.pictureCredit)).toBeOnTheScreen();
  });

  test('reads its caption aloud', async () => {
    const { services } = await renderApp({ route: 'DailyPicture' });

    await pressButton('Read aloud');

    expect(services.speechSynthesizer.spokenTexts).toEqual([expect.stringContaining(ENTRY.pictureCaption)]);
  });

  test('counts as one discovery however often it is opened', async () => {
    const app = await renderApp({ route: 'DailyPicture' });

    await pressButton('Back');
    await openRoute('DailyPicture');

    expect(app.getSavedProgress().discoveries['daily-pictures']).toEqual(['01-08']);
  });
});
