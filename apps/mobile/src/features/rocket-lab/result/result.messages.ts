import type { UnitSystem } from '../../settings/units.rules';
import { formatAltitude } from '../rocket-lab.messages';
import type { Outcome } from '../simulation/simulation.types';
import type { FlightResult, HintKind } from './result.types';

const OUTCOME_TITLES: Record<Outcome, string> = {
  'too-heavy': 'Too heavy to lift off',
  'fell-short': 'Up and back down',
  space: 'You reached space',
  orbit: 'You reached orbit',
  escape: 'You escaped Earth',
};

const OUTCOME_REASONS: Record<Outcome, string> = {
  'too-heavy': 'Gravity pulled down harder than the engines pushed up, so the rocket stayed on the pad.',
  'fell-short': 'After the engines stopped, gravity and the air slowed the rocket until it fell back.',
  space: 'The rocket climbed above the air. It was not moving sideways fast enough to orbit, so it fell back.',
  orbit: 'The rocket moves sideways so fast that it keeps falling around Earth and never hits the ground.',
  escape: "The rocket is so fast that Earth's gravity can never pull it back.",
};

export const HINT_TEXTS: Record<HintKind, string> = {
  'more-fuel': 'Add fuel, so the engines push for longer.',
  'less-fuel': 'Take some fuel out of the tanks.',
  'add-stage': 'Add a stage. Dropping an empty tank makes the rest lighter.',
  'remove-stage': 'This rocket is too mighty for the job. Take a stage off.',
  'more-cargo': 'Carry more cargo to earn the next star. You may need more fuel, too.',
  'less-cargo': 'Carry less cargo. A lighter rocket goes faster.',
  staging: 'This rocket can do it. Drop each stage just as its tank runs dry.',
};

export function formatApogee(meters: number, unitSystem: UnitSystem): string {
  return meters === Infinity ? 'No limit' : formatAltitude(meters, unitSystem);
}

export function formatTitle({ mission: { winTitle }, flight: { outcome }, verdict }: FlightResult): string {
  return verdict === 'won' && winTitle ? winTitle : OUTCOME_TITLES[outcome];
}

export function formatReason({ mission: { goal }, flight: { outcome }, verdict }: FlightResult): string {
  if (verdict === 'won' && (goal.kind === 'height' || goal.kind === 'apogee')) {
    return 'The engines gave the rocket just the right speed to coast up to the goal.';
  }
  if (verdict === 'overshot') {
    return 'The rocket was still so fast when its engines stopped that it coasted past the goal.';
  }
  if (verdict === 'undershot' && (outcome === 'orbit' || outcome === 'escape')) {
    return 'The rocket will not fall back, but the fuel ran out before it was fast enough for this goal.';
  }
  return OUTCOME_REASONS[outcome];
}

export const resultMessages = {
  verdicts: {
    won: 'Mission complete',
    undershot: 'Fell short of the goal',
    overshot: 'Flew past the goal',
    'no-goal': 'Flight complete',
  },
  goal: (goal: string) => `Goal: ${goal}`,
  hint: "Tycho's tip",
  tryHint: 'Try it',
  flyAgain: 'Fly again',
  changeRocket: 'Change my rocket',
  nextMission: 'Next mission',
  heights: 'How high is that?',
  yourRocket: 'Your rocket',
  path: (apogee: string) => `The calculated flight path. Highest point: ${apogee}.`,
  topSpeed: (speed: string) => `Top speed: ${speed}`,
  pathNote: 'Calculated path, not to scale',
};
