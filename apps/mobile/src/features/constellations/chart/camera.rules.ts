import { getViewScale } from '../../../components/scene/sky-projection.rules';
import type { SkyPosition } from '../../../components/scene/sky-projection.types';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import type { Night, SkyTarget } from '../constellations.types';
import type { CameraState } from './chart-layout.rules';
import { MAXIMUM_SCALE, MINIMUM_SCALE } from './chart.constants';

const INITIAL_ALTITUDE = 28;
/** Degrees of sky from the top of the screen to the bottom. */
const INITIAL_FIELD_OF_VIEW = 132;
/** The narrowest field around a selection, in degrees, so that its neighbors help to find it. */
const MINIMUM_CONSTELLATION_FIELD = 18;
const BODY_FIELD = 45;
/** A constellation's frame is tilted in the sky, so it needs more room than its width. */
const TILT_MARGIN = 1.06;
/** Limits how fast a horizontal drag spins the sky near the zenith. */
const MINIMUM_ALTITUDE_COSINE = 0.45;

export function clampScale(scale: number): number {
  'worklet';
  return clampValue(scale, MINIMUM_SCALE, MAXIMUM_SCALE);
}

/** Faces the equator, where the zodiac and the planets pass. */
export function getInitialCamera(night: Night, screenHeight: number): CameraState {
  return {
    azimuth: night.latitude >= 0 ? 180 : 0,
    altitude: INITIAL_ALTITUDE,
    scale: clampScale(getViewScale(INITIAL_FIELD_OF_VIEW, screenHeight)),
    minute: night.defaultMinute,
  };
}

/** The scale at which `target` fits a square of `size` points. */
export function getTargetScale(target: SkyTarget, size: number): number {
  const field =
    target.kind === 'body' ? BODY_FIELD : Math.max(target.frame.width * TILT_MARGIN, MINIMUM_CONSTELLATION_FIELD);
  return clampScale(getViewScale(field, size));
}

/** The turn of the camera, in degrees, that keeps the sky under a finger that moves by `drag` points. */
export function getDragTurn(drag: Point, altitude: number, scale: number): SkyPosition {
  'worklet';
  const degreesPerPoint = 2 / scale / RADIANS_PER_DEGREE;
  const altitudeCosine = Math.max(Math.cos(altitude * RADIANS_PER_DEGREE), MINIMUM_ALTITUDE_COSINE);
  return { azimuth: (-drag.x * degreesPerPoint) / altitudeCosine, altitude: drag.y * degreesPerPoint };
}
