import { createMemoryStorage } from '../../../dev/key-value-storage.fake';
import { addLearner } from '../../../dev/scenarios/learner-builder';
import { RecordStore } from '../../platform/records/record.store';
import { deleteProfile } from '../profiles/profiles.service';
import { createReminderSync, updateReminder } from './reminders.service';

const NOW = new Date('2027-01-08T10:00Z');

function createDevice() {
  const records = new RecordStore(createMemoryStorage());
  const learner = addLearner(records, NOW, { id: 'mia', name: 'Mia' });
  updateReminder(records, 'mia', { isEnabled: true });
  const scheduler = { hasPermission: jest.fn(async () => true), replaceNotifications: jest.fn(async () => {}) };
  const onError = jest.fn();
  const syncReminders = createReminderSync(
    records,
    { clock: { getNow: () => NOW }, notificationScheduler: scheduler },
    onError,
  );
  async function syncSchedule() {
    await syncReminders({ accessEndMs: Infinity });
    return scheduler.replaceNotifications.mock.lastCall[0];
  }
  return { records, learner, scheduler, onError, syncSchedule };
}

test('a new profile has no reminders', async () => {
  const { records, syncSchedule } = createDevice();
  addLearner(records, NOW, { id: 'kenji', name: 'Kenji' });

  expect((await syncSchedule()).filter(({ id }) => id.startsWith('kenji'))).toEqual([]);
});

test('a reminder names the streak only on a day that can extend it', async () => {
  const { learner, syncSchedule } = createDevice();
  learner.overrideProgress({ streakDays: 4, lastActiveDate: '2027-01-07' });

  expect((await syncSchedule()).slice(0, 2).map(({ body }) => body)).toEqual([
    'One lesson or quiz today makes it 5 days in a row.',
    'Tycho has a new Daily Challenge for you.',
  ]);
});

test('deleting a profile removes its reminders', async () => {
  const { records, syncSchedule } = createDevice();
  await syncSchedule();

  deleteProfile(records, 'mia');

  expect(await syncSchedule()).toEqual([]);
});

test('nothing is scheduled without permission', async () => {
  const { scheduler, syncSchedule } = createDevice();
  scheduler.hasPermission.mockResolvedValue(false);

  expect(await syncSchedule()).toEqual([]);
});

test('with many profiles, the earliest 50 reminders are scheduled', async () => {
  const { records, syncSchedule } = createDevice();
  for (let index = 0; index < 9; index += 1) {
    updateReminder(records, addLearner(records, NOW, { id: `pupil-${index}`, name: 'Pupil' }).id, { isEnabled: true });
  }

  const days = (await syncSchedule()).map(({ timeMs }) => new Date(timeMs).getDate());

  expect(days).toEqual([8, 9, 10, 11, 12].flatMap((day) => Array(10).fill(day)));
});

test('an unchanged plan is not scheduled again', async () => {
  const { scheduler, syncSchedule } = createDevice();

  await Promise.all([syncSchedule(), syncSchedule()]);

  expect(scheduler.replaceNotifications).toHaveBeenCalledTimes(1);
});

test('a scheduling failure is reported', async () => {
  const { scheduler, onError, syncSchedule } = createDevice();
  scheduler.replaceNotifications.mockRejectedValue(new Error('Scheduling failed'));

  await syncSchedule();

  expect(onError).toHaveBeenCalledTimes(1);
});
