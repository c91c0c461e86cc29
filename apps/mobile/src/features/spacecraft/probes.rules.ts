import { Body, HelioState, RotateState, Rotation_EQJ_ECL } from 'astronomy-engine';
import { secondsInDay } from 'date-fns/constants';
import { KM_PER_AU, LIGHT_KM_PER_SECOND } from '../../platform/astronomy.constants';
import { addScaledVector, getLength, subtractVectors } from '../../platform/vector.rules';
import trajectoryRows from './data/trajectories.json';
import type { ProbeId, StateVector, Trajectory } from './spacecraft.types';
import { decodeStates, interpolateState } from './trajectory.rules';

/** After these dates a table samples an orbit around Jupiter too sparsely to give a speed. */
const LAST_SPEED_DATES: Partial<Record<ProbeId, string>> = { juno: '2027-03-01', 'europa-clipper': '2030-04-01' };

const decodedTrajectories = new Map<ProbeId, Trajectory>();

type ProbeReading = {
  earthDistanceKm: number;
  signalSeconds: number;
  /** Relative to the Sun. */
  speedKmPerSecond: number | null;
};

function decodeTrajectory(probeId: ProbeId): Trajectory {
  const states = decodeStates(trajectoryRows[probeId]);
  const timesMs = states.map(({ timeMs }) => timeMs);
  const origin = probeId === 'jwst' ? 'earth' : 'sun';
  return { origin, startMs: Math.min(...timesMs), endMs: Math.max(...timesMs), states };
}

export function getTrajectory(probeId: ProbeId): Trajectory {
  const trajectory = decodedTrajectories.get(probeId) ?? decodeTrajectory(probeId);
  decodedTrajectories.set(probeId, trajectory);
  return trajectory;
}

function getEarthState(date: Date): StateVector {
  const { x, y, z, vx, vy, vz } = RotateState(Rotation_EQJ_ECL(), HelioState(Body.Earth, date));
  return { timeMs: date.getTime(), position: [x, y, z], velocity: [vx, vy, vz] };
}

function getHeliocentricState(probeId: ProbeId, date: Date): StateVector | null {
  const { origin, states } = getTrajectory(probeId);
  const state = interpolateState(states, date.getTime());
  if (!state || origin === 'sun') return state;
  const { position, velocity } = getEarthState(date);
  return {
    ...state,
    position: addScaledVector(position, state.position, 1),
    velocity: addScaledVector(velocity, state.velocity, 1),
  };
}

/** Heliocentric, ecliptic J2000. `null` outside the probe's table. */
export function getProbePosition(probeId: ProbeId, date: Date): { xAu: number; yAu: number; zAu: number } | null {
  const state = getHeliocentricState(probeId, date);
  return state && { xAu: state.position[0], yAu: state.position[1], zAu: state.position[2] };
}

/** `null` outside the probe's table. */
export function getProbeReading(probeId: ProbeId, date: Date): ProbeReading | null {
  const state = getHeliocentricState(probeId, date);
  if (!state) return null;

  const earthDistanceKm = getLength(subtractVectors(state.position, getEarthState(date).position)) * KM_PER_AU;
  const lastSpeedDate = LAST_SPEED_DATES[probeId];
  const hasSpeed = lastSpeedDate === undefined || state.timeMs <= Date.parse(lastSpeedDate);
  return {
    earthDistanceKm,
    signalSeconds: earthDistanceKm / LIGHT_KM_PER_SECOND,
    speedKmPerSecond: hasSpeed ? (getLength(state.velocity) * KM_PER_AU) / secondsInDay : null,
  };
}
