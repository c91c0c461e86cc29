// `sceneSeconds` is time on the screen at normal speed. `flightTime` is the simulation's time, which runs faster.

export type CueKind =
  | 'three'
  | 'two'
  | 'one'
  | 'ignition'
  | 'liftoff'
  | 'too-heavy'
  | 'clouds'
  | 'thin-air'
  | 'space'
  | 'burnout'
  | 'separation'
  | 'booster-descent'
  | 'booster-landing'
  | 'cutoff'
  | 'relight'
  | 'orbit'
  | 'escape'
  | 'release'
  | 'end';

/** A moment with a caption, and possibly a sound. */
export type Cue = { kind: CueKind; sceneSeconds: number };

export type FlightEvent = { kind: CueKind; flightTime: number };

/** SI units. */
export type Keyframe = {
  flightTime: number;
  altitude: number;
  speed: number;
  downrangeAngle: number;
  tilt: number;
  /** 0 or 1. */
  throttle: number;
  /** The share of a full tank that is left in the lowest attached stage. */
  fuelFraction: number;
};

/** `keyframes` are `KEYFRAME_SECONDS` apart, and `cues` are in order. */
export type Timeline = { keyframes: Keyframe[]; cues: Cue[] };
