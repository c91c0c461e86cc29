import { formatDistance, formatLength, formatSpeed, type UnitSystem } from '../settings/units.rules';
import type { Goal } from './mission.types';

export function formatAltitude(meters: number, unitSystem: UnitSystem): string {
  'worklet';
  return meters < 1000 ? formatLength(Math.round(meters), unitSystem) : formatDistance(meters / 1000, unitSystem);
}

export function formatFlightSpeed(metersPerSecond: number, unitSystem: UnitSystem): string {
  'worklet';
  return formatSpeed(metersPerSecond / 1000, unitSystem);
}

export function formatPercent(percent: number): string {
  'worklet';
  return `${percent}%`;
}

export function formatGoal(goal: Goal, unitSystem: UnitSystem): string {
  switch (goal.kind) {
    case 'free':
      return 'Go as far as you can';
    case 'height':
      return `${formatAltitude(goal.minimum, unitSystem)} to ${formatAltitude(goal.maximum, unitSystem)}`;
    case 'circular-orbit':
      return `Orbit at ${formatAltitude(goal.altitude, unitSystem)}`;
    case 'apogee':
      return `Reach ${formatAltitude(goal.altitude, unitSystem)}`;
    case 'escape':
      return goal.destination ? `Escape toward ${goal.destination}` : 'Escape Earth';
  }
}

export const rocketLabMessages = {
  title: 'Rocket Lab',
  freeFlightDetail: 'Build anything and see how far it goes',
  missions: 'Missions',
  starTotal: (starCount: number, total: number) => `${starCount} of ${total}`,
  highest: 'highest point',
  fastest: 'top speed',
  flights: (flightCount: number) => (flightCount === 1 ? 'flight' : 'flights'),
  learnMore: 'Learn more',
};
