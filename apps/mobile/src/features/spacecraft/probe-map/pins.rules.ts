import { getProbePosition } from '../probes.rules';
import type { Probe } from '../spacecraft.types';
import { toMapPoint } from './map-projection.rules';
import type { MapPin } from './probe-map.types';

/** A probe whose table does not cover `now` has no pin. */
export function getProbePins(probes: readonly Probe[], now: Date): { probe: Probe; pin: MapPin }[] {
  return probes.flatMap((probe) => {
    const position = getProbePosition(probe.id, now);
    if (!position) return [];
    const { x, y } = toMapPoint([position.xAu, position.yAu, position.zAu]);
    return [{ probe, pin: { x, y, name: probe.shortName } }];
  });
}
