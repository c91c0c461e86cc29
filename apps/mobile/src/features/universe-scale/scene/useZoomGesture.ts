import { useIsReducedMotion } from '@orbitling/ui';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoom } from '../projection.rules';

/** The scene scales by the pinch's scale to this power, so that one pinch covers about a power of ten. */
const PINCH_GAIN = 2;
const DRAG_POINTS_PER_ZOOM = 260;
const FLING_SECONDS = 0.2;
const FLING_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Zooms by a pinch, or by a one-finger drag: up or right zooms out. */
export function useZoomGesture(zoom: SharedValue<number>, onZoomStart: () => void): SimultaneousGesture {
  const isReducedMotion = useIsReducedMotion();
  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomStart))
    .onChange(({ scaleChange }) => zoom.set(clampZoom(zoom.get() - PINCH_GAIN * Math.log10(scaleChange))));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onStart(() => scheduleOnRN(onZoomStart))
    .onChange(({ changeX, changeY }) => zoom.set(clampZoom(zoom.get() + (changeX - changeY) / DRAG_POINTS_PER_ZOOM)))
    .onEnd(({ velocityX, velocityY }, isSuccessful) => {
      if (isReducedMotion || !isSuccessful) return;
      const zoomChange = ((velocityX - velocityY) * FLING_SECONDS) / DRAG_POINTS_PER_ZOOM;
      zoom.set(withTiming(clampZoom(zoom.get() + zoomChange), FLING_TIMING));
    });
  return Gesture.Simultaneous(pinch, drag);
}
