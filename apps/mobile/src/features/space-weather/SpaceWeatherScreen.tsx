import { Chip, Row, useLayout } from '@orbitling/ui';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlushListGroup } from '../../components/FlushListGroup';
import { LessonLink } from '../../components/LessonLink';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { SceneSwitch } from '../../components/scene/SceneSwitch';
import { FeedRefreshButton } from '../feeds/FeedRefreshButton';
import { FeedRefreshControl } from '../feeds/FeedRefreshControl';
import { FeedSkeleton } from '../feeds/FeedSkeleton';
import { FeedStatus } from '../feeds/FeedStatus';
import { FeedUnavailable } from '../feeds/FeedUnavailable';
import { AuroraScene } from './components/AuroraScene';
import { WeatherReport } from './components/WeatherReport';
import { spaceWeatherMessages as messages } from './space-weather.messages';
import { useSpaceWeather } from './useSpaceWeather';

const HEMISPHERE_OPTIONS = [
  { value: 'north', label: messages.hemispheres.north },
  { value: 'south', label: messages.hemispheres.south },
] as const;

export function SpaceWeatherScreen(): ReactElement {
  const { isWide, isStacked } = useLayout();
  const { feed, camera, hemisphere, isPreviewingStorm, ovalKp, onChangeHemisphere, onToggleStormPreview } =
    useSpaceWeather();

  return (
    <SceneScreen
      renderScene={(size) => (
        <AuroraScene size={size} camera={camera} hemisphere={hemisphere} kp={ovalKp} isPreview={isPreviewingStorm} />
      )}
      actions={
        <SceneSwitch
          label={messages.hemisphereChoice}
          options={HEMISPHERE_OPTIONS}
          value={hemisphere}
          onChange={onChangeHemisphere}
        />
      }
      controls={
        <Row gap="x2" justify="space-between" style={styles.controls}>
          <Chip
            icon={isStacked ? undefined : LightningIcon}
            label={messages.previewStorm}
            isSelected={isPreviewingStorm}
            onPress={onToggleStormPreview}
          />
          <FeedRefreshButton feed={feed} />
        </Row>
      }
      panelHeightFraction={isWide ? 0.44 : 0.41}
      refreshControl={<FeedRefreshControl feed={feed} />}
    >
      {feed.status === 'loading' && <FeedSkeleton blockHeights={[96, 48, 96]} />}
      {feed.status === 'unavailable' && <FeedUnavailable hasArtwork={false} onRetry={feed.onRefresh} />}
      {feed.payload && <WeatherReport forecast={feed.payload} status={<FeedStatus feed={feed} />} />}
      <FlushListGroup>
        <LessonLink lessonId="solar-storms" />
        <LessonLink lessonId="auroras" />
      </FlushListGroup>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
});
