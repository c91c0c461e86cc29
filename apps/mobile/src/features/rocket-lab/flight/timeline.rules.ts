import type { Design } from '../rocket-lab.schema';
import type { Flight } from '../simulation/simulation.types';
import { getAltitudeEvents, getVehicleEvents } from './events.rules';
import { BOOSTER_SECONDS, IGNITION_SECONDS, KEYFRAME_SECONDS, LIFTOFF_SECONDS } from './flight.constants';
import { createFlightKeyframes, createPadKeyframes } from './keyframes.rules';
import type { Cue, FlightEvent, Keyframe, Timeline } from './timeline.types';

const COUNTDOWN_CUES: readonly Cue[] = [
  { kind: 'three', sceneSeconds: 0 },
  { kind: 'two', sceneSeconds: 1 },
  { kind: 'one', sceneSeconds: 2 },
  { kind: 'ignition', sceneSeconds: IGNITION_SECONDS },
];
/** How long the scene stays after its last cue. */
const ENDING_SECONDS = 3.5;
/** A still picture of a cue shows this much of what follows it. */
const STILL_DELAY_SECONDS = 1.4;

function toCue({ kind, flightTime }: FlightEvent, keyframes: readonly Keyframe[]): Cue {
  const index = keyframes.findIndex((keyframe) => keyframe.flightTime >= flightTime);
  return { kind, sceneSeconds: LIFTOFF_SECONDS + (index < 0 ? keyframes.length : index) * KEYFRAME_SECONDS };
}

function getBoosterCues(cues: readonly Cue[]): Cue[] {
  const separation = cues.find(({ kind }) => kind === 'separation');
  if (!separation) return [];
  return [
    { kind: 'booster-descent', sceneSeconds: separation.sceneSeconds + BOOSTER_SECONDS.appearance },
    { kind: 'booster-landing', sceneSeconds: separation.sceneSeconds + BOOSTER_SECONDS.touchdown },
  ];
}

function addCountdownAndEnd(cues: readonly Cue[]): Cue[] {
  const sortedCues = [...COUNTDOWN_CUES, ...cues].sort((first, second) => first.sceneSeconds - second.sceneSeconds);
  const lastSeconds = Math.max(...cues.map(({ sceneSeconds }) => sceneSeconds));
  return [...sortedCues, { kind: 'end', sceneSeconds: lastSeconds + ENDING_SECONDS }];
}

export function createTimeline(flight: Flight, design: Design, isStagingManual: boolean): Timeline {
  const padKeyframes = createPadKeyframes(design);
  if (flight.outcome === 'too-heavy') {
    return {
      keyframes: padKeyframes,
      cues: addCountdownAndEnd([{ kind: 'too-heavy', sceneSeconds: LIFTOFF_SECONDS }]),
    };
  }

  const vehicleEvents = getVehicleEvents(flight);
  const flightKeyframes = createFlightKeyframes(flight.states, vehicleEvents, design);
  const liftoff: FlightEvent = { kind: 'liftoff', flightTime: 0 };
  const cues = [liftoff, ...getAltitudeEvents(flight), ...vehicleEvents]
    .filter(({ kind }) => isStagingManual || kind !== 'burnout')
    .map((event) => toCue(event, flightKeyframes));
  return {
    keyframes: [...padKeyframes, ...flightKeyframes],
    cues: addCountdownAndEnd([...cues, ...getBoosterCues(cues)]),
  };
}

export function getPassedCues({ cues }: Timeline, sceneSeconds: number): Cue[] {
  'worklet';
  return cues.filter((cue) => cue.sceneSeconds <= sceneSeconds);
}

/** The time of the next still picture of a step-by-step flight. The countdown is one step. */
export function getNextStillSeconds({ cues }: Timeline, sceneSeconds: number): number {
  const cueTimes = cues.map((cue) => cue.sceneSeconds);
  const cueSeconds = cueTimes.find((seconds) => seconds > sceneSeconds && seconds >= IGNITION_SECONDS) ?? sceneSeconds;
  const followingSeconds = cueTimes.find((seconds) => seconds > cueSeconds) ?? Infinity;
  return Math.max(cueSeconds, Math.min(cueSeconds + STILL_DELAY_SECONDS, followingSeconds - KEYFRAME_SECONDS / 2));
}
