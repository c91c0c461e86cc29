import { getStarCard } from '@orbitling/content';
import { screen } from '@testing-library/react-native';
import { addLearner } from '../../../dev/scenarios/learner-builder';
import { createExam } from '../../../test/support/activity-builders';
import { finishLesson } from '../../../test/support/learning-steps';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../test/support/render-app';
import { recordActivity } from '../progress/progress.service';
import { REVEAL_DURATION_MS } from './rewards.constants';

const REWARDS_TAB = { route: 'Tabs', params: { screen: 'Rewards' } };

/** Queues a card, the rank Space Cadet and the achievement First Certificate. */
function seedExamPass(records, now) {
  recordActivity(records, 'mia', createExam(16), now);
}

function seedProgress(changes) {
  return (records, now) => addLearner(records, now, { id: 'mia', name: 'Mia' }).overrideProgress(changes);
}

async function revealReward(buttonName) {
  await pressButton(buttonName);
  await advanceTime(REVEAL_DURATION_MS);
}

function getHeadingText() {
  return screen.getByRole('heading').props.children;
}

describe('presenting rewards', () => {
  test('the rewards of one exam appear in order: card, rank, achievement', async () => {
    await renderApp({ seed: seedExamPass, route: 'RewardReveal' });
    const headings = [getHeadingText()];

    await revealReward('Flip it over');
    while (screen.queryByRole('button', { name: 'Next reward' })) {
      await revealReward('Next reward');
      headings.push(getHeadingText());
    }

    expect(headings).toEqual(['You earned a star card', 'Space Cadet', 'First Certificate']);
  });

  test('each reward appears once when the app is killed after every one', async () => {
    const app = await renderApp({ seed: seedExamPass });
    await pressButton(/Open your star card/);
    await revealReward('Flip it over');

    await app.restart();
    await revealReward(/See your new rank/);
    await app.restart();
    await revealReward(/See your new badge/);
    await app.restart();

    expect(screen.queryByText(/waiting$/)).not.toBeOnTheScreen();
  });

  test('a card that was not flipped still waits after the app is killed', async () => {
    const app = await renderApp({ seed: seedExamPass, route: 'RewardReveal' });

    await app.restart();

    expect(screen.getByText('3 rewards are waiting')).toBeOnTheScreen();
  });

  test('a second tap during the flip does not skip the card', async () => {
    await renderApp({ scenario: 'rewards-waiting', route: 'RewardReveal' });

    await pressButton('Flip it over');
    await revealReward('Next reward');

    expect(getHeadingText()).toBe('A legendary card!');
  });

  test('a second tap on "Next reward" does not skip the rank', async () => {
    await renderApp({ seed: seedExamPass, route: 'RewardReveal' });
    await revealReward('Flip it over');

    await pressButton('Next reward');
    await revealReward('Next reward');

    expect(getHeadingText()).toBe('Space Cadet');
  });

  test('a lesson that earns a card ends with a button that opens it', async () => {
    await renderApp({ scenario: 'week', route: 'Lesson', params: { lessonId: 'venus' } });
    await finishLesson();

    await pressButton('Open your star card');

    expect(getHeadingText()).toBe('You earned a star card');
  });

  test('a lesson that earns no reward ends with "Done"', async () => {
    await renderApp({ scenario: 'complete', route: 'Lesson', params: { lessonId: 'venus' } });

    await finishLesson();

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('an achievement earned by a discovery is announced without leaving the screen', async () => {
    const discoveries = { 'daily-pictures': ['01-01', '01-02', '01-03', '01-04', '01-05', '01-06'] };

    await renderApp({ seed: seedProgress({ discoveries }), route: 'DailyPicture' });

    expect(screen.getByText('New achievement: Picture Perfect')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });
});

describe('the Rewards tab', () => {
  test('offers the rewards that wait', async () => {
    await renderApp({ ...REWARDS_TAB, seed: seedExamPass });

    expect(screen.getByRole('button', { name: /3 rewards are waiting/ })).toBeOnTheScreen();
  });

  test('keeps the best streak after a missed day', async () => {
    await renderApp({
      ...REWARDS_TAB,
      seed: seedProgress({ streakDays: 4, bestStreakDays: 12, lastActiveDate: '2027-01-02' }),
    });

    expect(screen.getByText('Start a streak')).toBeOnTheScreen();
    expect(screen.getByText('Best: 12 days')).toBeOnTheScreen();
  });

  test('opens the ladder of 11 ranks, with the course that leads to the next', async () => {
    await renderApp({ ...REWARDS_TAB, scenario: 'week' });

    await pressButton(/Rank 4 of 11/);

    expect(screen.getAllByText(/^Rank \d+ · /)).toHaveLength(11);
    expect(screen.getByRole('button', { name: 'Go to Rocky Worlds' })).toBeOnTheScreen();
  });

  test('mounts only the first rows of the card grid', async () => {
    await renderApp(REWARDS_TAB);

    expect(screen.getAllByLabelText(/^Mystery card/).length).toBeLessThan(32);
  });

  test('an owned card turns over to its fact', async () => {
    await renderApp({ ...REWARDS_TAB, scenario: 'rewards-waiting' });
    await pressButton(/Black Hole/);

    await pressButton(/Black Hole/);

    expect(screen.getByText(getStarCard('black-hole').fact)).toBeOnTheScreen();
  });

  test('an unearned achievement shows its goal and its progress', async () => {
    await renderApp({ ...REWARDS_TAB, seed: seedProgress({ bestStreakDays: 6 }) });
    await pressControl('radio', 'Achievements');

    await pressButton(/Week in Orbit/);

    expect(screen.getByText('Reach a 7-day streak')).toBeOnTheScreen();
    expect(screen.getByText('6 of 7')).toBeOnTheScreen();
  });

  test('ignores stored ids that the content lacks', async () => {
    const earnedAt = '2027-01-01T10:00:00.000Z';
    const seed = seedProgress({
      ownedCards: { removed: { earnedAt, count: 1 } },
      achievements: { removed: earnedAt },
      pendingRewardIds: ['achievement/removed'],
    });

    await renderApp({ ...REWARDS_TAB, seed });
    expect(screen.getByText('0 of 64 collected')).toBeOnTheScreen();
    await pressControl('radio', 'Achievements');

    expect(screen.getByText(/^0 of \d+ collected$/)).toBeOnTheScreen();
  });
});
