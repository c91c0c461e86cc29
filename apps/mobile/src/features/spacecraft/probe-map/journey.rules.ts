import { millisecondsInDay } from 'date-fns/constants';
import { getKeyframeSpan } from '../../../components/scene/keyframes.rules';
import { clampValue, interpolateValue } from '../../../platform/interpolation.rules';
import { formatLocalDate, toLocalDate } from '../../../platform/local-date.rules';
import { getDistance } from '../../../platform/point.rules';
import type { Ephemeris } from '../../solar-system/ephemeris/position.rules';
import { PROBE_DATA_DATE } from '../probes.repository';
import { getTrajectory } from '../probes.rules';
import type { Probe, StateVector, Trajectory } from '../spacecraft.types';
import { interpolateState } from '../trajectory.rules';
import { blendCameras } from './camera.rules';
import { getBodyPoint, toMapPoint } from './map-projection.rules';
import { formatUtcDate, probeMapMessages as messages } from './probe-map.messages';
import type { Journey, JourneyFrame, JourneySample, JourneyStop } from './probe-map.types';

/** One step covers this share of the distance to the origin, so that a replay lingers where the path bends. */
const STEP_FRACTION = 0.07;
const MIN_SAMPLE_COUNT = 80;
/** The first view holds Earth's orbit, or the Moon's. */
const INITIAL_RADII = { sun: 155, earth: 0.45 };
const CAMERA_MARGIN = 1.25;
const NEARBY_STOP_FRACTION = 0.04;

type TimedStop = Omit<JourneyStop, 'index'> & { timeMs: number };

function getMilestoneStops({ milestones }: Probe, { startMs, endMs }: Trajectory): TimedStop[] {
  return milestones.map(({ date, title, imageAsset }) => ({
    title,
    imageAsset,
    detail: date > PROBE_DATA_DATE ? messages.planned(formatLocalDate(date, 'MMMM yyyy')) : formatLocalDate(date),
    timeMs: clampValue(Date.parse(`${date}T12:00:00Z`), startMs, endMs),
  }));
}

function getInitialStop({ imageAsset }: Probe, { startMs, endMs }: Trajectory, now: Date): TimedStop {
  const nowMs = now.getTime();
  return nowMs >= startMs && nowMs <= endMs
    ? { title: messages.today, detail: formatLocalDate(toLocalDate(now)), imageAsset, timeMs: nowMs }
    : { title: messages.pathEnd, detail: formatUtcDate(endMs), imageAsset, timeMs: endMs };
}

/** The states from the start of `trajectory` through each of the ascending `stopTimesMs`. */
function sampleStates({ states, startMs }: Trajectory, stopTimesMs: readonly number[]): StateVector[] {
  const maxStepMs = (Math.max(...stopTimesMs) - startMs) / MIN_SAMPLE_COUNT;
  const sampledStates: StateVector[] = [];
  let state = interpolateState(states, startMs);
  while (state) {
    sampledStates.push(state);
    const { timeMs, position, velocity } = state;
    const nextStopMs = stopTimesMs.find((stopMs) => stopMs > timeMs);
    if (nextStopMs === undefined) break;
    const stepDays = (STEP_FRACTION * Math.hypot(...position)) / Math.hypot(...velocity);
    state = interpolateState(states, Math.min(timeMs + Math.min(stepDays * millisecondsInDay, maxStepMs), nextStopMs));
  }
  return sampledStates;
}

function toSamples(states: readonly StateVector[], initialRadius: number): JourneySample[] {
  const samples: JourneySample[] = [];
  let [left, top, right, bottom] = [-initialRadius, -initialRadius, initialRadius, initialRadius];
  for (const { timeMs, position } of states) {
    const { x, y } = toMapPoint(position);
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
    const radius = (Math.max(right - left, bottom - top) / 2) * CAMERA_MARGIN;
    const previous = samples.at(-1);
    const trailLength = previous ? previous.trailLength + getDistance(previous, { x, y }) : 0;
    samples.push({ x, y, timeMs, trailLength, camera: { x: (left + right) / 2, y: (top + bottom) / 2, radius } });
  }
  return samples;
}

/** The path from the launch to `now` or the last planned milestone, and never past the end of the probe's table. */
export function createJourney(probe: Probe, now: Date): Journey {
  const trajectory = getTrajectory(probe.id);
  const initialStop = getInitialStop(probe, trajectory, now);
  const stops = [...getMilestoneStops(probe, trajectory), initialStop].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
  const stopTimesMs = stops.map(({ timeMs }) => timeMs);
  const samples = toSamples(sampleStates(trajectory, stopTimesMs), INITIAL_RADII[trajectory.origin]);
  const sampleTimesMs = samples.map(({ timeMs }) => timeMs);
  return {
    probe,
    origin: trajectory.origin,
    samples,
    stops: stops.map(({ timeMs, ...stop }) => ({ ...stop, index: sampleTimesMs.indexOf(timeMs) })),
    initialIndex: sampleTimesMs.indexOf(initialStop.timeMs),
  };
}

/** The journey at the fractional sample index `position`, relative to the Sun. */
export function getJourneyFrame({ origin, samples }: Journey, position: number, ephemeris: Ephemeris): JourneyFrame {
  'worklet';
  const { start, end, fraction } = getKeyframeSpan(samples, position);
  const timeMs = interpolateValue(start.timeMs, end.timeMs, fraction);
  const trailOrigin = getBodyPoint(ephemeris, origin, timeMs);
  const camera = blendCameras(start.camera, end.camera, fraction);
  return {
    x: trailOrigin.x + interpolateValue(start.x, end.x, fraction),
    y: trailOrigin.y + interpolateValue(start.y, end.y, fraction),
    timeMs,
    trailOrigin,
    trailLength: interpolateValue(start.trailLength, end.trailLength, fraction),
    camera: { x: trailOrigin.x + camera.x, y: trailOrigin.y + camera.y, radius: camera.radius },
  };
}

/** The stop nearest to the sample index `position`, or `null` when none is close. */
export function findNearbyStop({ samples, stops }: Journey, position: number): JourneyStop | null {
  'worklet';
  const distances = stops.map(({ index }) => Math.abs(index - position));
  const nearestDistance = Math.min(...distances);
  if (nearestDistance > samples.length * NEARBY_STOP_FRACTION) return null;
  return stops[distances.indexOf(nearestDistance)] ?? null;
}
