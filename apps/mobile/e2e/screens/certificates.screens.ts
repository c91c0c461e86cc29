import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

const CERTIFICATE = { scenario: 'week', route: 'Certificate', params: { profileId: 'mia', courseId: 'the-moon' } };

captureScreen('certificate-list', { scenario: 'week', route: 'Certificates', params: { profileId: 'mia' } });
captureScreen('certificate-list-empty', { route: 'Certificates', params: { profileId: 'mia' } });
captureScreen('certificate-long-name', {
  scenario: 'names',
  route: 'Certificate',
  params: { profileId: 'name-3', courseId: 'home-in-space' },
});
captureScreen('certificate-needs-name', {
  scenario: 'nameless',
  route: 'Certificate',
  params: { profileId: 'nameless', courseId: 'home-in-space' },
});
captureScreen('certificate-photos-denied', { ...CERTIFICATE, photos: 'denied' }, (page) => pressButton(page, 'Save'));

captureScreen(
  'certificate-print-cancelled',
  { ...CERTIFICATE, photos: 'granted', printer: 'cancelled' },
  async (page) => {
    await saveScreenshot(page, 'certificate');
    await pressButton(page, 'Save');
    await page.getByText('Saved to your photos').waitFor();
    await saveScreenshot(page, 'certificate-saved');
    await pressButton(page, 'Print');
    await page.getByText('Printing canceled').waitFor();
  },
);

captureScreen('certificate-save-failed', { ...CERTIFICATE, photos: 'failing' }, async (page) => {
  await pressButton(page, 'Save');
  await page.getByText("Saving didn't work").waitFor();
});
