// The simulation uses SI units throughout: meters, seconds, kilograms, newtons and radians.

export type Stage = {
  dryMass: number;
  propellantMass: number;
  seaLevelThrust: number;
  vacuumThrust: number;
  vacuumSpecificImpulse: number;
  diameter: number;
};

/** `stages` is in firing order. */
export type Vehicle = { stages: readonly Stage[]; payloadMass: number };

/** What the autopilot steers for. `vertical` and `maximum-speed` burn all propellant. */
export type Target =
  | { kind: 'vertical' }
  | { kind: 'circular-orbit'; altitude: number }
  | { kind: 'apogee'; altitude: number }
  | { kind: 'escape'; excessSpeed: number }
  | { kind: 'maximum-speed' };

export type FlightPlan = {
  vehicle: Vehicle;
  target: Target;
  /** The tilt that starts the gravity turn. */
  pitchOverAngle: number;
  /** How long an empty stage stays attached without a command. */
  separationTimeout: number;
  /** Commanded separation times, by stage index. */
  separationTimes: Partial<Record<number, number>>;
  timeStep: number;
};

/** Polar coordinates in an inertial frame at Earth's center. `angle` is 0 at the pad at liftoff and grows eastward. */
export type Motion = { altitude: number; angle: number; verticalSpeed: number; horizontalSpeed: number };

/** `transfer` is the unpowered climb between the two burns that lead to a circular orbit. */
export type FlightPhase = 'ascent' | 'transfer' | 'circularization' | 'coast';

export type FlightState = {
  time: number;
  motion: Motion;
  phase: FlightPhase;
  stageIndex: number;
  /** What is left in the stage at `stageIndex`. */
  propellantMass: number;
  /** When that stage ran empty; `Infinity` until then. */
  burnoutTime: number;
  /** The direction of the latest thrust, from straight up toward the east. */
  tilt: number;
};

/** Altitudes, and the specific energy in J/kg. An open orbit has an `apogee` of `Infinity`. */
export type Orbit = { perigee: number; apogee: number; energy: number };

export type Outcome = 'too-heavy' | 'fell-short' | 'space' | 'orbit' | 'escape';

export type Flight = {
  states: FlightState[];
  outcome: Outcome;
  /** `Infinity` after an escape. */
  apogee: number;
  topSpeed: number;
  finalOrbit: Orbit;
};
