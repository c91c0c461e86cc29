import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from '../profiles/profile-key.rules';
import { rocketLabSchema, type RocketLab } from './rocket-lab.schema';

const INITIAL_ROCKET_LAB: RocketLab = {
  paintId: 'red',
  isStagingManual: false,
  isStepByStep: false,
  designs: {},
  bestPayloadsKg: {},
  flightCount: 0,
  bestApogee: 0,
  bestSpeed: 0,
};

export function getRocketLabRecord(profileId: string): RecordDefinition<RocketLab> {
  return { key: getProfileKey(profileId, 'rocket-lab'), schema: rocketLabSchema, initialValue: INITIAL_ROCKET_LAB };
}
