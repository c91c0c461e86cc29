import { screen } from '@testing-library/react-native';
import { completeImageExport } from '../../../test/support/learning-steps';
import { pressButton, renderApp } from '../../../test/support/render-app';

test("a report shows that learner's figures, not the active learner's", async () => {
  await renderApp({ scenario: 'week', route: 'Classroom' });

  await pressButton('Kenji');

  expect(screen.getByText('Exam · 17 of 20 · Passed')).toBeOnTheScreen();
});

test("a class's 43 certificates of 3 courses print in one job", async () => {
  const { services } = await renderApp({ scenario: 'classroom', route: 'Classroom' });

  await pressButton('Print 43 certificates');
  for (let index = 0; index < 3; index += 1) await completeImageExport();

  expect(services.printer.printedHtml.map((html) => html.match(/class="certificate"/g).length)).toEqual([43]);
});
