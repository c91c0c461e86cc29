import { getRemainingTime } from './countdown.rules';

const TARGET = new Date('2027-01-10T12:00:00Z');

test('the remaining time is split into days, hours, minutes and seconds', () => {
  expect(getRemainingTime(TARGET, new Date('2027-01-08T08:55:55Z'))).toEqual({
    days: 2,
    hours: 3,
    minutes: 4,
    seconds: 5,
  });
});

test('the countdown stops at zero', () => {
  expect(getRemainingTime(TARGET, new Date('2027-01-11T00:00:00Z'))).toEqual({
    days: 0,
    hours: 0,
    minutes: 0,
    seconds: 0,
  });
});
