import { findIds, getStatus, setStatuses } from './status-table.rules';

test('a status is stored at the position of its number', () => {
  expect(setStatuses({}, { 'planet-earth-03': 'm' })).toEqual({ 'planet-earth': '--m' });
});

test('setting a status keeps the others of its group', () => {
  expect(setStatuses({ mars: 'sss' }, { 'mars-02': 'm' })).toEqual({ mars: 'sms' });
});

test.each([
  ['2027-01-02', 'c'],
  ['2027-01-01', '-'],
  ['2027-01-31', '-'],
  ['2027-02-02', '-'],
])('the status of %s is "%s"', (id, expectedStatus) => {
  expect(getStatus({ '2027-01': '-c' }, id)).toBe(expectedStatus);
});

test('ids are found by their status', () => {
  expect(findIds({ mars: 's-m', venus: 'r' }, ['m', 'r'])).toEqual(['mars-03', 'venus-01']);
});
