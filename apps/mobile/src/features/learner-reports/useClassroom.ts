import { useRecords, useRecordSelector } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useCertificateActions } from '../certificates/useCertificateActions';
import type { Profile } from '../profiles/profiles.schema';
import { readProfiles } from '../profiles/profiles.service';
import { readProgress } from '../progress/progress.service';
import { getCertificates } from './learner-reports.rules';

type ClassroomModel = {
  profiles: Profile[];
  certificateCount: number;
  isPrinting: boolean;
  onPrintAll: () => Promise<void>;
  onOpenReport: (profileId: string) => void;
  onAddProfile: () => void;
};

export function useClassroom(): ClassroomModel {
  const records = useRecords();
  const navigation = useAppNavigation();
  const { runningTask, onPrint } = useCertificateActions();
  const profiles = useRecordSelector(readProfiles);
  const certificates = profiles.flatMap(({ id }) => getCertificates(readProgress(records, id)));
  return {
    profiles,
    certificateCount: certificates.length,
    isPrinting: runningTask === 'print',
    onPrintAll: () => onPrint(certificates),
    onOpenReport: (profileId) => navigation.navigate('LearnerReport', { profileId }),
    onAddProfile: () => navigation.navigate('ProfileEditor'),
  };
}
