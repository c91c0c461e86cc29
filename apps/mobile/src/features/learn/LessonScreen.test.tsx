import { getGlossaryEntry, getLesson } from '@orbitling/content';
import { colors } from '@orbitling/ui';
import { screen } from '@testing-library/react-native';
import { finishLesson, turnToLastPage } from '../../../test/support/learning-steps';
import {
  advanceTime,
  doublePress,
  openRoute,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/support/render-app';

const LESSON = { route: 'Lesson', params: { lessonId: 'planet-earth' } };
const { pages, goDeeper } = getLesson('planet-earth');

test('a lesson resumes on the page where the app was closed', async () => {
  const app = await renderApp(LESSON);
  await pressButton('Next');

  await app.restart();
  await openRoute(LESSON.route, LESSON.params);

  expect(screen.getByText(pages[1].title)).toBeOnTheScreen();
});

test('a double tap on "Mark read" counts once', async () => {
  const app = await renderApp(LESSON);
  await turnToLastPage();

  await doublePress(screen.getByRole('button', { name: 'Mark read' }));

  expect(app.getSavedProgress().xp).toBe(25);
  expect(screen.getByLabelText('+25 XP')).toBeOnTheScreen();
});

test('the exam can be taken before any lesson is read', async () => {
  await renderApp({ route: 'Course', params: { courseId: 'deep-space' } });

  await pressButton('Take the exam');

  expect(screen.getByText('1 / 20')).toBeOnTheScreen();
});

test('a glossary term opens its definition', async () => {
  const [term] = pages[0].glossaryTerms;
  await renderApp(LESSON);

  await pressControl('link', term);

  expect(screen.getByText(getGlossaryEntry(term).definition)).toBeOnTheScreen();
});

test('the last page offers "Go deeper"', async () => {
  await renderApp(LESSON);
  await turnToLastPage();

  await pressButton('Go deeper');

  expect(screen.getByText(goDeeper[0].text)).toBeOnTheScreen();
});

describe('reading aloud', () => {
  test('highlights the spoken word', async () => {
    await renderApp(LESSON);

    await pressButton('Read aloud');
    await advanceTime((pages[0].title.split(' ').length + 1) * 360);

    expect(screen.getByText(pages[0].text.split(' ')[0])).toHaveStyle({ backgroundColor: colors.background.primary });
  });

  test('starts by itself on each page for a profile that asks for it', async () => {
    const { services } = await renderApp({ ...LESSON, scenario: 'auto-read' });

    await pressButton('Next');

    expect(services.speechSynthesizer.spokenTexts).toEqual([
      expect.stringContaining(pages[0].text),
      expect.stringContaining(pages[1].text),
    ]);
  });

  test('speaks the result for a profile that asks for it', async () => {
    const { services } = await renderApp({ ...LESSON, scenario: 'auto-read' });

    await finishLesson();

    expect(services.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^Lesson complete/);
  });

  test.each([
    ['the page is turned', () => pressButton('Next')],
    ['a glossary term is opened', () => pressControl('link', pages[0].glossaryTerms[0])],
    ['the lesson is closed', () => pressButton('Close')],
    ['the app goes to the background', () => setAppState('background')],
  ])('stops when %s', async (_, leavePage) => {
    const { services } = await renderApp(LESSON);
    await pressButton('Read aloud');

    await leavePage();

    expect(services.speechSynthesizer.isSpeaking()).toBe(false);
  });

  test('says so on a device without a voice', async () => {
    await renderApp({ ...LESSON, options: { speech: 'no-voice' } });

    await pressButton('Read aloud');

    expect(screen.getByText(/no English voice/)).toBeOnTheScreen();
  });
});
