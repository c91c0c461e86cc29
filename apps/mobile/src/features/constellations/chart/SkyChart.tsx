import { radii, type Size } from '@orbitling/ui';
import { Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { GestureArea } from '../../../components/scene/GestureArea';
import { recordPicture } from '../../../components/scene/picture-recording';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { useLabelScale } from '../../../components/scene/useLabelScale';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { CONSTELLATIONS } from '../catalog.rules';
import type { Night } from '../constellations.types';
import type { TargetEntry } from '../sighting.rules';
import { getTargetScale } from './camera.rules';
import { drawChart } from './chart-drawing';
import { layOutChart } from './chart-layout.rules';
import { createChartModel } from './chart-model.rules';
import { findTappedTargetId } from './hit-test.rules';
import { useChartAssets } from './useChartAssets';
import type { ChartCamera } from './useChartCamera';

const MODEL = createChartModel(CONSTELLATIONS);

type SkyChartProps = Size & {
  description: string;
  night: Night;
  camera: ChartCamera;
  selection: TargetEntry | undefined;
  onSelect: (targetId: string | undefined) => void;
};

export function SkyChart({
  width,
  height,
  description,
  night,
  camera,
  selection,
  onSelect,
}: SkyChartProps): ReactElement {
  const { azimuth, altitude, scale, minute, gesture, moveTo } = camera;
  const labelScale = useLabelScale();
  const { assets, textWidths } = useChartAssets(labelScale);
  const topInset = useSceneTopInset();
  const selectedId = selection?.target.id;
  const scene = useMemo(
    () => ({ model: MODEL, night, width, height, topInset, labelScale, textWidths, selectedId }),
    [height, labelScale, night, selectedId, textWidths, topInset, width],
  );
  const cameraState = useDerivedValue(() => ({
    azimuth: azimuth.get(),
    altitude: altitude.get(),
    scale: scale.get(),
    minute: minute.get(),
  }));
  const picture = useDerivedValue(() => {
    const layout = layOutChart(scene, cameraState.get());
    return recordPicture((canvas) => drawChart(canvas, layout, assets, selectedId), { width, height });
  });

  const clearSize = Math.min(width, height - topInset - radii.sheet);
  useEffect(() => {
    if (selection) moveTo({ ...selection.sighting, scale: getTargetScale(selection.target, clearSize) });
  }, [clearSize, moveTo, selection]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onSelect(findTappedTargetId(layOutChart(scene, cameraState.get()), point)));

  return (
    <GestureArea gesture={Gesture.Race(gesture, tap)}>
      <SceneCanvas description={description}>
        <Picture picture={picture} />
      </SceneCanvas>
    </GestureArea>
  );
}
