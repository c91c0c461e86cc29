import type { RecordStore } from '../../platform/records/record.store';
import { getProgressRecord } from '../progress/progress.repository';
import { readProgress } from '../progress/progress.service';
import { dequeueReward } from './reward-queue.rules';

export function markRewardSeen(records: RecordStore, profileId: string, rewardId: string): void {
  records.write(getProgressRecord(profileId), dequeueReward(readProgress(records, profileId), rewardId));
}
