import { KARMAN_LINE_ALTITUDE } from '../simulation/simulation.constants';
import { getHighestState } from '../simulation/simulation.rules';
import type { Flight, FlightState } from '../simulation/simulation.types';
import type { CueKind, FlightEvent } from './timeline.types';

const MILESTONES = [
  { kind: 'clouds', altitude: 1500 },
  { kind: 'thin-air', altitude: 20_000 },
  { kind: 'space', altitude: KARMAN_LINE_ALTITUDE },
] as const;
/** An orbit with at least this ratio of perigee to apogee has no highest point worth waiting for. */
const ROUND_ORBIT_RATIO = 0.5;
/** About a fifth of a low orbit. */
const ROUND_ORBIT_COAST_TIME = 1100;

function getEngineEventKind(previous: FlightState, state: FlightState, { outcome }: Flight): CueKind | null {
  if (state.stageIndex > previous.stageIndex) return 'separation';
  if (state.phase === previous.phase)
    return state.propellantMass === 0 && previous.propellantMass > 0 ? 'burnout' : null;
  if (state.phase === 'circularization') return 'relight';
  return state.phase === 'coast' && (outcome === 'orbit' || outcome === 'escape') ? outcome : 'cutoff';
}

/** What the engines and stages do, in order, and last the release of the cargo. */
export function getVehicleEvents(flight: Flight): FlightEvent[] {
  const { states, finalOrbit } = flight;
  const events = states.flatMap((state, index) => {
    const kind = getEngineEventKind(states[index - 1] ?? state, state, flight);
    return kind ? [{ kind, flightTime: state.time }] : [];
  });
  const lastEventTime = events.at(-1)?.flightTime ?? 0;
  const releaseTime =
    finalOrbit.perigee > finalOrbit.apogee * ROUND_ORBIT_RATIO
      ? lastEventTime + ROUND_ORBIT_COAST_TIME
      : getHighestState(states.filter(({ time }) => time >= lastEventTime)).time;
  return [...events, { kind: 'release', flightTime: releaseTime }];
}

export function getAltitudeEvents({ states }: Flight): FlightEvent[] {
  return MILESTONES.flatMap(({ kind, altitude }) => {
    const state = states.find(({ motion }) => motion.altitude >= altitude);
    return state ? [{ kind, flightTime: state.time }] : [];
  });
}
