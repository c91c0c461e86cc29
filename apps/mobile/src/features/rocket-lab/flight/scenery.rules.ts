import type { GlobeView } from '../../../components/scene/globe-projection.rules';
import { getKeyframeSpan } from '../../../components/scene/keyframes.rules';
import { getNoise } from '../../../components/scene/noise.rules';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getSmoothStep, interpolateValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import { IGNITION_SECONDS, PAD_Y } from './flight.constants';
import type { SceneFrame } from './scene-frame.rules';
import type { PassingObject } from './scenery.constants';

const PAD_LONGITUDE = -80.6;
/** The drawn Earth at altitudes of 1 km, 10 km, 100 km and so on. `latitude` is at the center of the disc. */
const EARTH_KEYFRAMES = [
  { radius: 9000, centerX: 0, horizonY: 440, latitude: -34 },
  { radius: 2200, centerX: 0, horizonY: 430, latitude: -34 },
  { radius: 640, centerX: 0, horizonY: 400, latitude: -28 },
  { radius: 360, centerX: 0, horizonY: 390, latitude: -18 },
  { radius: 150, centerX: 0, horizonY: 380, latitude: 5 },
  { radius: 70, centerX: -100, horizonY: 380, latitude: 15 },
  { radius: 28, centerX: -125, horizonY: 420, latitude: 15 },
];
/** Keeps the logarithm of the altitude finite on the pad. */
const PARALLAX_BASE_ALTITUDE = 400;
const STREAK_COUNT = 16;
const STREAK_FIELD_SIZE = 900;

export type Placement = Point & { scale: number };

export function getEarthView({ altitude, downrangeAngle }: SceneFrame): GlobeView {
  'worklet';
  const { start, end, fraction } = getKeyframeSpan(EARTH_KEYFRAMES, Math.log10(altitude / 1000));
  const radius = start.radius * (end.radius / start.radius) ** fraction;
  return {
    latitude: interpolateValue(start.latitude, end.latitude, fraction),
    longitude: PAD_LONGITUDE + downrangeAngle / RADIANS_PER_DEGREE,
    roll: 0,
    centerX: interpolateValue(start.centerX, end.centerX, fraction),
    centerY: interpolateValue(start.horizonY, end.horizonY, fraction) + radius,
    radius,
  };
}

export function getPassingPlacement({ altitude }: SceneFrame, object: PassingObject): Placement {
  'worklet';
  const altitudeRatio = (altitude + PARALLAX_BASE_ALTITUDE) / (object.altitude + PARALLAX_BASE_ALTITUDE);
  return { x: object.x, y: object.y + object.parallax * Math.log(altitudeRatio), scale: 1 };
}

/** A puff that rolls out from under the pad, swells, and shrinks away before it starts again. */
export function getPadPuffPlacement({ sceneSeconds }: SceneFrame, index: number): Placement {
  'worklet';
  const progress = (Math.max(0, sceneSeconds - IGNITION_SECONDS - index * 0.07) / (5 + 3 * getNoise(index + 80))) % 1;
  const spread = 1 - (1 - progress) ** 4;
  const distance = 40 + 190 * getNoise(index);
  return {
    x: (index % 2 === 0 ? 1 : -1) * (24 + distance * spread),
    y: PAD_Y + 34 - spread * distance * 0.6 * getNoise(index + 40),
    scale: (0.6 + distance / 190) * Math.min(Math.sqrt(spread), 6 * (1 - progress)),
  };
}

/** A puff of the exhaust trail, relative to the nozzles. The trail thins out with the air. */
export function getTrailPuffPlacement({ sceneSeconds, altitude, throttle }: SceneFrame, index: number): Placement {
  'worklet';
  const progress = (sceneSeconds * 1.3 + index * 0.618) % 1;
  return {
    x: (getNoise(index) - 0.5) * 60 * progress,
    y: 150 + 340 * progress,
    scale: throttle * (1 - getSmoothStep(altitude, 18_000, 28_000)) * (0.55 + 1.2 * progress),
  };
}

/** Pairs of end points of the lines that rush past a rocket that points up from the origin. */
export function getStreakPoints({ sceneSeconds, speed }: SceneFrame): Point[] {
  'worklet';
  const length = Math.min(70, speed / 6);
  const points: Point[] = [];
  for (let index = 0; index < STREAK_COUNT; index++) {
    const x = (index / STREAK_COUNT - 0.5) * STREAK_FIELD_SIZE * 0.6;
    const y = (((sceneSeconds * (0.8 + getNoise(index)) + getNoise(index + 20)) % 1) - 0.5) * STREAK_FIELD_SIZE;
    points.push({ x, y }, { x, y: y + length });
  }
  return points;
}
