import { toGlobeVector, toSurfacePoint } from '../../components/scene/globe-projection.rules';
import type { SkyPosition } from './sky-position.rules';

/** Both in degrees. */
export type EquatorialPoint = { rightAscension: number; declination: number };

/** The equivalent angle from −180 to 180 degrees. */
export function wrapDegrees(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.round(degrees / 360);
}

/** Interpolates along the shorter arc. */
export function interpolateDegrees(start: number, end: number, fraction: number): number {
  'worklet';
  return start + wrapDegrees(end - start) * fraction;
}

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
