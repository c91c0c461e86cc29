import { Card, ListGroup, ListRow, Stack, Text, useLayout } from '@orbitling/ui';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Countdown } from '../../../components/Countdown';
import { LessonLink } from '../../../components/LessonLink';
import { useHasColumns } from '../../../components/useHasColumns';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { formatLaunchDate, hasCountdown } from '../launch-date.rules';
import { galleryMessages, launchesMessages as messages } from '../launches.messages';
import type { Launch } from '../launches.types';
import { ROCKETS } from '../rockets.rules';
import { GalleryCard } from './GalleryCard';
import { LaunchPadPicture } from './LaunchPadPicture';
import { RocketThumbnail } from './RocketThumbnail';

type LaunchHighlightsProps = { nextLaunch: Launch | undefined; onOpen: (launchId: string) => void };

/** The next launch, and the links to the rocket gallery and the lesson. */
export function LaunchHighlights({ nextLaunch, onOpen }: LaunchHighlightsProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLandscape } = useLayout();
  const hasRoomForGalleryCard = useHasColumns() && (!isLandscape || !nextLaunch);
  const openGallery = (): void => navigation.navigate('RocketGallery');
  return (
    <Stack>
      {nextLaunch && (
        <Card media={<LaunchPadPicture launch={nextLaunch} />} onPress={() => onOpen(nextLaunch.id)}>
          <Stack gap="x0_5">
            <Text variant="captionStrong" color="primary">
              {messages.nextLaunch}
            </Text>
            <Text variant="title">{nextLaunch.mission}</Text>
            <Text variant="caption" color="muted">
              {`${nextLaunch.vehicleName} · ${formatLaunchDate(nextLaunch)}`}
            </Text>
          </Stack>
          {hasCountdown(nextLaunch) && <Countdown target={parseISO(nextLaunch.net)} />}
        </Card>
      )}
      {hasRoomForGalleryCard && <GalleryCard onPress={openGallery} />}
      <ListGroup>
        {!hasRoomForGalleryCard && (
          <ListRow
            leading={<RocketThumbnail asset="rockets/space-shuttle" />}
            title={galleryMessages.title}
            detail={galleryMessages.invitation(ROCKETS.length)}
            onPress={openGallery}
          />
        )}
        <LessonLink lessonId="todays-rockets" />
      </ListGroup>
    </Stack>
  );
}
