import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { ATMOSPHERE_HEIGHT } from './atmosphere.rules';
import { getOrbit, getSpeedForEnergy } from './orbit.rules';
import type { FlightPlan, Target, Vehicle } from './simulation.types';
import { advanceState, createPadState } from './step.rules';
import { getRemainingDeltaV } from './vehicle.rules';

const TIME_STEP = 1;
const TRIAL_TIME_STEP = 6;
const AUTOMATIC_SEPARATION_TIMEOUT = 1;
const PITCH_OVER_ANGLES = [0.5, 1, 2, 3, 5, 8, 12, 18].map((degrees) => degrees * RADIANS_PER_DEGREE);

/** The energy at the end of a trial ascent, as a speed, plus the unused delta-v. It is 0 if the burn ends in the air. */
function scoreAscent(plan: FlightPlan): number {
  let state = createPadState(plan.vehicle);
  while (state.phase === 'ascent' && state.motion.altitude >= 0) state = advanceState(state, plan);
  if (state.motion.altitude < ATMOSPHERE_HEIGHT) return 0;
  const unusedDeltaV = getRemainingDeltaV(plan.vehicle, state.stageIndex, state.propellantMass);
  return getSpeedForEnergy(getOrbit(state.motion).energy, 0) + unusedDeltaV;
}

/** A plan with automatic staging and the pitch-over angle that scores best; the smallest angle wins a tie. */
export function planFlight(vehicle: Vehicle, target: Target): FlightPlan {
  const plan: FlightPlan = {
    vehicle,
    target,
    pitchOverAngle: 0,
    separationTimeout: AUTOMATIC_SEPARATION_TIMEOUT,
    separationTimes: {},
    timeStep: TIME_STEP,
  };
  if (target.kind === 'vertical') return plan;

  const trials = PITCH_OVER_ANGLES.map((pitchOverAngle) => ({
    pitchOverAngle,
    score: scoreAscent({ ...plan, pitchOverAngle, timeStep: TRIAL_TIME_STEP }),
  }));
  const { pitchOverAngle } = trials.reduce((best, trial) => (trial.score > best.score ? trial : best));
  return { ...plan, pitchOverAngle };
}
