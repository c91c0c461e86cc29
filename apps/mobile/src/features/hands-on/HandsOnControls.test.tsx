import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../test/support/render-app';

async function openHandsOnPage(lessonId, scenario) {
  const app = await renderApp({ scenario, route: 'Lesson', params: { lessonId } });
  while (!screen.queryByTestId('hands-on-scene')) await pressButton('Next');
  return app;
}

async function incrementSlider(name) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(500);
}

test('opening a hands-on page is not a discovery', async () => {
  const app = await openHandsOnPage('jupiter');
  expect(app.getSavedProgress().discoveries['hands-on-pages']).toBeUndefined();
});

test('using a page twice is one discovery', async () => {
  const app = await openHandsOnPage('mars');
  await pressControl('radio', 'Moon');
  await pressControl('radio', 'Mars');
  expect(app.getSavedProgress().discoveries['hands-on-pages']).toEqual(['weigh-yourself']);
});

test('the hint disappears on first use', async () => {
  await openHandsOnPage('big-bang');
  const hint = screen.getByTestId('touch-hint');
  await pressButton('Hop');
  expect(hint).not.toBeOnTheScreen();
});

test('a screen reader hears the result of moving a slider', async () => {
  await openHandsOnPage('phases-and-eclipses');
  await incrementSlider('Moon');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('First quarter');
});

test('a fired cannonball still flies under reduced motion', async () => {
  await openHandsOnPage('gravity-and-orbits');
  await pressButton('Fire');
  await advanceTime(1500);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Too slow: the ball lands');
});

test('a profile that reads automatically hears the caption once the page is read', async () => {
  const app = await openHandsOnPage('phases-and-eclipses', 'auto-read');
  await advanceTime(30_000);
  await incrementSlider('Moon');
  expect(app.services.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^First quarter/);
});

test('the caption does not interrupt the reading of the page', async () => {
  const app = await openHandsOnPage('phases-and-eclipses', 'auto-read');
  await incrementSlider('Moon');
  expect(app.services.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^Move the Moon/);
});
