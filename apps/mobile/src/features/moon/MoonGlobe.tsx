import { Circle, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { GlobeView, SurfacePoint } from '../../components/scene/globe-projection.rules';
import { TexturedGlobe } from '../../components/scene/TexturedGlobe';
import { wrapDegrees } from '../observer-location/sky-rotation.rules';

const HALO_SCALE = 1.5;
const HALO_COLORS = ['#B9C4FF73', '#8F9BFF24', '#8F9BFF00'];
const HALO_STOPS = [0.64, 0.78, 1];
const NEW_MOON_HALO_OPACITY = 0.3;

type MoonGlobeProps = { view: DerivedValue<GlobeView>; subsolarPoint: DerivedValue<SurfacePoint> };

/** The Moon in a halo that brightens toward full Moon. */
export function MoonGlobe({ view, subsolarPoint }: MoonGlobeProps): ReactElement {
  const center = useDerivedValue(() => ({ x: view.get().centerX, y: view.get().centerY }));
  const haloRadius = useDerivedValue(() => view.get().radius * HALO_SCALE);
  const haloOpacity = useDerivedValue(() => {
    const phaseAngle = Math.abs(wrapDegrees(subsolarPoint.get().longitude - view.get().longitude));
    return 1 - ((1 - NEW_MOON_HALO_OPACITY) * phaseAngle) / 180;
  });
  return (
    <>
      <Circle c={center} r={haloRadius} opacity={haloOpacity}>
        <RadialGradient c={center} r={haloRadius} colors={HALO_COLORS} positions={HALO_STOPS} />
      </Circle>
      <TexturedGlobe view={view} subsolarPoint={subsolarPoint} texture="moon-color" elevationTexture="moon-elevation" />
    </>
  );
}
