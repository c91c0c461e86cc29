import type { SurfacePoint } from '../../components/scene/globe-projection.rules';
import { getKeyframeSpan } from '../../components/scene/keyframes.rules';
import { interpolateDegrees } from '../../platform/angle.rules';
import type { MoonPose } from './moon.types';

function interpolatePoint(start: SurfacePoint, end: SurfacePoint, fraction: number): SurfacePoint {
  'worklet';
  return {
    latitude: interpolateDegrees(start.latitude, end.latitude, fraction),
    longitude: interpolateDegrees(start.longitude, end.longitude, fraction),
  };
}

/** `position` is a fractional index into `poses`. */
export function interpolatePose(poses: readonly MoonPose[], position: number): MoonPose {
  'worklet';
  const { start, end, fraction } = getKeyframeSpan(poses, position);
  return {
    facingPoint: interpolatePoint(start.facingPoint, end.facingPoint, fraction),
    subsolarPoint: interpolatePoint(start.subsolarPoint, end.subsolarPoint, fraction),
    roll: interpolateDegrees(start.roll, end.roll, fraction),
  };
}
