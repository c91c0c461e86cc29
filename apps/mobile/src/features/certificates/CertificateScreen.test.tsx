import { fireEvent, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { completeImageExport, getExportStage } from '../../../test/support/learning-steps';
import { advanceTime, doublePress, passParentGate, pressButton, renderApp } from '../../../test/support/render-app';
import { STORE_URL } from '../../platform/store-link.constants';

const CERTIFICATE = { scenario: 'week', route: 'Certificate', params: { profileId: 'mia', courseId: 'the-moon' } };

test('denied photo access leads to the system settings, behind the parent gate', async () => {
  const { services } = await renderApp({ ...CERTIFICATE, options: { photos: 'denied' } });

  await pressButton('Save');
  await pressButton('Open settings');
  await passParentGate();

  expect(services.systemLinks.openedTargets).toEqual(['settings']);
});

test.each([
  ['Save', { photos: 'failing' }, /^Saving didn't work/],
  ['Save', { capture: 'failing' }, /^Saving didn't work/],
  ['Print', { printer: 'failing' }, /^Printing didn't work/],
  ['Print', { printer: 'cancelled' }, /^Printing canceled/],
])('%s with %j says %s', async (action, options, expectedMessage) => {
  await renderApp({ ...CERTIFICATE, options });

  await pressButton(action);
  await completeImageExport();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a save fails when the pictures never load', async () => {
  await renderApp(CERTIFICATE);

  await pressButton('Save');
  await advanceTime(10_000);

  expect(screen.getByText(/^Saving didn't work/)).toBeOnTheScreen();
});

test('a double tap on Print starts one job', async () => {
  const { services } = await renderApp(CERTIFICATE);

  await doublePress(screen.getByRole('button', { name: 'Print' }));
  await completeImageExport();

  expect(services.printer.printedHtml).toHaveLength(1);
});

test("a shared image carries the app's name and a QR code of its store link", async () => {
  await renderApp(CERTIFICATE);

  await pressButton('Share');
  await passParentGate();

  expect(getExportStage()).toHaveTextContent(/Get Orbitling/);
  expect(getExportStage().findByType(QRCode).props.value).toBe(STORE_URL);
});

test('a certificate that waits for a name appears once the name is added', async () => {
  await renderApp({
    scenario: 'nameless',
    route: 'Certificate',
    params: { profileId: 'nameless', courseId: 'home-in-space' },
  });

  await pressButton('Add a name');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Łucja');
  await pressButton('Save');

  expect(screen.getByText('Łucja')).toBeOnTheScreen();
});
