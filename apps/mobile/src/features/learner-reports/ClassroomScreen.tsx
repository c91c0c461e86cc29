import { Button, Screen, StateView, useLayout } from '@orbitling/ui';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateArtwork } from '../../components/StateArtwork';
import { ProfileListLayout } from '../profiles/ProfileListLayout';
import { LearnerRow } from './components/LearnerRow';
import { reportMessages as messages } from './learner-reports.messages';
import { useClassroom } from './useClassroom';

export function ClassroomScreen(): ReactElement {
  const model = useClassroom();
  const { isStacked } = useLayout();
  const artwork = <StateArtwork name="grown-ups" />;
  const header = <ScreenHeader title={messages.title} />;

  if (model.profiles.length === 0) {
    return (
      <Screen width="page" header={header}>
        <StateView
          artwork={artwork}
          title={messages.emptyTitle}
          description={messages.emptyText}
          action={{ label: messages.addProfile, onPress: model.onAddProfile }}
        />
      </Screen>
    );
  }

  return (
    <ProfileListLayout
      header={header}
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
      introduction={!isStacked && artwork}
      profiles={model.profiles}
      renderProfile={(profile) => <LearnerRow profile={profile} onPress={() => model.onOpenReport(profile.id)} />}
    />
  );
}
