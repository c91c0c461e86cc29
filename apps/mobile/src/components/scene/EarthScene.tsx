import type { Size } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { GestureArea } from './GestureArea';
import type { GlobeView, SurfacePoint } from './globe-projection.rules';
import { GlobeHalo } from './GlobeHalo';
import { SceneCanvas } from './SceneCanvas';
import { StarBackdrop } from './StarBackdrop';
import { StatusBarScrim } from './StatusBarScrim';
import { TexturedGlobe } from './TexturedGlobe';
import type { GlobeCamera } from './useGlobeCamera';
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

  return (
    <GestureArea gesture={gesture}>
      <SceneCanvas description={description}>
        <StarBackdrop {...size} />
        <GlobeHalo view={view} radiusRatio={HALO_RADIUS_RATIO} colors={HALO_COLORS} stops={HALO_STOPS} />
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
    </GestureArea>
  );
}
