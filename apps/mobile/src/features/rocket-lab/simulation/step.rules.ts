import { ATMOSPHERE_HEIGHT } from './atmosphere.rules';
import { getNextPhase, getSpeedToGain, getSteeringLaw } from './guidance.rules';
import { integrateMotion } from './motion.rules';
import { getCircularSpeed, getEffectiveGravity } from './orbit.rules';
import { EARTH_RADIUS, PAD_SPEED } from './simulation.constants';
import type { FlightPlan, FlightState, Motion, Vehicle } from './simulation.types';
import { getBurnoutMass, getMassFlow, getStage } from './vehicle.rules';

/** A coasting step in a vacuum covers about this angle of the orbit for each second of `timeStep`. */
const COAST_STEP_ANGLE = 0.04;
/** Less propellant than this is a rounding error. */
const EMPTY_TANK_MASS = 1e-6;

export function createPadState(vehicle: Vehicle): FlightState {
  return {
    time: 0,
    motion: { altitude: 0, angle: 0, verticalSpeed: 0, horizontalSpeed: PAD_SPEED },
    phase: 'ascent',
    stageIndex: 0,
    propellantMass: getStage(vehicle, 0).propellantMass,
    burnoutTime: Infinity,
    tilt: 0,
  };
}

export function isBurning({ phase, propellantMass }: FlightState): boolean {
  return propellantMass > 0 && (phase === 'ascent' || phase === 'circularization');
}

function getSeparationTime({ stageIndex, burnoutTime }: FlightState, plan: FlightPlan): number {
  if (stageIndex === plan.vehicle.stages.length - 1) return Infinity;
  return Math.min(plan.separationTimes[stageIndex] ?? Infinity, burnoutTime + plan.separationTimeout);
}

function separateStage(state: FlightState, vehicle: Vehicle): FlightState {
  const stageIndex = state.stageIndex + 1;
  return { ...state, stageIndex, propellantMass: getStage(vehicle, stageIndex).propellantMass, burnoutTime: Infinity };
}

/** Long in a vacuum, but it ends near the apogee and near the top of the atmosphere. */
function getCoastDuration(motion: Motion, timeStep: number): number {
  const { altitude, verticalSpeed } = motion;
  const gravity = getEffectiveGravity(motion);
  const vacuumDuration = (timeStep * COAST_STEP_ANGLE * (EARTH_RADIUS + altitude)) / getCircularSpeed(altitude);
  const timeToAtmosphere = (altitude - ATMOSPHERE_HEIGHT) / Math.abs(verticalSpeed);
  const timeToApogee = verticalSpeed > 0 && gravity > 0 ? verticalSpeed / gravity : Infinity;
  return Math.max(timeStep, Math.min(vacuumDuration, timeToAtmosphere, timeToApogee));
}

/** A step ends early at a burnout, an engine cutoff or a separation, so that none of them depends on `timeStep`. */
export function advanceState(state: FlightState, plan: FlightPlan): FlightState {
  const { vehicle, target, timeStep } = plan;
  const timeToSeparation = getSeparationTime(state, plan) - state.time;
  if (timeToSeparation <= 0) return separateStage(state, vehicle);

  const stage = getStage(vehicle, state.stageIndex);
  const mass = getBurnoutMass(vehicle, state.stageIndex) + state.propellantMass;
  const isPowered = isBurning(state);
  const massFlow = isPowered ? getMassFlow(stage) : 0;
  const getTilt = isPowered ? getSteeringLaw(state, plan) : () => state.tilt;
  const maxDuration = isPowered
    ? Math.min(timeStep, state.propellantMass / massFlow, (getSpeedToGain(state, target) * mass) / stage.vacuumThrust)
    : getCoastDuration(state.motion, timeStep);
  const duration = Math.max(0, Math.min(maxDuration, timeToSeparation));

  const time = state.time + duration;
  const motion = integrateMotion(state.motion, { stage, mass, massFlow, getTilt }, duration);
  const propellantMass = state.propellantMass - massFlow * duration;
  const isEmpty = propellantMass < EMPTY_TANK_MASS;
  const nextState: FlightState = {
    time,
    motion,
    phase: state.phase,
    stageIndex: state.stageIndex,
    propellantMass: isEmpty ? 0 : propellantMass,
    burnoutTime: isEmpty ? Math.min(state.burnoutTime, time) : Infinity,
    tilt: getTilt(motion),
  };
  nextState.phase = getNextPhase(nextState, plan);
  return nextState;
}
