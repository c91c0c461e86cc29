import { LONDON, TROMSO } from '../../../test/support/observer-locations';
import { getTonightDarkHours } from './dark-hours.rules';

function getUtcHours(now, coordinates) {
  const { start, end } = getTonightDarkHours(new Date(now), coordinates);
  return [start, end].map((instant) => instant.toISOString().slice(0, 13));
}

test.each(['2027-01-08T08:00Z', '2027-01-08T15:00Z', '2027-01-08T22:00Z', '2027-01-09T03:00Z'])(
  'at %s, tonight in London runs from dusk on 8 January to dawn on 9 January',
  (now) => {
    expect(getUtcHours(now, LONDON)).toEqual(['2027-01-08T17', '2027-01-09T06']);
  },
);

test('Tromsø has no dark hours in June', () => {
  expect(getTonightDarkHours(new Date('2027-06-21T20:00Z'), TROMSO)).toBeNull();
});

test('a polar night is dark from noon to noon', () => {
  expect(getUtcHours('2027-06-21T20:00Z', { latitude: -89, longitude: 0 })).toEqual(['2027-06-21T12', '2027-06-22T12']);
});
