import { Pill, Stack, Text, useLayout, type Size } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlushListGroup } from '../../components/FlushListGroup';
import { LessonLink } from '../../components/LessonLink';
import { Mascot, type MascotPose } from '../../components/Mascot';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { FeedRefreshButton } from '../feeds/FeedRefreshButton';
import { FeedRefreshControl } from '../feeds/FeedRefreshControl';
import { FeedSkeleton } from '../feeds/FeedSkeleton';
import { FeedUnavailable } from '../feeds/FeedUnavailable';
import { useFeed, type FeedState } from '../feeds/useFeed';
import { ASTEROIDS_FEED } from './asteroids.client';
import { asteroidsMessages as messages } from './asteroids.messages';
import { ApproachList } from './components/ApproachList';
import { AsteroidSheet } from './components/AsteroidSheet';
import { DistanceDiagram } from './components/DistanceDiagram';

/** Tycho appears in the diagram whenever it has no asteroids. */
const MASCOT_POSES: Record<FeedState<unknown>['status'], MascotPose> = {
  loading: 'think',
  unavailable: 'puzzled',
  live: 'sleep',
  cached: 'sleep',
};

export function AsteroidsScreen(): ReactElement {
  const feed = useFeed(ASTEROIDS_FEED);
  const { isLargeText } = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const approaches = feed.payload ?? [];
  const selectedApproach = approaches.find(({ id }) => id === selectedId);

  function renderScene(size: Size): ReactElement {
    return (
      <>
        <DistanceDiagram size={size} approaches={approaches} selectedId={selectedId} onSelect={setSelectedId} />
        {approaches.length === 0 && (
          <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
            <Mascot pose={MASCOT_POSES[feed.status]} size={size.height / 3} />
          </Stack>
        )}
      </>
    );
  }

  const actions = (
    <>
      {!isLargeText && <Pill size="small" text={messages.scaleNote} />}
      <FeedRefreshButton feed={feed} />
    </>
  );

  return (
    <>
      <SceneScreen
        renderScene={renderScene}
        actions={actions}
        panelHeightFraction={0.44}
        refreshControl={<FeedRefreshControl feed={feed} />}
      >
        {feed.status === 'loading' && <FeedSkeleton blockHeights={[96, 72, 72]} />}
        {feed.status === 'unavailable' && <FeedUnavailable hasArtwork={false} onRetry={feed.onRefresh} />}
        {feed.fetchedAt !== null && (
          <ApproachList
            approaches={approaches}
            status={feed.status}
            fetchedAt={feed.fetchedAt}
            onSelect={setSelectedId}
          />
        )}
        <FlushListGroup>
          <LessonLink lessonId="asteroids" />
        </FlushListGroup>
        <Text variant="caption" color="muted" align="center">
          {isLargeText ? messages.creditWithScaleNote : messages.credit}
        </Text>
      </SceneScreen>
      {selectedApproach && <AsteroidSheet approach={selectedApproach} onClose={() => setSelectedId(null)} />}
    </>
  );
}
