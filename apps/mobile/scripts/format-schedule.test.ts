import { BUNDLED_SCHEDULE } from '../src/features/launches/launches.repository';
import { scheduleSchema } from '../src/features/launches/launches.schema';
import { formatSchedule } from './format-schedule';

test('the app reads back what the refresh script writes', () => {
  const text = formatSchedule(BUNDLED_SCHEDULE.launches, new Date(BUNDLED_SCHEDULE.updatedAt));

  expect(scheduleSchema.parse(JSON.parse(text))).toEqual(BUNDLED_SCHEDULE);
});

test('an empty schedule is refused', () => {
  expect(() => formatSchedule([], new Date())).toThrow('launches is empty');
});
