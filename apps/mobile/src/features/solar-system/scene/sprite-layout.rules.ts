import { FULL_TURN, RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getRangeFraction, interpolateValue } from '../../../platform/interpolation.rules';
import { sampleCurve } from '../../../platform/point.rules';
import { resizeVector, type Vector } from '../../../platform/vector.rules';
import { toScreenDirection, toScreenPosition } from './projection.rules';
import { toMapRadius } from './scale.rules';
import type { Polyline, SceneBody, ScreenPosition, Sprite, View } from './scene.types';

/** In points: the dot that marks a body which is too small to see at the true scale. */
const DOT = { minRadius: 2.2, radiusPerSchematicUnit: 22 };
/** In planet radii. Schematic moon orbits are spaced evenly between the planet, or its rings, and this limit. */
const MOON_SYSTEM_RADIUS = 3.4;
/** Schematic radii in planet radii, for the smallest moon and for one of `maxDiameterKm`. */
const MOON_SIZE = { minRadius: 0.12, maxRadius: 0.22, maxDiameterKm: 5300 };
/** In viewport radii. Moons appear as their outermost orbit grows. */
const MOON_FADE = { hiddenRadius: 0.42, opaqueRadius: 0.55 };
const MOON_ORBIT_SEGMENT_COUNT = 48;
/** The lap time of a planet's innermost moon. The others keep their true ratio to it. */
const MOON_LAP_SECONDS = 9;
const MOON_PHASE_STEP = 0.41;

export function getRingOpening(view: View): number {
  'worklet';
  return interpolateValue(0.1, 0.45, view.front[2]);
}

export function layOutBody(body: SceneBody, position: Vector, isSelected: boolean, view: View): Sprite {
  'worklet';
  const { id, name, style, schematicRadius, radiusKm } = body;
  const overviewRadius = schematicRadius * view.viewport.radius * Math.min(1, view.zoom);
  const dotRadius = DOT.minRadius + schematicRadius * DOT.radiusPerSchematicUnit;
  const radius = Math.max(
    toMapRadius(schematicRadius, radiusKm, view) * view.pointsPerUnit,
    interpolateValue(overviewRadius, dotRadius, view.trueScaleFraction),
  );
  const { x, y, depth } = toScreenPosition(position, view);
  const sunDirection = toScreenDirection(resizeVector(position, -1), view);
  return { x, y, depth, bodyId: id, name, style, radius, opacity: 1, isSelected, sunDirection };
}

/** Maps a lap fraction to its position on a circle of `radius` points in the plane of the planet's rings. */
function createEquatorProjection(planet: Sprite, radius: number, view: View): (lapFraction: number) => ScreenPosition {
  'worklet';
  const tilt = (planet.style.equatorTilt ?? 0) * RADIANS_PER_DEGREE;
  const tiltCosine = Math.cos(tilt);
  const tiltSine = Math.sin(tilt);
  const opening = getRingOpening(view);
  return (lapFraction) => {
    const majorOffset = radius * Math.cos(lapFraction * FULL_TURN);
    const depth = -radius * Math.sin(lapFraction * FULL_TURN);
    return {
      x: planet.x + majorOffset * tiltCosine - depth * opening * tiltSine,
      y: planet.y + majorOffset * tiltSine + depth * opening * tiltCosine,
      depth: planet.depth + depth,
    };
  };
}

export function layOutMajorMoons(
  body: SceneBody,
  planet: Sprite,
  playSeconds: number,
  view: View,
): { sprite: Sprite; orbit: Polyline }[] {
  'worklet';
  const { moons, schematicRadius, style, color } = body;
  const toPoints = (planetRadii: number, kilometers: number): number =>
    toMapRadius(schematicRadius * planetRadii, kilometers, view) * view.pointsPerUnit;
  const innermostMoon = moons[0];
  const outermostMoon = moons[moons.length - 1];
  if (!innermostMoon || !outermostMoon) return [];
  const systemRadius = toPoints(MOON_SYSTEM_RADIUS, outermostMoon.orbitRadiusKm) / view.viewport.radius;
  const opacity = getRangeFraction(systemRadius, MOON_FADE.hiddenRadius, MOON_FADE.opaqueRadius);
  if (opacity === 0) return [];

  const innerLimit = Math.max(1, ...(style.rings ?? []).map(({ radius }) => radius));
  return moons.map(({ name, imageAsset, diameterKm, orbitRadiusKm, orbitDays }, index) => {
    const schematicOrbitRadius = interpolateValue(innerLimit, MOON_SYSTEM_RADIUS, (index + 1) / (moons.length + 1));
    const projectLap = createEquatorProjection(planet, toPoints(schematicOrbitRadius, orbitRadiusKm), view);
    const lapCount = (playSeconds / MOON_LAP_SECONDS) * (Math.abs(innermostMoon.orbitDays) / orbitDays);
    const schematicSize = interpolateValue(
      MOON_SIZE.minRadius,
      MOON_SIZE.maxRadius,
      diameterKm / MOON_SIZE.maxDiameterKm,
    );
    return {
      sprite: {
        ...planet,
        ...projectLap((index + 1) * MOON_PHASE_STEP + lapCount),
        name,
        style: { imageAsset, lighting: 'rotated' },
        radius: Math.max(DOT.minRadius, toPoints(schematicSize, diameterKm / 2)),
        opacity,
        isSelected: false,
      },
      orbit: { points: sampleCurve(MOON_ORBIT_SEGMENT_COUNT, projectLap), color, opacity },
    };
  });
}
