import type { Size } from '@orbitling/ui';
import { createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { drawSky } from '../chart/sky-drawing';
import { useMilkyWayShader } from '../chart/useMilkyWayShader';
import type { SkyState, SkyView } from '../constellations.types';
import { blendDirections } from '../projection.rules';

/** The real sky around a constellation, as if it were overhead with the Sun underfoot. */
export function PuzzleBackdrop({ view, width, height }: Size & { view: SkyView }): ReactElement {
  const milkyWay = useMilkyWayShader();
  const picture = useMemo(() => {
    const sky: SkyState = {
      view,
      horizon: [view.up, view.right, view.forward],
      sunDirection: blendDirections([view.forward], [-1]),
    };
    return createPicture((canvas) => drawSky(canvas, sky, milkyWay), { width, height });
  }, [height, milkyWay, view, width]);
  return <Picture picture={picture} />;
}
