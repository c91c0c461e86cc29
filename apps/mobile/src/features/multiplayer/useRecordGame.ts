import { useCallback } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useServices } from '../../platform/useServices';
import { recordActivity } from '../progress/progress.service';
import type { Activity } from '../progress/progress.types';

type GameResult = Omit<Extract<Activity, { kind: 'game' }>, 'kind'>;

/** Counts a finished match toward the achievements of any profile, active or not. A match's `id` counts once. */
export function useRecordGame(): (profileId: string, result: GameResult) => void {
  const records = useRecords();
  const { clock } = useServices();
  return useCallback(
    (profileId, result) => void recordActivity(records, profileId, { kind: 'game', ...result }, clock.getNow()),
    [clock, records],
  );
}
