import { createStarterDesign, getMission, judgeFlight, planMission } from '../../src/features/rocket-lab/mission.rules';
import { simulateFlight } from '../../src/features/rocket-lab/simulation/simulation.rules';

/** The `FlightResult` of a mission's starter design with `designChanges`. */
export function flyMission(missionId, designChanges = {}, planChanges = {}) {
  const mission = getMission(missionId);
  const design = { ...createStarterDesign(mission), ...designChanges };
  const flight = simulateFlight({ ...planMission(mission, design), ...planChanges });
  return { mission, design, flight, verdict: judgeFlight(mission, flight) };
}
