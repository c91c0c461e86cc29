import { useIsReducedMotion, type Size } from '@orbitling/ui';
import { Picture } from '@shopify/react-native-skia';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { SCENE_UNITS } from '../../components/picture-layout.rules';
import { recordPicture } from '../../components/scene/picture-recording';
import { SceneCanvas } from '../../components/scene/SceneCanvas';
import { createSkiaPainter, usePainterFont } from '../../components/scene/skia-painter';
import { useSceneFrame } from '../../components/scene/useSceneFrame';
import { useSceneImages } from '../../components/scene/useSceneImages';
import { useIsScreenActive } from '../../platform/useIsScreenActive';
import { usePreferences } from '../settings/usePreferences';
import { TouchHint } from './components/TouchHint';
import { readSceneState, writeSceneState } from './scene-state.store';
import type { HandsOnModel } from './useHandsOn';
import { useSceneGesture } from './useSceneGesture';

/** The live scene that replaces a lesson page's picture. */
export function HandsOnCanvas({ model, size }: { model: HandsOnModel; size: Size }): ReactElement {
  const { scene, values, isUsed } = model;
  const { drawScene, onFrame, onAmbientFrame } = scene;
  const { width, height } = size;
  const scale = width / SCENE_UNITS.width;
  const { unitSystem } = usePreferences();
  const isScreenActive = useIsScreenActive();
  const onAllowedAmbientFrame = useIsReducedMotion() ? undefined : onAmbientFrame;
  const gesture = useSceneGesture(model, scale);
  const font = usePainterFont();
  const images = useSceneImages(scene.assets);

  const advanceScene = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      for (const getChanges of [onFrame, onAllowedAmbientFrame]) {
        if (getChanges) writeSceneState(values, getChanges(readSceneState(values), elapsedSeconds));
      }
    },
    [onAllowedAmbientFrame, onFrame, values],
  );
  useSceneFrame(advanceScene, Boolean(onAllowedAmbientFrame) || (isUsed && Boolean(onFrame)));

  const picture = useDerivedValue(() =>
    recordPicture(
      (canvas) => {
        canvas.scale(scale, scale);
        drawScene(createSkiaPainter(canvas, images, font), readSceneState(values), unitSystem);
      },
      { width, height },
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="hands-on-scene" style={size}>
        <SceneCanvas description={scene.description}>
          <Picture picture={picture} />
        </SceneCanvas>
        {!isUsed && isScreenActive && <TouchHint {...scene.hint} scale={scale} />}
      </View>
    </GestureDetector>
  );
}
