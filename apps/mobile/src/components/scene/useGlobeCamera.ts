import { durationsMs } from '@orbitling/ui';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { unwrapDegrees } from '../../platform/angle.rules';
import type { SurfacePoint } from './globe-projection.rules';
import { useAnimateValue } from './useAnimateValue';

const CAMERA_TIMING = { duration: durationsMs.emphasis };

export type GlobeCamera = {
  latitude: SharedValue<number>;
  longitude: SharedValue<number>;
  zoom: SharedValue<number>;
  moveCamera: (target: SurfacePoint, targetZoom: number) => void;
};

export function useGlobeCamera(): GlobeCamera {
  const animateValue = useAnimateValue();
  const latitude = useSharedValue(0);
  const longitude = useSharedValue(0);
  const zoom = useSharedValue(1);

  function moveCamera(target: SurfacePoint, targetZoom: number): void {
    animateValue(longitude, unwrapDegrees(target.longitude, longitude.get()), CAMERA_TIMING);
    animateValue(latitude, target.latitude, CAMERA_TIMING);
    animateValue(zoom, targetZoom, CAMERA_TIMING);
  }

  return { latitude, longitude, zoom, moveCamera };
}
