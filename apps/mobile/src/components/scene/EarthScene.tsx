import type { Size } from '@orbitling/ui';
import { Circle, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { GlobeCamera } from '../../features/moon/map/useGlobeCamera';
import type { GlobeView, SurfacePoint } from './globe-projection.rules';
import { SceneCanvas } from './SceneCanvas';
import { StarBackdrop } from './StarBackdrop';
import { StatusBarScrim } from './StatusBarScrim';
import { TexturedGlobe } from './TexturedGlobe';
import { useGlobeView } from './useGlobeView';

const HALO_RADIUS_RATIO = 1.25;
const HALO_COLORS = ['#6FC4FFB0', '#4C8DFF40', '#4C6BFF00'];
const HALO_STOPS = [1 / HALO_RADIUS_RATIO, 1.05 / HALO_RADIUS_RATIO, 1];

type EarthSceneProps = {
  size: Size;
  camera: GlobeCamera;
  subsolarPoint: SurfacePoint;
  description: string;
  /** Returns the Skia elements to draw over the globe. */
  renderOverlay: (view: DerivedValue<GlobeView>) => ReactNode;
};

/** Earth with its day and night sides, for a `SceneScreen`. A drag turns it and a pinch zooms it. */
export function EarthScene({ size, camera, subsolarPoint, description, renderOverlay }: EarthSceneProps): ReactElement {
  const { view, gesture } = useGlobeView(size, camera);
  const sharedSubsolarPoint = useDerivedValue(() => subsolarPoint);
  const center = useDerivedValue(() => ({ x: view.get().centerX, y: view.get().centerY }));
  const haloRadius = useDerivedValue(() => view.get().radius * HALO_RADIUS_RATIO);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas description={description}>
          <StarBackdrop {...size} />
          <Circle c={center} r={haloRadius}>
            <RadialGradient c={center} r={haloRadius} colors={HALO_COLORS} positions={HALO_STOPS} />
          </Circle>
          <TexturedGlobe
            view={view}
            subsolarPoint={sharedSubsolarPoint}
            texture="earth-day"
            nightTexture="earth-night"
            hasAtmosphere
          />
          {renderOverlay(view)}
          <StatusBarScrim width={size.width} />
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
