import { answerQuiz, getShownQuestion } from '../support/learning-steps';
import { renderApp } from '../support/render-app';

test('from a rating of 0.5, the question after 5 correct answers has difficulty 4', async () => {
  await renderApp({ route: 'Quiz', params: { topic: 'planets' } });

  await answerQuiz(5);

  expect(getShownQuestion().difficulty).toBe(4);
});
