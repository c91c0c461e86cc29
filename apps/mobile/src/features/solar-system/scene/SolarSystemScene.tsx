import {
  durationsMs,
  radii,
  sizes,
  spacing,
  useEasedValue,
  useFeedback,
  useIsReducedMotion,
  useLayout,
  type Size,
} from '@orbitling/ui';
import { Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { recordPicture } from '../../../components/scene/picture-recording';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { createSkiaPainter, usePainterFont } from '../../../components/scene/skia-painter';
import { StarBackdrop } from '../../../components/scene/StarBackdrop';
import { useLabelScale } from '../../../components/scene/useLabelScale';
import { useSceneImages } from '../../../components/scene/useSceneImages';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { MAJOR_MOONS } from '../major-moons.constants';
import { solarSystemMessages as messages } from '../solar-system.messages';
import type { BodyId } from '../solar-system.types';
import { APPEARANCES } from './appearance.constants';
import { createCameraGesture } from './camera-gesture';
import { createViewport } from './projection.rules';
import { drawScene } from './scene-drawing';
import { findTappedBody, layOutScene } from './scene-layout.rules';
import type { SceneModel } from './scene.types';
import { COMET_TAILS_ASSET } from './sprite-drawing';
import type { SceneCamera } from './useSceneCamera';

const TIMELINE_INSET = radii.sheet + spacing.x3 + sizes.touchTarget;
const IMAGE_ASSETS = [
  ...Object.values(APPEARANCES).map(({ style }) => style.imageAsset),
  ...MAJOR_MOONS.map(({ imageAsset }) => imageAsset),
  COMET_TAILS_ASSET,
];

type SolarSystemSceneProps = {
  size: Size;
  model: SceneModel;
  camera: SceneCamera;
  onSelectBody: (bodyId: BodyId) => void;
};

export function SolarSystemScene({ size, model, camera, onSelectBody }: SolarSystemSceneProps): ReactElement {
  const { frameState, viewport } = camera;
  const { width } = size;
  // The canvas is as high as the screen, so that it is not resized when the panel's height changes.
  const { height } = useLayout();
  const playFeedback = useFeedback();
  const font = usePainterFont();
  const labelScale = useLabelScale();
  const images = useSceneImages(IMAGE_ASSETS);

  const top = useSceneTopInset() + spacing.x4 * labelScale;
  const bottom = useEasedValue(size.height - TIMELINE_INSET, {
    durationMs: useIsReducedMotion() ? 0 : durationsMs.emphasis,
  });
  useAnimatedReaction(
    () => createViewport(width, top, bottom.get(), labelScale),
    (nextViewport) => viewport.set(nextViewport),
  );

  const picture = useDerivedValue(() => {
    const layout = layOutScene(model, frameState.get());
    const canvasSize = { width, height };
    return recordPicture(
      (canvas) => drawScene(canvas, createSkiaPainter(canvas, images, font), layout, canvasSize),
      canvasSize,
    );
  });

  function selectBody(bodyId: BodyId): void {
    playFeedback('select');
    onSelectBody(bodyId);
  }

  const tap = Gesture.Tap().onEnd(({ x, y }) => {
    const bodyId = findTappedBody(layOutScene(model, frameState.get()), { x, y });
    if (bodyId) scheduleOnRN(selectBody, bodyId);
  });

  return (
    <GestureDetector gesture={Gesture.Race(createCameraGesture(camera), tap)}>
      <View collapsable={false} style={{ width, height }}>
        <SceneCanvas description={messages.scene}>
          <StarBackdrop width={width} height={height} />
          <Picture picture={picture} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
