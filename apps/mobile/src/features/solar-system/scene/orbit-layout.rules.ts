import { getRangeFraction } from '../../../platform/interpolation.rules';
import { sampleCurve, type Point } from '../../../platform/point.rules';
import { getLength, scaleVector, type Vector } from '../../../platform/vector.rules';
import { getOrbitDistanceAu, getTrueAnomaly } from '../ephemeris/orbit.rules';
import { APPEARANCES } from './appearance.constants';
import { toScreenDirection, toScreenPosition } from './projection.rules';
import { getLunarMapPosition, toMapDistance } from './scale.rules';
import type { Asteroid, OrbitPath, Polyline, View } from './scene.types';

const TRAIL_VERTEX_COUNT = 24;
/** In viewport radii. A larger orbit would show its straight segments. */
const ORBIT_FADE = { opaqueRadius: 25, hiddenRadius: 70 };
const LUNAR_ORBIT = { days: 27.32, segmentCount: 48, color: APPEARANCES.moon.color };

/** `position` is the body's map position. Returns null when the camera is too close to show the orbit. */
export function layOutOrbit(
  { orbit, vertices, color }: OrbitPath,
  position: Vector,
  view: View,
): { orbit: Polyline; trail: Polyline } | null {
  'worklet';
  const { trueScaleFraction, pointsPerUnit, zoom } = view;
  const opacity = getRangeFraction(getLength(position) * zoom, ORBIT_FADE.hiddenRadius, ORBIT_FADE.opaqueRadius);
  if (opacity === 0) return null;

  // An orbit drifts by up to 1% over the timeline, so the path is resized to pass through its body.
  const trueAnomaly = getTrueAnomaly(orbit, position);
  const correction = getLength(position) / toMapDistance(getOrbitDistanceAu(orbit, trueAnomaly), trueScaleFraction);
  const major = toScreenDirection(scaleVector(orbit.majorAxis, pointsPerUnit * correction), view);
  const minor = toScreenDirection(scaleVector(orbit.minorAxis, pointsPerUnit * correction), view);
  const sun = toScreenPosition([0, 0, 0], view);
  const points = vertices.map(({ cosine, sine, schematicDistance, trueDistance }) => {
    const distance = schematicDistance + (trueDistance - schematicDistance) * trueScaleFraction;
    return {
      x: sun.x + (major.x * cosine + minor.x * sine) * distance,
      y: sun.y + (major.y * cosine + minor.y * sine) * distance,
    };
  });

  const nextIndex = vertices.findIndex((vertex) => vertex.trueAnomaly > trueAnomaly);
  const passedPoints = points.slice(nextIndex, -1).concat(points.slice(0, nextIndex), toScreenPosition(position, view));
  return {
    orbit: { points, color, opacity },
    trail: { points: passedPoints.slice(-TRAIL_VERTEX_COUNT).reverse(), color, opacity },
  };
}

/** The Moon's path around Earth during the sidereal month before `day`. */
export function layOutLunarOrbit(earthPosition: Vector, day: number, view: View): Polyline {
  'worklet';
  const points = sampleCurve(LUNAR_ORBIT.segmentCount, (fraction) =>
    toScreenPosition(getLunarMapPosition(earthPosition, day - fraction * LUNAR_ORBIT.days, view), view),
  );
  return { points, color: LUNAR_ORBIT.color, opacity: 1 };
}

export function layOutAsteroids(asteroids: Asteroid[], day: number, view: View): Point[] {
  'worklet';
  const { right, up, trueScaleFraction, pointsPerUnit } = view;
  const sun = toScreenPosition([0, 0, 0], view);
  return asteroids.map(({ startAngle, radiansPerDay, slope, schematicDistance, trueDistance }) => {
    const distance = (schematicDistance + (trueDistance - schematicDistance) * trueScaleFraction) * pointsPerUnit;
    const angle = startAngle + radiansPerDay * day;
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    return {
      x: sun.x + (right[0] * cosine + right[1] * sine) * distance,
      y: sun.y - (up[0] * cosine + up[1] * sine + up[2] * slope) * distance,
    };
  });
}
