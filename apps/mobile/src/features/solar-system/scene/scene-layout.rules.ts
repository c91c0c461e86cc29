import { getRangeFraction } from '../../../platform/interpolation.rules';
import { getDistance, type Point } from '../../../platform/point.rules';
import { getLength } from '../../../platform/vector.rules';
import { getPositionAu } from '../ephemeris/position.rules';
import type { BodyId } from '../solar-system.types';
import { getView } from './camera.rules';
import { layOutLabels } from './label-layout.rules';
import { layOutAsteroids, layOutLunarOrbit, layOutOrbit } from './orbit-layout.rules';
import { getLunarOrbitRadius, getMapPosition } from './scale.rules';
import type { FrameState, Polyline, SceneLayout, SceneModel, Sprite, View } from './scene.types';
import { getRingOpening, layOutBody, layOutMajorMoons } from './sprite-layout.rules';

const COMET_ACTIVITY = { frozenAu: 5, peakAu: 0.6 };
/** In points. On a smaller orbit the Moon would cover Earth's dot. */
const MIN_LUNAR_ORBIT_RADIUS = 6;
/** In points, from the edge of a body or from an asteroid. */
const TAP_MARGIN = 22;

function isMoonVisible(view: View): boolean {
  'worklet';
  return getLunarOrbitRadius(view) * view.pointsPerUnit >= MIN_LUNAR_ORBIT_RADIUS;
}

/** Everything that one frame draws, in screen points. */
export function layOutScene(model: SceneModel, state: FrameState): SceneLayout {
  'worklet';
  const { ephemeris } = model;
  const { day, playSeconds, camera, viewport } = state;
  const view = getView(ephemeris, state);
  const orbits: Polyline[] = [];
  const trails: Polyline[] = [];
  const sprites: Sprite[] = [];

  for (const body of model.bodies) {
    if (body.id === 'moon' && !isMoonVisible(view)) continue;
    const position = getMapPosition(ephemeris, body.id, day, view);
    const sprite = layOutBody(body, position, body.id === camera.selectedId, view);
    const moons = sprite.isSelected ? layOutMajorMoons(body, sprite, playSeconds, view) : [];
    sprites.push(sprite, ...moons.map((moon) => moon.sprite));
    orbits.push(...moons.map((moon) => moon.orbit));
    if (body.id === 'earth' && isMoonVisible(view)) orbits.push(layOutLunarOrbit(position, day, view));

    const path = model.orbitPaths.find(({ bodyId }) => bodyId === body.id);
    const lines = path && layOutOrbit(path, position, view);
    if (!lines) continue;
    orbits.push(lines.orbit);
    trails.push(lines.trail);
  }

  return {
    viewport,
    orbits,
    trails,
    asteroids: layOutAsteroids(model.asteroids, day, view),
    isBeltSelected: camera.selectedId === 'asteroid-belt',
    labels: layOutLabels(sprites, viewport),
    sprites: [...sprites].sort((first, second) => first.depth - second.depth),
    ringOpening: getRingOpening(view),
    cometActivity: getRangeFraction(
      getLength(getPositionAu(ephemeris, 'halley', day)),
      COMET_ACTIVITY.frozenAu,
      COMET_ACTIVITY.peakAu,
    ),
  };
}

/** The frontmost body under `tap`, else the nearest one within reach, else the belt if an asteroid is within reach. */
export function findTappedBody({ sprites, asteroids }: SceneLayout, tap: Point): BodyId | null {
  'worklet';
  let tappedId: BodyId | null = null;
  let smallestGap = TAP_MARGIN;
  for (const sprite of sprites) {
    const gap = Math.max(0, getDistance(sprite, tap) - sprite.radius);
    if (gap > smallestGap) continue;
    smallestGap = gap;
    tappedId = sprite.bodyId;
  }
  if (tappedId) return tappedId;
  return asteroids.some((asteroid) => getDistance(asteroid, tap) < TAP_MARGIN) ? 'asteroid-belt' : null;
}
