import { fontSources, useIsReducedMotion, type Size } from '@orbitling/ui';
import { Picture, Skia, useFont, type SkImage } from '@shopify/react-native-skia';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { SCENE_UNITS } from '../../components/picture-layout.rules';
import { SceneCanvas } from '../../components/scene/SceneCanvas';
import { useSceneFrame } from '../../components/scene/useSceneFrame';
import { useIsScreenActive } from '../../platform/useIsScreenActive';
import { usePreferences } from '../settings/usePreferences';
import { SpriteLoader } from './components/SpriteLoader';
import { TouchHint } from './components/TouchHint';
import { readSceneState, writeSceneState } from './scene-state.store';
import { createSkiaPainter, LABEL_FONT_SIZE, type SceneImages } from './skia-painter';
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
  const font = useFont(fontSources.Lexend_600SemiBold, LABEL_FONT_SIZE);
  const [images, setImages] = useState<SceneImages>({});
  const addImage = useCallback(
    (asset: string, image: SkImage) => setImages((loadedImages) => ({ ...loadedImages, [asset]: image })),
    [],
  );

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

  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, width, height });
    canvas.scale(scale, scale);
    drawScene(createSkiaPainter(canvas, images, font), readSceneState(values), unitSystem);
    const recording = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recording;
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="hands-on-scene" style={size}>
        {scene.assets.map((asset) => (
          <SpriteLoader key={asset} asset={asset} onLoad={addImage} />
        ))}
        <SceneCanvas description={scene.description}>
          <Picture picture={picture} />
        </SceneCanvas>
        {!isUsed && isScreenActive && <TouchHint {...scene.hint} scale={scale} />}
      </View>
    </GestureDetector>
  );
}
