import { Chip, Row, useLayout } from '@orbitling/ui';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { SceneScreen } from '../../../components/scene/SceneScreen';
import { FeedRefreshButton } from '../../feeds/FeedRefreshButton';
import { FeedRefreshControl } from '../../feeds/FeedRefreshControl';
import { FeedSkeleton } from '../../feeds/FeedSkeleton';
import { FeedStatus } from '../../feeds/FeedStatus';
import { FeedUnavailable } from '../../feeds/FeedUnavailable';
import { stationMessages as messages } from './station.messages';
import { StationDetails } from './StationDetails';
import { StationScene } from './StationScene';
import { useStation } from './useStation';

export function StationTracker({ actions }: { actions: ReactNode }): ReactElement {
  const { feed, camera, onFindStation } = useStation();
  const { isStacked } = useLayout();
  const isLive = feed.status === 'live';
  const controls = feed.payload && (
    <Row gap="x2" justify="space-between" style={styles.controls}>
      <Chip icon={isStacked ? undefined : MapPinIcon} label={messages.findStation} onPress={onFindStation} />
      <FeedRefreshButton feed={feed} />
    </Row>
  );

  return (
    <SceneScreen
      renderScene={(size) => <StationScene size={size} camera={camera} fixes={feed.payload} isLive={isLive} />}
      actions={actions}
      controls={controls}
      panelHeightFraction={0.38}
      refreshControl={<FeedRefreshControl feed={feed} />}
    >
      {feed.status === 'loading' && <FeedSkeleton blockHeights={[48, 26, 68, 68]} />}
      {feed.status === 'unavailable' && <FeedUnavailable hasArtwork={false} onRetry={feed.onRefresh} />}
      {feed.payload && <StationDetails fix={feed.payload.latest} isLive={isLive} status={<FeedStatus feed={feed} />} />}
      <FlushListGroup>
        <LessonLink lessonId="space-stations" />
        <LessonLink lessonId="satellites" />
      </FlushListGroup>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
});
