import { LONDON, SYDNEY, TROMSO } from '../../../test/support/observer-locations';
import { getMoonPhase, getNextPhases, getPhaseName, getRiseAndSet } from './moon.rules';

test.each([
  ['new', '2027-01-07T20:24Z'],
  ['first-quarter', '2027-01-15T20:34Z'],
  ['full', '2033-06-12T23:19Z'],
  ['last-quarter', '2040-12-26T17:02Z'],
])('the %s phase is within 2 minutes of the US Naval Observatory time %s', (name, expectedTime) => {
  const expectedMs = Date.parse(expectedTime);
  const phase = getNextPhases(new Date(expectedTime.slice(0, 7)), 4).find((event) => event.name === name);
  expect(Math.abs(phase.instant - expectedMs)).toBeLessThan(120_000);
});

test('the Moon is half lit at 2027-01-15T20:35Z', () => {
  expect(getMoonPhase(new Date('2027-01-15T20:35Z')).illuminatedFraction).toBeCloseTo(0.5);
});

test.each([
  ['2027-01-07', 'new'],
  ['2027-01-14', 'waxing-crescent'],
  ['2027-01-15', 'first-quarter'],
  ['2027-01-16', 'waxing-gibbous'],
  ['2027-01-22', 'full'],
  ['2027-01-23', 'waning-gibbous'],
  ['2027-01-29', 'last-quarter'],
  ['2027-01-30', 'waning-crescent'],
])('%s is %s in London', (date, expectedName) => {
  expect(getPhaseName(date, LONDON)).toBe(expectedName);
});

test('the same first quarter falls a calendar day later in Sydney', () => {
  expect(getPhaseName('2027-01-16', SYDNEY)).toBe('first-quarter');
});

test('a day can have a moonrise and no moonset', () => {
  expect(getRiseAndSet('2027-01-15', LONDON)).toMatchObject({ rise: expect.any(Date), set: null });
});

test('the winter full Moon never sets in Tromsø', () => {
  expect(getRiseAndSet('2026-12-24', TROMSO)).toEqual({ rise: null, set: null, isAlwaysUp: true });
});

test('the summer full Moon never rises in Tromsø', () => {
  expect(getRiseAndSet('2027-06-19', TROMSO)).toEqual({ rise: null, set: null, isAlwaysUp: false });
});
