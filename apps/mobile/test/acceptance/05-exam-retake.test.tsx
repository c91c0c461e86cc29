import { screen } from '@testing-library/react-native';
import { takeExam } from '../support/learning-steps';
import { pressButton, renderApp } from '../support/render-app';

beforeEach(async () => {
  await renderApp({ route: 'Exam', params: { courseId: 'home-in-space' } });
  await takeExam(10);
});

test('10 of 20 shows "Not yet"', () => {
  expect(screen.getByText('Not yet')).toBeOnTheScreen();
});

test('Retake starts a new exam immediately', async () => {
  await pressButton('Retake');

  expect(screen.getByText('1 / 20')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
