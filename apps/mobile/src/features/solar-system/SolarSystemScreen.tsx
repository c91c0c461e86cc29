import { Button, Chip, IconButton, Stack, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { useHasColumns } from '../../components/useHasColumns';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { BodyDetails } from './components/BodyDetails';
import { BodyListSheet } from './components/BodyListSheet';
import { BodyPicker } from './components/BodyPicker';
import { DateReadout } from './components/DateReadout';
import { MapControls } from './components/MapControls';
import { ScaleNote } from './components/ScaleNote';
import { TimelineBar } from './components/TimelineBar';
import { SolarSystemScene } from './scene/SolarSystemScene';
import { solarSystemMessages as messages } from './solar-system.messages';
import { useSolarSystem } from './useSolarSystem';

const DETAILS_HEIGHT_FRACTIONS = { oneColumn: 0.47, twoColumns: 0.34 };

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
  // Enlarged, the scale's chip and note would cover the map, and the date would leave the slider no room.
  const isScaleInPanel = useLayout().isStacked;
  const detailsHeightFraction = DETAILS_HEIGHT_FRACTIONS[useHasColumns() ? 'twoColumns' : 'oneColumn'];
  const [isListOpen, setIsListOpen] = useState(false);
  const scaleNote = isTrueScale ? messages.trueScaleNote : messages.schematicNote;
  useAnnouncement(scaleNote);

  function openList(): void {
    timeline.onPause();
    setIsListOpen(true);
  }

  const listButton = <IconButton icon={ListBulletsIcon} label={commonMessages.showList} onPress={openList} />;
  const dateReadout = <DateReadout day={timeline.day} />;
  const scaleChip = (
    <Chip icon={RulerIcon} label={messages.trueScale} isSelected={isTrueScale} onPress={onToggleScale} />
  );
  const actions = isScaleInPanel ? (
    dateReadout
  ) : (
    <>
      {scaleChip}
      {listButton}
    </>
  );
  const mapControls = (
    <>
      <MapControls timeline={timeline} onZoom={camera.multiplyZoom} />
      {isScaleInPanel && (
        <Stack gap="x1">
          {scaleChip}
          <Text variant="caption" color="muted">
            {scaleNote}
          </Text>
        </Stack>
      )}
    </>
  );

  return (
    <>
      <SceneScreen
        renderScene={(size) => (
          <>
            <SolarSystemScene size={size} model={model} camera={camera} onSelectBody={onSelectBody} />
            {!isScaleInPanel && <ScaleNote note={scaleNote} />}
          </>
        )}
        actions={actions}
        controls={<TimelineBar timeline={timeline} trailing={isScaleInPanel ? listButton : dateReadout} />}
        isPanelExpandable={Boolean(selectedBody)}
        panelHeightFraction={selectedBody && detailsHeightFraction}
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
