import { RADIANS_PER_DEGREE } from '../../platform/angle.rules';

/** A waxing Moon is lit on the right north of the equator, and on the left south of it. */
export function isLitOnRight(cycleAngle: number, latitude: number): boolean {
  const isWaxing = cycleAngle < 180;
  return latitude >= 0 ? isWaxing : !isWaxing;
}

/** An SVG path of the lit part of a disc that is centered on the origin: half of the edge, then the terminator. */
export function getPhaseOutline(cycleAngle: number, latitude: number, radius: number): string {
  const cosine = Math.cos(cycleAngle * RADIANS_PER_DEGREE);
  const isCrescent = cosine > 0;
  const edgeSweep = isLitOnRight(cycleAngle, latitude) ? 1 : 0;
  const terminatorSweep = isCrescent ? 1 - edgeSweep : edgeSweep;
  const terminatorRadius = Math.abs(cosine * radius).toFixed(2);
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${edgeSweep} 0 ${radius}`,
    `A ${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
  ].join(' ');
}
