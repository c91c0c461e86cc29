import type { Vector } from '../../platform/vector.rules';
import type trajectories from './data/trajectories.json';

export type ProbeId = keyof typeof trajectories;

/** `date` is a UTC day, as `YYYY-MM-DD`. */
type Milestone = { date: string; title: string; imageAsset: string };

export type Probe = {
  id: ProbeId;
  name: string;
  /** For the map. */
  shortName: string;
  tagline: string;
  story: string;
  imageAsset: string;
  lessonId: string;
  /** In order of date, from the launch. */
  milestones: Milestone[];
};

/** Ecliptic J2000. `position` is in au, and `velocity` in au per day. */
export type StateVector = { timeMs: number; position: Vector; velocity: Vector };

/** `states` are in order of time, and relative to `origin`. */
export type Trajectory = { origin: 'sun' | 'earth'; startMs: number; endMs: number; states: StateVector[] };
