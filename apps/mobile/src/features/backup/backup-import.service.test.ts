import { createMemoryStorage } from '../../../dev/key-value-storage.fake';
import { seedScenario } from '../../../dev/scenarios/scenarios';
import { RecordStore } from '../../platform/records/record.store';
import { readProfiles } from '../profiles/profiles.service';
import { readRecentAttempts } from '../progress/progress.repository';
import { readProgress } from '../progress/progress.service';
import { createBackup } from './backup-export.service';
import { addBackupProfile, readBackup } from './backup-import.service';

const NOW = new Date('2027-01-08T10:00');

function createWeekStorage() {
  const storage = createMemoryStorage();
  seedScenario('week', storage, NOW);
  return storage;
}

let backupText;

beforeAll(async () => {
  backupText = await createBackup(new RecordStore(createWeekStorage()));
});

function readText(text, encoding = 'utf8') {
  const bytes = Buffer.from(text, encoding);
  return readBackup({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

describe('a backup that is restored on the device that made it', () => {
  let storage;

  beforeEach(async () => {
    storage = createWeekStorage();
    const [, mia] = await readText(backupText);
    await addBackupProfile(new RecordStore(storage), mia, 'copy', NOW);
  });

  test('adds a new profile', () => {
    expect(readProfiles(new RecordStore(storage))).toMatchObject([
      { id: 'kenji' },
      { id: 'mia' },
      { id: 'copy', name: 'Mia' },
    ]);
  });

  test.each([
    ['progress', readProgress],
    ['history', readRecentAttempts],
  ])('has the same %s', (_, readValue) => {
    expect(readValue(new RecordStore(storage), 'copy')).toEqual(readValue(new RecordStore(storage), 'mia'));
  });

  test('changes no existing record', () => {
    const originalStorage = createWeekStorage();
    const keys = originalStorage.getKeys();

    expect(keys.map(storage.getString)).toEqual(keys.map(originalStorage.getString));
  });
});

test('a backup does not carry the purchase', async () => {
  const storage = createWeekStorage();
  storage.setString('billing/entitlement', '{"version":1,"data":{"status":"lifetime"}}');

  expect(await createBackup(new RecordStore(storage))).toBe(backupText);
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  [
    'indentation and CRLF line ends',
    (text) => `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
])('a file with %s reads like a clean one', async (_, editText) => {
  expect(await readText(editText(backupText))).toEqual(await readText(backupText));
});

test.each([
  ['an empty file', () => '', 'not-a-backup'],
  ['other JSON', () => '{"profiles":[]}', 'not-a-backup'],
  ['a truncated backup', (text) => text.slice(0, 2000), 'damaged'],
  ['a rank out of range', (text) => text.replace('"rankIndex":3', '"rankIndex":30'), 'invalid-value'],
  ['a name of 25 letters', (text) => text.replace('"name":"Mia"', `"name":"${'W'.repeat(25)}"`), 'invalid-value'],
  ['a newer file version', () => '{"format":"orbitling-backup","version":2}', 'newer'],
  ['a newer record version', (text) => text.replace('"progress":{"version":1', '"progress":{"version":2'), 'newer'],
  ['a record that this release does not know', (text) => text.replace('"attempts/0"', '"stickers"'), 'newer'],
  ['a backup without profiles', () => '{"format":"orbitling-backup","version":1,"profiles":[]}', 'empty'],
])('%s is refused', async (_, editText, problem) => {
  await expect(readText(editText(backupText))).rejects.toMatchObject({ problem });
});

test('a file saved as UTF-16 is refused for its encoding', async () => {
  await expect(readText(`\uFEFF${backupText}`, 'utf16le')).rejects.toMatchObject({ problem: 'not-utf-8' });
});

test('a file over 100 MB is refused without being read', async () => {
  const readBytes = () => Promise.reject(new Error('The file was read'));

  await expect(readBackup({ sizeBytes: 100_000_001, readBytes })).rejects.toMatchObject({ problem: 'too-large' });
});
