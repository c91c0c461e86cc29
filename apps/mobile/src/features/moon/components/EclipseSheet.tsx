import { Callout, radii, Sheet, Text } from '@orbitling/ui';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { Countdown } from '../../../components/Countdown';
import { Illustration } from '../../../components/Illustration';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import { formatObserverDateTime } from '../../observer-location/observer-time.rules';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { getEclipseAsset, getNextLunarEclipse, getNextSolarEclipse } from '../eclipses.rules';
import { moonMessages as messages } from '../moon.messages';
import type { Eclipse } from '../moon.types';

type EclipseSheetProps = { body: Eclipse['body']; now: Date; location: ObserverLocation; onClose: () => void };

export function EclipseSheet({ body, now, location, onClose }: EclipseSheetProps): ReactElement {
  const isSolar = body === 'sun';
  const eclipse = useMemo(
    () => (isSolar ? getNextSolarEclipse(now, location) : getNextLunarEclipse(now, location)),
    [isSolar, location, now],
  );
  const title = messages.eclipseTitle(eclipse);
  const dateText = formatObserverDateTime(eclipse.instant, location, 'd MMMM yyyy');
  const story = messages.eclipseStory(eclipse, location.cityName);
  const warnings = isSolar ? [messages.eyeSafetyTitle, messages.eyeSafetyText] : [];
  const readAloud = useReadAloud([title, dateText, story, ...warnings]);

  return (
    <Sheet
      title={isSolar ? messages.nextSolarEclipse : messages.nextLunarEclipse}
      closeLabel={commonMessages.close}
      onClose={onClose}
    >
      <Illustration asset={getEclipseAsset(eclipse)} aspectRatio={2} style={styles.picture} />
      <PanelHeading title={title} detail={dateText} readAloud={readAloud} />
      {isSolar && (
        <Callout
          icon={WarningCircleIcon}
          color="streak"
          title={messages.eyeSafetyTitle}
          text={messages.eyeSafetyText}
        />
      )}
      <Text color="reading">{story}</Text>
      <Countdown target={eclipse.instant} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card },
});
