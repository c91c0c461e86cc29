import { describeDate, describeDistance, describeSize, formatVisitorCount } from './approach-text.rules';

const NOW = new Date('2027-01-08T10:00Z');

test.each([
  [0.5, 'Smaller than a child'],
  [11, 'About as big as a school bus'],
  [150, 'Bigger than a soccer field'],
  [17_000, 'Bigger than Mount Everest'],
  [null, 'Nobody knows its size yet'],
])('a diameter of %s m reads "%s"', (diameterMeters, expected) => {
  expect(describeSize({ diameterMeters })).toBe(expected);
});

test.each([
  [38_000, 'Closer than the Moon'],
  [390_000, 'About as far as the Moon'],
  [1_230_000, '3.2 times as far as the Moon'],
])('a distance of %i km reads "%s"', (distanceKm, expected) => {
  expect(describeDistance({ distanceKm })).toBe(expected);
});

test.each([
  ['2027-01-09T12:00:00Z', 'Passes on Saturday, 9 January'],
  ['2027-01-07T12:00:00Z', 'Passed on Thursday, 7 January'],
])('an approach at %s reads "%s"', (approachAt, expected) => {
  expect(describeDate({ approachAt }, NOW)).toBe(expected);
});

test('a list that was fetched a week ago is not called this week', () => {
  expect(formatVisitorCount(3, '2027-01-01T10:00:00Z', NOW)).toBe('3 visitors that week');
});
