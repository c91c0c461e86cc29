import { interpolateGeometrically, interpolateValue } from '../../../platform/interpolation.rules';
import { addScaledVector, getLength, subtractVectors } from '../../../platform/vector.rules';
import type { Framing } from './scene.types';

/** In map units. Below it the path's formula divides by nearly zero. */
const MIN_DISTANCE = 1e-10;

/** Zooms out as far as the trip needs and back in: van Wijk and Nuij's smooth zoom-and-pan path, with ρ² = 2. */
export function interpolateFraming(start: Framing, end: Framing, fraction: number): Framing {
  'worklet';
  const offset = subtractVectors(end.center, start.center);
  const distance = getLength(offset);
  if (distance < MIN_DISTANCE)
    return { center: end.center, zoom: interpolateGeometrically(start.zoom, end.zoom, fraction) };

  const startWidth = 2 / start.zoom;
  const endWidth = 2 / end.zoom;
  const widthTerm = (endWidth ** 2 - startWidth ** 2) / (4 * distance);
  const startParameter = -Math.asinh((widthTerm + distance) / startWidth);
  const endParameter = -Math.asinh((widthTerm - distance) / endWidth);
  const parameter = interpolateValue(startParameter, endParameter, fraction);
  const traveledDistance = (startWidth * Math.sinh(parameter - startParameter)) / (2 * Math.cosh(parameter));
  return {
    center: addScaledVector(start.center, offset, traveledDistance / distance),
    zoom: (start.zoom * Math.cosh(parameter)) / Math.cosh(startParameter),
  };
}
