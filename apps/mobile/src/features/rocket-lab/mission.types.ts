import type { CargoId } from './rocket-lab.schema';
import type { Target } from './simulation/simulation.types';

/** Meters and m/s. `height` asks for an apogee inside a range. */
export type Goal =
  | { kind: 'free' }
  | { kind: 'height'; minimum: number; maximum: number }
  | { kind: 'escape'; excessSpeed: number; destination?: string }
  | Extract<Target, { kind: 'circular-orbit' | 'apogee' }>;

export type Mission = {
  id: string;
  title: string;
  briefing: string;
  /** Replaces the outcome as the title of a winning result. */
  winTitle?: string;
  goal: Goal;
  cargoId: CargoId;
  /** The payload that earns each star. The first is the least that the mission accepts. */
  starPayloadsKg: readonly number[];
  /** The delta-v that usually wins, in m/s. It is an estimate, because losses depend on the design. */
  deltaVRange: readonly [minimum: number, maximum: number];
};

export type Verdict = 'won' | 'undershot' | 'overshot' | 'no-goal';
