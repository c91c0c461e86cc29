import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getProbePosition } from '../probes.rules';
import type { Probe } from '../spacecraft.types';
import type { MapPin } from './map-layout.rules';
import { toMapPoint } from './map-projection.rules';

/** A probe whose table does not cover `now` has no pin. */
export function getProbePins(probes: readonly Probe[], now: Date): { probe: Probe; pin: MapPin }[] {
  return probes.flatMap((probe) => {
    const position = getProbePosition(probe.id, now);
    if (!position) return [];
    const { x, y } = toMapPoint([position.xAu, position.yAu, position.zAu]);
    return [{ probe, pin: { x, y, direction: Math.atan2(y, x) + probe.pinTurnDegrees * RADIANS_PER_DEGREE } }];
  });
}
