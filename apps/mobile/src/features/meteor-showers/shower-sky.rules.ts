import { getViewAxes, toGlobeVector } from '../../components/scene/globe-projection.rules';
import { getKeyframeSpan } from '../../components/scene/keyframes.rules';
import { getViewCones, selectInView } from '../../components/scene/sky-culling.rules';
import { blendDirections, createSkyProjection } from '../../components/scene/sky-projection.rules';
import type { Direction, SkyView } from '../../components/scene/sky-projection.types';
import { interpolateDegrees, RADIANS_PER_DEGREE } from '../../platform/angle.rules';
import type { Point } from '../../platform/point.rules';
import type { NightSample } from '../observer-location/night-samples.rules';
import { toSkyPosition, type EquatorialPoint } from '../observer-location/sky-rotation.rules';
import type { ShowerForecast } from './meteor-showers.types';
import type { StarLayer } from './shower-stars.rules';

/** Degrees of sky above the radiant. */
const RADIANT_MARGIN = 18;
/** Degrees from the horizon to the top of the sky. */
const MIN_FIELD_HEIGHT = 50;

/** A `NightSample` without its `Date`, for the UI thread. */
type SkyKeyframe = Pick<NightSample, 'siderealAngle' | 'sunAltitude' | 'moonPoint'>;

/** The view is centered on the horizon, which keeps the horizon straight. */
type SkyNight = {
  keyframes: SkyKeyframe[];
  radiant: EquatorialPoint;
  latitude: number;
  center: Point;
  skyHeight: number;
};

export type ShowerView = SkyView & { azimuth: number; sunAltitude: number; moonDirection: Direction };

export type StarLayout = {
  /** Each two of them are the ends of a line. */
  linePoints: Point[];
  layers: { points: Point[]; diameter: number; opacity: number }[];
};

export function createSkyNight(
  { shower, samples }: ShowerForecast,
  latitude: number,
  { width, skyTop, horizonY }: { width: number; skyTop: number; horizonY: number },
): SkyNight {
  return {
    keyframes: samples.map(({ siderealAngle, sunAltitude, moonPoint }) => ({ siderealAngle, sunAltitude, moonPoint })),
    radiant: { rightAscension: shower.rightAscension, declination: shower.declination },
    latitude,
    center: { x: width / 2, y: horizonY },
    skyHeight: horizonY - skyTop,
  };
}

export function toDirection({ rightAscension, declination }: EquatorialPoint): Direction {
  'worklet';
  return toGlobeVector({ latitude: declination, longitude: rightAscension });
}

/** The view at the fractional keyframe index `position`, turned `azimuthOffset` degrees right of the radiant. */
export function getShowerView(night: SkyNight, position: number, azimuthOffset: number): ShowerView {
  'worklet';
  const { keyframes, radiant, latitude, center, skyHeight } = night;
  const { start, end, fraction } = getKeyframeSpan(keyframes, position);
  const siderealAngle = interpolateDegrees(start.siderealAngle, end.siderealAngle, fraction);
  const radiantPosition = toSkyPosition(radiant, siderealAngle, latitude);
  const fieldHeight = Math.max(MIN_FIELD_HEIGHT, radiantPosition.altitude + RADIANT_MARGIN);
  const azimuth = (radiantPosition.azimuth + azimuthOffset + 360) % 360;
  // Seen from above the observer, the celestial sphere has the zenith in front and the observer's heading up.
  const axes = getViewAxes({ latitude, longitude: siderealAngle, roll: -azimuth });
  return {
    right: axes.right,
    up: axes.front,
    forward: axes.up,
    center,
    scale: skyHeight / Math.tan((fieldHeight * RADIANS_PER_DEGREE) / 2),
    azimuth,
    sunAltitude: interpolateDegrees(start.sunAltitude, end.sunAltitude, fraction),
    moonDirection: blendDirections(
      [toDirection(start.moonPoint), toDirection(end.moonPoint)],
      [1 - fraction, fraction],
    ),
  };
}

/** Projects `segmentEnds`, and the stars of `layers` that are on screen and above the horizon. */
export function layOutStars(layers: StarLayer[], segmentEnds: Direction[], view: SkyView): StarLayout {
  'worklet';
  const width = 2 * view.center.x;
  const horizonY = view.center.y;
  const viewCones = getViewCones(view, width, horizonY);
  const project = createSkyProjection(view);
  return {
    linePoints: segmentEnds.map(project),
    layers: layers.map(({ tiles, diameter, opacity }) => {
      const candidates: Point[] = [];
      for (const { directions } of selectInView(tiles, viewCones)) candidates.push(...directions.map(project));
      const points = candidates.filter(({ x, y }) => x >= 0 && x <= width && y >= 0 && y < horizonY);
      return { points, diameter, opacity };
    }),
  };
}
