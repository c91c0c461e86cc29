import { clampValue, getRangeFraction, interpolateValue } from '../../../platform/interpolation.rules';
import { STAGES } from '../design.constants';
import type { Design } from '../rocket-lab.schema';
import { getDownrangeAngle, getGainedSpeed } from '../simulation/orbit.rules';
import { KARMAN_LINE_ALTITUDE } from '../simulation/simulation.constants';
import type { FlightState } from '../simulation/simulation.types';
import { isBurning } from '../simulation/step.rules';
import { IGNITION_SECONDS, KEYFRAME_SECONDS, LIFTOFF_SECONDS } from './flight.constants';
import type { FlightEvent, Keyframe } from './timeline.types';

/** Flight seconds per scene second at liftoff and at every event. */
const BASE_RATE = 1.5;
/** The rate while an empty stage waits for its separation. */
const WAITING_RATE = 2.5;
/** How much the rate grows for each flight second since liftoff, or to the nearest event. */
const RATE_GROWTH = { liftoff: 0.19, burning: 0.9, coasting: 1.8 };
/** The share of the way to its target that the drawn tilt moves in one keyframe. */
const TILT_SMOOTHING = 0.15;

export function interpolateKeyframes(start: Keyframe, end: Keyframe, fraction: number): Keyframe {
  'worklet';
  return {
    flightTime: interpolateValue(start.flightTime, end.flightTime, fraction),
    altitude: interpolateValue(start.altitude, end.altitude, fraction),
    speed: interpolateValue(start.speed, end.speed, fraction),
    downrangeAngle: interpolateValue(start.downrangeAngle, end.downrangeAngle, fraction),
    tilt: interpolateValue(start.tilt, end.tilt, fraction),
    throttle: start.throttle,
    // A separation switches to a fuller tank, which must not look like refueling.
    fuelFraction: interpolateValue(start.fuelFraction, Math.min(start.fuelFraction, end.fuelFraction), fraction),
  };
}

/** A vehicle that has turned and now coasts in space is drawn along its path. */
function getDrawnTilt(state: FlightState): number {
  const { altitude, horizontalSpeed, verticalSpeed } = state.motion;
  const isAlongPath = !isBurning(state) && state.tilt > 0 && altitude > KARMAN_LINE_ALTITUDE;
  return clampValue(isAlongPath ? Math.atan2(horizontalSpeed, verticalSpeed) : state.tilt, 0, Math.PI / 2);
}

function toKeyframe(state: FlightState, { stageCount }: Design): Keyframe {
  const tankCapacity = STAGES.at(state.stageIndex - stageCount)?.propellantMass ?? Infinity;
  return {
    flightTime: state.time,
    altitude: Math.max(0, state.motion.altitude),
    speed: getGainedSpeed(state.motion),
    downrangeAngle: getDownrangeAngle(state),
    tilt: getDrawnTilt(state),
    throttle: isBurning(state) ? 1 : 0,
    fuelFraction: state.propellantMass / tankCapacity,
  };
}

/** Slow around liftoff and each event and fast between them, so that minutes or days take seconds. */
function getPlaybackRate(state: FlightState, flightTime: number, events: readonly FlightEvent[]): number {
  if (state.propellantMass === 0 && state.phase !== 'coast') return WAITING_RATE;
  const timeToEvent = Math.min(...events.map((event) => Math.abs(event.flightTime - flightTime)));
  const eventLimit = timeToEvent * (isBurning(state) ? RATE_GROWTH.burning : RATE_GROWTH.coasting);
  const liftoffLimit = state.motion.altitude < KARMAN_LINE_ALTITUDE ? flightTime * RATE_GROWTH.liftoff : Infinity;
  return BASE_RATE + Math.min(eventLimit, liftoffLimit);
}

/** From the start of the countdown until liftoff. */
export function createPadKeyframes({ fuelPercent }: Design): Keyframe[] {
  return Array.from({ length: Math.round(LIFTOFF_SECONDS / KEYFRAME_SECONDS) }, (_, index) => ({
    flightTime: 0,
    altitude: 0,
    speed: 0,
    downrangeAngle: 0,
    tilt: 0,
    throttle: index * KEYFRAME_SECONDS >= IGNITION_SECONDS ? 1 : 0,
    fuelFraction: fuelPercent / 100,
  }));
}

/** From liftoff until the last of `events`. */
export function createFlightKeyframes(
  states: readonly FlightState[],
  events: readonly FlightEvent[],
  design: Design,
): Keyframe[] {
  const endTime = events.at(-1)?.flightTime ?? 0;
  const keyframes: Keyframe[] = [];
  let flightTime = 0;
  let tilt = 0;
  for (const [index, state] of states.entries()) {
    const nextState = states[index + 1];
    while (nextState && flightTime < nextState.time) {
      const fraction = getRangeFraction(flightTime, state.time, nextState.time);
      const keyframe = interpolateKeyframes(toKeyframe(state, design), toKeyframe(nextState, design), fraction);
      tilt = interpolateValue(tilt, keyframe.tilt, TILT_SMOOTHING);
      keyframes.push({ ...keyframe, tilt });
      if (flightTime >= endTime) return keyframes;
      flightTime += KEYFRAME_SECONDS * getPlaybackRate(state, flightTime, events);
    }
  }
  return keyframes;
}
