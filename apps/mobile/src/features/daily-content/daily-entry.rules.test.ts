import { countYearsSince, findDailyEntry, formatEntryDate } from './daily-entry.rules';

function createEntrySource(...dates) {
  return (month) => dates.filter((date) => Number(date.slice(0, 2)) === month).map((date) => ({ date }));
}

test('2028-02-29 has its own bundled entry', () => {
  expect(formatEntryDate(findDailyEntry('2028-02-29'))).toBe('29 February');
});

test('2028-02-29 without its entry shows the entry and the date of 28 February', () => {
  const entry = findDailyEntry('2028-02-29', createEntrySource('02-27', '02-28', '03-01'));

  expect(formatEntryDate(entry)).toBe('28 February');
});

test('a missing 01-01 wraps to the last entry of December', () => {
  expect(findDailyEntry('2027-01-01', createEntrySource('01-02', '12-30', '12-31')).date).toBe('12-31');
});

test('the search for an earlier entry skips empty months', () => {
  expect(findDailyEntry('2027-06-10', createEntrySource('03-05', '06-11')).date).toBe('03-05');
});

test('the search wraps a whole year, to a later day of the same month', () => {
  expect(findDailyEntry('2027-06-10', createEntrySource('06-11')).date).toBe('06-11');
});

test('a source without entries throws', () => {
  expect(() => findDailyEntry('2027-06-10', createEntrySource())).toThrow('No daily entry for date "2027-06-10"');
});

test('the same month and day has the same entry a year later, across a leap day', () => {
  expect(findDailyEntry('2028-03-01')).toBe(findDailyEntry('2027-03-01'));
});

test('the age of an event is counted from the current year', () => {
  expect(countYearsSince({ year: 1969 }, '2029-07-20')).toBe(60);
});
