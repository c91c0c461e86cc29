import { createMemoryStorage } from '../../../dev/key-value-storage.fake';
import { createExam, createQuiz } from '../../../test/support/activity-builders';
import { RecordStore } from '../../platform/records/record.store';
import { readProgress, recordActivity } from './progress.service';

const NOW = new Date('2027-01-08T10:00');

/** Drops every write after the first `writeCount`, as if the app had been killed. */
function limitWrites(storage, writeCount) {
  let remainingCount = writeCount;
  return {
    ...storage,
    setString: (key, value) => {
      if (remainingCount > 0) storage.setString(key, value);
      remainingCount -= 1;
    },
  };
}

test.each([1, 2, 3, 4])('an exam pass is whole when the app is killed after write %i', (writeCount) => {
  const storage = createMemoryStorage();

  const { progress } = recordActivity(new RecordStore(limitWrites(storage, writeCount)), 'mia', createExam(18), NOW);

  expect(readProgress(new RecordStore(storage), 'mia')).toEqual(progress);
});

test('the 101st attempt starts a second history chunk', () => {
  const storage = createMemoryStorage();
  const records = new RecordStore(storage);

  for (let index = 0; index < 101; index += 1) recordActivity(records, 'mia', createQuiz(5), NOW);

  expect(JSON.parse(storage.getString('profile/mia/attempts/1')).data).toEqual([
    expect.objectContaining({ kind: 'quiz', score: 5, total: 10, xpEarned: 50 }),
  ]);
});
