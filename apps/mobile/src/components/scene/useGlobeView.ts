import { useIsReducedMotion, type Size } from '@orbitling/ui';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useDerivedValue, withDecay, type DerivedValue } from 'react-native-reanimated';
import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import { clampValue } from '../../platform/interpolation.rules';
import type { GlobeView } from './globe-projection.rules';
import type { GlobeCamera } from './useGlobeCamera';
import { useSceneDisc } from './useSceneDisc';

const MAX_ZOOM = 4;
const MAX_LATITUDE = 85;

/** What `camera` sees in a scene of `size`, and the gesture that turns and zooms it. */
export function useGlobeView(
  size: Size,
  { latitude, longitude, zoom }: GlobeCamera,
): { view: DerivedValue<GlobeView>; gesture: ComposedGesture } {
  const { centerX, centerY, radius } = useSceneDisc(size);
  const isReducedMotion = useIsReducedMotion();
  const view = useDerivedValue(() => ({
    latitude: latitude.get(),
    longitude: longitude.get(),
    roll: 0,
    centerX,
    centerY,
    radius: radius * zoom.get(),
  }));

  function toSurfaceDegrees(points: number): number {
    'worklet';
    return points / view.get().radius / RADIANS_PER_DEGREE;
  }

  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      longitude.set(longitude.get() - toSurfaceDegrees(changeX));
      latitude.set(clampValue(latitude.get() + toSurfaceDegrees(changeY), -MAX_LATITUDE, MAX_LATITUDE));
    })
    .onEnd(({ velocityX }) => {
      if (!isReducedMotion) longitude.set(withDecay({ velocity: -toSurfaceDegrees(velocityX), deceleration: 0.994 }));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(clampValue(zoom.get() * scaleChange, 1, MAX_ZOOM)),
  );

  return { view, gesture: Gesture.Simultaneous(pan, pinch) };
}
