import { useRecord } from '../../platform/records/useRecords';
import { useToday } from '../../platform/useNow';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { useProgress } from '../progress/useProgress';
import { getSavedChallengeRecord } from './challenge.repository';
import { getChallengeState, type ChallengeState } from './challenge.rules';

export function useChallengeState(): ChallengeState {
  const savedChallenge = useRecord(getSavedChallengeRecord(useActiveProfile().id));
  return getChallengeState(useProgress(), savedChallenge, useToday());
}
