import { useEffect, useEffectEvent } from 'react';
import { useGlobeCamera, type GlobeCamera } from '../../../components/scene/useGlobeCamera';
import { useFeed, type FeedState } from '../../feeds/useFeed';
import type { StationFixes } from '../spacecraft.schema';
import { STATION_FEED } from './station.client';

type Station = { feed: FeedState<StationFixes>; camera: GlobeCamera; onFindStation: () => void };

export function useStation(): Station {
  const feed = useFeed(STATION_FEED);
  const camera = useGlobeCamera();

  function onFindStation(): void {
    if (feed.payload) camera.moveCamera(feed.payload.latest, camera.zoom.get());
  }

  // Later fixes leave the camera alone, so that they never interrupt a drag.
  const onStatusChange = useEffectEvent(onFindStation);
  useEffect(() => onStatusChange(), [feed.status]);

  return { feed, camera, onFindStation };
}
