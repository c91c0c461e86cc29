import { clampValue, getRangeFraction } from '../../../platform/interpolation.rules';
import { getHorizontalAirspeed } from './motion.rules';
import { getCircularSpeed, getEffectiveGravity, getOrbit, getOrbitEnergy, getSpeedForEnergy } from './orbit.rules';
import { PARKING_ALTITUDE } from './simulation.constants';
import type { FlightPhase, FlightPlan, FlightState, Motion, Orbit, Target, Vehicle } from './simulation.types';
import { getBurnDuration, getBurnoutMass, getStage } from './vehicle.rules';

const PITCH_OVER_START_SPEED = 50;
const PITCH_OVER_END_SPEED = 100;
/** Above 99.9% of the air, the vehicle may point away from its airflow. */
const CLOSED_LOOP_ALTITUDE = 50_000;
/** Keeps the steering gains finite as the burn ends. */
const MIN_TIME_TO_GO = 30;
/** The largest share of the thrust that may point up or down. */
const MAX_VERTICAL_SHARE = 0.8;
const CUTOFF_SPEED_TOLERANCE = 0.01;
/** An orbit counts as circular at an altitude when its perigee is at least this share of that altitude. */
const MIN_PERIGEE_RATIO = 0.9;

export function isOrbitAtAltitude({ perigee }: Orbit, altitude: number): boolean {
  return perigee >= altitude * MIN_PERIGEE_RATIO;
}

function getCutoffEnergy(target: Target): number {
  switch (target.kind) {
    case 'circular-orbit':
    case 'apogee':
      return getOrbitEnergy(PARKING_ALTITUDE, target.altitude);
    case 'escape':
      return target.excessSpeed ** 2 / 2;
    case 'vertical':
    case 'maximum-speed':
      return Infinity;
  }
}

/** The speed that the current burn has yet to add. */
export function getSpeedToGain({ motion, phase }: FlightState, target: Target): number {
  const { altitude, verticalSpeed, horizontalSpeed } = motion;
  if (phase === 'circularization') return getCircularSpeed(altitude) - horizontalSpeed;
  return getSpeedForEnergy(getCutoffEnergy(target), altitude) - Math.hypot(verticalSpeed, horizontalSpeed);
}

/** Leans by `pitchOverAngle`, then follows the airflow as gravity bends the path. */
function getGravityTurnTilt(motion: Motion, pitchOverAngle: number): number {
  const pitchOverFraction = getRangeFraction(motion.verticalSpeed, PITCH_OVER_START_SPEED, PITCH_OVER_END_SPEED);
  const airflowTilt = Math.atan2(getHorizontalAirspeed(motion), Math.max(motion.verticalSpeed, PITCH_OVER_START_SPEED));
  return Math.max(pitchOverAngle * pitchOverFraction, airflowTilt);
}

/** Levels off at `PARKING_ALTITUDE` on reaching orbital speed, with a vertical acceleration that is linear in time. */
function getClosedLoopTilt({ motion, stageIndex, propellantMass, phase }: FlightState, vehicle: Vehicle): number {
  const targetAltitude = phase === 'circularization' ? motion.altitude : PARKING_ALTITUDE;
  const missingSpeed = getCircularSpeed(targetAltitude) - motion.horizontalSpeed;
  if (missingSpeed <= 0) return Math.atan2(motion.horizontalSpeed, motion.verticalSpeed);

  const timeToGo = Math.max(MIN_TIME_TO_GO, getBurnDuration(vehicle, stageIndex, propellantMass, missingSpeed));
  const netAcceleration =
    (6 * (targetAltitude - motion.altitude)) / timeToGo ** 2 - (4 * motion.verticalSpeed) / timeToGo;
  const mass = getBurnoutMass(vehicle, stageIndex) + propellantMass;
  const verticalShare =
    (mass * (netAcceleration + getEffectiveGravity(motion))) / getStage(vehicle, stageIndex).vacuumThrust;
  return Math.acos(clampValue(verticalShare, -MAX_VERTICAL_SHARE, MAX_VERTICAL_SHARE));
}

/** The tilt of the thrust as a function of the motion, for the step that starts at `state`. */
export function getSteeringLaw(state: FlightState, plan: FlightPlan): (motion: Motion) => number {
  if (plan.target.kind === 'vertical') return () => 0;
  if (state.motion.altitude < CLOSED_LOOP_ALTITUDE) return (motion) => getGravityTurnTilt(motion, plan.pitchOverAngle);
  const tilt = getClosedLoopTilt(state, plan.vehicle);
  return () => tilt;
}

export function getNextPhase(state: FlightState, { vehicle, target }: FlightPlan): FlightPhase {
  const { phase, motion } = state;
  const isOutOfPropellant = state.propellantMass === 0 && state.stageIndex === vehicle.stages.length - 1;
  if (phase === 'coast' || isOutOfPropellant) return 'coast';
  if (phase === 'transfer') return motion.verticalSpeed > 0 ? 'transfer' : 'circularization';
  if (getSpeedToGain(state, target) > CUTOFF_SPEED_TOLERANCE) return phase;
  const needsSecondBurn =
    phase === 'ascent' && target.kind === 'circular-orbit' && !isOrbitAtAltitude(getOrbit(motion), target.altitude);
  return needsSecondBurn ? 'transfer' : 'coast';
}
