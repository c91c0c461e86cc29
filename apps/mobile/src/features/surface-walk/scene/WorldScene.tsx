import type { Size } from '@orbitling/ui';
import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import type { SurfaceObject, Walker, World } from '../surface-walk.types';
import type { WorldAssets } from '../world-assets.service';
import { getCamera, getRenderScale } from './camera.rules';
import { SkyLayer } from './SkyLayer';
import { TargetMarker } from './TargetMarker';
import { TerrainLayer } from './TerrainLayer';

type WorldSceneProps = Size & {
  world: World;
  assets: WorldAssets;
  walker: SharedValue<Walker>;
  target: SurfaceObject | undefined;
};

/** The canvas is smaller than the scene and is scaled up, which lowers the number of pixels to shade. */
export const WorldScene = memo(function WorldScene(props: WorldSceneProps): ReactElement {
  const { width, height, world, walker, target, assets } = props;
  const { heightMap } = assets.terrain;
  const renderScale = getRenderScale({ width, height }, PixelRatio.get());
  const canvasSize = { width: Math.ceil(width * renderScale), height: Math.ceil(height * renderScale) };
  const camera = useDerivedValue(() => getCamera(walker.get(), heightMap, canvasSize));
  return (
    <View style={styles.scene}>
      <View style={{ ...canvasSize, transform: [{ scale: 1 / renderScale }] }}>
        <SceneCanvas description={world.description}>
          <SkyLayer world={world} planetImage={assets.planetImage} camera={camera} />
          <TerrainLayer world={world} camera={camera} assets={assets} />
          {target && <TargetMarker target={target} camera={camera} heightMap={heightMap} scale={renderScale} />}
        </SceneCanvas>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
