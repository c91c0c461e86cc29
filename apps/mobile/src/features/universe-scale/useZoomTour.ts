import { useCallback, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneFrame } from '../../components/scene/useSceneFrame';
import { clampZoom } from './projection.rules';
import { MAXIMUM_ZOOM, MINIMUM_ZOOM } from './universe-scale.constants';
import type { ZoomDirection } from './universe-scale.types';

const ZOOM_PER_SECOND = 0.3;

type ZoomTour = { isTouring: boolean; startTour: () => void; stopTour: () => void };

/** Zooms steadily to one end of the range. A tour that starts near an end leads away from it. */
export function useZoomTour(zoom: SharedValue<number>): ZoomTour {
  const [isTouring, setIsTouring] = useState(false);
  const direction = useSharedValue<ZoomDirection>(1);
  // The frame callback outlives `stopTour` until React commits, and its write would cancel a camera animation.
  const isStopped = useSharedValue(true);

  const advanceTour = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      if (isStopped.get()) return;
      const nextZoom = zoom.get() + direction.get() * ZOOM_PER_SECOND * elapsedSeconds;
      zoom.set(clampZoom(nextZoom));
      if (nextZoom !== clampZoom(nextZoom)) scheduleOnRN(setIsTouring, false);
    },
    [direction, isStopped, zoom],
  );
  useSceneFrame(advanceTour, isTouring);

  function startTour(): void {
    if (zoom.get() > MAXIMUM_ZOOM - 1) direction.set(-1);
    if (zoom.get() < MINIMUM_ZOOM + 1) direction.set(1);
    isStopped.set(false);
    setIsTouring(true);
  }

  function stopTour(): void {
    isStopped.set(true);
    setIsTouring(false);
  }

  return { isTouring, startTour, stopTour };
}
