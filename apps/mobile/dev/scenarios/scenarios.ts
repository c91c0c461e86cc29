import type { KeyValueStorage } from '../../src/platform/key-value-storage.types';
import { RecordStore } from '../../src/platform/records/record.store';
import { createMemoryStorage } from '../key-value-storage.fake';
import { FEEDS_SCENARIOS } from './feeds.scenarios';
import type { Scenario } from './learner-builder';
import { LEARNING_SCENARIOS } from './learning.scenarios';
import { REWARDS_SCENARIOS } from './rewards.scenarios';
import { ROCKET_LAB_SCENARIOS } from './rocket-lab.scenarios';
import { SURFACE_WALK_SCENARIOS } from './surface-walk.scenarios';

export const SCENARIOS: Record<string, Scenario> = {
  ...LEARNING_SCENARIOS,
  ...REWARDS_SCENARIOS,
  ...FEEDS_SCENARIOS,
  ...ROCKET_LAB_SCENARIOS,
  ...SURFACE_WALK_SCENARIOS,
};

/** Replaces everything in `storage` with the scenario's records. */
export function seedScenario(name: string, storage: KeyValueStorage, now: Date): void {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`);
  const seededStorage = createMemoryStorage();
  scenario(new RecordStore(seededStorage), now);
  for (const key of storage.getKeys()) storage.removeKey(key);
  for (const key of seededStorage.getKeys()) storage.setString(key, seededStorage.getString(key) ?? '');
}
