import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { projectSurfacePoint, type GlobeView, type SurfacePoint } from './globe-projection.rules';
import { TranslatedGroup } from './TranslatedGroup';

type GlobeMarkerProps = {
  view: DerivedValue<GlobeView>;
  point: DerivedValue<SurfacePoint>;
  /** From the globe's center, in radii. */
  distanceRatio?: number;
  children: ReactNode;
};

/** Draws `children` with their origin over `point`, unless the globe hides it. */
export function GlobeMarker({ view, point, distanceRatio = 1, children }: GlobeMarkerProps): ReactElement {
  const projected = useDerivedValue(() => projectSurfacePoint(point.get(), view.get(), distanceRatio));
  const opacity = useDerivedValue((): number => (projected.get().isVisible ? 1 : 0));
  return (
    <TranslatedGroup point={projected} opacity={opacity}>
      {children}
    </TranslatedGroup>
  );
}
