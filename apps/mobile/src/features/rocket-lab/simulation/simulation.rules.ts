import { FULL_TURN } from '../../../platform/angle.rules';
import { ATMOSPHERE_HEIGHT } from './atmosphere.rules';
import { getGainedSpeed, getOrbit } from './orbit.rules';
import { KARMAN_LINE_ALTITUDE, MOON_DISTANCE } from './simulation.constants';
import type { Flight, FlightPlan, FlightState } from './simulation.types';
import { advanceState, createPadState } from './step.rules';
import { getThrustToWeightRatio } from './vehicle.rules';

const MAX_ALTITUDE = 2 * MOON_DISTANCE;

export function getHighestState(states: readonly FlightState[]): FlightState {
  return states.reduce((highest, state) => (state.motion.altitude > highest.motion.altitude ? state : highest));
}

/** Ends when the vehicle is back on the ground, has coasted once around Earth or passes `MAX_ALTITUDE`. */
function integrateFlight(plan: FlightPlan): Pick<Flight, 'states' | 'topSpeed' | 'finalOrbit'> {
  let state = createPadState(plan.vehicle);
  let endAngle = Infinity;
  let topSpeed = 0;
  const states = [state];
  while (state.motion.altitude >= 0 && state.motion.altitude < MAX_ALTITUDE && state.motion.angle < endAngle) {
    state = advanceState(state, plan);
    states.push(state);
    topSpeed = Math.max(topSpeed, getGainedSpeed(state.motion));
    if (state.phase !== 'coast') endAngle = state.motion.angle + FULL_TURN;
  }
  return { states, topSpeed, finalOrbit: getOrbit(state.motion) };
}

export function simulateFlight(plan: FlightPlan): Flight {
  if (getThrustToWeightRatio(plan.vehicle) <= 1) {
    const padState = createPadState(plan.vehicle);
    return { states: [padState], outcome: 'too-heavy', apogee: 0, topSpeed: 0, finalOrbit: getOrbit(padState.motion) };
  }

  const flight = integrateFlight(plan);
  const { finalOrbit, states } = flight;
  if (finalOrbit.energy >= 0) return { ...flight, outcome: 'escape', apogee: Infinity };
  if (finalOrbit.perigee >= ATMOSPHERE_HEIGHT) return { ...flight, outcome: 'orbit', apogee: finalOrbit.apogee };
  const apogee = getHighestState(states).motion.altitude;
  return { ...flight, outcome: apogee >= KARMAN_LINE_ALTITUDE ? 'space' : 'fell-short', apogee };
}
