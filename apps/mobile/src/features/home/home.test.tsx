import { screen } from '@testing-library/react-native';
import { LESSON_FILES, QUESTION_FILES } from '../../../../../packages/content/data';
import { addLearner } from '../../../dev/scenarios/learner-builder';
import { UNUSUAL_NAMES } from '../../../dev/scenarios/learning.scenarios';
import { advanceTime, pressButton, renderApp, setAppState } from '../../../test/support/render-app';
import { findDailyEntry } from '../daily-content/daily-entry.rules';

function getFirstSuggestion() {
  return screen.getAllByText(/^(Daily Challenge|Start here|Keep going|Every course passed)/)[0];
}

/** Returns a function that counts the loaders of `files` that were called. */
function spyOnLoaders(files) {
  const loaders = Object.keys(files).map((name) => jest.spyOn(files, name));
  return () => loaders.filter(({ mock }) => mock.calls.length > 0).length;
}

// First in the file, because the question files are loaded once per module registry.
test('no question file is loaded until the challenge starts', async () => {
  const countLoadedFiles = spyOnLoaders(QUESTION_FILES);
  await renderApp();
  expect(countLoadedFiles()).toBe(0);

  await pressButton('Play · 50 XP');

  expect(countLoadedFiles()).toBeGreaterThan(0);
});

test('Home loads no lesson body', async () => {
  const countLoadedFiles = spyOnLoaders(LESSON_FILES);

  await renderApp();

  expect(countLoadedFiles()).toBe(0);
});

test('Home makes no request', async () => {
  const { services } = await renderApp({ scenario: 'week' });

  await advanceTime(1000);

  expect(services.feed.requests).toEqual([]);
});

test.each(UNUSUAL_NAMES)('the greeting holds the whole name %s', async (name) => {
  await renderApp({ seed: (records, now) => addLearner(records, now, { id: 'learner', name }) });

  expect(screen.getByText(`Hi, ${name}!`)).not.toHaveProp('numberOfLines');
});

test('a new learner is offered the first lesson before the Daily Challenge', async () => {
  await renderApp();

  expect(getFirstSuggestion()).toHaveTextContent(/^Start here/);
});

test('a returning learner is offered the Daily Challenge first', async () => {
  await renderApp({ scenario: 'week' });

  expect(getFirstSuggestion()).toHaveTextContent('Daily Challenge');
});

test('the picture and the event change when midnight passes on Home', async () => {
  await renderApp({ now: '2028-02-28T23:59:58' });
  const { pictureTitle, todayInSpace } = findDailyEntry('2028-02-29');

  await advanceTime(3000);

  expect(screen.getByText(pictureTitle)).toBeOnTheScreen();
  expect(screen.getByText(todayInSpace)).toBeOnTheScreen();
});

test('a finished challenge is ready again when midnight passes on Home', async () => {
  await renderApp({ scenario: 'complete', now: '2027-01-08T23:59:58' });
  expect(screen.getByText('Mission complete')).toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.getByRole('button', { name: 'Play · 50 XP' })).toBeOnTheScreen();
});

test('Home shows the new date on return to the foreground', async () => {
  const { services } = await renderApp();
  await setAppState('background');

  services.clock.setNow(new Date('2027-01-11T08:00'));
  await setAppState('active');

  expect(screen.getByLabelText('11 January')).toBeOnTheScreen();
});

test('Home stays silent for a profile that reads automatically', async () => {
  const { services } = await renderApp({ scenario: 'auto-read' });

  expect(services.speechSynthesizer.spokenTexts).toEqual([]);
});

test('Today in Space is read aloud on request', async () => {
  const { services } = await renderApp();

  await pressButton('Read aloud');

  expect(services.speechSynthesizer.spokenTexts).toEqual([
    expect.stringContaining(findDailyEntry('2027-01-08').todayInSpace),
  ]);
});
