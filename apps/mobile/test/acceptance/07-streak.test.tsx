import { screen } from '@testing-library/react-native';
import { addLearner } from '../../dev/scenarios/learner-builder';
import { finishLesson } from '../support/learning-steps';
import { renderApp } from '../support/render-app';

test.each([
  { lastActive: 'yesterday', lastActiveDate: '2027-01-07', expectedDays: 5 },
  { lastActive: '3 days ago', lastActiveDate: '2027-01-05', expectedDays: 1 },
])(
  'a lesson makes a 4-day streak $expectedDays when the learner was last active $lastActive',
  async ({ lastActiveDate, expectedDays }) => {
    const app = await renderApp({
      now: '2027-01-08T10:00',
      seed: (records, now) =>
        addLearner(records, now, { id: 'mia', name: 'Mia' }).overrideProgress({ streakDays: 4, lastActiveDate }),
      route: 'Lesson',
      params: { lessonId: 'planet-earth' },
    });

    await finishLesson();
    await app.restart();

    expect(screen.getByLabelText(`${expectedDays}-day streak`)).toBeOnTheScreen();
  },
);
