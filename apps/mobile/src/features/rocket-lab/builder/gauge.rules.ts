import { MAX_DELTA_V } from '../design.constants';
import { createVehicle } from '../design.rules';
import { planMission } from '../mission.rules';
import type { Mission } from '../mission.types';
import type { Design } from '../rocket-lab.schema';
import { STANDARD_GRAVITY } from '../simulation/simulation.constants';
import { simulateFlight } from '../simulation/simulation.rules';
import { getTotalDeltaV } from '../simulation/vehicle.rules';

/** A dial from 0 to `maximum`, with a green zone. */
export type GaugeScale = { goodMinimum: number; goodMaximum: number; maximum: number };

/** Thrust divided by weight. */
export const LIFT_SCALE: GaugeScale = { goodMinimum: 1, goodMaximum: Infinity, maximum: 4 };

/** Seconds. Longer than a flight's step, so that a prediction fits in one frame. */
const PREDICTION_TIME_STEP = 3;

/** The speed at the ground that coasts up to `altitude` without drag. */
function getEquivalentSpeed(altitude: number): number {
  return Math.min(MAX_DELTA_V, Math.sqrt(2 * STANDARD_GRAVITY * altitude));
}

/** m/s. Drag and gravity take too much of a short vertical flight's delta-v to estimate, so that flight is simulated. */
export function getSpeedBudget(mission: Mission, design: Design): number {
  if (mission.goal.kind !== 'height') return getTotalDeltaV(createVehicle(design));
  return getEquivalentSpeed(simulateFlight({ ...planMission(mission, design), timeStep: PREDICTION_TIME_STEP }).apogee);
}

export function getSpeedScale({ goal, deltaVRange }: Mission): GaugeScale {
  const [goodMinimum, goodMaximum] =
    goal.kind === 'height' ? [getEquivalentSpeed(goal.minimum), getEquivalentSpeed(goal.maximum)] : deltaVRange;
  return { goodMinimum, goodMaximum, maximum: Math.min(MAX_DELTA_V, goodMinimum + goodMaximum) };
}

export function getGaugeZone(value: number, { goodMinimum, goodMaximum }: GaugeScale): 'low' | 'good' | 'high' {
  'worklet';
  if (value <= goodMinimum) return 'low';
  return value <= goodMaximum ? 'good' : 'high';
}
