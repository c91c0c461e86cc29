import type { CueKind } from './timeline.types';

const COUNTDOWN_CAPTION = 'Ready for launch';

export const CUE_CAPTIONS: Record<CueKind, string> = {
  three: COUNTDOWN_CAPTION,
  two: COUNTDOWN_CAPTION,
  one: COUNTDOWN_CAPTION,
  ignition: 'Ignition',
  liftoff: 'Liftoff!',
  'too-heavy': 'Too heavy to rise',
  clouds: 'Through the clouds',
  'thin-air': 'Thin air, dark sky',
  space: 'You are in space',
  burnout: 'Empty! Drop the stage',
  separation: 'The stage falls away',
  'booster-descent': 'The booster flies down',
  'booster-landing': 'The booster has landed',
  cutoff: 'Engines off, coasting',
  relight: 'A push to round the orbit',
  orbit: 'You are in orbit!',
  escape: 'Escape speed!',
  release: 'Out comes the cargo',
  end: 'The flight is over',
};

export const COUNTDOWN_DIGITS: Partial<Record<CueKind, string>> = { three: '3', two: '2', one: '1' };

export const flightMessages = {
  scene: 'Your rocket in flight. An illustration, not to scale.',
  altitude: 'height',
  speed: 'speed',
  fuel: 'Fuel',
  log: 'Flight log',
  play: 'Play',
  pause: 'Pause',
  nextStep: 'Next',
  speedUp: 'Faster',
  slowDown: 'Slower',
  skip: 'Skip',
  dropStage: 'Drop stage',
};
