import { LONDON, TROMSO } from '../../../test/support/observer-locations';
import { getCalendarDays, getMoonDay } from './moon-days.rules';

function getViewing(now, location = LONDON) {
  return getMoonDay(now.slice(0, 10), new Date(now), location).viewing;
}

test('a Moon that is up in the dark is shown as it is now', () => {
  expect(getViewing('2027-01-15T20:35Z').kind).toBe('now');
});

test('a waxing Moon is recommended at dusk', () => {
  expect(getViewing('2027-01-15T08:00Z')).toMatchObject({ kind: 'evening', instant: new Date('2027-01-15T17:00Z') });
});

test('a waning Moon is recommended at dawn', () => {
  expect(getViewing('2027-01-27T15:00Z')).toMatchObject({ kind: 'morning', instant: new Date('2027-01-28T07:00Z') });
});

test('a crescent beside the daytime Sun is not recommended until dusk', () => {
  expect(getViewing('2027-01-10T13:00Z').kind).toBe('evening');
});

test('a new Moon is too thin to see', () => {
  expect(getViewing('2027-01-07T12:00Z').kind).toBe('too-thin');
});

test('a Moon that never rises is below the horizon', () => {
  expect(getViewing('2027-06-19T12:00Z', TROMSO).kind).toBe('below-horizon');
});

test('the calendar of a leap February ends on the 29th', () => {
  expect(getCalendarDays('2028-02-01', LONDON).at(-1).date).toBe('2028-02-29');
});
