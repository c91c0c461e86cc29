import type { Size } from '@orbitling/ui';
import { Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { recordPicture } from '../../../components/scene/picture-recording';
import { getSkyDirection } from '../../../components/scene/sky-projection.rules';
import type { Axes, SkyView } from '../../../components/scene/sky-projection.types';
import { drawSky } from '../chart/sky-drawing';
import { useMilkyWayShader } from '../chart/useMilkyWayShader';
import type { SkyState } from '../constellations.types';

/** Degrees. Low enough for the glow of the horizon to color the sky. */
const ALTITUDE = 32;

/** A dark night in which the center of `view` stands at `ALTITUDE`. */
function createSkyState(view: SkyView): SkyState {
  const viewAxes: Axes = [view.forward, view.right, view.up];
  return {
    view,
    horizon: [getSkyDirection(viewAxes, 0, -ALTITUDE), view.right, getSkyDirection(viewAxes, 0, 90 - ALTITUDE)],
    sunDirection: getSkyDirection(viewAxes, 0, -90),
  };
}

/** The real stars and Milky Way around a constellation. */
export function PuzzleBackdrop({ view, width, height }: Size & { view: SkyView }): ReactElement {
  const milkyWay = useMilkyWayShader();
  const picture = useMemo(
    () => recordPicture((canvas) => drawSky(canvas, createSkyState(view), milkyWay), { width, height }),
    [height, milkyWay, view, width],
  );
  return <Picture picture={picture} />;
}
