import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { StateVector } from './spacecraft.types';

const POSITION_UNITS_PER_AU = 1e6;
const VELOCITY_UNITS_PER_AU = 1e7;

/** A row holds the minutes since the previous row (the first: since 1970 UTC), a position and a daily velocity. */
export function decodeStates(rows: readonly number[][]): StateVector[] {
  let timeMs = 0;
  return rows.map(([elapsedMinutes = 0, x = 0, y = 0, z = 0, vx = 0, vy = 0, vz = 0]) => {
    timeMs += elapsedMinutes * millisecondsInMinute;
    return {
      timeMs,
      position: [x / POSITION_UNITS_PER_AU, y / POSITION_UNITS_PER_AU, z / POSITION_UNITS_PER_AU],
      velocity: [vx / VELOCITY_UNITS_PER_AU, vy / VELOCITY_UNITS_PER_AU, vz / VELOCITY_UNITS_PER_AU],
    };
  });
}

/** Binary search for the index of the first state after the initial one whose time is at least `timeMs`. */
function findEndIndex(states: readonly StateVector[], timeMs: number): number {
  let lowIndex = 1;
  let highIndex = states.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((states[middleIndex]?.timeMs ?? Infinity) >= timeMs) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** One axis of the cubic Hermite curve through the positions and velocities of `start` and `end`. */
function interpolateAxis(
  start: StateVector,
  end: StateVector,
  timeMs: number,
  axis: 0 | 1 | 2,
): { position: number; velocity: number } {
  const spanDays = (end.timeMs - start.timeMs) / millisecondsInDay;
  const days = (timeMs - start.timeMs) / millisecondsInDay;
  const meanVelocity = (end.position[axis] - start.position[axis]) / spanDays;
  const linear = start.velocity[axis];
  const quadratic = (3 * meanVelocity - 2 * linear - end.velocity[axis]) / spanDays;
  const cubic = (linear + end.velocity[axis] - 2 * meanVelocity) / spanDays ** 2;
  return {
    position: start.position[axis] + linear * days + quadratic * days ** 2 + cubic * days ** 3,
    velocity: linear + 2 * quadratic * days + 3 * cubic * days ** 2,
  };
}

/** `null` outside the times of `states`: a position is never extrapolated. */
export function interpolateState(states: readonly StateVector[], timeMs: number): StateVector | null {
  const endIndex = findEndIndex(states, timeMs);
  const start = states[endIndex - 1];
  const end = states[endIndex];
  if (!start || !end || timeMs < start.timeMs) return null;

  const x = interpolateAxis(start, end, timeMs, 0);
  const y = interpolateAxis(start, end, timeMs, 1);
  const z = interpolateAxis(start, end, timeMs, 2);
  return { timeMs, position: [x.position, y.position, z.position], velocity: [x.velocity, y.velocity, z.velocity] };
}
