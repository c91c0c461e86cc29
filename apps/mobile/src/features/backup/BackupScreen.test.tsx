import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  doublePress,
  passParentGate,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/render-app';
import { RecordStore } from '../../platform/records/record.store';
import { readProfiles } from '../profiles/profiles.service';

const BACKUP = { scenario: 'week', route: 'Backup' };
/** Longer than the timers between a small backup's batches. */
const TASK_DURATION_MS = 20;

function queueFile({ documentPicker }, text) {
  documentPicker.queuedDocuments.push({
    sizeBytes: text.length,
    readBytes: async () => new TextEncoder().encode(text),
  });
}

test.each(['Save a backup', 'Restore from a backup'])('"%s" is behind the parent gate', async (action) => {
  await renderApp(BACKUP);

  await pressButton(action);

  expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
});

test('only the chosen profiles are added, once each', async () => {
  const { services } = await renderApp(BACKUP);
  await pressButton('Save a backup');
  await passParentGate();
  await advanceTime(TASK_DURATION_MS);
  queueFile(services, services.shareSheet.sharedFiles[0].contents);

  await pressButton('Restore from a backup');
  await advanceTime(TASK_DURATION_MS);
  await pressControl('switch', 'Kenji');
  await doublePress(screen.getByRole('button', { name: 'Add 1 profile' }));
  await advanceTime(TASK_DURATION_MS);

  expect(readProfiles(new RecordStore(services.storage)).map(({ name }) => name)).toEqual(['Kenji', 'Mia', 'Mia']);
});

test('a damaged file gets a message that names the cause', async () => {
  const { services } = await renderApp(BACKUP);
  queueFile(services, '{"format":"orbitling-backup","vers');

  await pressButton('Restore from a backup');
  await passParentGate();

  expect(screen.getByText('That backup is damaged')).toBeOnTheScreen();
});
