import { Button, Chip, IconButton, useLayout } from '@orbitling/ui';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { BodyDetails } from './components/BodyDetails';
import { BodyListSheet } from './components/BodyListSheet';
import { BodyPicker } from './components/BodyPicker';
import { MapControls } from './components/MapControls';
import { ScaleNote } from './components/ScaleNote';
import { TimelineBar } from './components/TimelineBar';
import { SolarSystemScene } from './scene/SolarSystemScene';
import { solarSystemMessages as messages } from './solar-system.messages';
import { useSolarSystem } from './useSolarSystem';

const DETAILS_HEIGHT_FRACTION = 0.47;

export function SolarSystemScreen(): ReactElement {
  const {
    model,
    timeline,
    camera,
    selectedBody,
    visitedIds,
    isTrueScale,
    onSelectBody,
    onClearSelection,
    onToggleScale,
  } = useSolarSystem();
  const navigation = useAppNavigation();
  const { isLargeText } = useLayout();
  const [isListOpen, setIsListOpen] = useState(false);
  const mapControls = <MapControls timeline={timeline} onZoom={camera.multiplyZoom} />;

  function openList(): void {
    timeline.onPause();
    setIsListOpen(true);
  }

  return (
    <>
      <SceneScreen
        renderScene={(size) => (
          <>
            <SolarSystemScene size={size} model={model} camera={camera} onSelectBody={onSelectBody} />
            <ScaleNote isTrueScale={isTrueScale} />
          </>
        )}
        actions={
          <>
            <Chip
              icon={isLargeText ? undefined : RulerIcon}
              label={messages.trueScale}
              isSelected={isTrueScale}
              onPress={onToggleScale}
            />
            <IconButton icon={ListBulletsIcon} label={commonMessages.showList} onPress={openList} />
          </>
        }
        controls={<TimelineBar timeline={timeline} />}
        isPanelExpandable
        panelHeightFraction={selectedBody && DETAILS_HEIGHT_FRACTION}
        panelKey={selectedBody?.id}
        panelFooter={
          selectedBody && (
            <Button
              icon={BookOpenIcon}
              label={messages.readAbout(selectedBody.lessonTopic ?? selectedBody.name)}
              onPress={() => navigation.navigate('Lesson', { lessonId: selectedBody.lessonId })}
            />
          )
        }
      >
        {selectedBody ? (
          <BodyDetails
            body={selectedBody}
            ephemeris={model.ephemeris}
            timeline={timeline}
            controls={mapControls}
            onClose={onClearSelection}
          />
        ) : (
          <BodyPicker visitedIds={visitedIds} controls={mapControls} onSelectBody={onSelectBody} />
        )}
      </SceneScreen>
      {isListOpen && (
        <BodyListSheet
          ephemeris={model.ephemeris}
          day={timeline.settledDay}
          visitedIds={visitedIds}
          onSelectBody={onSelectBody}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
