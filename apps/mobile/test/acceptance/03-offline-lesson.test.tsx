import { getLesson } from '@orbitling/content';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/render-app';

test('a subscriber who is offline sees the picture and text of every page of a lesson', async () => {
  await renderApp({
    options: { billing: 'subscribed', network: 'offline' },
    route: 'Lesson',
    params: { lessonId: 'mars' },
  });

  for (const { imageDescription, handsOnId, text } of getLesson('mars').pages) {
    // A hands-on page draws a scene in place of its picture.
    if (!handsOnId) expect(screen.getByLabelText(`Illustration: ${imageDescription}`)).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
    await pressButton(/^(Next|Mark read)$/);
  }

  expect(screen.getByText('Lesson complete')).toBeOnTheScreen();
});
