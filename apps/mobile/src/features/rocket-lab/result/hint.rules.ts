import { STAGES } from '../design.constants';
import { createVehicle, getFuelVariants } from '../design.rules';
import { getPayloadSteps, judgeFlight, planMission } from '../mission.rules';
import type { Mission, Verdict } from '../mission.types';
import type { Design } from '../rocket-lab.schema';
import { simulateFlight } from '../simulation/simulation.rules';
import { getThrustToWeightRatio, getTotalDeltaV } from '../simulation/vehicle.rules';
import type { FlightResult, Hint } from './result.types';

function getLiftableVariants(design: Design): Design[] {
  return getFuelVariants(design).filter((variant) => getThrustToWeightRatio(createVehicle(variant)) > 1);
}

function getDeltaV(design: Design): number {
  return getTotalDeltaV(createVehicle(design));
}

function suggestMoreStages(design: Design): Hint | null {
  if (design.stageCount === STAGES.length) return null;
  return { kind: 'add-stage', design: { ...design, stageCount: design.stageCount + 1 } };
}

function suggestFewerStages(design: Design): Hint | null {
  if (design.stageCount === 1) return null;
  return { kind: 'remove-stage', design: { ...design, stageCount: design.stageCount - 1 } };
}

function suggestLessFuel({ deltaVRange: [, maximum] }: Mission, design: Design): Hint | null {
  const variants = getLiftableVariants(design).filter(({ fuelPercent }) => fuelPercent < design.fuelPercent);
  const variant = variants.reverse().find((candidate) => getDeltaV(candidate) <= maximum);
  return variant ? { kind: 'less-fuel', design: variant } : null;
}

function suggestMoreFuel({ deltaVRange: [minimum] }: Mission, design: Design): Hint | null {
  const variants = getLiftableVariants(design).filter(({ fuelPercent }) => fuelPercent > design.fuelPercent);
  const variant = variants.find((candidate) => getDeltaV(candidate) >= minimum);
  return variant ? { kind: 'more-fuel', design: variant } : null;
}

function predictVerdict(mission: Mission, design: Design): Verdict {
  return judgeFlight(mission, simulateFlight(planMission(mission, design)));
}

/** One fuel step of a large rocket can jump over a height range, and then only a smaller rocket helps. */
function suggestLowerFlight(mission: Mission, design: Design): Hint | null {
  const fuelHint = suggestLessFuel(mission, design);
  if (fuelHint && predictVerdict(mission, fuelHint.design) !== 'undershot') return fuelHint;
  return suggestFewerStages(design) ?? fuelHint;
}

function suggestLessCargo(mission: Mission, design: Design): Hint | null {
  const maximumKg = mission.starPayloadsKg.at(-1) ?? Infinity;
  const payloadKg = getPayloadSteps(mission)
    .reverse()
    .find((stepKg) => stepKg < design.payloadKg && stepKg <= maximumKg);
  return payloadKg ? { kind: 'less-cargo', design: { ...design, payloadKg } } : null;
}

function suggestMoreCargo({ starPayloadsKg }: Mission, design: Design): Hint | null {
  const payloadKg = starPayloadsKg.find((requiredKg) => requiredKg > design.payloadKg);
  return payloadKg ? { kind: 'more-cargo', design: { ...design, payloadKg } } : null;
}

/** `null` when nothing is left to improve. */
export function getHint({ mission, design, flight, verdict }: FlightResult, isStagingManual: boolean): Hint | null {
  if (verdict === 'won') return suggestMoreCargo(mission, design);
  if (verdict === 'no-goal' && flight.outcome === 'escape') return null;
  if (isStagingManual && predictVerdict(mission, design) === 'won') {
    return { kind: 'staging', design };
  }
  if (verdict === 'overshot') return suggestLowerFlight(mission, design);
  const fuelHint = flight.outcome === 'too-heavy' ? suggestLessFuel(mission, design) : suggestMoreFuel(mission, design);
  return fuelHint ?? suggestMoreStages(design) ?? suggestLessCargo(mission, design);
}
