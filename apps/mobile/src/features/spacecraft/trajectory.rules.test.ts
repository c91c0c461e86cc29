import { millisecondsInDay } from 'date-fns/constants';
import { decodeStates, interpolateState } from './trajectory.rules';

/** x = t³ au, with t in days, at t = 0, 2 and 3. */
const STATES = decodeStates([
  [0, 0, 0, 0, 0, 0, 0],
  [2880, 8e6, 0, 0, 12e7, 0, 0],
  [1440, 27e6, 0, 0, 27e7, 0, 0],
]);

test.each([0, 0.5, 2, 2.25, 3])('a cubic path is reproduced at day %d', (days) => {
  const { position, velocity } = interpolateState(STATES, days * millisecondsInDay);

  expect(position[0]).toBeCloseTo(days ** 3, 9);
  expect(velocity[0]).toBeCloseTo(3 * days ** 2, 9);
});

test.each([-1, 3 * millisecondsInDay + 1, NaN])('time %d is outside the table and has no state', (timeMs) => {
  expect(interpolateState(STATES, timeMs)).toBeNull();
});
