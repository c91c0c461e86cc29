import { interpolateValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import type { MapCamera } from './probe-map.types';

/**
 * A zoom is the natural logarithm of the camera's radius. The levels frame the Moon, Webb, Mars, Jupiter, Pluto and
 * Voyager 1.
 */
export const MIN_ZOOM = Math.log(0.5);
export const INITIAL_ZOOM = Math.log(33_000);
export const MAX_ZOOM = Math.log(48_000);
const ZOOM_LEVELS = [MIN_ZOOM, Math.log(2.6), Math.log(270), Math.log(950), Math.log(6500), INITIAL_ZOOM, MAX_ZOOM];
const ZOOM_TOLERANCE = 0.1;
const SUN_CENTERED_RADIUS = 250;

/** The next level beyond `zoom`. `direction` is 1 to zoom out and −1 to zoom in. */
export function getNextZoom(zoom: number, direction: 1 | -1): number {
  const levels = ZOOM_LEVELS.filter((level) => (level - zoom) * direction > ZOOM_TOLERANCE);
  return direction === 1 ? Math.min(MAX_ZOOM, ...levels) : Math.max(MIN_ZOOM, ...levels);
}

/** Centered on Earth when close, and on the Sun once Earth's whole orbit fits. */
export function getOverviewCamera(zoom: number, earth: Point): MapCamera {
  'worklet';
  const radius = Math.exp(zoom);
  const earthWeight = Math.max(0, 1 - (radius / SUN_CENTERED_RADIUS) ** 2);
  return { x: earth.x * earthWeight, y: earth.y * earthWeight, radius };
}

/** Zooms at a steady rate, and pans mostly while the view is wide, so that the target stays in sight. */
export function blendCameras(start: MapCamera, end: MapCamera, fraction: number): MapCamera {
  'worklet';
  const radius = start.radius * (end.radius / start.radius) ** fraction;
  const isZooming = Math.abs(end.radius / start.radius - 1) > 0.01;
  const panFraction = isZooming ? (radius - start.radius) / (end.radius - start.radius) : fraction;
  return { x: interpolateValue(start.x, end.x, panFraction), y: interpolateValue(start.y, end.y, panFraction), radius };
}
