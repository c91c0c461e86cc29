import { screen } from '@testing-library/react-native';
import { turnToLastPage } from '../../test/support/learning-steps';
import { openRoute, pressButton, renderApp } from '../../test/support/render-app';

function truncateRecords(...keys) {
  return (records, now, storage) => keys.forEach((key) => storage.setString(key, storage.getString(key).slice(0, 40)));
}

test('a truncated record is restored, and the user is told', async () => {
  await renderApp({ scenario: 'week', seed: truncateRecords('profile/mia/progress') });

  expect(screen.getByText('We repaired some saved data')).toBeOnTheScreen();
});

test('other profiles open when both copies of a record are unreadable', async () => {
  await renderApp({
    scenario: 'week',
    route: 'Profiles',
    seed: truncateRecords('profile/mia/progress', 'profile/mia/progress#copy'),
  });

  await pressButton('OK');
  await pressButton('Kenji');

  expect(screen.getByText('Rank 2 · 175 XP')).toBeOnTheScreen();
});

describe('when a write throws', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ route: 'Lesson', params: { lessonId: 'planet-earth' } });
    await turnToLastPage();
    app.services.options.setState({ storage: 'full' });
    await pressButton('Mark read');
  });

  test('the user is told', () => {
    expect(screen.getByText("Progress isn't saved yet")).toBeOnTheScreen();
  });

  test('"Try again" saves the activity once there is space', async () => {
    app.services.options.setState({ storage: 'working' });

    await pressButton('Try again');

    expect(app.getSavedProgress().xp).toBe(25);
  });
});

test('a sheet on a covered screen does not hide the top screen from screen readers', async () => {
  await renderApp({ route: 'Launches' });
  await pressButton('All rockets');

  await openRoute('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a screen that throws has a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ route: 'Lesson', params: { lessonId: 'unknown' } });

  await pressButton('Back to the start');

  expect(screen.getByText('Hi, Mia!')).toBeOnTheScreen();
  consoleError.mockRestore();
});
