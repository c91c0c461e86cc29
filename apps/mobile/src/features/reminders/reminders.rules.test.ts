import { formatMinuteOfDay } from './reminders.messages';
import { getReminderTimes, shiftMinuteOfDay } from './reminders.rules';

const AT_5_PM = { minuteOfDay: 17 * 60, lastActiveDate: null, accessEndMs: Infinity };

function getReminderDays(conditions, now = '2027-01-08T10:00') {
  return getReminderTimes({ ...AT_5_PM, ...conditions }, new Date(now)).map((time) => time.getDate());
}

test('reminders cover 7 days, starting today', () => {
  expect(getReminderDays({})).toEqual([8, 9, 10, 11, 12, 13, 14]);
});

test('a time that has passed today is skipped', () => {
  expect(getReminderDays({}, '2027-01-08T17:00')[0]).toBe(9);
});

test('a day that is already done is skipped', () => {
  expect(getReminderDays({ lastActiveDate: '2027-01-08' })[0]).toBe(9);
});

test('no reminder falls after access ends', () => {
  expect(getReminderDays({ accessEndMs: Date.parse('2027-01-10T16:59') })).toEqual([8, 9]);
});

test('the local time holds across a daylight saving change', () => {
  setTimeZone('America/New_York');

  const hours = getReminderTimes(AT_5_PM, new Date('2027-03-12T10:00')).map((time) => time.getHours());

  expect(hours).toEqual(Array(7).fill(17));
});

test.each([
  [0, -5, '11:55 PM'],
  [23 * 60, 60, '12:00 AM'],
  [12 * 60, 5, '12:05 PM'],
])('minute %i shifted by %i reads %s', (minuteOfDay, offsetMinutes, expected) => {
  expect(formatMinuteOfDay(shiftMinuteOfDay(minuteOfDay, offsetMinutes))).toBe(expected);
});
