import { Callout, Skeleton, Stack, StatRow, Text, useAnnouncement } from '@orbitling/ui';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { getNearestDarkHours } from '../../observer-location/dark-hours.rules';
import { observerLocationMessages } from '../../observer-location/observer-location.messages';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import { formatObserverTime, toObserverInstant } from '../../observer-location/observer-time.rules';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { moonMessages as messages, PHASE_MESSAGES } from '../moon.messages';
import { getRiseAndSet, type RiseAndSet } from '../moon.rules';
import type { MoonDay } from '../moon.types';

const SKELETON_BLOCK_HEIGHT = 68;

type DayDetailsProps = {
  day: MoonDay;
  location: ObserverLocation;
  /** Replaces the heading during a drag, while a skeleton covers the outdated details. */
  scrubbedHeading: ReactElement | null;
};

function getMissingEventNote({ rise, set, isAlwaysUp }: RiseAndSet): string | null {
  if (rise && set) return null;
  if (rise) return messages.noSet;
  if (set) return messages.noRise;
  return isAlwaysUp ? messages.alwaysUp : messages.alwaysDown;
}

export function DayDetails({ day, location, scrubbedHeading }: DayDetailsProps): ReactElement {
  const { unitSystem } = usePreferences();
  const { title, story } = PHASE_MESSAGES[day.name];
  const summary = messages.daySummary(day);
  const advice = messages.viewing(day.viewing, location);
  const riseAndSet = useMemo(() => getRiseAndSet(day.date, location), [day.date, location]);
  const darkHours = useMemo(
    () => getNearestDarkHours(toObserverInstant(day.date, 24, location), location),
    [day.date, location],
  );
  const missingEventNote = getMissingEventNote(riseAndSet);
  const readAloud = useReadAloud([title, story, advice.title, advice.text]);
  useAnnouncement(`${title}, ${summary}`);

  function formatEvent(instant: Date | null): string {
    return instant ? formatObserverTime(instant, location) : messages.noEvent;
  }

  return (
    <>
      {scrubbedHeading ?? <PanelHeading title={title} detail={summary} readAloud={readAloud} />}
      <View>
        <Stack style={scrubbedHeading && styles.outdated}>
          <StatRow
            stats={[
              { value: formatEvent(riseAndSet.rise), label: messages.moonrise },
              { value: formatEvent(riseAndSet.set), label: messages.moonset },
              { value: formatDistance(day.distanceKm, unitSystem), label: messages.distance },
            ]}
          />
          <Callout icon={EyeIcon} color="primary" {...advice} />
          {!darkHours && (
            <Callout
              title={observerLocationMessages.noDarkSkyTitle}
              text={observerLocationMessages.noDarkSkyText(location.cityName)}
            />
          )}
          {missingEventNote !== null && <Callout text={missingEventNote} />}
          <Text color="reading">{story}</Text>
        </Stack>
        {scrubbedHeading && (
          <Stack style={StyleSheet.absoluteFill}>
            <Skeleton height={SKELETON_BLOCK_HEIGHT} />
            <Skeleton height={SKELETON_BLOCK_HEIGHT} />
          </Stack>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0 },
});
