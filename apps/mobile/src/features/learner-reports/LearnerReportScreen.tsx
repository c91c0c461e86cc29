import { Button, Screen } from '@orbitling/ui';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { AccuracySection } from './components/AccuracySection';
import { ActivitySection } from './components/ActivitySection';
import { CoursesSection } from './components/CoursesSection';
import { LearnerSummary } from './components/LearnerSummary';
import { PracticeSection } from './components/PracticeSection';
import { reportMessages as messages } from './learner-reports.messages';
import { useLearnerReport } from './useLearnerReport';

export function LearnerReportScreen({ route, navigation }: ScreenProps<'LearnerReport'>): ReactElement {
  const { profile, progress, activities } = useLearnerReport(route.params.profileId);
  const overview = (
    <>
      <LearnerSummary profile={profile} progress={progress} />
      <PracticeSection progress={progress} />
      <AccuracySection progress={progress} />
      <ActivitySection activities={activities} />
    </>
  );
  return (
    <Screen width="page" header={<ScreenHeader title={messages.reportTitle} />}>
      <Columns leading={overview}>
        <CoursesSection progress={progress} />
        <Button
          variant="secondary"
          icon={CertificateIcon}
          label={messages.certificates}
          onPress={() => navigation.navigate('Certificates', route.params)}
        />
      </Columns>
    </Screen>
  );
}
