import { durationsMs, useIsReducedMotion } from '@orbitling/ui';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { SurfacePoint } from '../../../components/scene/globe-projection.rules';
import { wrapDegrees } from '../../observer-location/sky-rotation.rules';

export type GlobeCamera = {
  latitude: SharedValue<number>;
  longitude: SharedValue<number>;
  zoom: SharedValue<number>;
  moveCamera: (target: SurfacePoint, targetZoom: number) => void;
};

export function useGlobeCamera(): GlobeCamera {
  const isReducedMotion = useIsReducedMotion();
  const latitude = useSharedValue(0);
  const longitude = useSharedValue(0);
  const zoom = useSharedValue(1);

  function moveValue(value: SharedValue<number>, target: number): void {
    value.set(isReducedMotion ? target : withTiming(target, { duration: durationsMs.emphasis }));
  }

  function moveCamera(target: SurfacePoint, targetZoom: number): void {
    const startLongitude = longitude.get();
    moveValue(longitude, startLongitude + wrapDegrees(target.longitude - startLongitude));
    moveValue(latitude, target.latitude);
    moveValue(zoom, targetZoom);
  }

  return { latitude, longitude, zoom, moveCamera };
}
