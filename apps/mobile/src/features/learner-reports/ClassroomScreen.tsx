import { Button, Screen, StateView } from '@orbitling/ui';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateArtwork } from '../../components/StateArtwork';
import { ProfileList } from '../profiles/ProfileList';
import { LearnerRow } from './components/LearnerRow';
import { reportMessages as messages } from './learner-reports.messages';
import { useClassroom } from './useClassroom';

export function ClassroomScreen(): ReactElement {
  const model = useClassroom();
  const artwork = <StateArtwork name="grown-ups" />;
  const hasProfiles = model.profiles.length > 0;
  return (
    <Screen
      width="page"
      isScrollable={!hasProfiles}
      header={<ScreenHeader title={messages.title} />}
      footer={
        model.certificateCount > 0 && (
          <Button
            icon={PrinterIcon}
            label={messages.printAll(model.certificateCount)}
            isLoading={model.isPrinting}
            onPress={model.onPrintAll}
          />
        )
      }
    >
      {hasProfiles ? (
        <ProfileList
          profiles={model.profiles}
          header={artwork}
          renderProfile={(profile) => <LearnerRow profile={profile} onPress={() => model.onOpenReport(profile.id)} />}
        />
      ) : (
        <StateView
          artwork={artwork}
          title={messages.emptyTitle}
          description={messages.emptyText}
          action={{ label: messages.addProfile, onPress: model.onAddProfile }}
        />
      )}
    </Screen>
  );
}
