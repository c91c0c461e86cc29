import { useEffect, useEffectEvent, useState } from 'react';
import { useGlobeCamera, type GlobeCamera } from '../../components/scene/useGlobeCamera';
import { useIsScreenActive } from '../../platform/useIsScreenActive';
import { useToday } from '../../platform/useNow';
import { useFeed, type FeedState } from '../feeds/useFeed';
import { useObserverLocation } from '../observer-location/useObserverLocation';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { getHemisphere, getOvalViewpoint } from './aurora.rules';
import { KP_FEED } from './space-weather.client';
import { MAX_KP } from './space-weather.constants';
import type { KpForecast } from './space-weather.schema';
import type { Hemisphere } from './space-weather.types';

type SpaceWeather = {
  feed: FeedState<KpForecast>;
  camera: GlobeCamera;
  hemisphere: Hemisphere;
  isPreviewingStorm: boolean;
  /** The Kp of the drawn oval. `null` draws none. */
  ovalKp: number | null;
  onChangeHemisphere: (hemisphere: Hemisphere) => void;
  onToggleStormPreview: () => void;
};

export function useSpaceWeather(): SpaceWeather {
  const feed = useFeed(KP_FEED);
  const camera = useGlobeCamera();
  const location = useObserverLocation();
  const [isPreviewingStorm, setIsPreviewingStorm] = useState(false);
  const [choice, setChoice] = useState<{ cityName: string; hemisphere: Hemisphere } | null>(null);
  const hemisphere = choice?.cityName === location.cityName ? choice.hemisphere : getHemisphere(location);

  const showOval = useEffectEvent(() => camera.moveCamera(getOvalViewpoint(hemisphere, location), 1));
  useEffect(() => showOval(), [hemisphere, location]);

  // A visit counts without data too, so that the achievement can be earned offline.
  const today = useToday();
  const isScreenActive = useIsScreenActive();
  const recordDiscovery = useRecordDiscovery('space-weather-days');
  useEffect(() => {
    if (isScreenActive) recordDiscovery(today);
  }, [isScreenActive, recordDiscovery, today]);

  return {
    feed,
    camera,
    hemisphere,
    isPreviewingStorm,
    ovalKp: isPreviewingStorm ? MAX_KP : (feed.payload?.currentKp ?? null),
    onChangeHemisphere: (nextHemisphere) => setChoice({ cityName: location.cityName, hemisphere: nextHemisphere }),
    onToggleStormPreview: () => setIsPreviewingStorm(!isPreviewingStorm),
  };
}
