import { getCurrentStreakDays, updateStreak } from './streak.rules';

const NO_STREAK = { streakDays: 0, lastActiveDate: null };

test.each([
  ['the same date changes nothing', '2027-01-10', { streakDays: 4, lastActiveDate: '2027-01-10' }],
  ['the next date adds a day', '2027-01-11', { streakDays: 5, lastActiveDate: '2027-01-11' }],
  ['a missed date starts again at 1', '2027-01-12', { streakDays: 1, lastActiveDate: '2027-01-12' }],
  ['a clock 2 days behind changes nothing', '2027-01-08', { streakDays: 4, lastActiveDate: '2027-01-10' }],
  [
    'a clock 3 days behind keeps the count and moves the date',
    '2027-01-07',
    { streakDays: 4, lastActiveDate: '2027-01-07' },
  ],
])('%s', (_, date, expected) => {
  expect(updateStreak({ streakDays: 4, lastActiveDate: '2027-01-10' }, new Date(`${date}T12:00`))).toEqual(expected);
});

test('the first activity starts a streak of 1', () => {
  expect(updateStreak(NO_STREAK, new Date('2027-01-08T12:00')).streakDays).toBe(1);
});

test.each([
  ['a 23-hour day and the next', '2027-10-03T00:30', '2027-10-04T00:10'],
  ['an evening and the next morning, on one UTC date', '2027-01-08T20:00', '2027-01-09T08:00'],
])('in Sydney, %s make a streak of 2', (_, firstTime, secondTime) => {
  setTimeZone('Australia/Sydney');

  const streak = updateStreak(updateStreak(NO_STREAK, new Date(firstTime)), new Date(secondTime));

  expect(streak.streakDays).toBe(2);
});

test('flying from Sydney to Honolulu neither resets the streak nor counts a date twice', () => {
  setTimeZone('Australia/Sydney');
  const sydneyStreak = updateStreak({ streakDays: 4, lastActiveDate: '2027-01-09' }, new Date('2027-01-10T08:00'));

  setTimeZone('Pacific/Honolulu');
  const arrivalStreak = updateStreak(sydneyStreak, new Date('2027-01-09T22:00'));

  expect(updateStreak(arrivalStreak, new Date('2027-01-10T09:00'))).toEqual({
    streakDays: 5,
    lastActiveDate: '2027-01-10',
  });
});

test.each([
  ['2027-01-11', 4],
  ['2027-01-12', 0],
])('on %s, a 4-day streak that ended on 2027-01-10 shows as %i', (today, expectedDays) => {
  expect(getCurrentStreakDays({ streakDays: 4, lastActiveDate: '2027-01-10' }, today)).toBe(expectedDays);
});
