import { screen, within } from '@testing-library/react-native';
import { completeImageExport, getExportStage } from '../support/learning-steps';
import { pressButton, renderApp } from '../support/render-app';

const CERTIFICATE = { scenario: 'week', route: 'Certificate', params: { profileId: 'mia', courseId: 'the-moon' } };

async function saveCertificate() {
  await pressButton('Save');
  await completeImageExport();
}

test('Save adds an image to the photos', async () => {
  const { services } = await renderApp(CERTIFICATE);

  await saveCertificate();

  expect(services.photoLibrary.savedUris).toHaveLength(1);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test("the saved image is the learner's certificate", async () => {
  await renderApp(CERTIFICATE);

  await pressButton('Save');

  expect(within(getExportStage()).getByText('Mia', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('only the first save prompts for permission', async () => {
  const { services } = await renderApp(CERTIFICATE);

  await saveCertificate();
  await saveCertificate();

  expect(services.photoLibrary.getPromptCount()).toBe(1);
});
