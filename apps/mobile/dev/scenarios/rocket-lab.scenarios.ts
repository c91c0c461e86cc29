import { getRocketLabRecord } from '../../src/features/rocket-lab/rocket-lab.repository';
import type { RocketLab } from '../../src/features/rocket-lab/rocket-lab.schema';
import { addLearner, type Scenario } from './learner-builder';

const ENGINEER_LAB: RocketLab = {
  paintId: 'red',
  isStagingManual: false,
  isStepByStep: false,
  designs: {
    clouds: { stageCount: 1, fuelPercent: 10, payloadKg: 100, cargoId: 'teddy' },
    balloon: { stageCount: 1, fuelPercent: 35, payloadKg: 250, cargoId: 'tycho' },
    aurora: { stageCount: 1, fuelPercent: 100, payloadKg: 8000, cargoId: 'telescope' },
    'first-orbit': { stageCount: 2, fuelPercent: 90, payloadKg: 2000, cargoId: 'satellite' },
    telescope: { stageCount: 2, fuelPercent: 60, payloadKg: 3000, cargoId: 'telescope' },
    station: { stageCount: 3, fuelPercent: 75, payloadKg: 8000, cargoId: 'tycho' },
    'moon-shot': { stageCount: 3, fuelPercent: 85, payloadKg: 2000, cargoId: 'astronaut' },
    'free-flight': { stageCount: 3, fuelPercent: 85, payloadKg: 250, cargoId: 'teddy' },
  },
  bestPayloadsKg: { clouds: 8000, balloon: 2000, 'karman-line': 1000 },
  flightCount: 9,
  bestApogee: 412_000,
  bestSpeed: 2540,
};

function createScenario(lab: RocketLab): Scenario {
  return (records, now) => {
    const { id } = addLearner(records, now, { id: 'mia', name: 'Mia' });
    records.write(getRocketLabRecord(id), lab);
  };
}

export const ROCKET_LAB_SCENARIOS: Record<string, Scenario> = {
  /** Mia has won three missions, and her saved designs lead to every outcome. */
  'rocket-engineer': createScenario(ENGINEER_LAB),
  /** The same, with manual staging and a rocket that reaches the aurora. */
  'rocket-pilot': createScenario({
    ...ENGINEER_LAB,
    paintId: 'blue',
    isStagingManual: true,
    designs: {
      ...ENGINEER_LAB.designs,
      aurora: { stageCount: 2, fuelPercent: 25, payloadKg: 8000, cargoId: 'telescope' },
    },
  }),
};
