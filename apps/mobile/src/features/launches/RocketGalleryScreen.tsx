import { Button, Pill, StatRow, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../components/FlushListGroup';
import { LessonLink } from '../../components/LessonLink';
import { PanelColumns } from '../../components/scene/PanelColumns';
import { PanelHeading } from '../../components/scene/PanelHeading';
import { SceneScreen } from '../../components/scene/SceneScreen';
import type { ScreenProps } from '../../platform/navigation.types';
import { SCHOOL_BUS } from '../asteroids/size-references.constants';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { formatLength } from '../settings/units.rules';
import { usePreferences } from '../settings/usePreferences';
import { RocketLineup } from './components/RocketLineup';
import { galleryMessages as messages } from './launches.messages';
import { useRocketGallery } from './useRocketGallery';

export function RocketGalleryScreen({ navigation, route }: ScreenProps<'RocketGallery'>): ReactElement {
  const { rocket, launchCount, onSelect } = useRocketGallery(route.params?.rocketId);
  const { isWide, isLargeText } = useLayout();
  const height = formatLength(rocket.heightMeters, usePreferences().unitSystem);
  const readAloud = useReadAloud([rocket.name, rocket.story]);
  useAnnouncement(messages.announcement(rocket.name, height));

  return (
    <SceneScreen
      renderScene={(size) => <RocketLineup size={size} selectedId={rocket.id} onSelect={onSelect} />}
      actions={!isLargeText && <Pill size="small" text={messages.scaleNote} />}
      panelKey={rocket.id}
      panelHeightFraction={isWide && !isLargeText ? 0.26 : 0.44}
    >
      <PanelColumns
        leading={
          <>
            <PanelHeading title={rocket.name} detail={rocket.origin} readAloud={readAloud} />
            <StatRow
              stats={[
                { value: height, label: messages.height },
                { value: messages.busCount(rocket.heightMeters / SCHOOL_BUS.sizeMeters), label: messages.busLabel },
              ]}
            />
          </>
        }
      >
        <Text color="reading">{rocket.story}</Text>
        {launchCount > 0 && (
          <Button
            label={messages.showLaunches(launchCount)}
            onPress={() => navigation.popTo('Launches', { rocketId: rocket.id })}
          />
        )}
        <FlushListGroup>
          <LessonLink lessonId={rocket.lessonId} />
        </FlushListGroup>
      </PanelColumns>
      {isLargeText && (
        <Text variant="caption" color="muted" align="center">
          {messages.scaleNote}
        </Text>
      )}
    </SceneScreen>
  );
}
