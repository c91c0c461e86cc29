import { interpolateValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import type { MapCamera } from './probe-map.types';

/** A zoom grows as the view closes in. It is the negative natural logarithm of the camera's radius. */
function toZoom(cameraRadius: number): number {
  return -Math.log(cameraRadius);
}

export function getCameraRadius(zoom: number): number {
  'worklet';
  return Math.exp(-zoom);
}

export const MIN_ZOOM = toZoom(48_000);
export const INITIAL_ZOOM = toZoom(33_000);
export const MAX_ZOOM = toZoom(0.5);
/** After the first two, the levels frame New Horizons, Jupiter, Mars, Webb and the Moon. */
const ZOOM_LEVELS = [MIN_ZOOM, INITIAL_ZOOM, ...[12_000, 950, 270, 2.6].map(toZoom), MAX_ZOOM];
const ZOOM_TOLERANCE = 0.1;
const SUN_CENTERED_RADIUS = 250;

/** The next level beyond `zoom`. `direction` is 1 to zoom in and −1 to zoom out. */
export function getNextZoom(zoom: number, direction: 1 | -1): number {
  const levels = ZOOM_LEVELS.filter((level) => (level - zoom) * direction > ZOOM_TOLERANCE);
  return direction === 1 ? Math.min(MAX_ZOOM, ...levels) : Math.max(MIN_ZOOM, ...levels);
}

/** Centered on Earth when close, and on the Sun once Earth's whole orbit fits. */
export function getOverviewCamera(zoom: number, earth: Point): MapCamera {
  'worklet';
  const radius = getCameraRadius(zoom);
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
