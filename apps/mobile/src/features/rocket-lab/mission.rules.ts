import { PAYLOAD_STEPS_KG } from './design.constants';
import { createVehicle } from './design.rules';
import type { Goal, Mission, Verdict } from './mission.types';
import { FREE_FLIGHT, MISSIONS } from './missions.constants';
import type { Design } from './rocket-lab.schema';
import { planFlight } from './simulation/flight-plan.rules';
import { isOrbitAtAltitude } from './simulation/guidance.rules';
import { getCircularSpeed } from './simulation/orbit.rules';
import { PARKING_ALTITUDE } from './simulation/simulation.constants';
import type { Flight, FlightPlan, Target, Vehicle } from './simulation/simulation.types';
import { getTotalDeltaV } from './simulation/vehicle.rules';

const ORBITAL_SPEED = getCircularSpeed(PARKING_ALTITUDE);
/** The autopilot cuts off at a distant goal and not beyond it, so this share of the goal wins. */
const MIN_GOAL_RATIO = 0.98;

export function getMission(missionId: string): Mission {
  const mission = [...MISSIONS, FREE_FLIGHT].find(({ id }) => id === missionId);
  if (!mission) throw new Error(`Unknown missionId "${missionId}"`);
  return mission;
}

export function getNextMission(mission: Mission): Mission {
  return MISSIONS[MISSIONS.indexOf(mission) + 1] ?? FREE_FLIGHT;
}

export function getMissionAsset({ id }: Mission): string {
  return `rocket-missions/${id}`;
}

export function getPayloadSteps({ starPayloadsKg: [minimumKg = 0] }: Mission): number[] {
  return PAYLOAD_STEPS_KG.filter((payloadKg) => payloadKg >= minimumKg);
}

export function createStarterDesign(mission: Mission): Design {
  const size = mission.goal.kind === 'height' ? { stageCount: 1, fuelPercent: 15 } : { stageCount: 2, fuelPercent: 50 };
  return { ...size, payloadKg: Math.min(...getPayloadSteps(mission)), cargoId: mission.cargoId };
}

export function countStars({ starPayloadsKg }: Mission, payloadKg: number): number {
  return starPayloadsKg.filter((requiredKg) => payloadKg >= requiredKg).length;
}

function getTarget(goal: Goal, vehicle: Vehicle): Target {
  if (goal.kind === 'height') return { kind: 'vertical' };
  if (goal.kind === 'free') return { kind: getTotalDeltaV(vehicle) > ORBITAL_SPEED ? 'maximum-speed' : 'vertical' };
  return goal;
}

export function planMission({ goal }: Mission, design: Design): FlightPlan {
  const vehicle = createVehicle(design);
  return planFlight(vehicle, getTarget(goal, vehicle));
}

export function judgeFlight({ goal }: Mission, { apogee, finalOrbit }: Flight): Verdict {
  switch (goal.kind) {
    case 'free':
      return 'no-goal';
    case 'height':
      if (apogee > goal.maximum) return 'overshot';
      return apogee >= goal.minimum ? 'won' : 'undershot';
    case 'circular-orbit':
      return isOrbitAtAltitude(finalOrbit, goal.altitude) ? 'won' : 'undershot';
    case 'apogee':
      return apogee >= goal.altitude * MIN_GOAL_RATIO ? 'won' : 'undershot';
    case 'escape':
      return finalOrbit.energy >= (goal.excessSpeed ** 2 / 2) * MIN_GOAL_RATIO ? 'won' : 'undershot';
  }
}
