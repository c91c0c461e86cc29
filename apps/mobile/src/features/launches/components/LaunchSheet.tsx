import { ListRow, radii, Row, Sheet, Stack, Text } from '@orbitling/ui';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { Countdown } from '../../../components/Countdown';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { RowThumbnail } from '../../../components/LessonLink';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { useNow } from '../../../platform/useNow';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatLaunchDate, hasCountdown } from '../launch-date.rules';
import { getCurrentStatus, isUpcoming } from '../launch-list.rules';
import { DESTINATION_MESSAGES, launchesMessages as messages } from '../launches.messages';
import type { Destination, Launch } from '../launches.types';
import { findRocket } from '../rockets.rules';
import { LaunchPadPicture } from './LaunchPadPicture';
import { RocketThumbnail } from './RocketThumbnail';

const DESTINATION_ASSETS: Record<Destination, string> = {
  'low-orbit': 'objects/earth',
  'polar-orbit': 'objects/earth',
  'high-orbit': 'objects/earth',
  suborbital: 'objects/earth',
  moon: 'objects/moon',
  mars: 'objects/mars',
  venus: 'objects/venus',
  asteroid: 'objects/asteroid',
  'deep-space': 'objects/sun',
};

export function LaunchSheet({ launch, onClose }: { launch: Launch; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { destination } = launch;
  const rocket = findRocket(launch.vehicleName);
  const date = formatLaunchDate(launch);
  const status = getCurrentStatus(launch, now);
  const readAloud = useReadAloud([
    messages.summary(launch),
    date,
    messages.statuses[status],
    ...(destination ? Object.values(DESTINATION_MESSAGES[destination]) : []),
  ]);

  function onOpenGallery(rocketId: string): void {
    onClose();
    navigation.navigate('RocketGallery', { rocketId });
  }

  return (
    <Sheet title={launch.mission} closeLabel={commonMessages.close} onClose={onClose}>
      <LaunchPadPicture launch={launch} style={styles.picture} />
      <Row>
        <Stack gap="x0_5" isFlexible>
          <Text variant="heading">{date}</Text>
          <Text variant="caption" color={status === 'confirmed' ? 'success' : 'muted'}>
            {messages.statuses[status]}
          </Text>
        </Stack>
        <ReadAloudButton readAloud={readAloud} />
      </Row>
      {isUpcoming(launch, now) && hasCountdown(launch) && <Countdown target={parseISO(launch.net)} />}
      <FlushListGroup>
        <ListRow
          leading={<RocketThumbnail asset={launch.vehicleImageAsset} />}
          title={launch.vehicleName}
          detail={rocket ? messages.meetRocket : messages.rocket}
          onPress={rocket && (() => onOpenGallery(rocket.id))}
        />
        {destination && (
          <ListRow
            leading={<RowThumbnail asset={DESTINATION_ASSETS[destination]} />}
            title={DESTINATION_MESSAGES[destination].name}
            detail={DESTINATION_MESSAGES[destination].detail}
          />
        )}
        <ListRow
          leading={<RowThumbnail asset="launch-scenes/site" />}
          title={launch.site || messages.unknownSite}
          detail={messages.site}
        />
      </FlushListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card },
});
