import { getStreakWeek } from './streak-week.rules';

function getWeek(streakDays, lastActiveDate) {
  return getStreakWeek({ streakDays, lastActiveDate }, new Date('2027-01-08T10:00'));
}

test("a new learner's week starts today and ends with a card", () => {
  const { days } = getWeek(0, null);

  expect([days[0], days[6]]).toEqual([
    { date: '2027-01-08', isDone: false, isToday: true, hasCard: false },
    { date: '2027-01-14', isDone: false, isToday: false, hasCard: true },
  ]);
});

test('after 6 days up to yesterday, the card is due today', () => {
  expect(getWeek(6, '2027-01-07')).toMatchObject({ doneCount: 6, isTodayDone: false, daysUntilCard: 0 });
});

test('after 6 days up to today, the card is due tomorrow', () => {
  expect(getWeek(6, '2027-01-08')).toMatchObject({ doneCount: 6, isTodayDone: true, daysUntilCard: 1 });
});

test('the week stays full on the day of its card', () => {
  expect(getWeek(14, '2027-01-08')).toMatchObject({ doneCount: 7, daysUntilCard: null });
});

test('a new week starts on the day after a card', () => {
  expect(getWeek(14, '2027-01-07')).toMatchObject({ streakDays: 14, doneCount: 0, daysUntilCard: 6 });
});

test('a missed day empties the week', () => {
  expect(getWeek(1, '2027-01-06')).toMatchObject({ streakDays: 0, doneCount: 0, isTodayDone: false });
});

test('after travel to an earlier date, the card is counted from the last active date', () => {
  expect(getWeek(6, '2027-01-09')).toMatchObject({ doneCount: 6, daysUntilCard: 2 });
});
