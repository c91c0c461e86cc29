import { useDerivedValue, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { useAnimateValue } from '../../components/scene/useAnimateValue';
import { INITIAL_ZOOM } from './universe-scale.constants';
import type { Camera } from './universe-scale.types';

const MOVE_DURATION_MS = { minimum: 500, perZoom: 160, maximum: 2600 };

type ZoomCamera = {
  zoom: SharedValue<number>;
  camera: DerivedValue<Camera>;
  moveCamera: (target: Camera) => void;
  /** Returns to the point that the zoom converges on. */
  centerCamera: () => void;
};

export function useZoomCamera(): ZoomCamera {
  const animateValue = useAnimateValue();
  const zoom = useSharedValue(INITIAL_ZOOM);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const camera = useDerivedValue(() => ({ zoom: zoom.get(), offsetX: offsetX.get(), offsetY: offsetY.get() }));

  function moveCamera(target: Camera): void {
    const { minimum, perZoom, maximum } = MOVE_DURATION_MS;
    const duration = Math.min(minimum + perZoom * Math.abs(target.zoom - zoom.get()), maximum);
    animateValue(zoom, target.zoom, { duration });
    animateValue(offsetX, target.offsetX, { duration });
    animateValue(offsetY, target.offsetY, { duration });
  }

  function centerCamera(): void {
    animateValue(offsetX, 0, { duration: MOVE_DURATION_MS.minimum });
    animateValue(offsetY, 0, { duration: MOVE_DURATION_MS.minimum });
  }

  return { zoom, camera, moveCamera, centerCamera };
}
