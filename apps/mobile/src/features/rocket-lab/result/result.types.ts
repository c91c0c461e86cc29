import type { Mission, Verdict } from '../mission.types';
import type { Design } from '../rocket-lab.schema';
import type { Flight } from '../simulation/simulation.types';

export type FlightResult = { mission: Mission; design: Design; flight: Flight; verdict: Verdict };

export type HintKind =
  'more-fuel' | 'less-fuel' | 'add-stage' | 'remove-stage' | 'more-cargo' | 'less-cargo' | 'staging';

/** One change, and the design that results from it. */
export type Hint = { kind: HintKind; design: Design };
