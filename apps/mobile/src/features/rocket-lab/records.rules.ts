import type { FlightResult } from './result/result.types';
import type { RocketLab } from './rocket-lab.schema';

export function getBestPayloadKg({ bestPayloadsKg }: RocketLab, missionId: string): number {
  return bestPayloadsKg[missionId] ?? 0;
}

export function applyFlightResult(lab: RocketLab, { mission, design, flight, verdict }: FlightResult): RocketLab {
  const isPayloadRecord = verdict === 'won' && design.payloadKg > getBestPayloadKg(lab, mission.id);
  return {
    ...lab,
    flightCount: lab.flightCount + 1,
    bestApogee: flight.outcome === 'escape' ? lab.bestApogee : Math.max(lab.bestApogee, flight.apogee),
    bestSpeed: Math.max(lab.bestSpeed, flight.topSpeed),
    bestPayloadsKg: isPayloadRecord ? { ...lab.bestPayloadsKg, [mission.id]: design.payloadKg } : lab.bestPayloadsKg,
  };
}
