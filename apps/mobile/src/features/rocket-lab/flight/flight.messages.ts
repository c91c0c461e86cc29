import type { CueKind } from './timeline.types';

const COUNTDOWN_CAPTION = 'Ready for launch';

export const CUE_CAPTIONS: Record<CueKind, string> = {
  three: COUNTDOWN_CAPTION,
  two: COUNTDOWN_CAPTION,
  one: COUNTDOWN_CAPTION,
  ignition: 'Ignition',
  liftoff: 'Liftoff!',
  'too-heavy': 'The rocket is too heavy to rise',
  clouds: 'Through the clouds',
  'thin-air': 'The air thins and the sky darkens',
  space: 'You are in space',
  burnout: 'The tank is empty. Drop the stage!',
  separation: 'The stage falls away',
  'booster-descent': 'The booster heads for the ship',
  'booster-landing': 'The booster has landed',
  cutoff: 'Engines off, coasting',
  relight: 'One more push to round the orbit',
  orbit: 'Engines off. You are in orbit!',
  escape: 'Fast enough to leave Earth!',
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
  skip: 'Skip',
  dropStage: 'Drop stage',
};
