import { useFeedback } from '@orbitling/ui';
import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { findAdjacentObject, getProminentSize, getRegionIndex, REGIONS } from './catalog.rules';
import { getFocusCamera } from './projection.rules';
import { INITIAL_ZOOM } from './universe-scale.constants';
import type { Camera, Region, ScaleObject, ZoomDirection } from './universe-scale.types';
import { useZoomCamera } from './useZoomCamera';
import { useZoomTour } from './useZoomTour';

export type UniverseScale = {
  zoom: SharedValue<number>;
  camera: DerivedValue<Camera>;
  /** The selected object's region, or else the zoom's, which costs one React commit at each boundary. */
  region: Region;
  selectedObject: ScaleObject | undefined;
  isTouring: boolean;
  onSelectObject: (object: ScaleObject) => void;
  onStep: (direction: ZoomDirection) => void;
  onZoomStart: () => void;
  onToggleTour: () => void;
};

export function useUniverseScale(): UniverseScale {
  const recordDiscovery = useRecordDiscovery('universe-objects');
  const playFeedback = useFeedback();
  const { zoom, camera, moveCamera, centerCamera } = useZoomCamera();
  const { isTouring, startTour, stopTour } = useZoomTour(zoom);
  const [selectedObject, setSelectedObject] = useState<ScaleObject>();
  const [zoomRegionIndex, setZoomRegionIndex] = useState(() => getRegionIndex(getProminentSize(INITIAL_ZOOM)));
  const regionIndex = selectedObject ? getRegionIndex(selectedObject.sizeMeters) : zoomRegionIndex;

  useAnimatedReaction(
    () => getRegionIndex(getProminentSize(zoom.get())),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setZoomRegionIndex, index);
    },
  );

  function clearSelection(): void {
    setSelectedObject(undefined);
    centerCamera();
  }

  function onSelectObject(object: ScaleObject): void {
    stopTour();
    setSelectedObject(object);
    moveCamera(getFocusCamera(object));
    playFeedback('select');
    recordDiscovery(object.id);
  }

  function onStep(direction: ZoomDirection): void {
    const object = findAdjacentObject(selectedObject?.sizeMeters ?? getProminentSize(zoom.get()), direction);
    if (object) onSelectObject(object);
  }

  function onZoomStart(): void {
    stopTour();
    clearSelection();
  }

  function onToggleTour(): void {
    clearSelection();
    if (isTouring) stopTour();
    else startTour();
  }

  return {
    zoom,
    camera,
    region: REGIONS[regionIndex] ?? REGIONS[0],
    selectedObject,
    isTouring,
    onSelectObject,
    onStep,
    onZoomStart,
    onToggleTour,
  };
}
