import { STANDARD_GRAVITY } from './simulation.constants';
import type { Stage, Vehicle } from './simulation.types';

export function getStage({ stages }: Vehicle, stageIndex: number): Stage {
  'worklet';
  const stage = stages[stageIndex];
  if (!stage) throw new Error(`stageIndex ${stageIndex} is out of range for ${stages.length} stages`);
  return stage;
}

function getExhaustSpeed(stage: Stage): number {
  return stage.vacuumSpecificImpulse * STANDARD_GRAVITY;
}

/** kg/s, the same at every altitude. */
export function getMassFlow(stage: Stage): number {
  return stage.vacuumThrust / getExhaustSpeed(stage);
}

/** The mass of the vehicle when the stage at `stageIndex` has just run empty. */
export function getBurnoutMass(vehicle: Vehicle, stageIndex: number): number {
  'worklet';
  let mass = vehicle.payloadMass + getStage(vehicle, stageIndex).dryMass;
  for (let index = stageIndex + 1; index < vehicle.stages.length; index++) {
    const { dryMass, propellantMass } = getStage(vehicle, index);
    mass += dryMass + propellantMass;
  }
  return mass;
}

/** At liftoff. The vehicle rises only above 1. */
export function getThrustToWeightRatio(vehicle: Vehicle): number {
  'worklet';
  const { seaLevelThrust, propellantMass } = getStage(vehicle, 0);
  return seaLevelThrust / ((getBurnoutMass(vehicle, 0) + propellantMass) * STANDARD_GRAVITY);
}

/** The rocket equation in a vacuum, over `propellantMass` in the stage at `stageIndex` and every stage above it. */
export function getRemainingDeltaV(vehicle: Vehicle, stageIndex: number, propellantMass: number): number {
  let deltaV = 0;
  for (let index = stageIndex; index < vehicle.stages.length; index++) {
    const stage = getStage(vehicle, index);
    const burnedMass = index === stageIndex ? propellantMass : stage.propellantMass;
    deltaV += getExhaustSpeed(stage) * Math.log(1 + burnedMass / getBurnoutMass(vehicle, index));
  }
  return deltaV;
}

export function getTotalDeltaV(vehicle: Vehicle): number {
  return getRemainingDeltaV(vehicle, 0, getStage(vehicle, 0).propellantMass);
}

/** The burn time that yields `deltaV`, or that empties every stage if they hold less. */
export function getBurnDuration(vehicle: Vehicle, stageIndex: number, propellantMass: number, deltaV: number): number {
  const stage = getStage(vehicle, stageIndex);
  const exhaustSpeed = getExhaustSpeed(stage);
  const burnoutMass = getBurnoutMass(vehicle, stageIndex);
  const requiredMass = (burnoutMass + propellantMass) * (1 - Math.exp(-deltaV / exhaustSpeed));
  const duration = Math.min(requiredMass, propellantMass) / getMassFlow(stage);
  const nextStage = vehicle.stages[stageIndex + 1];
  if (requiredMass <= propellantMass || !nextStage) return duration;
  const missingDeltaV = deltaV - exhaustSpeed * Math.log(1 + propellantMass / burnoutMass);
  return duration + getBurnDuration(vehicle, stageIndex + 1, nextStage.propellantMass, missingDeltaV);
}
