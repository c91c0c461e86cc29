import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { GlobeView, SurfacePoint } from '../../components/scene/globe-projection.rules';
import { GlobeHalo } from '../../components/scene/GlobeHalo';
import { TexturedGlobe } from '../../components/scene/TexturedGlobe';
import { wrapDegrees } from '../../platform/angle.rules';

const HALO_RADIUS_RATIO = 1.5;
const HALO_COLORS = ['#B9C4FF73', '#8F9BFF24', '#8F9BFF00'];
const HALO_STOPS = [0.64, 0.78, 1];
const NEW_MOON_HALO_OPACITY = 0.3;

type MoonGlobeProps = { view: DerivedValue<GlobeView>; subsolarPoint: DerivedValue<SurfacePoint> };

/** The Moon in a halo that brightens toward full Moon. */
export function MoonGlobe({ view, subsolarPoint }: MoonGlobeProps): ReactElement {
  const haloOpacity = useDerivedValue(() => {
    const phaseAngle = Math.abs(wrapDegrees(subsolarPoint.get().longitude - view.get().longitude));
    return 1 - ((1 - NEW_MOON_HALO_OPACITY) * phaseAngle) / 180;
  });
  return (
    <>
      <GlobeHalo
        view={view}
        radiusRatio={HALO_RADIUS_RATIO}
        colors={HALO_COLORS}
        stops={HALO_STOPS}
        opacity={haloOpacity}
      />
      <TexturedGlobe view={view} subsolarPoint={subsolarPoint} texture="moon-color" elevationTexture="moon-elevation" />
    </>
  );
}
