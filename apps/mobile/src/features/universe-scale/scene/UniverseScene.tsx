import { fontSources, radii, sizes, type Size } from '@orbitling/ui';
import { Picture, useFont } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { GestureArea } from '../../../components/scene/GestureArea';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { StatusBarScrim } from '../../../components/scene/StatusBarScrim';
import { useLabelScale } from '../../../components/scene/useLabelScale';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { usePreferences } from '../../settings/usePreferences';
import { OBJECTS } from '../catalog.rules';
import { findTappedObject, projectObjects } from '../projection.rules';
import { getRulerLabels } from '../size-text.rules';
import { universeScaleMessages as messages } from '../universe-scale.messages';
import type { Viewport } from '../universe-scale.types';
import type { UniverseScale } from '../useUniverseScale';
import { BASE_FONT_SIZE } from './annotation-drawing';
import { DaylightBackdrop } from './DaylightBackdrop';
import { recordFrame } from './drawing-context';
import { drawObjects } from './object-drawing';
import { RegionBackdrop } from './RegionBackdrop';
import { drawRings, drawRuler } from './ruler-drawing';
import { useNearbyImages } from './useNearbyImages';
import { useZoomGesture } from './useZoomGesture';

function getViewport(width: number, height: number, topInset: number): Viewport {
  const clearHeight = height - topInset - radii.sheet;
  return {
    topInset,
    width,
    height,
    center: { x: width / 2, y: topInset + clearHeight / 2 },
    focusSize: Math.min(width, clearHeight),
  };
}

export function UniverseScene({ width, height, model }: Size & { model: UniverseScale }): ReactElement {
  const { zoom, camera, region, selectedObject, onSelectObject, onZoomStart } = model;
  const { unitSystem } = usePreferences();
  const topInset = useSceneTopInset();
  const font = useFont(fontSources.Lexend_600SemiBold, BASE_FONT_SIZE);
  const labelScale = useLabelScale();
  const images = useNearbyImages(zoom);
  const viewport = useMemo(() => getViewport(width, height, topInset), [height, topInset, width]);
  const rulerLabels = useMemo(() => getRulerLabels(unitSystem), [unitSystem]);
  const selectedId = selectedObject?.id;

  const objectsPicture = useDerivedValue(() =>
    recordFrame({ font, labelScale, viewport }, camera.get(), (context) => {
      drawRings(context);
      drawObjects(context, projectObjects(OBJECTS, context.camera, viewport), images.get(), selectedId);
    }),
  );
  const rulerPicture = useDerivedValue(() =>
    recordFrame({ font, labelScale, viewport }, camera.get(), (context) => drawRuler(context, rulerLabels)),
  );

  const zoomGesture = useZoomGesture(zoom, onZoomStart);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => {
      const object = findTappedObject(projectObjects(OBJECTS, camera.get(), viewport), point);
      if (object) onSelectObject(object);
    });

  return (
    <GestureArea gesture={Gesture.Race(zoomGesture, tap)}>
      <SceneCanvas description={messages.scene(selectedObject?.name ?? region.title)}>
        <RegionBackdrop zoom={zoom} viewport={viewport} />
        <DaylightBackdrop zoom={zoom} viewport={viewport} />
        <Picture picture={objectsPicture} />
        <StatusBarScrim width={width} height={topInset + 2 * sizes.touchTarget} />
        <Picture picture={rulerPicture} />
      </SceneCanvas>
    </GestureArea>
  );
}
