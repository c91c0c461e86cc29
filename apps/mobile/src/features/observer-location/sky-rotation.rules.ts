import { toGlobeVector, toSurfacePoint } from '../../components/scene/globe-projection.rules';
import type { SkyPosition } from '../../components/scene/sky-projection.types';

/** Both in degrees. */
export type EquatorialPoint = { rightAscension: number; declination: number };

/** `siderealAngle` is the local sidereal time in degrees. Unlike astronomy-engine, this runs on the UI thread. */
export function toSkyPosition(point: EquatorialPoint, siderealAngle: number, latitude: number): SkyPosition {
  'worklet';
  const [meridian, east, pole] = toGlobeVector({
    latitude: point.declination,
    longitude: point.rightAscension - siderealAngle,
  });
  const [cosine, , sine] = toGlobeVector({ latitude, longitude: 0 });
  const direction = toSurfacePoint([pole * cosine - meridian * sine, east, meridian * cosine + pole * sine]);
  return { altitude: direction.latitude, azimuth: (direction.longitude + 360) % 360 };
}
