import { useRecord, useRecords } from '../../platform/records/useRecords';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { createStarterDesign } from './mission.rules';
import type { Mission } from './mission.types';
import { applyFlightResult } from './records.rules';
import type { FlightResult } from './result/result.types';
import { getRocketLabRecord } from './rocket-lab.repository';
import type { Design, RocketLab, RocketLabOptions } from './rocket-lab.schema';

type RocketLabModel = {
  lab: RocketLab;
  getDesign: (mission: Mission) => Design;
  saveDesign: (mission: Mission, design: Design) => void;
  saveOptions: (changes: Partial<RocketLabOptions>) => void;
  saveResult: (result: FlightResult) => void;
};

/** The active profile's designs, options and records. */
export function useRocketLab(): RocketLabModel {
  const records = useRecords();
  const record = getRocketLabRecord(useActiveProfile().id);
  const lab = useRecord(record);
  const recordDiscovery = useRecordDiscovery('rocket-missions');

  function updateLab(getNextLab: (current: RocketLab) => RocketLab): void {
    records.write(record, getNextLab(records.read(record)));
  }

  return {
    lab,
    getDesign: (mission) => lab.designs[mission.id] ?? createStarterDesign(mission),
    saveDesign: ({ id }, design) =>
      updateLab((current) => ({ ...current, designs: { ...current.designs, [id]: design } })),
    saveOptions: (changes) => updateLab((current) => ({ ...current, ...changes })),
    saveResult: (result) => {
      updateLab((current) => applyFlightResult(current, result));
      if (result.verdict === 'won') recordDiscovery(result.mission.id);
    },
  };
}
