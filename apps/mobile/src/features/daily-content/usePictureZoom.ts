import { durationsMs, useIsReducedMotion } from '@orbitling/ui';
import { useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED_ZOOM, type Zoom } from './picture-zoom.rules';

export type PictureZoom = {
  zoom: SharedValue<Zoom>;
  isZoomed: boolean;
  /** A worklet, so that both a gesture and a button can call it. */
  animateZoom: (target: Zoom) => void;
};

export function usePictureZoom(): PictureZoom {
  const duration = useIsReducedMotion() ? 0 : durationsMs.transition;
  const zoom = useSharedValue(FITTED_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== Boolean(wasZoomed)) scheduleOnRN(setIsZoomed, isZoomedNow);
    },
  );

  function animateZoom(target: Zoom): void {
    'worklet';
    zoom.set(withTiming(target, { duration }));
  }

  return { zoom, isZoomed, animateZoom };
}
