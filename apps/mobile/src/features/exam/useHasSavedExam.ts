import { useRecordSelector } from '../../platform/records/useRecords';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { readResumableExam } from './exam.service';

export function useHasSavedExam(courseId: string): boolean {
  const profileId = useActiveProfile().id;
  return useRecordSelector((records) => readResumableExam(records, profileId, courseId) !== null);
}
