import { FULL_TURN } from '../../../platform/angle.rules';
import { sampleCurve, type Point } from '../../../platform/point.rules';

/** How a sphere is lit for a viewer. `lightDirection` is in radians clockwise from the right. */
export type Lighting = { litFraction: number; lightDirection: number };

const PHASE_COUNT = 8;
const OUTLINE_SEGMENT_COUNT = 20;

/** The Moon from the northern hemisphere. `lapFraction` is 0 at new Moon and 0.5 at full Moon. */
export function getMoonLighting(lapFraction: number): Lighting {
  'worklet';
  return { litFraction: (1 - Math.cos(lapFraction * FULL_TURN)) / 2, lightDirection: lapFraction < 0.5 ? 0 : Math.PI };
}

/** From 0 for new Moon to 7 for the waning crescent. */
export function getPhaseIndex(lapFraction: number): number {
  'worklet';
  return Math.round(lapFraction * PHASE_COUNT) % PHASE_COUNT;
}

/** The unlit part of a sphere's disc: half of its limb, then the terminator, which is half an ellipse. */
export function getNightOutline(center: Point, radius: number, { litFraction, lightDirection }: Lighting): Point[] {
  'worklet';
  const cosine = Math.cos(lightDirection);
  const sine = Math.sin(lightDirection);
  return sampleCurve(2 * OUTLINE_SEGMENT_COUNT, (fraction) => {
    const bulge = fraction < 0.5 ? 1 : 1 - 2 * litFraction;
    const towardLight = -radius * bulge * Math.sin(fraction * FULL_TURN);
    const across = radius * Math.cos(fraction * FULL_TURN);
    return { x: center.x + towardLight * cosine - across * sine, y: center.y + towardLight * sine + across * cosine };
  });
}
