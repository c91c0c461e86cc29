import { Button, IconButton, SectionTitle, Text } from '@orbitling/ui';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useState, type ReactElement } from 'react';
import { FlushListGroup } from '../../components/FlushListGroup';
import { LessonLink } from '../../components/LessonLink';
import { PanelColumns } from '../../components/scene/PanelColumns';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { StepScrubber } from '../../components/scene/StepScrubber';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { ObserverLocationChip } from '../observer-location/ObserverLocationChip';
import { CalendarSheet } from './components/CalendarSheet';
import { DayDetails } from './components/DayDetails';
import { EclipseSheet } from './components/EclipseSheet';
import { MoonScene } from './components/MoonScene';
import { ScrubbedHeading } from './components/ScrubbedHeading';
import { UpcomingEvents } from './components/UpcomingEvents';
import { moonMessages as messages } from './moon.messages';
import type { Eclipse } from './moon.types';
import { useMoon } from './useMoon';

export function MoonScreen(): ReactElement {
  const navigation = useAppNavigation();
  const moon = useMoon();
  const { now, today, location, days, scrubbedIndex, settledDay, onChooseDate } = moon;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [eclipsedBody, setEclipsedBody] = useState<Eclipse['body'] | null>(null);

  function openMap(): void {
    navigation.navigate('MoonMap');
  }

  const actions = (
    <>
      {settledDay.date !== today && (
        <IconButton icon={ArrowCounterClockwiseIcon} label={messages.backToToday} onPress={() => onChooseDate(today)} />
      )}
      <ObserverLocationChip />
    </>
  );
  const scrubber = (
    <StepScrubber
      label={messages.daySlider}
      stepLabels={days.map(({ date }) => messages.dayLabel(date, today))}
      index={scrubbedIndex}
      settledIndex={moon.settledIndex}
      onSlideStart={moon.onScrubStart}
      onSlideEnd={moon.onScrubEnd}
      leading={<IconButton icon={CalendarDotsIcon} label={messages.calendar} onPress={() => setIsCalendarOpen(true)} />}
    />
  );

  return (
    <>
      <SceneScreen
        renderScene={(size) => (
          <MoonScene
            size={size}
            days={days}
            dayIndex={scrubbedIndex}
            description={messages.scene(settledDay, location.cityName)}
            onPressMoon={openMap}
          />
        )}
        actions={actions}
        controls={scrubber}
        isPanelExpandable
        panelHeightFraction={0.43}
        panelFooter={<Button label={messages.exploreSurface} icon={MagnifyingGlassPlusIcon} onPress={openMap} />}
      >
        <PanelColumns
          leading={
            <DayDetails
              day={settledDay}
              location={location}
              scrubbedHeading={moon.isScrubbing ? <ScrubbedHeading days={days} dayIndex={scrubbedIndex} /> : null}
            />
          }
        >
          <UpcomingEvents now={now} location={location} onChooseDate={onChooseDate} onOpenEclipse={setEclipsedBody} />
          <SectionTitle>{messages.learnMore}</SectionTitle>
          <FlushListGroup>
            <LessonLink lessonId="meet-the-moon" />
            <LessonLink lessonId="phases-and-eclipses" />
          </FlushListGroup>
          <Text variant="caption" color="muted">
            {messages.credit(location.cityName)}
          </Text>
        </PanelColumns>
      </SceneScreen>
      {isCalendarOpen && (
        <CalendarSheet
          today={today}
          selectedDate={settledDay.date}
          location={location}
          onChooseDate={onChooseDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {eclipsedBody && (
        <EclipseSheet body={eclipsedBody} now={now} location={location} onClose={() => setEclipsedBody(null)} />
      )}
    </>
  );
}
