import { FUEL_PERCENT, STAGES } from './design.constants';
import type { Design } from './rocket-lab.schema';
import type { Vehicle } from './simulation/simulation.types';

export function createVehicle({ stageCount, fuelPercent, payloadKg }: Design): Vehicle {
  'worklet';
  return {
    stages: STAGES.slice(-stageCount).map((stage) => ({
      ...stage,
      propellantMass: (stage.propellantMass * fuelPercent) / 100,
    })),
    payloadMass: payloadKg,
  };
}

/** `design` at every fuel level, from the lowest up. */
export function getFuelVariants(design: Design): Design[] {
  const { minimum, maximum, step } = FUEL_PERCENT;
  return Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) => ({
    ...design,
    fuelPercent: minimum + index * step,
  }));
}
