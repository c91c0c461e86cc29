import { getKeyframeSpan } from '../../../components/scene/keyframes.rules';
import { getRangeFraction, getSmoothStep, interpolateValue } from '../../../platform/interpolation.rules';
import {
  getStageShape,
  getStandingScale,
  NOSE_HEIGHT,
  NOZZLE_HEIGHT,
  type RocketPose,
} from '../drawing/rocket-shape.rules';
import type { Design } from '../rocket-lab.schema';
import { KEYFRAME_SECONDS, PAD_Y } from './flight.constants';
import { interpolateKeyframes } from './keyframes.rules';
import { getPassedCues } from './timeline.rules';
import type { Keyframe, Timeline } from './timeline.types';

const RELEASE_SECONDS = 1.4;
const REFRAME_SECONDS = 3.5;
const STANDING_HEIGHT = 330;
/** A rocket of this length is drawn at scale 1 in flight. The scale falls with the square root of the length. */
const FLYING_LENGTH = { upright: 240, level: 165 };
const FLYING_Y = 280;

/** Everything that the scene draws at one instant. */
export type SceneFrame = Keyframe & RocketPose & { sceneSeconds: number; stageIndex: number };

/** The point `pivotY` on the rocket's axis is drawn at (`x`, `y`). */
type RocketPlacement = { x: number; y: number; scale: number; pivotY: number };

export function getSceneFrame(timeline: Timeline, design: Design, sceneSeconds: number): SceneFrame {
  'worklet';
  const { start, end, fraction } = getKeyframeSpan(timeline.keyframes, sceneSeconds / KEYFRAME_SECONDS);
  const keyframe = interpolateKeyframes(start, end, fraction);
  const cues = getPassedCues(timeline, sceneSeconds);
  const separationAges = cues.filter(({ kind }) => kind === 'separation').map((cue) => sceneSeconds - cue.sceneSeconds);
  const release = cues.find(({ kind }) => kind === 'release');
  const stageIndex = separationAges.length;
  const fuelFractions = Array.from({ length: design.stageCount }, (_, index) =>
    index < stageIndex ? 0 : design.fuelPercent / 100,
  );
  fuelFractions[stageIndex] = keyframe.fuelFraction;
  return {
    ...keyframe,
    sceneSeconds,
    stageIndex,
    separationAges,
    fuelFractions,
    payloadKg: design.payloadKg,
    releaseFraction: release ? getSmoothStep(sceneSeconds - release.sceneSeconds, 0, RELEASE_SECONDS) : 0,
  };
}

/** How thick the air looks: 1 near the ground and 0 where the sky is black. */
export function getAirFraction(altitude: number): number {
  'worklet';
  return (1 - getRangeFraction(altitude, 2000, 70_000)) ** 2;
}

/** The camera starts on the pad, follows the rocket up, and closes in on what is left after each separation. */
export function getRocketPlacement(frame: SceneFrame, stageCount: number): RocketPlacement {
  'worklet';
  const { altitude, tilt, throttle, sceneSeconds, separationAges, releaseFraction } = frame;
  const tailY = separationAges.reduce(
    (y, age, stageIndex) => {
      const { top, bottom } = getStageShape(stageCount, stageIndex);
      return y - (bottom - top) * getSmoothStep(age, 0.5, REFRAME_SECONDS);
    },
    getStageShape(stageCount, 0).bottom + NOZZLE_HEIGHT,
  );
  const length = tailY + NOSE_HEIGHT;
  const standingScale = getStandingScale(stageCount, STANDING_HEIGHT);
  const flyingScale = Math.sqrt(interpolateValue(FLYING_LENGTH.upright, FLYING_LENGTH.level, Math.sin(tilt)) / length);
  const climbFraction = 1 - Math.exp(-altitude / 60);
  const vibration = throttle * getAirFraction(altitude) * Math.sin(sceneSeconds * 55);
  return {
    x: 40 * Math.sin(tilt) * (1 - releaseFraction) + vibration,
    y:
      interpolateValue(PAD_Y - (length * standingScale) / 2, FLYING_Y, climbFraction) +
      50 * releaseFraction * Math.cos(tilt),
    scale:
      interpolateValue(standingScale, flyingScale, getSmoothStep(altitude, 100, 6000)) * (1 - 0.15 * releaseFraction),
    pivotY: interpolateValue(tailY - length / 2, -NOSE_HEIGHT / 2, releaseFraction),
  };
}
