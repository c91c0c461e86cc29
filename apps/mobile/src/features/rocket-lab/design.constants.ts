import type { Stage } from './simulation/simulation.types';

/** Imaginary stages with full tanks, largest first. A rocket with fewer than three leaves out the largest. */
export const STAGES: readonly Stage[] = [
  {
    dryMass: 32_000,
    propellantMass: 450_000,
    seaLevelThrust: 6_000_000,
    vacuumThrust: 6_600_000,
    vacuumSpecificImpulse: 310,
    diameter: 4.5,
  },
  {
    dryMass: 7000,
    propellantMass: 100_000,
    seaLevelThrust: 1_550_000,
    vacuumThrust: 1_750_000,
    vacuumSpecificImpulse: 330,
    diameter: 3,
  },
  {
    dryMass: 3500,
    propellantMass: 16_000,
    seaLevelThrust: 220_000,
    vacuumThrust: 280_000,
    vacuumSpecificImpulse: 350,
    diameter: 2.4,
  },
];

export const FUEL_PERCENT = { minimum: 5, maximum: 100, step: 5 };

export const PAYLOAD_STEPS_KG = [
  100, 250, 500, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000, 6000, 8000, 10_000, 12_000, 15_000, 20_000, 30_000,
];

export const PAINT_IDS = ['red', 'orange', 'green', 'blue', 'violet', 'pink'] as const;
export const CARGO_IDS = ['teddy', 'astronaut', 'satellite', 'telescope', 'rover', 'tycho'] as const;

export const PAINT_COLORS = {
  red: '#FF5A5F',
  orange: '#FF9A2E',
  green: '#22C58B',
  blue: '#3B8BF5',
  violet: '#8559F5',
  pink: '#FF6FC0',
};

export const CARGO_ASSETS = {
  teddy: 'rocket-lab/cargo-teddy',
  astronaut: 'rocket-lab/cargo-astronaut',
  satellite: 'spacecraft/satellite',
  telescope: 'spacecraft/hubble',
  rover: 'rocket-lab/cargo-rover',
  tycho: 'rocket-lab/cargo-tycho',
};

/** m/s. No design has more. */
export const MAX_DELTA_V = 16_000;
