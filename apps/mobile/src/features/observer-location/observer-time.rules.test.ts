import { LONDON, SYDNEY } from '../../../test/support/observer-locations';
import { formatObserverTime, toObserverDate, toObserverInstant } from './observer-time.rules';

test('a time is shown in the zone of the city, whatever the device zone', () => {
  setTimeZone('America/New_York');
  expect(formatObserverTime(new Date('2027-01-15T20:35Z'), SYDNEY)).toBe('7:35 AM');
});

test('the hour after midnight is 12 AM', () => {
  expect(formatObserverTime(new Date('2027-01-15T00:05Z'), LONDON)).toBe('12:05 AM');
});

test('the date of the city can be ahead of the UTC date', () => {
  expect(toObserverDate(new Date('2027-01-15T20:35Z'), SYDNEY)).toBe('2027-01-16');
});

test('the day on which daylight saving time starts is 23 hours long', () => {
  expect([0, 24].map((hour) => toObserverInstant('2027-10-03', hour, SYDNEY))).toEqual([
    new Date('2027-10-02T14:00Z'),
    new Date('2027-10-03T13:00Z'),
  ]);
});

test('a zone that the device does not know takes its offset from the longitude', () => {
  const location = { ...SYDNEY, timeZone: 'Australia/Unknown' };
  expect(formatObserverTime(new Date('2027-07-01T00:00Z'), location)).toBe('10:00 AM');
});
