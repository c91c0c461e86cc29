import { screen } from '@testing-library/react-native';
import { takeExam } from '../support/learning-steps';
import { renderApp } from '../support/render-app';

test('16 of 20 shows "Passed" and a certificate with the name, the new rank and the date', async () => {
  await renderApp({ now: '2027-01-08T10:00', route: 'Exam', params: { courseId: 'home-in-space' } });

  await takeExam(16);

  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(screen.getByText('Mia')).toBeOnTheScreen();
  expect(screen.getByText('Space Cadet')).toBeOnTheScreen();
  expect(screen.getByText('8 January 2027')).toBeOnTheScreen();
});
