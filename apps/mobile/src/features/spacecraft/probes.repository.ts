import probeRows from './data/probes.json';
import trajectoryRows from './data/trajectories.json';
import type { Probe, ProbeId } from './spacecraft.types';

/** The date of the trajectory tables. A later milestone is a plan, whatever the clock says. */
export const PROBE_DATA_DATE = '2027-01-02';

function isProbeId(id: string): id is ProbeId {
  return id in trajectoryRows;
}

export const PROBES: readonly Probe[] = probeRows.map(({ id, ...row }) => {
  if (!isProbeId(id)) throw new Error(`Probe "${id}" has no trajectory`);
  return { ...row, id, shortName: row.shortName ?? row.name, imageAsset: `spacecraft/${id}` };
});
